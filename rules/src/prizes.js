import { sum } from './arithmetic.js';
import { boardView } from './leaderboard.js';
import { divisionsOf } from './tournament.js';

export const COUNTBACK_STEPS = { last9: 9, last6: 6, last3: 3, last1: 1 };

/**
 * A line's score over the holes with the highest numbers, wherever it started; lower is better. Net play takes off that
 * share of the handicap, so the figure is multiplied by the number of holes to keep the fraction whole.
 */
function countbackScore({ holes, playingHandicap }, count, { format, net }) {
  const last = holes.slice(-count);
  if (format === 'stableford') return -sum(last.map((hole) => hole.points));
  return holes.length * sum(last.map((hole) => hole.strokes - hole.par)) - (net ? count * playingHandicap : 0);
}

function groupsByScore(rows, scoreOf) {
  const scores = [...new Set(rows.map(scoreOf))].sort((a, b) => a - b);
  return scores.map((score) => rows.filter((row) => scoreOf(row) === score));
}

/** Splits tied rows into `{ rows, decidedBy }` groups, best first, each with the last step that set it apart. */
function breakTie(rows, [step, ...laterSteps], game, decidedBy = null) {
  if (rows.length === 1 || !step) return [{ rows, decidedBy }];
  const groups = groupsByScore(rows, (row) => countbackScore(row.line, COUNTBACK_STEPS[step], game));
  return groups.flatMap((group) => breakTie(group, laterSteps, game, groups.length > 1 ? step : decidedBy));
}

/** Places every ranked board row whose `line` has all its holes. Those still level after countback share a place. */
export function prizeList(rows, { format, net = false, division = null }) {
  const finishers = boardView(rows, { net, division }).filter(
    (row) => row.position !== null && row.thru === row.line.tee.holes.length,
  );
  const groups = groupsByScore(finishers, (row) => row.toPar).flatMap((tied) =>
    breakTie(tied, Object.keys(COUNTBACK_STEPS), { format, net }),
  );
  let placed = 0;
  return groups.flatMap(({ rows: level, decidedBy }) => {
    const place = placed + 1;
    placed += level.length;
    return level.map(({ entryId, name, toPar, points }) => ({
      entryId,
      name,
      place,
      decidedBy,
      shared: level.length > 1,
      toPar,
      points,
    }));
  });
}

/** Every list that an event awards, the main one first: overall and by division, and in stroke play gross and net. */
export function prizeLists(rows, { format, divisionLimits }) {
  const divisions = [null, ...divisionsOf(divisionLimits).map(({ letter }) => letter)];
  return (format === 'stroke' ? [false, true] : [false]).flatMap((net) =>
    divisions.map((division) => ({ net, division, prizes: prizeList(rows, { format, net, division }) })),
  );
}

export function prizeReason({ decidedBy, shared }) {
  if (shared) return 'Shared: level after countback';
  if (!decidedBy) return null;
  const holes = COUNTBACK_STEPS[decidedBy];
  return `Countback on the last ${holes === 1 ? 'hole' : `${holes} holes`}`;
}
