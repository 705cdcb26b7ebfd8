import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addSamples, removeSamples } from '../../src/samples/index.js';
import { SAMPLE_COURSES } from '../../src/samples/kinds/1-courses.js';
import { keepSampleTeeTimesAhead } from '../../src/samples/kinds/2-teeTimes.js';
import { runDocsSql } from '../support/docsSql.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { addSlot, hoursAhead } from '../support/testSlots.js';

const { db, golfer } = await startApi();
const ana = await golfer('Ana Sample');

const bookableCourse = (course) => listCourse(db, { bookable: true, teeSets: [], ...course });
const newSlot = async (slot) => addSlot(db, await bookableCourse(), slot);
const bookedOn = async (slotId) => (await ana.get(`/slots/${slotId}`)).booked;
const moveSlot = (slotId, startAt) => db.run('update tee_slots set start_at = $2 where id = $1', [slotId, startAt]);
const search = async (query) => (await ana.get(`/tee-times?${new URLSearchParams(query)}`)).items;
const namesOf = (courses) => courses.map((course) => course.name);

test('acceptance check 2: two players, a caddie and a cart cost 135, and take two places', async () => {
  const slotId = await newSlot();
  const booking = await ana.post('/bookings', { slotId, players: 2, caddie: true, carts: 1, total: 1 });
  assert.deepEqual([booking.total, booking.currency, booking.status], [135, 'GBP', 'confirmed']);
  assert.equal(await bookedOn(slotId), 2);
});

test('acceptance check 3: two players do not fit one place, and no booking is made', async () => {
  const [slotId, ben] = [await newSlot({ booked: 3 }), await golfer()];
  await assertRefused(ben.send('POST', '/bookings', { slotId, players: 2 }), 409, /^Slot just filled$/);
  assert.deepEqual((await ben.get('/bookings')).items, []);
  assert.equal(await bookedOn(slotId), 3);
});

test('acceptance check 4: a booking 20 hours ahead cannot be cancelled', async () => {
  const slotId = await newSlot({ startAt: hoursAhead(20) });
  const { id } = await ana.post('/bookings', { slotId, players: 1 });
  await assertRefused(ana.send('POST', `/bookings/${id}/cancel`), 409, /24 hours/);
  assert.equal(await bookedOn(slotId), 1);
});

test('200 bookings racing for four places give exactly four', async () => {
  const slotId = await newSlot();
  const rivals = await Promise.all(Array.from({ length: 20 }, () => golfer()));
  const answers = await Promise.all(
    Array.from({ length: 200 }, (_, at) => rivals[at % 20].send('POST', '/bookings', { slotId, players: 1 })),
  );
  const countOf = (wanted) => answers.filter(({ status }) => status === wanted).length;
  assert.deepEqual([countOf(200), countOf(409), await bookedOn(slotId)], [4, 196, 4]);
  assert.equal((await db.all('select from bookings where slot_id = $1', [slotId])).length, 4);
});

test('a confirm sent many times makes one booking, even when it takes the last places', async () => {
  const request = { id: randomUUID(), slotId: await newSlot(), players: 4 };
  const together = await Promise.all(Array.from({ length: 8 }, () => ana.post('/bookings', request)));
  const later = await ana.post('/bookings', request);
  for (const booking of together) assert.deepEqual(booking, later);
  assert.equal(await bookedOn(request.slotId), 4);
});

test('cancelling many times releases the places once', async () => {
  const slotId = await newSlot({ booked: 2, startAt: hoursAhead(24.1) });
  const { id } = await ana.post('/bookings', { slotId, players: 2 });
  const answers = await Promise.all(Array.from({ length: 8 }, () => ana.post(`/bookings/${id}/cancel`)));
  assert.ok(answers.every(({ status }) => status === 'cancelled'));
  assert.equal(await bookedOn(slotId), 2);
});

test("nobody sees, cancels or takes over another golfer's booking", async () => {
  const [slotId, ben] = [await newSlot(), await golfer()];
  const { id } = await ana.post('/bookings', { slotId, players: 1 });
  await assertRefused(ben.send('GET', `/bookings/${id}`), 404);
  await assertRefused(ben.send('POST', `/bookings/${id}/cancel`), 404);
  await assertRefused(ben.send('POST', '/bookings', { id, slotId, players: 1 }), 404);
  assert.equal(await bookedOn(slotId), 1);
});

test('a past slot, a course that takes no bookings and a party of five are refused', async () => {
  const tryBooking = (slotId, players = 1) => ana.send('POST', '/bookings', { slotId, players });
  await assertRefused(tryBooking(await newSlot({ startAt: hoursAhead(-0.1) })), 409, /has passed/);
  await assertRefused(tryBooking(await addSlot(db, await listCourse(db))), 404);
  await assertRefused(tryBooking(await newSlot(), 5), 400, /from 1 to 4/);
});

test('a booking keeps its price, and the next golfer is told of the new one before paying it', async () => {
  const slotId = await newSlot();
  const request = { slotId, players: 1, quoted: { total: 50, currency: 'GBP' } };
  const booking = await ana.post('/bookings', request);
  await db.run('update tee_slots set discount_price = 60 where id = $1', [slotId]);
  assert.deepEqual(await ana.get(`/bookings/${booking.id}`), booking);
  await assertRefused(ana.send('POST', '/bookings', request), 409, /now £60\.00/);
});

test('deleting an account gives back its places, and not those that it had cancelled', async () => {
  const [slotId, leaver] = [await newSlot({ booked: 1 }), await golfer()];
  await leaver.post('/bookings', { slotId, players: 2 });
  await leaver.post(`/bookings/${(await leaver.post('/bookings', { slotId, players: 1 })).id}/cancel`);
  await leaver.delete('/me');
  assert.equal(await bookedOn(slotId), 1);
});

test('upcoming bookings come soonest first, page by page, and a past one is completed', async () => {
  const [courseId, ben] = [await bookableCourse(), await golfer()];
  const made = [];
  for (let at = 0; at < 28; at++) {
    const slotId = await addSlot(db, courseId, { startAt: hoursAhead(30 + 3 * at) });
    made.push(await ben.post('/bookings', { slotId, players: 1 }));
  }
  await moveSlot(made[0].slotId, hoursAhead(-5));

  const first = await ben.get('/bookings?when=upcoming');
  const second = await ben.get(`/bookings?when=upcoming&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...second.items], made.slice(1));
  const past = (await ben.get('/bookings?when=past')).items.map(({ id, status }) => [id, status]);
  assert.deepEqual(past, [[made[0].id, 'completed']]);
});

test('a Bangkok slot on Saturday at 06:30 is listed on Saturday at 06:30, though it is Friday in London', async () => {
  const courseId = await bookableCourse({ timeZone: 'Asia/Bangkok' });
  await addSlot(db, courseId, { startAt: '2098-01-03T23:30Z' });
  await addSlot(db, courseId, { startAt: '2098-01-05T23:30Z', booked: 4 });
  await addSlot(db, courseId, { startAt: '2098-01-07T23:30Z' });
  assert.deepEqual((await ana.get(`/courses/${courseId}/slots?date=2098-01-03`)).items, []);
  const [{ date, time }] = (await ana.get(`/courses/${courseId}/slots?date=2098-01-04`)).items;
  assert.deepEqual([date, time], ['2098-01-04', '06:30']);
  assert.deepEqual((await ana.get(`/courses/${courseId}/open-days`)).days, ['2098-01-04', '2098-01-08']);
});

test('on the morning that the clocks go forward, 08:00 must be cancelled by 07:00 the day before', async () => {
  const slot = await ana.get(`/slots/${await newSlot({ startAt: '2027-03-28T07:00Z' })}`);
  assert.deepEqual([slot.time, slot.cancelByDate, slot.cancelByTime], ['08:00', '2027-03-27', '07:00']);
});

test('search finds room for the party in the time window, by name or nearest first, at its lowest price', async () => {
  const date = '2099-01-10';
  const fife = await bookableCourse({ name: 'Sample Dunes', region: 'Fife', lat: 56, lng: -3 });
  await addSlot(db, fife, { startAt: `${date}T08:00Z`, discountPrice: 55 });
  await addSlot(db, fife, { startAt: `${date}T09:00Z`, discountPrice: 45, booked: 3 });
  await addSlot(db, fife, { startAt: `${date}T12:00Z`, discountPrice: 30 });
  const tokyo = await bookableCourse({ name: 'Sample Pines', timeZone: 'Asia/Tokyo', lat: 35, lng: 139 });
  await addSlot(db, tokyo, { startAt: `${date}T07:00+09`, listPrice: 15000, discountPrice: 12000, currency: 'JPY' });

  const lowest = async (query) =>
    (await search({ date, ...query })).map(({ offer }) => `${offer.discountPrice} ${offer.currency}`);
  assert.deepEqual(await lowest(), ['30 GBP', '12000 JPY']);
  assert.deepEqual(await lowest({ before: '12:00' }), ['45 GBP', '12000 JPY']);
  assert.deepEqual(await lowest({ before: '12:00', players: 2 }), ['55 GBP', '12000 JPY']);
  assert.deepEqual(await lowest({ from: '12:00' }), ['30 GBP']);
  assert.deepEqual(namesOf(await search({ date, lat: 34, lng: 135 })), ['Sample Pines', 'Sample Dunes']);
  assert.deepEqual(namesOf(await search({ date, q: 'fife' })), ['Sample Dunes']);
  assert.deepEqual(await search({ date: '2099-01-11' }), []);
  await assertRefused(ana.send('GET', '/tee-times?date=2099-02-30'), 400, /year, month and day/);
});

test("the manual's SQL marks a no-show, cancels, counts a phone booking and reads the tee sheet", async () => {
  const courseId = await bookableCourse({ name: 'Example Park' });
  const [early, late] = [await addSlot(db, courseId), await addSlot(db, courseId, { startAt: hoursAhead(73) })];
  const withReference = (reference) => reference + randomUUID().slice(8);
  const absent = await ana.post('/bookings', { id: withReference('7c1e42a9'), slotId: early, players: 3 });
  await ana.post('/bookings', { id: withReference('3b90d5f1'), slotId: late, players: 4 });
  await moveSlot(early, '2026-05-02T07:30+01');
  await moveSlot(late, '2026-05-02T07:40+01');
  await runDocsSql(db, 'tee-times.md');

  assert.equal((await ana.get(`/bookings/${absent.id}`)).status, 'no_show');
  const [{ rows }] = await runDocsSql(db, 'tee-times.md', "A day's tee sheet");
  assert.deepEqual(
    rows.map((row) => [row.tee_time, row.free, row.by_phone, row.reference, row.display_name, row.email, row.total]),
    [
      ['07:30', 1, 0, absent.reference, 'Ana Sample', (await ana.get('/me')).email, 150],
      ['07:40', 2, 2, null, null, null, null],
    ],
  );
  await assert.rejects(db.run('delete from tee_slots where id = $1', [early]), /booked_slot_must_stay/);
});

test('sample tee times are topped up as days pass, and go with the samples even when booked', async () => {
  const { id } = SAMPLE_COURSES.lotusTerrace;
  const openDays = async () => (await ana.get(`/courses/${id}/open-days`)).days;
  await addSamples(db);
  await db.run(`update tee_slots set start_at = start_at - interval '90 days' where course_id = $1`, [id]);
  assert.deepEqual(await openDays(), []);

  await keepSampleTeeTimesAhead({ db, addHook() {} });
  const days = await openDays();
  assert.ok(days.length >= 27);
  const [slot] = (await ana.get(`/courses/${id}/slots?date=${days[5]}`)).items;
  assert.deepEqual([slot.time, slot.discountPrice, slot.currency], ['06:00', 2800, 'THB']);

  const booking = await ana.post('/bookings', { slotId: slot.id, players: 1 });
  await removeSamples(db);
  await assertRefused(ana.send('GET', `/bookings/${booking.id}`), 404);
});

test('a golfer is told when the course moves, cancels or restores a booking, and not of their own cancellation', async () => {
  const [courseId, ben] = [await bookableCourse({ name: 'Example Park' }), await golfer()];
  const slotAt = (time) => addSlot(db, courseId, { startAt: `2036-05-${time}+01` });
  const [first, second, sunday] = [await slotAt('03T07:30'), await slotAt('03T09:10'), await slotAt('04T08:00')];
  const moved = await ben.post('/bookings', { id: `5e27a0c4${randomUUID().slice(8)}`, slotId: first, players: 2 });
  await ben.post('/bookings', { slotId: sunday, players: 3 });

  await runDocsSql(db, 'tee-times.md', 'Moving a booking');
  assert.deepEqual([await bookedOn(first), await bookedOn(second)], [0, 2]);
  await moveSlot(second, '2036-05-03T10:00+01');
  await ben.post(`/bookings/${moved.id}/cancel`);
  await db.run(`update bookings set status = 'confirmed' where id = $1`, [moved.id]);
  await runDocsSql(db, 'tee-times.md', 'Closing for a day');
  await assertRefused(ana.send('POST', '/bookings', { slotId: sunday, players: 1 }), 409);

  await ben.put('/me/notifications', { topic: 'bookings', enabled: false });
  await moveSlot(second, '2036-05-03T11:00+01');
  const told = (await ben.get('/notifications')).items.reverse();
  assert.deepEqual(
    told.map(({ text }) => text),
    [
      'Your booking has moved. It is now at Example Park on Sat 3 May at 09:10',
      'Your booking has moved. It is now at Example Park on Sat 3 May at 10:00',
      'Your booking at Example Park on Sat 3 May at 10:00 is back on',
      'The course cancelled your booking at Example Park on Sun 4 May at 08:00',
    ],
  );
  assert.deepEqual([told[0].subjectId, told[0].actor], [moved.id, null]);
});

test('places booked by phone and given back do not open a closed day', async () => {
  const courseId = await bookableCourse({ name: 'Example Park' });
  const slotId = await addSlot(db, courseId, { startAt: '2036-05-04T09:00+01', booked: 3 });
  await runDocsSql(db, 'tee-times.md', 'Closing for a day');
  for (const [given, left] of [
    [2, 1],
    [1, 0],
  ]) {
    await db.run('update tee_slots set booked = booked - $2 where id = $1', [slotId, given]);
    const { capacity, booked } = await ana.get(`/slots/${slotId}`);
    assert.deepEqual([capacity, booked], [left, left]);
  }
});

test('only places booked by phone can be given back by hand', async () => {
  const slotId = await newSlot({ booked: 1 });
  await ana.post('/bookings', { slotId, players: 3 });
  const giveBack = (places) => db.run('update tee_slots set booked = booked - $2 where id = $1', [slotId, places]);
  await assert.rejects(giveBack(2), /3 booked in the app and 1 by phone, so 2 cannot be given back/);
  await giveBack(1);
  assert.equal(await bookedOn(slotId), 3);
});
