// Making a collator is slow enough to show in the app's start-up, so it waits for the first name.
let collator;
export const byName = (a, b) => (collator ??= new Intl.Collator('en')).compare(a, b);

const OUT_OF_THE_RUNNING = ['withdrawn', 'no_return', 'disqualified'];

/**
 * The figure that a Card's player is ranked on. In Stableford it is points against two a hole, which is fair mid-round
 * and ends with the most points first.
 */
export function boardToPar(player, game, { net = false } = {}) {
  if (game === 'stableford') return player.points === null ? null : 2 * player.thru - player.points;
  return net ? player.netToPar : player.toPar;
}

function tier({ status, thru, toPar }) {
  if (OUT_OF_THE_RUNNING.includes(status)) return 3 + OUT_OF_THE_RUNNING.indexOf(status);
  if (thru === 0) return 2;
  return toPar === null ? 1 : 0;
}

/** Orders rows `{ name, toPar, thru, status? }` and gives each a `position`: "1", "T2", or null when unranked. */
export function rankBoard(rows) {
  const isRanked = (row) => tier(row) === 0;
  const ordered = [...rows].sort(
    (a, b) => tier(a) - tier(b) || (isRanked(a) && (a.toPar - b.toPar || b.thru - a.thru)) || byName(a.name, b.name),
  );
  const scores = ordered.filter(isRanked).map((row) => row.toPar);
  return ordered.map((row) => {
    if (!isRanked(row)) return { ...row, position: null };
    const first = scores.indexOf(row.toPar);
    return { ...row, position: `${scores[first + 1] === row.toPar ? 'T' : ''}${first + 1}` };
  });
}

/** What the board shows of an entry's line on a Card, if it has one. A pick-up in stroke play is a no-return. */
export function boardScore(status, line, format) {
  if (!line || line.thru === 0) return { status, thru: 0, toPar: null, netToPar: null, gross: null, points: 0 };
  return {
    status: status === 'playing' && format === 'stroke' && line.gross === null ? 'no_return' : status,
    thru: line.thru,
    toPar: boardToPar(line, format),
    netToPar: boardToPar(line, format, { net: true }),
    gross: line.gross,
    points: line.points,
  };
}

/** The board ranked afresh on net scores, or within one division. */
export function boardView(rows, { net = false, division = null }) {
  const field = rows.filter((row) => division === null || row.division === division);
  return rankBoard(net ? field.map((row) => ({ ...row, toPar: row.netToPar })) : field);
}
