import { rankBoard } from '../games/ranking.js';
import { isFullLengthRound } from '../handicap/progress.js';
import { divideRounded, sum } from './arithmetic.js';

export const BOARD_PERIODS = [30, 90, 365];

/**
 * Ranks members `{ name, tallies }` on their average score to par. A tally `{ thru, par, gross, rounds, toPar, best }`
 * adds up rounds of one shape. Only full rounds on a full-length course count, so that nine holes, a pick-up or a par-3
 * course cannot flatter anyone.
 */
export function groupBoard(members) {
  const rows = members.map(({ tallies, ...member }) => {
    const counting = (field) => tallies.filter(isFullLengthRound).map((tally) => tally[field]);
    const rounds = sum(counting('rounds'));
    if (rounds === 0) return { ...member, rounds, toPar: null, bestToPar: null };
    const toPar = divideRounded(10 * sum(counting('toPar')), rounds) / 10;
    return { ...member, rounds, toPar, bestToPar: Math.min(...counting('best')) };
  });
  return rankBoard(rows);
}
