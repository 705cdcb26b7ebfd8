import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { notAllowed } from '../../http/refusals.js';
import { findEvent, findVisibleEvent } from './store.js';

/**
 * The event, if its day has not come at the course and the organiser has neither scored in it nor sent this flight out.
 * `eventId` is for a flight that is yet to be made.
 */
export async function awaitsItsDay(db, { roundId = null, eventId = null }) {
  const early = await db.one(
    `select id from tournaments
     where id = coalesce($2, (select tournament_id from rounds where id = $1 and started_at > now()),
         (select tournament_id from former_flights where round_id = $1 and not exists (select from rounds where id = $1) limit 1))
       and date > (now() at time zone time_zone)::date`,
    [roundId, eventId],
  );
  const event = early && (await findEvent(db, early.id));
  return event?.status === 'open' ? event : null;
}

/** One score fixes the draw and the format for everyone, so ahead of the day that is the organiser's decision. */
export async function refuseEarlyPlay(tx, flight, userId) {
  const event = await awaitsItsDay(tx, flight);
  if (!event || isOrganiser(event, userId)) return;
  await findVisibleEvent(tx, event.id, userId, { orByPass: true });
  throw notAllowed('Only the organiser can start play before the day of the tournament.');
}
