import { GAMES } from '../games/games.js';
import { COUNTBACK_STEPS } from './countback.js';
import { boardView } from './leaderboard.js';
import { divisionsOf } from './tournament.js';

/** The placed rows of one view of the final board. */
export const prizeList = (rows, view, format) =>
  boardView({ rows, status: 'finished', format }, view)
    .filter((row) => row.prize)
    .map(({ entryId, name, members, prize, toPar, points }) => ({
      entryId,
      name,
      ...(members && { members }),
      ...prize,
      toPar,
      points,
    }));

/** Every list that an event awards, the main one first: overall and by division, and in stroke play gross and net. */
export function prizeViews({ format, divisionLimits }) {
  const divisions = [null, ...divisionsOf(divisionLimits).map(({ letter }) => letter)];
  return (GAMES[format].grossAndNet ? [false, true] : [false]).flatMap((net) =>
    divisions.map((division) => ({ net, division })),
  );
}

export const prizeLists = (rows, event) =>
  prizeViews(event).map((view) => ({ ...view, prizes: prizeList(rows, view, event.format) }));

export function prizeReason({ decidedBy, shared }) {
  if (shared) return 'Shared: level after countback';
  if (!decidedBy) return null;
  const holes = COUNTBACK_STEPS[decidedBy];
  return `Countback on the last ${holes === 1 ? 'hole' : `${holes} holes`}`;
}
