import { wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { placeholders, searchCourses } from '../courses/search.js';
import { teeTimeColumns, timeAt, venueColumn } from './columns.js';

const MAX_OPEN_DAYS = 60;
const SLOT_COLUMNS = `${teeTimeColumns('s', 'c')}, s.start_hole, s.capacity, s.booked, s.list_price,
  s.caddie_fee is not null as offers_caddie, s.cart_fee is not null as offers_carts`;

/** Slots of the course `c` between two times of its day. */
const onDay = (c, date, from = `'00:00'`, before = `'24:00'`) =>
  `s.course_id = ${c}.id and s.start_at >= (${date}::date + ${from}::time) at time zone ${c}.time_zone
   and s.start_at < (${date}::date + ${before}::time) at time zone ${c}.time_zone`;

const fitsSearch = (c, { date, from = '00:00', before = '24:00', players }, bind) =>
  `${onDay(c, bind(date), bind(from), bind(before))} and s.start_at > now() and s.capacity - s.booked >= ${bind(players)}`;

async function todayAt(db, courseId) {
  const course = await db.one(
    `select (now() at time zone coalesce(time_zone, 'UTC'))::date as today from courses where id = $1 and listed`,
    [courseId],
  );
  return found(course, 'course').today;
}

export async function listSlots(db, courseId, date) {
  const today = await todayAt(db, courseId);
  const slots = await db.all(
    `select ${SLOT_COLUMNS} from courses c join tee_slots s on ${onDay('c', '$2')}
     where c.id = $1 and c.bookable order by s.start_at, s.start_hole nulls first`,
    [courseId, date ?? today],
  );
  return wholeList(slots);
}

export async function findSlot(db, slotId) {
  const slot = await db.one(
    `select ${SLOT_COLUMNS}, ${venueColumn('c')} from tee_slots s join courses c on c.id = s.course_id
     where s.id = $1 and c.listed and c.bookable`,
    [slotId],
  );
  return found(slot, 'tee time');
}

/** Steps from one day's first free slot to the next day's, so the size of the inventory does not matter. */
export async function listOpenDays(db, courseId) {
  const today = await todayAt(db, courseId);
  const days = await db.all(
    `with recursive open (day) as (
       select $2::date - 1
       union all
       select next.day from open, courses c, lateral (
         select (start_at at time zone c.time_zone)::date as day from tee_slots
         where course_id = c.id and booked < capacity
           and start_at >= greatest(now(), (open.day + 1)::timestamp at time zone c.time_zone)
         order by start_at limit 1
       ) next where c.id = $1 and c.bookable
     )
     select day from open offset 1 limit ${MAX_OPEN_DAYS}`,
    [courseId, today],
  );
  return { today, days: days.map(({ day }) => day) };
}

/** Ordering by currency first means that prices in different ones are never compared. */
function cheapestOffers(db, courseIds, search) {
  const { values, bind } = placeholders();
  return db.all(
    `select c.id as course_id, offer.* from courses c, lateral (
       select list_price, discount_price, currency, count(*) over () as slot_count,
         ${timeAt('min(start_at) over ()', 'c')} as first_time, ${timeAt('max(start_at) over ()', 'c')} as last_time
       from tee_slots s where ${fitsSearch('c', search, bind)}
       order by currency, discount_price, list_price desc limit 1
     ) offer where c.id = any (${bind(courseIds)})`,
    values,
  );
}

export async function searchOffers(db, search) {
  // A scalar subquery is run course by course, and so stops with the page. "Exists" could be planned as a full join.
  const hasSlot = (c, bind) =>
    `${c}.bookable and (select true from tee_slots s where ${fitsSearch(c, search, bind)} limit 1)`;
  const page = await searchCourses(db, { sort: 'distance', ...search }, hasSlot);
  const rows = await cheapestOffers(
    db,
    page.items.map((course) => course.id),
    search,
  );
  const offers = new Map(rows.map(({ courseId, ...offer }) => [courseId, offer]));
  const items = page.items.map((course) => ({ ...course, offer: offers.get(course.id) }));
  return { ...page, items: items.filter((course) => course.offer) };
}
