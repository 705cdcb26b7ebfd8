import { randomUUID } from 'node:crypto';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { drawFlights } from '@golf-community/rules/tournaments/draw';
import { lineFacts, newFlight, regrouped, withStart } from '@golf-community/rules/tournaments/flights';
import { eventHoles } from '@golf-community/rules/tournaments/tournament';
import { conflict, found } from '../../http/refusals.js';
import { idTaken, saveRegrouped } from '../rounds/saveRound.js';
import { insertRound, loadRounds } from '../rounds/store.js';
import { rememberFlights } from './formerFlights.js';
import { changeFlights, changeLines, recalculateSubmitted } from './lines.js';
import { tellStarts } from './notices.js';
import { listEntries, listFlights, refuseWhenFinished } from './store.js';
import { logStrayScores } from './strayScores.js';

export const FLIGHT_IS_FULL = `A flight takes up to ${PLAYERS_ON_A_CARD} players.`;

async function teeTime(tx, event, time, minutesAfter = 0) {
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

/** Makes all the moves `{ entry, roundId }` at once. Without a `roundId`, an entry with no scores leaves its flight. */
export async function regroup(tx, event, moves) {
  const entries = moves.map(({ entry }) => entry);
  const entryIds = entries.map(({ id }) => id);
  const roundIds = moves.flatMap(({ entry, roundId }) => [entry.roundId, roundId]);
  const flights = (await loadRounds(tx, roundIds)).map(({ round }) => round);
  await rememberFlights(tx, event, entries);
  await saveRegrouped(tx, flights, regrouped(event, flights, moves, randomUUID));
  await logStrayScores(tx, event, entryIds);
}

/** Replaces every flight. */
export async function makeDraw(tx, event, options) {
  refuseWhenFinished(event);
  if (event.status === 'live') throw conflict('started', 'Play has started. Move players one at a time instead.');
  const entries = await listEntries(tx, event.id);
  const playing = entries.filter((entry) => entry.status === 'playing');
  if (playing.length === 0) throw conflict('no_players', 'Add some players first.');
  // A false start may have finished a line, or held its handicap back.
  await changeLines(tx, event, playing, (_line, entry) => ({ finished: false, ...lineFacts(event, entry) }));

  const moves = entries.filter((entry) => !playing.includes(entry)).map((entry) => ({ entry }));
  for (const flight of drawFlights(playing, eventHoles(event), options, Math.random)) {
    const startedAt = await teeTime(tx, event, options.time, flight.minutesAfter);
    const roundId = await insertFlight(tx, event, { startedAt, startHole: flight.startHole });
    moves.push(...flight.entries.map((entry) => ({ entry, roundId })));
  }
  await regroup(tx, event, moves);
  await tellStarts(
    tx,
    event,
    playing.map(({ id }) => id),
  );
}

/** Moves an entry to the flight with `flightId`, or without one to a new flight starting at `time` on `startHole`. */
export async function moveEntry(tx, event, entry, { flightId, time, startHole }) {
  refuseWhenFinished(event);
  if (flightId && flightId === entry.roundId) return;
  if (flightId) {
    const mates = (await listEntries(tx, event.id)).filter(({ roundId }) => roundId === flightId);
    found(mates[0], 'flight');
    if (entry.status === 'playing') refuseWhenFlightIsFull(mates);
  }
  const roundId = flightId ?? (await insertFlight(tx, event, { startedAt: await teeTime(tx, event, time), startHole }));
  await regroup(tx, event, [{ entry, roundId }]);
  await recalculateSubmitted(tx, event.id, [entry.id]);
  await tellStarts(tx, event, [entry.id]);
}

/** Two players change places, which is the only way to rearrange flights that are full. */
export async function swapEntries(tx, event, first, second) {
  refuseWhenFinished(event);
  if (![first, second].every((entry) => entry.roundId && entry.status === 'playing')) {
    throw conflict('not_in_a_flight', 'Both players must be playing in a flight to change places.');
  }
  await regroup(tx, event, [
    { entry: first, roundId: second.roundId },
    { entry: second, roundId: first.roundId },
  ]);
  await recalculateSubmitted(tx, event.id, [first.id, second.id]);
  await tellStarts(tx, event, [first.id, second.id]);
}

export function refuseWhenFlightIsFull(mates) {
  const playing = mates.filter((mate) => mate.status === 'playing');
  if (playing.length >= PLAYERS_ON_A_CARD) throw conflict('flight_full', FLIGHT_IS_FULL);
}

export async function changeFlightStart(tx, event, flightId, { time, startHole }) {
  const flight = found(
    (await listFlights(tx, event.id)).find(({ id }) => id === flightId),
    'flight',
  );
  const start = { startedAt: await teeTime(tx, event, time), startHole };
  await changeFlights(tx, event, [flightId], (round) => withStart(round, event, start));
  await recalculateSubmitted(tx, event.id, flight.entryIds);
  await tellStarts(tx, event, flight.entryIds);
}
