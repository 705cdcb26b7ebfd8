import { dropUnread, notify } from '../inbox/store.js';
import { listEntries, listFlights } from './store.js';

/**
 * Tells these entrants of the organiser's change, in place of an unread notice of its kind. Across a block they get the
 * news without the organiser's name or words.
 */
export async function tell(tx, event, entries, kind, news) {
  const userIds = entries.flatMap((entry) => entry.userId ?? []);
  if (userIds.length === 0) return;
  const note = (actorId, name) => ({ kind, actorId, subjectId: event.id, detail: news ? `${name}: ${news}` : name });
  await dropUnread(tx, userIds, { kind, subjectId: event.id });
  await notify(tx, userIds, note(event.organiserId, event.name));
  const { blockedIds } = await tx.one(
    'select array(select hidden_id from hidden_users where user_id = $1 and hidden_id = any($2)) as blocked_ids',
    [event.organiserId, userIds],
  );
  const unnamed = kind === 'tournament_finished' ? 'Your tournament' : 'your tournament';
  if (blockedIds.length > 0) await notify(tx, blockedIds, note(null, unnamed));
}

export const tellField = async (tx, event, kind, news) => tell(tx, event, await listEntries(tx, event.id), kind, news);

/** Tells those of `entries` who are in this flight. */
export function tellStart(tx, event, { time, startHole, entryIds }, entries) {
  const inFlight = entries.filter(({ id }) => entryIds.includes(id));
  return tell(tx, event, inFlight, 'flight_start', `${time} on hole ${startHole}`);
}

export async function tellStarts(tx, event, entryIds) {
  const entries = (await listEntries(tx, event.id)).filter(({ id }) => entryIds.includes(id));
  for (const flight of await listFlights(tx, event.id)) await tellStart(tx, event, flight, entries);
}

export async function tellNewDate(tx, event) {
  const { day } = await tx.one(`select to_char($1::date, 'Dy FMDD Mon YYYY') as day`, [event.date]);
  await tellField(tx, event, 'tournament_date', day);
}
