import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { SAMPLE_COURSES } from '../server/src/samples/kinds/1-courses.js';
import { scratchFolder } from '../server/tests/support/scratchFolder.js';
import { button, see, snap, startJourneys } from './support/journey.js';

const HOUR_MS = 60 * 60_000;
const { juniperBench, lotusTerrace } = SAMPLE_COURSES;

const { server, openPhone } = await startJourneys();
const starter = await server.makeGolfer('Sample Starter');

/** The date and time in Arizona, which keeps to UTC−7 all year. */
const arizonaIn = (hours) => new Date(Date.now() + (hours - 7) * HOUR_MS).toISOString().slice(0, 16).split('T');
const [[day], [soonDay, soonTime]] = [arizonaIn(96), arizonaIn(20)];

const sheet = join(scratchFolder(), 'tee-times.csv');
writeFileSync(
  sheet,
  `date,time,capacity,listPrice,discountPrice,currency,caddieFee,cartFee
${day},07:00,4,70,50,USD,20,15
${day},07:10,4,70,50,USD,20,15
${day},07:20,4,70,50,USD,20,15
${day},13:00,4,70,50,USD,20,15
${day},16:00,4,70,42.5,USD,20,15
${soonDay},${soonTime},4,70,50,USD,20,15`,
);
await server.run('import', 'tee-times', sheet, '--course', juniperBench.id);

const slotAt = async (time, date = day) =>
  (await starter.get(`/courses/${juniperBench.id}/slots?date=${date}`)).items.find((slot) => slot.time === time);
const radio = (page, name) => page.getByRole('radio', { name });
const pressStarting = (page, name) => page.getByRole('button', { name }).click();

async function openConfirm(time, date) {
  const golfer = await server.makeGolfer('Ana Sample');
  const page = await openPhone({ golfer, path: `tee-times/${(await slotAt(time, date)).id}` });
  return { page, bookings: async () => (await golfer.get('/bookings')).items };
}

test('acceptance check 2: two players, a caddie and a cart come to 135, and take two places until cancelled', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer('Ana Sample'), path: 'book' });
  await see(page, lotusTerrace.name);
  await snap(page, 'book-search');
  await page.getByRole('searchbox').fill('arizona');
  await button(page, 'A later date').click();
  await page.getByLabel('Date', { exact: true }).fill(day);
  await button(page, '1 player').click();
  await radio(page, '2 players').click();
  await button(page, 'Any time').click();
  await radio(page, 'Early').click();
  await see(page, '3 tee times');
  await see(page, '28% off');
  await pressStarting(page, juniperBench.name);

  await radio(page, '07:00').click();
  await pressStarting(page, 'Continue with');
  await page.getByRole('switch', { name: 'Caddie' }).click();
  await button(page, 'Increase Carts').click();
  await see(page, /You can cancel until .* at 07:00/);
  await snap(page, 'book-confirm');
  await button(page, 'Confirm · $135.00').click();
  await see(page, 'You’re booked');
  await see(page, '$135.00');
  await snap(page, 'book-booked');
  assert.equal((await slotAt('07:00')).booked, 2);

  await button(page, 'Done').click();
  await pressStarting(page, 'My bookings');
  await see(page, '2 players · caddie · 1 cart');
  await snap(page, 'book-bookings');
  await pressStarting(page, 'Confirmed');
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel').click();
  await see(page, 'Booking cancelled');
  assert.equal((await slotAt('07:00')).booked, 0);
  await button(page, 'Back').click();
  await see(page, /^Cancelled$/);
});

test('acceptance check 3: two players for the last place get "Slot just filled", no booking, and keep their party', async () => {
  await starter.post('/bookings', { slotId: (await slotAt('07:10')).id, players: 3 });
  const { page, bookings } = await openConfirm('07:10', day);
  await button(page, 'Increase Players').click();
  await page.getByRole('switch', { name: 'Caddie' }).click();
  await button(page, 'Increase Carts').click();
  await button(page, 'Confirm · $135.00').click();
  await see(page, 'Slot just filled');
  await snap(page, 'book-filled');
  assert.deepEqual(await bookings(), []);
  await button(page, 'Choose another time').click();
  await radio(page, '07:10 1 place left').waitFor();
  await snap(page, 'book-other-times');
  await radio(page, '07:20').click();
  await pressStarting(page, 'Continue with');
  await button(page, 'Confirm · $135.00').waitFor();
});

test('acceptance check 4: 20 hours ahead, the golfer is warned before confirming, and Cancel is disabled', async () => {
  const { page } = await openConfirm(soonTime, soonDay);
  await see(page, 'it cannot be cancelled');
  await button(page, 'Confirm · $50.00').click();
  await button(page, 'Done').waitFor();
  await page.goto(`${server.origin}/app/bookings`);
  await pressStarting(page, 'Confirmed');
  assert.equal(await button(page, 'Cancel booking').isDisabled(), true);
  await snap(page, 'book-too-late');
});

test('after a lost answer, another time is not booked without asking', async () => {
  const { page, bookings } = await openConfirm(soonTime, soonDay);
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm · $50.00').click();
  await button(page, 'Retry').waitFor();
  await page.goto(`${server.origin}/app/tee-times/${(await slotAt('13:00')).id}`);
  await button(page, 'Confirm · $50.00').click();
  await see(page, 'Your earlier booking went through');
  await snap(page, 'book-earlier-try');
  await button(page, 'Keep only that').click();
  await see(page, 'You’re booked');
  assert.deepEqual(
    (await bookings()).map(({ time }) => time),
    [soonTime],
  );
});

test('a lost answer and a second try make one booking, even if the party was changed in between', async () => {
  const { page, bookings } = await openConfirm('07:20');
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm · $50.00').click();
  await button(page, 'Retry').waitFor();
  await button(page, 'Increase Players').click();
  await button(page, 'Confirm · $100.00').click();
  await see(page, 'Your first try had gone through');
  assert.deepEqual(
    (await bookings()).map(({ players }) => players),
    [1],
  );
});

test('a lost answer, then Back, Continue and Confirm, shows the place taken and makes one booking', async () => {
  const golfer = await server.makeGolfer('Ana Sample');
  const page = await openPhone({ golfer, path: `courses/${juniperBench.id}/tee-times?date=${day}` });
  await radio(page, '13:00').click();
  await pressStarting(page, 'Continue with');
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm · $50.00').click();
  await button(page, 'Retry').waitFor();
  await snap(page, 'book-unanswered');
  await button(page, 'Back').click();
  await radio(page, '13:00 3 places left').waitFor();
  assert.equal(await button(page, 'Retry').count(), 0);

  await pressStarting(page, 'Continue with');
  await button(page, 'Confirm · $50.00').click();
  await see(page, 'made one booking');
  await snap(page, 'book-resumed');
  assert.equal((await golfer.get('/bookings')).items.length, 1);
});

test('a Bangkok slot on Saturday at 06:30, seen from London, is on Saturday at 06:30 and in baht', async () => {
  const { days } = await starter.get(`/courses/${lotusTerrace.id}/open-days`);
  const saturday = new Date(days.slice(1).find((date) => new Date(date).getUTCDay() === 6));
  const page = await openPhone({ golfer: starter, path: `courses/${lotusTerrace.id}`, timezoneId: 'Europe/London' });
  await button(page, 'Book').click();
  await radio(page, `Sat ${saturday.getUTCDate()} `).click();
  await radio(page, /^06:30 4 places left THB\s2,800.00/).click();
  await see(page, /Continue with Sat .* at 06:30/);
  await snap(page, 'book-slots');
});

test('a course with no caddies offers none, and its cancellation reaches the golfer', async () => {
  await server.sql('update tee_slots set caddie_fee = null where id = $1', [(await slotAt('16:00')).id]);
  const { page, bookings } = await openConfirm('16:00', day);
  await button(page, 'Increase Carts').waitFor();
  assert.equal(await page.getByRole('switch', { name: 'Caddie' }).count(), 0);
  await button(page, 'Confirm · $42.50').click();
  await see(page, 'You’re booked');

  await server.sql(`update bookings set status = 'cancelled' where id = $1`, [(await bookings())[0].id]);
  await page.goto(`${server.origin}/app/inbox`);
  await pressStarting(page, /The course cancelled your booking at Juniper.* at 16:00/);
  await see(page, /^Cancelled$/);
});
