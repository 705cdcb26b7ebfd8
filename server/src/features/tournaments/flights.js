import { randomUUID } from 'node:crypto';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { hasTeams, isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { newFlight, regrouped, withStart } from '@golf-community/rules/tournaments/flights';
import { isPlaying, withTeammates } from '@golf-community/rules/tournaments/teams';
import { conflict, found } from '../../http/refusals.js';
import { idTaken, saveRegrouped } from '../rounds/saveRound.js';
import { loadRounds } from '../rounds/store.js';
import { insertRound } from '../rounds/writeRows.js';
import { rememberFlights } from './formerFlights.js';
import { changeFlights, recalculateSubmitted } from './lines.js';
import { tellStarts } from './notices.js';
import { listEntries, listFlights, refuseWhenFinished } from './store.js';
import { logStrayScores } from './strayScores.js';

export const FLIGHT_IS_FULL = `A flight takes up to ${PLAYERS_ON_A_CARD} players.`;

export async function teeTime(tx, event, time, minutesAfter = 0) {
  const { instant } = await tx.one(
    'select ($1::date + $2::time) at time zone $3 + make_interval(mins => $4) as instant',
    [event.date, time, event.timeZone, minutesAfter],
  );
  return instant.toISOString();
}

/** It has no players until `regroup` moves some there. */
export async function insertFlight(tx, event, { id = randomUUID(), ...start }) {
  if (!(await insertRound(tx, newFlight(event, { ...start, id })))) throw idTaken();
  return id;
}

/** A draw that has yet to seat these entries must not undo a later move. */
const takeOutOfDraw = (tx, event, entryIds) =>
  tx.run(
    `update drawn_flights set entry_ids = array(select id from unnest(entry_ids) id where id <> all($2))
     where tournament_id = $1 and entry_ids && $2::uuid[]`,
    [event.id, entryIds],
  );

/** The side that was given a match is known by one of its entries. If that is this line's, `heirId` takes over. */
export const handOnWalkover = (tx, event, { roundId, entryId }, heirId) =>
  tx.run(
    `update tournaments set walkovers = walkovers || jsonb_build_object($2::text, $4::text)
     where id = $1 and walkovers ->> $2::text = $3`,
    [event.id, roundId, entryId, heirId],
  );

export const dropWalkovers = (tx, event, roundIds) =>
  tx.run('update tournaments set walkovers = walkovers - $2::text[] where id = $1', [event.id, roundIds]);

async function leaveWalkoversToPartners(tx, event, flights, leavers) {
  for (const { id: roundId, players } of flights) {
    const winner = players.find((line) => leavers.includes(line) && line.entryId === event.walkovers[roundId]);
    const partner = winner && players.find((line) => line.side === winner.side && !leavers.includes(line));
    if (partner) await handOnWalkover(tx, event, { roundId, entryId: winner.entryId }, partner.entryId);
  }
}

/**
 * Makes all the moves `{ entry, roundId }` at once. Without a `roundId`, an entry with no scores leaves its flight.
 * `field` saves reading the entries again.
 */
export async function regroup(tx, event, moves, field) {
  const entryIds = moves.map(({ entry }) => entry.id);
  const roundIds = moves.flatMap(({ entry, roundId }) => [entry.roundId, roundId]);
  const before = (await loadRounds(tx, roundIds)).map(({ round }) => round);
  const entries = field ?? (hasTeams(event) ? await listEntries(tx, event.id) : []);
  const after = regrouped({ ...event, entries }, before, moves, randomUUID);

  const places = new Map(after.flatMap(({ id, players }) => players.map((line) => [line.entryId, id])));
  const leavers = before.flatMap(({ id, players }) => players.filter((line) => places.get(line.entryId) !== id));
  await rememberFlights(tx, event, leavers);
  if (isMatchPlay(event)) await leaveWalkoversToPartners(tx, event, before, leavers);
  await saveRegrouped(tx, before, after);
  await takeOutOfDraw(tx, event, entryIds);
  await logStrayScores(tx, event, entryIds);
}

/** Refuses moves that would leave a flight with more players than a card takes. */
export function refuseCrowding(field, moves) {
  const staying = field.filter(({ id }) => !moves.some(({ entry }) => entry.id === id));
  const places = [...staying.map((entry) => ({ entry, roundId: entry.roundId })), ...moves];
  const playersIn = (id) => places.filter(({ entry, roundId }) => roundId === id && isPlaying(entry)).length;
  if (moves.some(({ roundId }) => roundId && playersIn(roundId) > PLAYERS_ON_A_CARD)) {
    throw conflict('flight_full', FLIGHT_IS_FULL);
  }
}

/** Makes the organiser's moves, in each of which a player takes their team along. */
async function moveTeams(tx, event, asked) {
  const field = await listEntries(tx, event.id);
  const moves = asked.flatMap(({ entry: mover, roundId }) =>
    withTeammates(event, field, [mover]).map((entry) => ({ entry, roundId })),
  );
  const bound = isMatchPlay(event) && moves.find(({ entry }) => entry.started);
  if (bound) throw conflict('started', `${bound.entry.name} has scores in their match, and stays in it.`);
  refuseCrowding(field, moves);
  await regroup(tx, event, moves);
  // A match with a new player is not the one that the organiser awarded or halved.
  const joinedIds = moves.map(({ roundId }) => roundId);
  if (isMatchPlay(event)) await dropWalkovers(tx, event, joinedIds);
  const entryIds = moves.map(({ entry }) => entry.id);
  await recalculateSubmitted(tx, event.id, entryIds);
  await tellStarts(tx, event, entryIds);
}

export const findFlight = async (tx, event, flightId) =>
  found(
    (await listFlights(tx, event.id)).find(({ id }) => id === flightId),
    'flight',
  );

/** Moves an entry to the flight with `flightId`, or without one to a new flight starting at `time` on `startHole`. */
export async function moveEntry(tx, event, entry, { flightId, time, startHole }) {
  refuseWhenFinished(event);
  if (flightId && flightId === entry.roundId) return;
  if (flightId) await findFlight(tx, event, flightId);
  const roundId = flightId ?? (await insertFlight(tx, event, { startedAt: await teeTime(tx, event, time), startHole }));
  await moveTeams(tx, event, [{ entry, roundId }]);
}

/** Two players change places, which is the only way to rearrange flights that are full. */
export async function swapEntries(tx, event, first, second) {
  refuseWhenFinished(event);
  if (![first, second].every((entry) => entry.roundId && isPlaying(entry))) {
    throw conflict('not_in_a_flight', 'Both players must be playing in a flight to change places.');
  }
  if (first.roundId === second.roundId) return;
  await moveTeams(tx, event, [
    { entry: first, roundId: second.roundId },
    { entry: second, roundId: first.roundId },
  ]);
}

/** Leaves its players waiting for another. */
export async function breakUpFlight(tx, event, flightId) {
  refuseWhenFinished(event);
  const { entryIds } = await findFlight(tx, event, flightId);
  const entries = (await listEntries(tx, event.id)).filter(({ id }) => entryIds.includes(id));
  if (entries.some((entry) => entry.started)) throw conflict('started', 'A flight with scores cannot be broken up.');
  const everyoneOff = entries.map((entry) => ({ entry }));
  await regroup(tx, event, everyoneOff);
}

export async function changeFlightStart(tx, event, flightId, { time, startHole }) {
  const flight = await findFlight(tx, event, flightId);
  const start = { startedAt: await teeTime(tx, event, time), startHole };
  await changeFlights(tx, event, [flightId], (round) => withStart(round, event, start));
  await recalculateSubmitted(tx, event.id, flight.entryIds);
  await tellStarts(tx, event, flight.entryIds);
}
