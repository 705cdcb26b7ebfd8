import { randomUUID } from 'node:crypto';
import { withListedTee } from '@golf-community/rules/ownTees';
import { ANONYMOUS_NAME } from '@golf-community/rules/roundActions';
import { takesPart } from '@golf-community/rules/roundRights';
import { newRound } from '@golf-community/rules/roundSetup';
import { invalid, missing } from '../../http/refusals.js';
import { findCourse } from '../courses/store.js';
import { startFlight } from '../tournaments/startFlight.js';
import { idTaken, saveRound } from './saveRound.js';
import { insertRound, loadRound } from './store.js';

/** Makes the round that a request describes, or answers the one that an earlier try of it made. */
export async function startRound(tx, request, userId) {
  const id = request.id ?? randomUUID();
  const isFlight = request.mode === 'tournament';
  const earlier = (await loadRound(tx, id))?.round;
  if (earlier && takesPart(earlier, userId)) return earlier;
  // The sender of a flight may since have been moved off it.
  if (earlier && !(isFlight && earlier.tournamentId === request.tournamentId)) throw idTaken();
  if (isFlight) return startFlight(tx, { ...request, id }, userId);

  const course = request.courseId && (await findCourse(tx, request.courseId, userId));
  // A phone that brings its own copies keeps its round even if the course has gone meanwhile.
  const bringsOwnFacts = request.courseName && request.players.every((player) => player.tee);
  if (!course && !bringsOwnFacts) throw missing('course');

  const players = await completePlayers(tx, request.players, { ...request, teeSets: course?.teeSets ?? [] }, userId);
  const round = newRound(
    {
      ...request,
      id,
      courseId: course?.id ?? null,
      courseName: course?.name ?? request.courseName,
      teeSetId: request.teeSetId ?? players[0].tee.id,
      startedAt: new Date(request.startedAt ?? Date.now()).toISOString(),
      players,
    },
    userId,
  );
  if (!(await insertRound(tx, round))) return startRound(tx, { ...request, id }, userId);
  await saveRound(tx, { ...round, players: [] }, round, userId);
  return round;
}

/**
 * Fills in what a request left to the server: ids, names, today's index, and the tee from `teeSets`. An account outside
 * the caller's circle becomes a guest, so a friendship that ended meanwhile never costs the card.
 */
export async function completePlayers(tx, players, { teeSets, teeSetId }, userId) {
  const accounts = await tx.all(
    `select id, coalesce(display_name, 'Golfer') as name, handicap_index from users
     where id = any($2) and (id = $1 or id in (select friend_id from friends where user_id = $1))`,
    [userId, players.map((player) => player.userId)],
  );

  return players.map((player) => {
    if (player.entryId) throw invalid('Only a tournament round takes entries.');
    const wantedTeeId = player.teeSetId ?? teeSetId;
    const tee = player.tee ?? withListedTee(teeSets, wantedTeeId).find((teeSet) => teeSet.id === wantedTeeId);
    if (!tee) throw invalid('Choose a tee of this course for each player.');

    const account = accounts.find((row) => row.id === player.userId);
    const guestName = player.guestName ?? player.name ?? ANONYMOUS_NAME;
    return {
      ...player,
      id: player.id ?? randomUUID(),
      userId: account?.id ?? null,
      guestName,
      name: account?.name ?? guestName,
      index: player.index === undefined ? account?.handicapIndex : player.index,
      tee: teeCopy({ ...tee, id: tee.id ?? wantedTeeId ?? randomUUID() }),
    };
  });
}

/** Just the facts that a round needs of a tee, in one shape wherever they came from. */
export const teeCopy = ({ id, name, gender = null, courseRating = null, slope = null, holes }) => ({
  id,
  name,
  gender,
  courseRating,
  slope,
  holes: holes.map(({ number, par, strokeIndex = null, yards = null, metres = null }) => ({
    number,
    par,
    strokeIndex,
    yards,
    metres,
  })),
});
