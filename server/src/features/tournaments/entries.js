import { randomUUID } from 'node:crypto';
import { eventTee, FIELD_IS_FULL, MAX_ENTRIES } from '@golf-community/rules/tournament';
import { conflict, found, invalid, notAllowed, Refusal } from '../../http/refusals.js';
import { notHidden } from '../accounts/store.js';
import { friendsAmong } from '../friends/store.js';
import { notify } from '../inbox/store.js';
import { refuseWhenFlightIsFull, takeOffFlights } from './flights.js';
import { changeLines, lineFacts } from './lines.js';
import { asOrganiser, findEvent, listEntries, lockEvent, refuseWhenFinished } from './store.js';

export const findEntry = async (tx, event, entryId) =>
  found(
    (await listEntries(tx, event.id)).find(({ id }) => id === entryId),
    'player',
  );

/** Enters those who are not in yet, and answers the entry of each player, in order. */
async function enter(tx, event, players) {
  const isSame = (a, b) => a.id === b.id || (a.userId && a.userId === b.userId);
  const field = await listEntries(tx, event.id);
  const given = players.map((player) => ({ ...player, id: player.id ?? randomUUID() }));
  const fresh = given.filter((player, i) => ![...field, ...given.slice(0, i)].some((other) => isSame(other, player)));

  if (fresh.length > 0) refuseWhenFinished(event);
  if (field.length + fresh.length > MAX_ENTRIES) {
    throw conflict('tournament_full', `${FIELD_IS_FULL} This one has room for ${MAX_ENTRIES - field.length} more.`);
  }
  const inserted = await tx.run(
    `insert into tournament_entries (tournament_id, id, user_id, name, declared_index, typed_index)
     select $1, id, "userId", case when "userId" is null then name end, "declaredIndex", "typedIndex"
     from jsonb_to_recordset($2) as given (id uuid, "userId" uuid, name text, "declaredIndex" numeric, "typedIndex" numeric)
     on conflict do nothing`,
    [event.id, JSON.stringify(fresh)],
  );
  if (inserted < fresh.length) throw conflict('id_taken', 'One of those ids belongs to another entry.');
  const entries = await listEntries(tx, event.id);
  return given.map((player) => entries.find((entry) => isSame(entry, player)));
}

export async function addEntries(tx, event, players) {
  const { organiserId } = event;
  const userIds = players.map((player) => player.userId).filter((id) => id && id !== organiserId);
  const friendIds = await friendsAmong(tx, organiserId, userIds);
  if (userIds.some((id) => !friendIds.includes(id))) {
    throw notAllowed('You can enter only your friends. Others join with the code.');
  }
  const entries = await enter(tx, event, players);
  const note = { kind: 'entered_in_tournament', actorId: organiserId, subjectId: event.id, detail: event.name };
  await notify(tx, friendIds, note);
  return entries.map(({ id, name }) => ({ id, name }));
}

/** A block between a golfer and the organiser keeps them out, unless they are in already. */
export async function eventIdFor(db, joinCode, userId) {
  const event = await db.one(
    `select id from tournaments
     where join_code = $2 and (organiser_id is null or ${notHidden('organiser_id')} or can_see_tournament(id, $1))`,
    [userId, joinCode],
  );
  if (!event) throw new Refusal(404, 'missing', 'No tournament has that code. Check it with the organiser.');
  return event.id;
}

/** Joining again answers the same entry, and gives its line back to a player who had deleted the round. */
export async function joinEvent(tx, eventId, typedIndex, userId) {
  found(await tx.run('select from tournaments where id = $1 for no key update', [eventId]), 'tournament');
  const event = await findEvent(tx, eventId);
  const [entry] = await enter(tx, event, [{ userId, typedIndex }]);
  // The organiser may have entered them first, without knowing their handicap.
  if (typedIndex != null && entry.index === null && !entry.started) {
    await changeEntry(tx, await lockEvent(tx, eventId, userId), entry, { typedIndex });
  }
  await tx.run('update round_players set user_id = $2, guest_name = null where entry_id = $1 and user_id is null', [
    entry.id,
    userId,
  ]);
  return { tournamentId: eventId, entryId: entry.id };
}

export async function changeEntry(tx, event, before, changes) {
  const entry = { ...before, ...changes };
  const changesStrokes =
    entry.declaredIndex !== before.declaredIndex ||
    entry.typedIndex !== before.typedIndex ||
    eventTee(event, entry.teeSetId) !== eventTee(event, before.teeSetId);
  if (changesStrokes && before.started) {
    throw conflict('started', `${before.name} has started, so their tee and handicap are fixed.`);
  }
  if (entry.userId && entry.name !== before.name) throw invalid('A player with an account goes by their own name.');
  if (entry.roundId && entry.status === 'playing' && before.status !== 'playing') {
    refuseWhenFlightIsFull((await listEntries(tx, event.id)).filter(({ roundId }) => roundId === entry.roundId));
  }

  await tx.run(
    `update tournament_entries set status = $2, tee_set_id = $3, declared_index = $4, typed_index = $5,
       name = case when user_id is null then $6 end where id = $1`,
    [entry.id, entry.status, entry.teeSetId, entry.declaredIndex, entry.typedIndex, entry.name],
  );
  await changeLines(tx, event, [entry], () => ({
    retired: entry.status !== 'playing',
    ...(!entry.userId && { guestName: entry.name }),
    ...(changesStrokes && lineFacts(event, entry)),
  }));
}

/** The organiser removes a player, or a player takes their own name down. */
export async function removeEntry(tx, event, entry, userId) {
  if (entry.userId !== userId) asOrganiser(event, userId);
  // Once play is under way, a flight without signal may be holding scores that the server has yet to see.
  if (entry.roundId && event.status !== 'open') {
    throw conflict('started', 'Play has started, so the organiser marks a player withdrawn instead.');
  }
  await takeOffFlights(tx, event, [entry]);
  await tx.run('delete from tournament_entries where id = $1', [entry.id]);
}

/**
 * Gives a name from the organiser's list to the account that joined later, whose own entry then goes. If one of the two
 * has scores, its line stands as it is.
 */
export async function linkEntry(tx, event, listed, joined) {
  if (listed.userId || !joined.userId) throw invalid('Link a name from your list to a player who joined by code.');
  if (listed.started && joined.started) {
    throw conflict('started', 'Both entries have scores. Empty one of the two cards first, or withdraw it.');
  }
  const [kept, dropped] = joined.started || !listed.roundId ? [joined, listed] : [listed, joined];
  await takeOffFlights(tx, event, [dropped]);
  await tx.run('update round_players set entry_id = $1 where entry_id = $2', [listed.id, joined.id]);
  await tx.run('update former_flights set entry_id = $1 where entry_id = $2', [listed.id, joined.id]);
  await tx.run('delete from tournament_entries where id = $1', [joined.id]);

  const { userId, typedIndex } = joined;
  const { status, teeSetId, declaredIndex } = kept.started
    ? kept
    : { ...listed, declaredIndex: listed.declaredIndex ?? joined.declaredIndex };
  await tx.run(
    `update tournament_entries set user_id = $2, name = null, status = $3, tee_set_id = $4, declared_index = $5,
       typed_index = $6 where id = $1`,
    [listed.id, userId, status, teeSetId, declaredIndex, typedIndex],
  );
  await changeLines(tx, event, [await findEntry(tx, event, listed.id)], (_line, entry) => ({
    userId,
    guestName: null,
    retired: status !== 'playing',
    ...(!kept.started && lineFacts(event, entry)),
  }));
}
