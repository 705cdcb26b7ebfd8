import { GAMES } from '../games/games.js';

export const COUNTBACK_STEPS = { last9: 9, last6: 6, last3: 3, last1: 1 };
const STEPS = Object.keys(COUNTBACK_STEPS);

/**
 * A line's score at each step, over the holes with the highest numbers wherever it started; lower is better. Null while
 * a hole is missing.
 */
export function countbackScores(line, format, { net = false } = {}) {
  if (line.holes.length < line.tee.holes.length) return null;
  return Object.values(COUNTBACK_STEPS).map((count) => GAMES[format].field.countback(line, count, { net }));
}

function groupsByScore(rows, scoreOf) {
  const scores = [...new Set(rows.map(scoreOf))].sort((a, b) => a - b);
  return scores.map((score) => rows.filter((row) => scoreOf(row) === score));
}

/** Splits tied rows into `{ rows, decidedBy }` groups, best first, each with the last step that set it apart. */
function breakTie(rows, steps, step = 0, decidedBy = null) {
  if (rows.length === 1 || step === steps.length) return [{ rows, decidedBy }];
  const groups = groupsByScore(rows, (row) => row.countback[step]);
  return groups.flatMap((group) => breakTie(group, steps, step + 1, groups.length > 1 ? steps[step] : decidedBy));
}

/** Orders rows `{ toPar, countback }` and gives each its `prize`. Those still level after countback share a place. */
export function placeByCountback(rows, steps = STEPS) {
  const groups = groupsByScore(rows, (row) => row.toPar).flatMap((tied) => breakTie(tied, steps));
  let placed = 0;
  return groups.flatMap(({ rows: level, decidedBy }) => {
    const prize = { place: placed + 1, decidedBy, shared: level.length > 1 };
    placed += level.length;
    return level.map((row) => ({ ...row, prize }));
  });
}
