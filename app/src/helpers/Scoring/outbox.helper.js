import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { withoutStake } from '@golf-community/rules/games/options';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { newRound } from '@golf-community/rules/round/roundSetup';

const playerIdsIn = (entry) => entry.scores?.map((score) => score.playerId) ?? [entry.playerId];

/** A submit locks the golfer's line, so it waits for what would change that line, and for nothing else. */
const holdsUpSubmit = (earlier, { playerId }) =>
  earlier.type === 'changeTee' || (earlier.type !== 'submit' && playerIdsIn(earlier).includes(playerId));

function dependsOn(entry, earlier) {
  if (earlier.type === 'addCourse') return entry.courseId === earlier.course.id;
  if (!entry.roundId || entry.roundId !== earlier.roundId || entry.type === 'leave') return false;
  if (earlier.type === 'start') return true;
  if (entry.type === 'submit') return holdsUpSubmit(earlier, entry);
  if (earlier.type === 'putGame')
    return Boolean(earlier.isNew) && entry.type === 'call' && entry.gameId === earlier.gameId;
  return earlier.type === 'addPlayer' && playerIdsIn(entry).every((id) => id === earlier.player.id);
}

const changesTee = ({ type }) => type === 'addTee' || type === 'removeTee';

/** Whether two entries for one course are about the same tee, note or mark. */
function changeSameThing(a, b) {
  if (changesTee(a)) return changesTee(b) && (a.tee.id === b.tee.id || isSameTee(a.tee, b.tee));
  return ['noteHole', 'markHole'].includes(a.type) && ['type', 'number', 'spot'].every((key) => a[key] === b[key]);
}

/** True when the server's taking `entry` leaves no point in sending `earlier`: it was redone or undone, or its round is gone. */
export function supersedes(entry, earlier) {
  if (entry.courseId && !entry.roundId) {
    const wasRefused = Boolean(earlier.refusal) && earlier.position < entry.position;
    return wasRefused && earlier.courseId === entry.courseId && changeSameThing(entry, earlier);
  }
  if (!entry.roundId || entry.roundId !== earlier.roundId) return false;
  if (entry.type === 'leave') return true;
  if (earlier.position > entry.position) return false;
  if (entry.type === 'withdraw') return earlier.type === 'submit';
  if (!earlier.refusal || earlier.type !== entry.type) return false;
  if (entry.type === 'changeTee') return entry.tee.id === earlier.tee.id;
  if (entry.type === 'putGame') return entry.gameId === earlier.gameId;
  if (entry.type !== 'score') return entry.type === 'submit';
  return entry.number === earlier.number && playerIdsIn(earlier).every((id) => playerIdsIn(entry).includes(id));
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

export const heldUpBy = (refused, entries) =>
  entries.filter((later) => later.position > refused.position && dependsOn(later, refused));

const hasSeveralScores = (entry) => entry.scores?.length > 1;

/** One bad score refuses a whole hole, so a refused hole is tried again a player at a time. */
const playerByPlayer = (entry) => entry.scores.map((score) => ({ ...entry, scores: [score] }));

/** A game outlasts a stake in the wrong currency, so that the calls made in it still count. */
function gameThenStake(entry) {
  const terms = withoutStake({ options: {}, ...entry.terms, currency: undefined });
  return [
    { ...entry, terms },
    { ...entry, isNew: false, position: entry.position + 0.5 },
  ];
}

/** A refused entry as parts, where some of them may yet be taken, or else null. */
export function partsToRetry(entry, { code }) {
  if (entry.isNew && code === 'other_currency') return gameThenStake(entry);
  return hasSeveralScores(entry) ? playerByPlayer(entry) : null;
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
    if (!(error instanceof BrokenRule)) throw error;
    return hasSeveralScores(entry) ? withOutbox(round, playerByPlayer(entry), userId) : round;
  }
}

/** The last server state with the round's entries laid over it. A round that was refused whole can still be played. */
export const withOutbox = (round, entries, userId) =>
  entries
    .filter((entry) => !entry.refusal || entry.type === 'start')
    .reduce((shown, entry) => withEntry(shown, entry, userId), round ?? null);
