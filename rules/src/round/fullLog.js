import { LIMITS, pastLimit } from '../common/limits.js';

// What each person may still write on each hole of a full log, so that nobody can fill one to lock others out.
const WRITES_EACH_ON_A_HOLE = 20;

const longestLine = (writes) => {
  const counts = new Map();
  for (const { playerId } of writes) counts.set(playerId, (counts.get(playerId) ?? 0) + 1);
  return Math.max(0, ...counts.values());
};

/** How many more holes can be saved before any line's log could be full. */
export const savesLeft = ({ writes }) => LIMITS.writesOnALine.most - longestLine(writes);

/**
 * Refuses a score or a call that a full `log` has no room for. An organiser's corrections are counted apart from their
 * marking, and a write that `settles()` a clash is always taken.
 */
export function refuseWhenFull(limit, log, write, settles) {
  if (log.length < limit.most) return;
  const isAlike = (earlier) => ['number', 'authorId', 'correction'].every((field) => earlier[field] === write[field]);
  if (log.filter(isAlike).length >= WRITES_EACH_ON_A_HOLE && !settles()) throw pastLimit(limit);
}
