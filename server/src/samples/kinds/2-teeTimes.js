import { SAMPLE_COURSES } from './1-courses.js';

const DAYS_AHEAD = 28;
const TOP_UP_EVERY_MS = 60 * 60_000;

/** Each rate is a price that holds from its time of day until the next. */
const TEE_SHEETS = [
  {
    course: SAMPLE_COURSES.gannetPoint,
    fees: { currency: 'GBP', listPrice: 65, caddieFee: 20, cartFee: 15 },
    rates: { '07:30': 50, '09:00': 65, '12:00': 55, '14:30': 39 },
    lastTime: '16:30',
  },
  {
    course: SAMPLE_COURSES.lotusTerrace,
    fees: { currency: 'THB', listPrice: 2800, caddieFee: 400, cartFee: 700 },
    rates: { '06:00': 2800, '11:00': 2400, '15:00': 1900 },
    lastTime: '17:00',
  },
  {
    course: SAMPLE_COURSES.wattlebirdCreek,
    fees: { currency: 'AUD', listPrice: 30, caddieFee: 25, cartFee: 18 },
    rates: { '07:00': 30, '16:00': 24.5 },
    lastTime: '17:30',
  },
];

/** A tee time every half hour for the next four weeks, wherever there is none yet. */
export async function add(tx) {
  for (const { course, fees, rates, lastTime } of TEE_SHEETS) {
    await tx.run(
      `insert into tee_slots (course_id, start_at, discount_price, currency, list_price, caddie_fee, cart_fee)
       select c.id, local at time zone c.time_zone,
         (select value::numeric from jsonb_each_text($2) where key::time <= local::time order by key desc limit 1),
         $5, $6, $7, $8
       from courses c, generate_series(current_date - 1, current_date + ${DAYS_AHEAD}, interval '1 day') as day,
         generate_series(day::date + $3::time, day::date + $4::time, interval '30 minutes') as local
       where c.id = $1 and c.sample and c.bookable and local at time zone c.time_zone > now()
       on conflict do nothing`,
      [course.id, rates, Object.keys(rates)[0], lastTime, fees.currency, fees.listPrice, fees.caddieFee, fees.cartFee],
    );
  }
}

/** The slots go with their courses, which a booking would prevent. */
export async function remove(tx) {
  await tx.run(
    'delete from bookings where slot_id in (select s.id from tee_slots s join courses c on c.id = s.course_id where c.sample)',
  );
}

export async function keepSampleTeeTimesAhead(app) {
  const topUp = () => add(app.db).catch((error) => app.log.error(error));
  const timer = setInterval(topUp, TOP_UP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
  await topUp();
}
