import { randomUUID } from 'node:crypto';
import { billFor, CANCEL_NOTICE_HOURS, hasStarted, isInTimeToCancel } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { pageOf, PAGE_SIZE } from '../../http/paging.js';
import { conflict, found } from '../../http/refusals.js';
import { teeTimeColumns, venueColumn } from './columns.js';
import { findSlot } from './slots.js';

const BOOKING_COLUMNS = `${teeTimeColumns('b', 'c')}, ${venueColumn('c')}, b.user_id, b.slot_id, b.players, b.caddie,
  s.start_hole, b.carts, b.total, b.created_at, upper(left(b.id::text, 8)) as reference,
  case when b.status = 'confirmed' and b.start_at <= now() then 'completed' else b.status end as status`;
const BOOKINGS = 'bookings b join tee_slots s on s.id = b.slot_id join courses c on c.id = s.course_id';

const LISTS = {
  upcoming: { within: 'b.start_at > now()', direction: 'asc', beyond: '>', start: '-infinity' },
  past: { within: 'b.start_at <= now()', direction: 'desc', beyond: '<', start: 'infinity' },
  all: { within: 'true', direction: 'desc', beyond: '<', start: 'infinity' },
};

export const slotJustFilled = () => conflict('slot_filled', 'Slot just filled');

const ownBooking = (db, userId, bookingId) =>
  db.one(`select ${BOOKING_COLUMNS} from ${BOOKINGS} where b.id = $1 and b.user_id = $2`, [bookingId, userId]);

export const findBooking = async (db, userId, bookingId) => found(await ownBooking(db, userId, bookingId), 'booking');

export async function listBookings(db, userId, { when, cursor: [startAt, id] }) {
  const { within, direction, beyond, start } = LISTS[when];
  const rows = await db.all(
    `select ${BOOKING_COLUMNS}, jsonb_build_array(b.start_at, b.id) as page_key from ${BOOKINGS}
     where b.user_id = $1 and ${within} and (b.start_at, b.id) ${beyond} ($2, $3)
     order by b.start_at ${direction}, b.id ${direction} limit ${PAGE_SIZE + 1}`,
    [userId, startAt ?? start, id],
  );
  return pageOf(rows);
}

/** An id seen before answers the booking that it made, whatever has become of the slot since. */
export async function book(db, userId, { id = randomUUID(), slotId, quoted, ...party }) {
  const made = await ownBooking(db, userId, id);
  if (made) return made;

  const slot = await findSlot(db, slotId);
  if (hasStarted(slot, new Date())) throw conflict('slot_passed', 'That tee time has passed. Choose a later one.');
  if (party.caddie && !slot.offersCaddie) throw conflict('not_offered', 'This tee time has no caddies.');
  if (party.carts && !slot.offersCarts) throw conflict('not_offered', 'This tee time has no carts.');
  const { discountPrice, caddieFee, cartFee, currency } = slot;
  const { total } = billFor(slot, party);
  if (quoted && (quoted.total !== total || quoted.currency !== currency)) {
    throw conflict('price_changed', `The price has changed. The total is now ${formatMoney(total, currency)}.`);
  }

  await db
    .run(
      `insert into bookings
         (id, user_id, slot_id, start_at, players, caddie, carts, discount_price, caddie_fee, cart_fee, total, currency)
       select $1, $2, id, start_at, $4, $5, $6, $7, $8, $9, $10, $11 from tee_slots where id = $3
       on conflict (id) do nothing`,
      [
        id,
        userId,
        slotId,
        party.players,
        party.caddie,
        party.carts,
        discountPrice,
        caddieFee,
        cartFee,
        total,
        currency,
      ],
    )
    .catch((error) => Promise.reject(error.constraint === 'booked_fits_capacity' ? slotJustFilled() : error));
  return findBooking(db, userId, id);
}

export async function cancel(db, userId, bookingId) {
  const booking = await findBooking(db, userId, bookingId);
  if (booking.status === 'cancelled') return booking;
  if (booking.status !== 'confirmed' || !isInTimeToCancel(booking, new Date())) {
    throw conflict(
      'too_late',
      `A booking can be cancelled until ${CANCEL_NOTICE_HOURS} hours before its tee time. Please contact the course.`,
    );
  }
  await db.run(`update bookings set status = 'cancelled', withdrawn_at = now() where id = $1`, [bookingId]);
  return { ...booking, status: 'cancelled' };
}
