const byName = new Intl.Collator('en').compare;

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
