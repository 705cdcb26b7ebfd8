import { CANCEL_NOTICE_HOURS } from '@golf-community/rules/booking/booking';
import { routingOf } from '../courses/clubs.js';

// Each of these takes the aliases of rows, and answers SQL.

const dateAt = (moment, c) => `(${moment} at time zone ${c}.time_zone)::date`;

export const timeAt = (moment, c) => `to_char(${moment} at time zone ${c}.time_zone, 'HH24:MI')`;

/** What a slot and a booking both say: when, on the course's clock, and at what prices. */
export function teeTimeColumns(row, c) {
  const start = `${row}.start_at`;
  const deadline = `(${start} - interval '${CANCEL_NOTICE_HOURS} hours')`;
  return `${row}.id, ${c}.id as course_id, ${start}, ${dateAt(start, c)} as date, ${timeAt(start, c)} as time,
    ${dateAt(deadline, c)} as cancel_by_date, ${timeAt(deadline, c)} as cancel_by_time,
    ${row}.discount_price, coalesce(${row}.caddie_fee, 0) as caddie_fee, coalesce(${row}.cart_fee, 0) as cart_fee,
    ${row}.currency`;
}

export const venueColumn = (c) =>
  `jsonb_build_object('id', ${c}.id, 'name', ${c}.name, 'town', ${c}.town, 'region', ${c}.region,
     'country', ${c}.country, 'lat', ${c}.lat, 'lng', ${c}.lng, 'phone', ${c}.phone, 'sample', ${c}.sample,
     'routing', ${routingOf(c)}) as course`;
