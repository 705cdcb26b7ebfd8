import { dropUnread, notify } from '../inbox/store.js';
import { listEntries, listFlights } from './store.js';

/** Tells these entrants of the organiser's change. It takes the place of an unread one of its kind, which is out of date. */
export async function tell(tx, event, entries, kind, news) {
  const userIds = entries.flatMap((entry) => entry.userId ?? []);
  if (userIds.length === 0) return;
  const detail = news ? `${event.name}: ${news}` : event.name;
  const note = { kind, actorId: event.organiserId, subjectId: event.id, detail };
  await dropUnread(tx, userIds, note);
  await notify(tx, userIds, note);
}

export const tellField = async (tx, event, kind, news) => tell(tx, event, await listEntries(tx, event.id), kind, news);

export async function tellStarts(tx, event, entryIds) {
  const entries = (await listEntries(tx, event.id)).filter(({ id }) => entryIds.includes(id));
  for (const { id, time, startHole } of await listFlights(tx, event.id)) {
    const inFlight = entries.filter(({ roundId }) => roundId === id);
    await tell(tx, event, inFlight, 'flight_start', `${time} on hole ${startHole}`);
  }
}

export async function tellNewDate(tx, event) {
  const { day } = await tx.one(`select to_char($1::date, 'Dy FMDD Mon YYYY') as day`, [event.date]);
  await tellField(tx, event, 'tournament_date', day);
}
