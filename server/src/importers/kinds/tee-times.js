import { hasStarted } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { sum } from '@golf-community/rules/common/arithmetic';
import { invalid } from '../../http/refusals.js';
import { inBatches } from '../../longWork/pacing.js';
import { readTable } from '../../tables/readTable.js';
import { namedCourse, onlyFile } from '../namedCourse.js';
import { readTeeSheet, startOf } from '../teeTimes/readTeeSheet.js';

// The embedded database answers nobody else during a statement.
const BATCH_SIZE = 2000;
const PRICE_FIELDS = ['listPrice', 'discountPrice', 'currency', 'caddieFee', 'cartFee'];

export const read = async (bytes, options) => readTeeSheet(await readTable(bytes, { keepErrors: true }), options);

/** A stored slot with no starting hole belongs to the row that `leads` its time: hole 1's, or else the first. */
function markLeaders(slots) {
  const starts = new Set(slots.map(startOf));
  const firsts = new Map(slots.toReversed().map((slot) => [slot.local, slot]));
  const leads = (slot) =>
    starts.has(startOf({ local: slot.local })) ? (slot.startHole ?? 1) === 1 : firsts.get(slot.local) === slot;
  return slots.map((slot) => ({ ...slot, leads: leads(slot) }));
}

/**
 * Gives each slot its instant, whether the course's clocks skip that time, and the slot already `kept` there. On a
 * closed day it has no places.
 */
async function placeInTime(db, course, slots) {
  const rows = await db.all(
    `select instant, instant at time zone $3 <> local as is_skipped, s.*,
       exists (select from closed_days where course_id = $1 and date = local::date) as is_closed
     from unnest($2::timestamp[], $4::int[], $5::boolean[]) with ordinality as given (local, hole, leads, position)
       cross join lateral (select local at time zone $3 as instant) placed
       left join lateral (
         select * from tee_slots where course_id = $1 and start_at = instant
           and (start_hole = hole or hole is null and start_hole = 1 or start_hole is null and leads)
         order by start_hole limit 1) s on true
     order by position`,
    [
      course.id,
      slots.map((slot) => slot.local),
      course.timeZone,
      slots.map((slot) => slot.startHole),
      slots.map((slot) => slot.leads),
    ],
  );
  return rows.map(({ instant, isSkipped, isClosed, ...kept }, at) => ({
    ...slots[at],
    ...(isClosed && { isClosed, capacity: 0 }),
    startAt: instant,
    isSkipped,
    kept: kept.id && kept,
  }));
}

/** A sheet that is silent on a fee or the starting hole leaves it as it was. */
function withWhatWasKept(slot, absent) {
  const { kept } = slot;
  const fees = kept?.currency === slot.currency ? absent.filter((field) => field !== 'discountPrice') : [];
  const startHole = slot.startHole ?? kept?.startHole ?? null;
  return { ...slot, ...Object.fromEntries(fees.map((fee) => [fee, kept[fee]])), startHole };
}

async function saveSlots(db, courseId, slots) {
  const named = slots.filter(({ kept, startHole }) => kept && kept.startHole !== startHole);
  await db.run(
    'update tee_slots set start_hole = hole from unnest($1::uuid[], $2::int[]) as given (slot_id, hole) where id = slot_id',
    [named.map(({ kept }) => kept.id), named.map(({ startHole }) => startHole)],
  );
  await db.run(
    `insert into tee_slots
       (course_id, start_at, start_hole, capacity, list_price, discount_price, currency, caddie_fee, cart_fee)
     select $1, * from unnest(
       $2::timestamptz[], $3::int[], $4::int[], $5::numeric[], $6::numeric[], $7::text[], $8::numeric[], $9::numeric[])
     on conflict (course_id, start_at, coalesce(start_hole, 1)) do update set
       capacity = greatest(excluded.capacity, tee_slots.booked),
       wanted_capacity = case when excluded.capacity < tee_slots.booked then excluded.capacity end,
       list_price = excluded.list_price, discount_price = excluded.discount_price, currency = excluded.currency,
       caddie_fee = excluded.caddie_fee, cart_fee = excluded.cart_fee`,
    [
      courseId,
      ...['startAt', 'startHole', 'capacity', ...PRICE_FIELDS].map((field) => slots.map((slot) => slot[field])),
    ],
  );
}

const isUnchanged = ({ kept, ...slot }) =>
  (kept?.wantedCapacity ?? kept?.capacity) === slot.capacity &&
  ['startHole', ...PRICE_FIELDS].every((field) => kept[field] === slot[field]);

function describeDays(slots) {
  const days = new Map();
  for (const slot of slots.toSorted((a, b) => a.startAt - b.startAt)) {
    const key = `${slot.local.slice(0, 10)} ${slot.currency}`;
    if (!days.has(key)) days.set(key, []);
    days.get(key).push(slot);
  }
  return [...days.values()].map((day) => {
    const span = (field) => {
      const prices = day.flatMap((slot) => slot[field] ?? []);
      if (prices.length === 0) return 'not offered';
      const ends = new Set([Math.min(...prices), Math.max(...prices)]);
      return [...ends].map((price) => formatMoney(price, day[0].currency)).join(' to ');
    };
    const places = sum(day.map((slot) => slot.capacity));
    const passed = hasStarted(day.at(-1), new Date()) ? ' (already past)' : '';
    const closed = day[0].isClosed ? ' (closed in the console, so kept off sale)' : '';
    return `${day[0].local} to ${day.at(-1).local.slice(11)}${passed}${closed}: ${places} places at ${span('discountPrice')}, list ${span('listPrice')}, caddie ${span('caddieFee')}, cart ${span('cartFee')}`;
  });
}

export async function plan(db, files, { course: wanted }) {
  const sheet = onlyFile(files);
  const course = await namedCourse(db, wanted);
  if (!course.listed) throw invalid(`${course.name} is a golfer's own course, and takes no bookings.`);
  if (!course.timeZone) throw invalid(`${course.name} has no time zone. Set its time_zone in the console first.`);

  const placed = [];
  for (const batch of inBatches(markLeaders(sheet.slots), BATCH_SIZE))
    placed.push(...(await placeInTime(db, course, batch)));
  const slots = placed.filter((slot) => !slot.isSkipped).map((slot) => withWhatWasKept(slot, sheet.absent));
  const changed = slots.filter((slot) => !isUnchanged(slot));
  const added = slots.filter((slot) => !slot.kept).length;

  const skipped = placed
    .filter((slot) => slot.isSkipped)
    .map(({ row, local }) => ({ where: `Row ${row}`, reason: `The clocks go forward past ${local} at this course.` }));
  const overbooked = slots
    .filter(({ kept, capacity }) => kept?.booked > capacity)
    .map(({ row, kept }) => `Row ${row}: the capacity is held at the ${kept.booked} already booked`);
  const report = {
    understood: [`Course: ${course.name} (${course.timeZone})`, ...describeDays(slots), ...overbooked],
    added,
    updated: changed.length - added,
    unchanged: slots.length - changed.length,
    leftOut: [...sheet.leftOut, ...skipped],
  };

  async function write() {
    for (const batch of inBatches(changed, BATCH_SIZE)) await saveSlots(db, course.id, batch);
    await db.run('update courses set bookable = true where id = $1 and not bookable', [course.id]);
  }
  return { reports: [report], write };
}
