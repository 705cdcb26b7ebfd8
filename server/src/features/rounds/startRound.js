import { randomUUID } from 'node:crypto';
import { teeWithId, withListedTee } from '@golf-community/rules/courses/ownTees';
import { nineRatingsOf } from '@golf-community/rules/courses/tees';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { takesPart } from '@golf-community/rules/round/roundRights';
import { newRound } from '@golf-community/rules/round/roundSetup';
import { invalid, missing } from '../../http/refusals.js';
import { findCourse } from '../courses/store.js';
import { actOnRound, idTaken, saveRound } from './saveRound.js';
import { loadRound } from './store.js';
import { insertRound } from './writeRows.js';

// A day's round may be given any hour of that day, and the earliest time zone is this far ahead.
const FURTHEST_AHEAD_MS = 14 * 60 * 60 * 1000;

/** A round that was begun on a phone is not lost to that phone's wrong clock: it starts now. */
function startOf({ startedAt = Date.now(), players }) {
  const isAhead = new Date(startedAt) - Date.now() > FURTHEST_AHEAD_MS;
  if (isAhead && !players.every((player) => player.id && player.tee))
    throw invalid('A round cannot start in the future.');
  return new Date(isAhead ? Date.now() : startedAt).toISOString();
}

/** Makes the round that a request describes, or answers the one that an earlier try of it made. */
export async function startRound(tx, request, userId, flightPlay) {
  const id = request.id ?? randomUUID();
  const isFlight = request.mode === 'tournament';
  const earlier = (await loadRound(tx, id))?.round;
  if (earlier && takesPart(earlier, userId)) return earlier;
  // The sender of a flight may since have been moved off it.
  if (earlier && !(isFlight && earlier.tournamentId === request.tournamentId)) throw idTaken();
  const startedAt = startOf(request);
  const sideGames = (request.sideGames ?? []).map((terms) => ({
    id: randomUUID(),
    currency: request.currency,
    ...terms,
  }));
  if (isFlight)
    return addSideGames(tx, await flightPlay.startFlight(tx, { ...request, id, startedAt }, userId), sideGames, userId);

  const course = request.courseId && (await findCourse(tx, request.courseId, userId));
  // A phone that brings its own copies keeps its round even if the course has gone meanwhile.
  const bringsOwnFacts = request.courseName && request.players.every((player) => player.tee);
  if (!course && !bringsOwnFacts) throw missing('course');

  const teeSets = course?.teeSets ?? [];
  const players = await completePlayers(tx, request.players, { ...request, startedAt, teeSets }, userId);
  const round = newRound(
    {
      ...request,
      id,
      courseId: course?.id ?? null,
      courseName: course?.name ?? request.courseName,
      teeSetId: request.teeSetId ?? players[0].tee.id,
      startedAt,
      players,
      sideGames,
    },
    userId,
  );
  if (!(await insertRound(tx, round))) return startRound(tx, { ...request, id }, userId, flightPlay);
  await saveRound(tx, { ...round, players: [] }, round, userId);
  return round;
}

async function addSideGames(tx, flight, sideGames, userId) {
  let round = flight;
  for (const { id: gameId, ...terms } of sideGames) {
    round = await actOnRound(tx, flight.id, { type: 'putGame', gameId, terms }, userId);
  }
  return round;
}

const accountIdOf = (player) => player.userId ?? player.formerUserId;

/** Their handicap stays only where the others' game was played against it. */
const deletedPlayer = ({ mode, sideGames = [] }) => ({
  guestName: ANONYMOUS_NAME,
  name: ANONYMOUS_NAME,
  ...(mode === 'individual' && sideGames.length === 0 && { index: null, declaredIndex: null }),
});

/**
 * Fills in what a request left to the server: ids, names, today's index, and the tee from `teeSets`. An account outside
 * the caller's circle becomes a guest, so a friendship that ended meanwhile never costs the card. That guest is
 * shown to no watcher, and has no name if the account has been deleted.
 */
export async function completePlayers(tx, players, { teeSets, teeSetId, startedAt, ...round }, userId) {
  const accounts = await tx.all(
    `select id, coalesce(display_name, 'Golfer') as name, playing_index,
       id = $1 or id in (select friend_id from friends where user_id = $1) as in_circle,
       case when id = $1 or shown_since is null or shown_since <= $3 then true end as shown
     from users where id = any($2) and not deleted`,
    [userId, players.map(accountIdOf), startedAt],
  );

  return players.map((player) => {
    if (player.entryId) throw invalid('Only a tournament round takes entries.');
    const wantedTeeId = player.teeSetId ?? teeSetId;
    const tee = player.tee ?? teeWithId(withListedTee(teeSets, wantedTeeId), wantedTeeId);
    if (!tee) throw invalid('Choose a tee of this course for each player.');

    const known = accounts.find((row) => row.id === accountIdOf(player));
    const account = player.userId && known?.inCircle ? known : undefined;
    const guestName = player.guestName ?? player.name ?? ANONYMOUS_NAME;
    return {
      ...player,
      id: player.id ?? randomUUID(),
      userId: account?.id ?? null,
      guestName,
      name: account?.name ?? guestName,
      index: player.index === undefined ? account?.playingIndex : player.index,
      tee: teeCopy({ ...tee, id: player.tee?.id ?? wantedTeeId ?? randomUUID() }),
      shown: account ? account.shown : !accountIdOf(player),
      ...(accountIdOf(player) && !known && deletedPlayer(round)),
    };
  });
}

/** Just the facts that a round needs of a tee, in one shape wherever they came from. */
export const teeCopy = ({ id, name, gender = null, courseRating = null, slope = null, holes, ...tee }) => ({
  id,
  name,
  gender,
  courseRating,
  slope,
  ...nineRatingsOf(tee),
  holes: holes.map(({ number, par, strokeIndex = null, yards = null, metres = null }) => ({
    number,
    par,
    strokeIndex,
    yards,
    metres,
  })),
});
