import { GAMES } from '../games/games.js';
import { onNet, positionText, rankBoard } from '../games/ranking.js';
import { countbackScores, placeByCountback } from './countback.js';

/** The figure that a line's or a side's totals are ranked on. */
export const boardToPar = (totals, format, view = {}) => GAMES[format].field.toPar(totals, view);

/** What the board shows of an entry's line on a Card, if it has one. A pick-up in stroke play is a no-return. */
export function boardScore(status, line, format) {
  if (!line || line.thru === 0) return { status, thru: 0, toPar: null, netToPar: null, gross: null, points: 0 };
  const toPar = boardToPar(line, format);
  const isNoReturn = toPar === null;
  const countback = isNoReturn ? null : countbackScores(line, format);
  return {
    status: status === 'playing' && isNoReturn ? 'no_return' : status,
    thru: line.thru,
    toPar,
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
  const ranked = rankBoard(net ? field.map(onNet) : field);
  return status === 'finished' ? inPrizeOrder(ranked) : ranked;
}
