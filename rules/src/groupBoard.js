import { divideRounded, sum } from './arithmetic.js';
import { rankBoard } from './leaderboard.js';
import { isFullLengthRound } from './progress.js';

export const BOARD_PERIODS = [30, 90, 365];

const averageOf = (scores) => divideRounded(10 * sum(scores), scores.length) / 10;

/**
 * Ranks members `{ name, lines }` on their average score to par. Only full rounds on a full-length course count, so that
 * nine holes, a pick-up or a par-3 course cannot flatter anyone.
 */
export function groupBoard(members) {
  const rows = members.map(({ lines, ...member }) => {
    const scores = lines.filter(isFullLengthRound).map((line) => line.toPar);
    return scores.length === 0
      ? { ...member, rounds: 0, toPar: null, bestToPar: null }
      : { ...member, rounds: scores.length, toPar: averageOf(scores), bestToPar: Math.min(...scores) };
  });
  return rankBoard(rows);
}
