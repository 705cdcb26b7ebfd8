import { randomUUID } from 'node:crypto';
import { newLine, PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { drawFlights } from '@golf-community/rules/tournaments/draw';
import { eventHoles } from '@golf-community/rules/tournaments/tournament';
import { conflict, found, invalid } from '../../http/refusals.js';
import { idTaken } from '../rounds/saveRound.js';
import { insertRound, putLines } from '../rounds/store.js';
import { rememberFlights } from './formerFlights.js';
import { changeLines, lineFacts, recalculateSubmitted } from './lines.js';
import { tellStarts } from './notices.js';
import { listEntries, listFlights, refuseWhenFinished } from './store.js';
import { logStrayScores } from './strayScores.js';

export const FLIGHT_IS_FULL = `A flight takes up to ${PLAYERS_ON_A_CARD} players.`;
const AFTER_THE_OTHERS = 1000;

async function teeTime(tx, event, time, minutesAfter = 0) {
  const { instant } = await tx.one(
    'select ($1::date + $2::time) at time zone $3 + make_interval(mins => $4) as instant',
    [event.date, time, event.timeZone, minutesAfter],
  );
  return instant;
}

function checkedStartHole(event, startHole) {
  const numbers = eventHoles(event).map((hole) => hole.number);
  if (startHole && !numbers.includes(startHole)) throw invalid(`Hole ${startHole} is not part of this tournament.`);
  return startHole ?? numbers[0];
}

export async function insertFlight(tx, event, { id = randomUUID(), ownerId = null, visibility = 'circle', ...start }) {
  const { courseId, courseName, teeSetId, allowance, layout } = event;
  const facts = { courseId, courseName, teeSetId, allowance, layout, mode: 'tournament', game: event.format };
  const round = { ...facts, id, ownerId, visibility, tournamentId: event.id, startedAt: start.startedAt };
  if (!(await insertRound(tx, { ...round, startHole: checkedStartHole(event, start.startHole) }))) throw idTaken();
  return id;
}

/** An entry that has a line keeps it, and with it its scores. */
export async function placeOnFlight(tx, event, roundId, entries) {
  const entryIds = entries.map((entry) => entry.id);
  await rememberFlights(tx, event, entries);
  await tx.run(
    'update round_players set round_id = $1, position = $3 + array_position($2, entry_id) - 1 where entry_id = any($2)',
    [roundId, entryIds, AFTER_THE_OTHERS],
  );
  const newLines = entries.flatMap((entry, position) => {
    if (entry.roundId) return [];
    const line = { id: entry.playerId ?? randomUUID(), entryId: entry.id, userId: entry.userId };
    const guestName = entry.userId ? null : entry.name;
    const retired = entry.status !== 'playing';
    return {
      ...newLine({ ...line, guestName, ...lineFacts(event, entry) }),
      retired,
      position: AFTER_THE_OTHERS + position,
    };
  });
  if (!(await putLines(tx, roundId, newLines))) throw idTaken();
  await logStrayScores(tx, event, entryIds);
}

/** Closes the gaps that moves leave: empty flights go, and an owner who was moved off a card stops owning it. */
export async function tidyFlights(tx, event) {
  await tx.run(
    'delete from rounds r where tournament_id = $1 and not exists (select from round_players where round_id = r.id)',
    [event.id],
  );
  await tx.run(
    `update rounds r set owner_id = null where tournament_id = $1 and owner_id is not null and owner_id is distinct from $2
       and not exists (select from round_players where round_id = r.id and user_id = r.owner_id)`,
    [event.id, event.organiserId],
  );
  await tx.run(
    `update round_players p set position = placed.position
     from (select line.id, row_number() over (partition by round_id order by position) - 1 as position
           from rounds r join round_players line on line.round_id = r.id where r.tournament_id = $1) placed
     where p.id = placed.id and p.position <> placed.position`,
    [event.id],
  );
}

/** For entries with no scores. */
export async function takeOffFlights(tx, event, entries) {
  await rememberFlights(tx, event, entries);
  await tx.run('delete from round_players where entry_id = any($1)', [entries.map((entry) => entry.id)]);
  await tidyFlights(tx, event);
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

  for (const flight of drawFlights(playing, eventHoles(event), options, Math.random)) {
    const startedAt = await teeTime(tx, event, options.time, flight.minutesAfter);
    const roundId = await insertFlight(tx, event, { startedAt, startHole: flight.startHole });
    await placeOnFlight(tx, event, roundId, flight.entries);
  }
  await takeOffFlights(
    tx,
    event,
    entries.filter((entry) => !playing.includes(entry)),
  );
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
  await placeOnFlight(tx, event, roundId, [entry]);
  await tidyFlights(tx, event);
  await recalculateSubmitted(tx, event.id, [entry.id]);
  await tellStarts(tx, event, [entry.id]);
}

/** Two players change places, which is the only way to rearrange flights that are full. */
export async function swapEntries(tx, event, first, second) {
  refuseWhenFinished(event);
  if (![first, second].every((entry) => entry.roundId && entry.status === 'playing')) {
    throw conflict('not_in_a_flight', 'Both players must be playing in a flight to change places.');
  }
  await placeOnFlight(tx, event, second.roundId, [first]);
  await placeOnFlight(tx, event, first.roundId, [second]);
  await tidyFlights(tx, event);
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
  await tx.run('update rounds set started_at = $2, start_hole = $3 where id = $1', [
    flightId,
    await teeTime(tx, event, time),
    checkedStartHole(event, startHole),
  ]);
  await recalculateSubmitted(tx, event.id, flight.entryIds);
  await tellStarts(tx, event, flight.entryIds);
}
