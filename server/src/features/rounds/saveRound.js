import { isDeepStrictEqual } from 'node:util';
import { callerOf } from '@golf-community/rules/games/calls';
import { GAMES } from '@golf-community/rules/games/games';
import { ballsOn, gamesOf } from '@golf-community/rules/games/setup';
import { idsOf, withIds } from '@golf-community/rules/games/sides';
import { lineResult } from '@golf-community/rules/handicap/submission';
import { cardLines } from '@golf-community/rules/round/card';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { hasRepeats } from '@golf-community/rules/round/roundSetup';
import { altersScore, hasScore, settleHole, writesByHole } from '@golf-community/rules/round/scoreLog';
import { conflict, found } from '../../http/refusals.js';
import { recalculateHandicap, refreshWhsEstimate } from '../handicap/record.js';
import { dropUnread, notify } from '../inbox/store.js';
import { lockVisibleRound } from './store.js';
import {
  appendCalls,
  appendScores,
  deleteRound,
  dropTagsOf,
  markEmptied,
  mergeLines,
  moveCalls,
  placeLines,
  putLines,
  updateRound,
} from './writeRows.js';

export const idTaken = () => conflict('id_taken', 'That id belongs to another round.');

/** Applies one golfer's action under the round's lock. Answers the Round afterwards, or null when it is gone. */
export async function actOnRound(tx, roundId, action, userId, options) {
  const before = found(await lockVisibleRound(tx, roundId, userId), 'round');
  const after = applyAction(before, action, userId);
  await saveRound(tx, before, after, userId, options);
  if (action.type === 'leave') await dropTagsOf(tx, roundId, userId);
  return after;
}

/**
 * Stores the change from one state of a locked round to the next, with all that follows from it. Null deletes it.
 * Answers the scoring records that it recalculated, by golfer.
 */
export async function saveRound(tx, before, after, actorId, { recalculates = true } = {}) {
  const records = new Map();
  const newCalls = after?.calls.slice(before.calls.length) ?? [];
  if (newCalls.length > 0) await appendCalls(tx, after.id, newCalls);
  for (const call of newCalls.filter(({ held }) => held && !after.eventFinished)) await tellOfHeldCall(tx, after, call);
  if (isDeepStrictEqual(before, after && { ...after, calls: before.calls })) return records;
  const [linesBefore, linesAfter] = [linesOf(before), linesOf(after)];

  if (after) {
    const merged = after.players.find(({ formerIds }) => before.players.some(({ id }) => formerIds.includes(id)));
    if (merged) await mergeLines(tx, after, merged);
    const setupVersion = await storeSetup(tx, after, changedLines(linesBefore, linesAfter), actorId);
    await storeNewWrites(tx, before, after, setupVersion);
    await tellPlayers(tx, before, after, actorId);
  } else {
    await deleteRound(tx, before.id);
  }
  if (!recalculates) return records;

  const [submitters, ninePlayers] = [(line) => line.submitted, (line) => line.result?.nine].map((isCounted) =>
    golfersWithChanged(linesBefore.filter(isCounted), linesAfter.filter(isCounted)),
  );
  for (const userId of [...new Set([...submitters, ...ninePlayers])].sort()) {
    if (submitters.includes(userId)) records.set(userId, await recalculateHandicap(tx, userId));
    else await refreshWhsEstimate(tx, userId);
  }
  return records;
}

/** Calls in games that are not the round's own, such as a field's nearest the pin, go on with their players. */
async function deleteEmptied(tx, round) {
  const ownIds = [round, ...round.sideGames.filter(({ acrossField }) => !acrossField)].map(({ id }) => id);
  const kept = round.calls
    .filter(({ gameId }) => !ownIds.includes(gameId))
    .map(({ writeId, call }) => ({ writeId, playerId: callerOf(call) }));
  if (kept.length > 0) await moveCalls(tx, round.id, kept);
  await deleteRound(tx, round.id);
}

/** Stores locked rounds whose lines have changed places, each with its scores. One missing from `after` is deleted. */
export async function saveRegrouped(tx, before, after) {
  const roundIds = before.map(({ id }) => id);
  const places = after.flatMap((round) => round.players.map(({ id }) => ({ id, roundId: round.id })));
  if (hasRepeats(places.map(({ id }) => id))) throw idTaken();
  await placeLines(tx, roundIds, places);

  for (const was of before) {
    const round = after.find(({ id }) => id === was.id);
    if (round) await storeSetup(tx, round, changedLines(linesOf(was), linesOf(round)));
    else await deleteEmptied(tx, was);
  }
}

export function linesOf(round) {
  if (!round?.players.length) return [];
  const scored = round.players.some((player) => player.finished) ? cardLines(round) : null;
  return round.players.map((player, position) => ({
    ...player,
    position,
    result: player.finished ? lineResult(scored[position]) : null,
  }));
}

const changedLines = (before, after) => after.filter((line) => !before.some((old) => isDeepStrictEqual(old, line)));

function golfersWithChanged(...states) {
  const [before, after] = states.map((lines) => lines.map(({ userId, result }) => ({ userId, result })));
  return [...changedLines(before, after), ...changedLines(after, before)].flatMap((line) => line.userId ?? []);
}

async function storeSetup(tx, round, lines, actorId) {
  // A tournament's names are the event's, whoever saves its cards.
  const typistId = round.tournamentId ? null : actorId;
  if (lines.length > 0 && !(await putLines(tx, round.id, lines, typistId))) throw idTaken();
  return updateRound(tx, round);
}

async function storeNewWrites(tx, before, after, setupVersion) {
  const writes = after.writes.slice(before.writes.length);
  if (writes.length > 0) await appendScores(tx, [{ roundId: after.id, setupVersion, writes }]);
  for (const lineIds of ballsOn(after).map(idsOf)) {
    const wasCleared = writes.some((write) => write.cleared && lineIds.includes(write.playerId));
    if (wasCleared && !hasScore(after.writes, ...lineIds)) for (const id of lineIds) await markEmptied(tx, id);
  }
}

function tellOfHeldCall(tx, round, { gameId, number, authorId }) {
  const { game, sides } = gamesOf(round).find(({ id }) => id === gameId);
  const locked = withIds(sides.flat(), round.players).filter((line) => line.submitted || line.sealed);
  const detail = `${GAMES[game].name} on hole ${number} at ${round.courseName}`;
  const userIds = locked.flatMap((line) => line.userId ?? []);
  return notify(tx, userIds, { kind: 'score_proposed', actorId: authorId, subjectId: round.id, detail });
}

async function tellPlayers(tx, before, after, actorId) {
  const tell = async (player, kind, detail) => {
    if (player.userId === null || player.userId === actorId) return;
    // No block stops a correction, so its player hears of it, without the organiser's name.
    const isUnsigned = kind === 'score_corrected' && player.blockedIds.includes(actorId);
    await notify(tx, [player.userId], { kind, actorId: isUnsigned ? null : actorId, subjectId: after.id, detail });
  };
  // A card typed over arrives a hole at a time, and is one piece of news.
  const tellCorrected = async (player, number) => {
    const hasOthers = await dropUnread(tx, [player.userId], { kind: 'score_corrected', subjectId: after.id });
    await tell(player, 'score_corrected', hasOthers ? `card at ${after.courseName}` : `hole ${number}`);
  };
  const corrections = after.writes.slice(before.writes.length).filter((write) => write.correction);

  for (const player of after.players) {
    const earlier = before.players.find((line) => line.id === player.id);
    if (!earlier) await tell(player, 'put_on_card', after.courseName);
    if (player.finished && !earlier?.finished) await tell(player, 'card_finished', after.courseName);
    if (earlier?.finished) {
      for (const [kind, detail] of changesToFinished(earlier, player, before, after)) await tell(player, kind, detail);
    }
    for (const { number } of corrections.filter(({ playerId }) => playerId === player.id)) {
      const hadScore = before.writes.some((write) => write.playerId === player.id && write.number === number);
      if (hadScore) await tellCorrected(player, number);
      else await tell(player, 'paper_card_entered', after.courseName);
    }
  }
}

const termsOf = ({ tee, declaredIndex, side, retired }) => ({ tee, declaredIndex, side, retired });

/** What a player should hear of their finished line, corrections apart, each as a notification's kind and detail. */
function* changesToFinished(earlier, player, before, { writes, courseName, tournamentId, eventFinished }) {
  if (!tournamentId && !isDeepStrictEqual(termsOf(earlier), termsOf(player))) yield ['card_changed', courseName];
  for (const write of writes.slice(before.writes.length)) {
    if (write.playerId !== player.id || write.correction || eventFinished) continue;
    const logged = writesByHole(before.writes)(player.id, write.number);
    const hole = `hole ${write.number} at ${courseName}`;
    if (altersScore(logged, write, player.userId)) yield [write.held ? 'score_proposed' : 'score_changed', hole];
    else if (!write.held && !settleHole(logged).score) yield ['card_changed', courseName];
  }
}
