import { BrokenRule } from '@golf-community/rules/brokenRule';
import { applyAction } from '@golf-community/rules/roundActions';
import { newRound } from '@golf-community/rules/roundSetup';

const playerIdsIn = (entry) => entry.scores?.map((score) => score.playerId) ?? [entry.playerId];

export function dependsOn(entry, earlier) {
  if (earlier.type === 'addCourse') return entry.courseId === earlier.course.id;
  if (!entry.roundId || entry.roundId !== earlier.roundId || entry.type === 'leave') return false;
  if (earlier.type === 'start' || entry.type === 'submit') return true;
  return earlier.type === 'addPlayer' && playerIdsIn(entry).includes(earlier.player.id);
}

/** An entry is parked when the server refused it, or one that it depends on. The rest are waiting, in order. */
export function sortOutbox(entries) {
  const parked = [];
  const waiting = [];
  for (const entry of entries) {
    const isParked = entry.refusal || parked.some((earlier) => dependsOn(entry, earlier));
    (isParked ? parked : waiting).push(entry);
  }
  return { parked, waiting };
}

export const countHoles = (entries) =>
  new Set(entries.filter((entry) => entry.type === 'score').map((entry) => `${entry.roundId} ${entry.number}`)).size;

/** The round after one entry. One that no longer fits is left for the server to accept or refuse. */
export function withEntry(round, entry, userId) {
  if (entry.type === 'start') return round ?? newRound(entry.request, userId);
  if (!round || entry.type === 'leave') return null;
  try {
    return applyAction(round, entry, userId);
  } catch (error) {
    if (error instanceof BrokenRule) return round;
    throw error;
  }
}

/** The last server state with the round's entries laid over it. A round that was refused whole can still be played. */
export const withOutbox = (round, entries, userId) =>
  entries
    .filter((entry) => !entry.refusal || entry.type === 'start')
    .reduce((shown, entry) => withEntry(shown, entry, userId), round ?? null);
