// A draw is decided and stored at once. Seating a large field takes seconds, so that goes a few flights at a time, each
// step a move that the organiser could have made by hand.
import { counted } from '@golf-community/rules/common/format';
import { drawEvent } from '@golf-community/rules/tournaments/draw';
import { lineFacts } from '@golf-community/rules/tournaments/flights';
import { isPlaying } from '@golf-community/rules/tournaments/teams';
import { DatabaseUnavailable } from '../../db/pool.js';
import { conflict } from '../../http/refusals.js';
import { repeatPaced } from '../../longWork/pacing.js';
import { insertFlight, regroup, teeTime } from './flights.js';
import { changeLines } from './lines.js';
import { tellStart } from './notices.js';
import { organiserChange } from './organiserChange.js';
import { describeEvent, findEvent, listEntries, listFlights, lockFlights, refuseWhenFinished } from './store.js';

const FLIGHTS_A_STEP = 2;

/** A false start may have finished a line, or held its handicap back. */
async function undoFalseStarts(tx, event, playing) {
  const { ids } = await tx.one(
    `select array(select id from round_players p where id = any($1)
       and (finished or (select true from score_writes where player_id = p.id limit 1))) as ids`,
    [playing.map((entry) => entry.playerId)],
  );
  const starters = playing.filter((entry) => ids.includes(entry.playerId));
  await changeLines(tx, event, starters, (_line, entry) => ({ finished: false, ...lineFacts(event, entry) }));
}

/** It takes the place of any draw that is still being seated. */
async function decideDraw(tx, event, options, arrange = (entries) => entries) {
  refuseWhenFinished(event);
  if (event.status === 'live') throw conflict('started', 'Play has started. Move players one at a time instead.');
  const entries = await listEntries(tx, event.id);
  const playing = arrange(entries.filter(isPlaying));
  if (playing.length === 0) throw conflict('no_players', 'Add some players first.');
  const teamless = event.play ? playing.filter((entry) => !entry.team).length : 0;
  if (teamless > 0) throw conflict('no_team', `Find a team for ${counted(teamless, 'more player')} first.`);
  const flights = drawEvent(event, playing, options, Math.random);
  if (flights.length === 0) throw conflict('no_team', 'A match needs a full side from each of two teams.');
  await undoFalseStarts(tx, event, playing);

  const drawn = flights.map(({ entries: seated, ...start }, position) => ({
    ...start,
    position,
    entryIds: seated.map(({ id }) => id),
  }));
  await dropDraw(tx, event.id);
  await tx.run(
    `insert into drawn_flights select $1, position, $2, "minutesAfter", "startHole", "entryIds"
     from jsonb_to_recordset($3) as given (position int, "minutesAfter" int, "startHole" int, "entryIds" uuid[])`,
    [event.id, options.time, JSON.stringify(drawn)],
  );
  const drawnIds = drawn.flatMap(({ entryIds }) => entryIds);
  const leftOut = entries.filter(({ id }) => !drawnIds.includes(id)).map((entry) => ({ entry }));
  if (leftOut.length > 0) await regroup(tx, event, leftOut, entries);
  return event;
}

const dropDraw = (db, eventId) => db.run('delete from drawn_flights where tournament_id = $1', [eventId]);

/** Those of these entries whose flight has no score yet, or who have no flight. */
async function yetToTeeOff(tx, entryIds) {
  const out = await tx.all(
    `select entry_id from round_players own where entry_id = any($1)
       and (select bool_or(has_score(id)) from round_players where round_id = own.round_id)`,
    [entryIds],
  );
  return entryIds.filter((id) => !out.some(({ entryId }) => entryId === id));
}

/** False once there are none left. Whoever has been removed, withdrawn or teed off since the draw is passed over. */
async function seatNextFlights(tx, event, entries) {
  const next = await tx.all(
    `delete from drawn_flights where tournament_id = $1 and position = any(array(
       select position from drawn_flights where tournament_id = $1 order by position limit ${FLIGHTS_A_STEP}))
     returning first_time, minutes_after, start_hole, entry_ids`,
    [event.id],
  );
  const moves = [];
  for (const { firstTime, minutesAfter, startHole, entryIds } of event.status === 'finished' ? [] : next) {
    const waitingIds = await yetToTeeOff(tx, entryIds);
    const seated = waitingIds.flatMap((id) => entries.filter((entry) => entry.id === id && isPlaying(entry)));
    if (seated.length === 0) continue;
    const startedAt = await teeTime(tx, event, firstTime, minutesAfter);
    const roundId = await insertFlight(tx, event, { startedAt, startHole });
    moves.push(...seated.map((entry) => ({ entry, roundId })));
  }
  if (moves.length === 0) return next.length > 0;

  await regroup(tx, event, moves, entries);
  const roundIds = moves.map(({ roundId }) => roundId);
  for (const flight of await listFlights(tx, event.id, roundIds)) await tellStart(tx, event, flight, entries);
  return true;
}

/** The event and its field are read again only when someone else has changed them between two steps. */
async function seatDraw(db, eventId, organiserId) {
  let known = {};
  const step = async (tx) => {
    const locked = await tx.one('select version from tournaments where id = $1 for no key update', [eventId]);
    if (!locked) return false;
    await lockFlights(tx, eventId);
    if (locked.version !== known.version) {
      known = { event: { ...(await findEvent(tx, eventId)), organiserId }, entries: await listEntries(tx, eventId) };
    }
    if (!(await seatNextFlights(tx, known.event, known.entries))) return false;
    const renewed = await tx.one('update tournaments set version = version where id = $1 returning version', [eventId]);
    known.version = renewed.version;
    return true;
  };
  await repeatPaced(() => db.transaction(step)).catch(async (error) => {
    // Only an outage is worth taking up again.
    if (!(error instanceof DatabaseUnavailable)) await dropDraw(db, eventId);
    throw error;
  });
}

/** Replaces every flight, and answers the event. */
export async function makeDraw(db, request, arrange) {
  const { id, organiserId } = await organiserChange(db, (tx, event) => decideDraw(tx, event, request.body, arrange))(
    request,
  );
  await seatDraw(db, id, organiserId);
  return describeEvent(db, id);
}

/** Seats the rest of any draw that was cut short when the server last stopped. */
export async function finishInterruptedDraws({ db, log }) {
  const events = await db.all(
    'select id, organiser_id from tournaments where id in (select tournament_id from drawn_flights)',
  );
  for (const { id, organiserId } of events) await seatDraw(db, id, organiserId).catch((error) => log.error(error));
}
