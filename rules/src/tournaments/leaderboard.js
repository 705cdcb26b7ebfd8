import { countbackScores, placeByCountback } from './countback.js';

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

const positionText = ({ place, shared }) => `${shared ? 'T' : ''}${place}`;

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
    return { ...row, position: positionText({ place: first + 1, shared: scores[first + 1] === row.toPar }) };
  });
}

/** What the board shows of an entry's line on a Card, if it has one. A pick-up in stroke play is a no-return. */
export function boardScore(status, line, format) {
  if (!line || line.thru === 0) return { status, thru: 0, toPar: null, netToPar: null, gross: null, points: 0 };
  const isNoReturn = format === 'stroke' && line.gross === null;
  const countback = isNoReturn ? null : countbackScores(line, format);
  return {
    status: status === 'playing' && isNoReturn ? 'no_return' : status,
    thru: line.thru,
    toPar: boardToPar(line, format),
    netToPar: boardToPar(line, format, { net: true }),
    gross: line.gross,
    points: line.points,
    ...(countback && { countback, netCountback: countbackScores(line, format, { net: true }) }),
  };
}

/** Whole cards are placed, each with its `prize`, and the rest follow unplaced. */
function inPrizeOrder(ranked) {
  const isPlaced = (row) => row.position !== null && Boolean(row.countback);
  return [
    ...placeByCountback(ranked.filter(isPlaced)).map((row) => ({ ...row, position: positionText(row.prize) })),
    ...ranked.filter((row) => !isPlaced(row)).map((row) => ({ ...row, position: null, prize: null })),
  ];
}

/**
 * The one ranking behind every view of an event, on gross or net scores and for the field or one division. Once the
 * event is finished it is the prize order.
 */
export function boardView({ rows, status }, { net = false, division = null } = {}) {
  const field = rows.filter((row) => division === null || row.division === division);
  const onNet = (row) => ({ ...row, toPar: row.netToPar, countback: row.netCountback });
  const ranked = rankBoard(net ? field.map(onNet) : field);
  return status === 'finished' ? inPrizeOrder(ranked) : ranked;
}
