import { BrokenRule } from '../common/brokenRule.js';
import { LIMITS } from '../common/limits.js';
import { holesPlayed } from '../courses/tees.js';
import { onSameBall } from '../games/setup.js';
import { refuseWhenFull } from './fullLog.js';
import { scoreProblem } from './holeScore.js';
import {
  hasPassRunOut,
  isBarredFrom,
  isBlockedFrom,
  isOrganiser,
  isSealedFrom,
  lineOf,
  mayScoreFor,
} from './roundRights.js';
import { altersScore, settleHole, sinceEmptied } from './scoreLog.js';

export function scoredPlayer(round, { playerId }) {
  const player = round.players.find((line) => line.id === playerId);
  if (!player) throw new BrokenRule('invalid', 'That player is not on this card.');
  return player;
}

export function playedHole(round, player, number) {
  const hole = holesPlayed(player.tee, round.layout).find((played) => played.number === number);
  if (!hole) throw new BrokenRule('invalid', `Hole ${number} is not part of this round.`);
  return hole;
}

function checkScore(round, player, number, score) {
  const hole = playedHole(round, player, number);
  // A par corrected since must not cost the strokes. The Card shows no fairway on a par 3, whatever the log holds.
  const problem = scoreProblem(score, score.par ?? hole.par);
  if (problem) throw new BrokenRule('invalid', problem.message);
}

/**
 * A score from the paper card asks to be a `correction`, even on a blank hole. Otherwise an organiser in their own flight
 * is a marker like the others, unless they go over another marker's score without naming what it `replaces`.
 */
function overrules(round, score, earlier, organiserId) {
  if (score.correction) return true;
  if (!lineOf(round, organiserId)) return earlier.length > 0;
  return !score.replaces && earlier.some((write) => write.authorId !== organiserId);
}

/** Whether a write that bears on a player's ball is `held`, or is an organiser's `correction`. */
export function underLocks(round, player, { earlier, given, alters }, authorId) {
  const players = onSameBall(round, player);
  const own = lineOf({ players }, authorId);
  const locks = (line) => line.submitted || isBlockedFrom(line, authorId) || (isSealedFrom(line, authorId) && alters());
  const isLocked =
    (own ? [own] : players).some(locks) ||
    round.eventFinished ||
    hasPassRunOut(round, player, authorId) ||
    earlier.some((write) => write.correction);
  const correction = isOrganiser(round, authorId) && (isLocked || overrules(round, given, earlier, authorId));
  return { correction, held: (isLocked && !correction) || isBarredFrom(round, player, authorId) };
}

/** Whether a write ends a clash, or takes or turns down what was held. */
function settles(earlier, write) {
  const [before, after] = [settleHole(earlier), settleHole([...earlier, write])];
  return !write.held && ((before.score?.clash && !after.score?.clash) || after.held.length < before.held.length);
}

function writeFor(round, player, number, score, authorId) {
  checkScore(round, player, number, score);
  const ball = onSameBall(round, player).map(({ id }) => id);
  const earlier = sinceEmptied(
    round.writes.filter((write) => write.number === number && ball.includes(write.playerId)),
  );
  const entered = {
    writeId: score.writeId,
    playerId: player.id,
    number,
    strokes: score.strokes ?? null,
    pickedUp: Boolean(score.pickedUp) && !score.cleared,
    cleared: Boolean(score.cleared),
    putts: score.putts ?? null,
    fairway: score.fairway ?? null,
    fairwaySide: score.fairwaySide ?? null,
    gir: score.girFollows ? null : (score.gir ?? null),
    girFollows: score.girFollows ?? null,
    penalties: score.penalties ?? null,
    replaces: score.replaces ?? null,
    authorId,
  };
  const alters = () => altersScore(earlier, entered, player.userId);
  const { correction, held } = underLocks(round, player, { earlier, given: score, alters }, authorId);
  if (correction && player.submitted && score.cleared) {
    throw new BrokenRule('conflict', 'A submitted card needs every hole. Correct the score instead.', 'submitted');
  }
  const write = Object.assign(entered, { correction, held });
  const log = round.writes.filter(({ playerId }) => playerId === player.id);
  refuseWhenFull(LIMITS.writesOnALine, log, write, () => settles(earlier, write));
  return write;
}

/**
 * Turns one hole's scores, each with a `writeId`, into entries for the log. A write that meets a lock is held. An
 * organiser's write over a lock, or that overrules a score, is a correction. One invalid score refuses them all.
 */
export function writesFor(round, { number, scores }, authorId) {
  if (new Set(scores.map((score) => score.playerId)).size < scores.length) {
    throw new BrokenRule('invalid', 'Give each player one score for the hole.');
  }
  return scores.map((score) => {
    const player = scoredPlayer(round, score);
    if (!mayScoreFor(round, player, authorId)) throw new BrokenRule('not_allowed', 'You can score only your own card.');
    return writeFor(round, player, number, score, authorId);
  });
}

/** The same for a marker who shared the player's flight before the draw changed. It is held unless it still `counts`. */
export function formerMarkersWrite(round, { number, score, counts }, authorId) {
  const write = writeFor(round, scoredPlayer(round, score), number, score, authorId);
  return { ...write, held: write.held || !counts };
}

export const loggedWrite = (round, { playerId, writeId }) =>
  round.writes.find((write) => write.writeId === writeId && write.playerId === playerId);
