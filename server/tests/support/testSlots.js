const HOUR_MS = 60 * 60_000;

export const hoursAhead = (hours) => new Date(Date.now() + hours * HOUR_MS);

/** Adds a tee time as an editor would, and answers its id. By default it has four places at 50, in three days. */
export async function addSlot(db, courseId, changes) {
  const slot = { startAt: hoursAhead(72), booked: 0, listPrice: 65, discountPrice: 50, currency: 'GBP', ...changes };
  const { id } = await db.one(
    `insert into tee_slots (course_id, start_at, booked, list_price, discount_price, currency, caddie_fee, cart_fee)
     values ($1, $2, $3, $4, $5, $6, 20, 15) returning id`,
    [courseId, slot.startAt, slot.booked, slot.listPrice, slot.discountPrice, slot.currency],
  );
  return id;
}
