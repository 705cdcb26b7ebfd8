import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readPrice } from '../../src/importers/teeTimes/readPrice.js';
import { runDocsSql } from '../support/docsSql.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { countsOf, importContent, workbookOf } from '../support/testImports.js';

const HEADINGS = 'date,time,capacity,listPrice,discountPrice,currency,caddieFee,cartFee';

const { db, golfer } = await startApi();
const ana = await golfer();

const load = (course, rows, options) =>
  importContent(db, 'tee-times', [HEADINGS, ...rows].join('\n'), { course, ...options });
const slotsOn = async (course, date) => (await ana.get(`/courses/${course}/slots?date=${date}`)).items;

test("an import makes the course bookable at its own clock's times, and twice adds nothing", async () => {
  const course = await listCourse(db, { timeZone: 'Asia/Bangkok' });
  const rows = ['2098-01-04,06:30,4,2800,"2,400",THB,400,700', '4 Jan 2098,1.10 PM,3,"2,800.00",,thb,,'];
  await load(course, rows, { dryRun: true });
  assert.equal((await ana.get(`/courses/${course}`)).bookable, false);

  assert.deepEqual(countsOf(await load(course, rows)), [2, 0, 0, 0]);
  assert.deepEqual(countsOf(await load(course, rows)), [0, 0, 2, 0]);
  assert.deepEqual(
    (await slotsOn(course, '2098-01-04')).map((s) => [s.startAt, s.capacity, s.discountPrice, s.currency, s.cartFee]),
    [
      ['2098-01-03T23:30:00.000Z', 4, 2400, 'THB', 700],
      ['2098-01-04T06:10:00.000Z', 3, 2800, 'THB', 0],
    ],
  );
});

test('importing again never drops a booking, changes its price or cuts capacity below it', async () => {
  const course = await listCourse(db);
  await load(course, ['2098-05-01,07:30,4,65,50,GBP,20,15', '2098-05-01,07:40,4,65,50,GBP,20,15']);
  const [first, second] = await slotsOn(course, '2098-05-01');
  const bookings = [
    await ana.post('/bookings', { slotId: first.id, players: 3 }),
    await ana.post('/bookings', { slotId: second.id, players: 1 }),
  ];

  const report = await load(course, ['2098-05-01,07:30,1,90,80,EUR,20,15']);
  assert.match(report.understood.at(-1), /held at the 3 already booked/);
  const [changed, kept] = await slotsOn(course, '2098-05-01');
  assert.deepEqual([changed.id, changed.capacity, changed.discountPrice, kept.id], [first.id, 3, 80, second.id]);
  for (const booking of bookings) assert.deepEqual(await ana.get(`/bookings/${booking.id}`), booking);
});

test('07:30 is 07:30 on both sides of a clock change, and a time that the clocks skip is left out', async () => {
  const course = await listCourse(db);
  const times = ['2027-03-27,07:30', '2027-03-28,01:30', '2027-03-28,07:30', '2027-10-31,01:30'];
  const { leftOut } = await load(
    course,
    times.map((time) => `${time},4,65,50,GBP,20,15`),
  );
  assert.deepEqual(leftOut, [
    { where: 'Row 3', reason: 'The clocks go forward past 2027-03-28 01:30 at this course.' },
  ]);
  const startOn = async (date) => (await slotsOn(course, date)).map((slot) => slot.startAt.slice(11, 16));
  assert.deepEqual(await Promise.all(['2027-03-27', '2027-03-28', '2027-10-31'].map(startOn)), [
    ['07:30'],
    ['06:30'],
    ['01:30'],
  ]);
});

test('each faulty row is left out with its reason, and the rest are loaded', async () => {
  const faults = {
    '2098-05-01,07:30,4,70,50,GBP,20,15': /Row 2 already gives/,
    '2098-02-30,07:40,4,65,50,GBP,20,15': /not a date/,
    '2098-05-01,25:00,4,65,50,GBP,20,15': /not a time/,
    '2098-05-01,07:50+02:00,4,65,50,GBP,20,15': /course's own clock/,
    '2098-05-01,7:50 - 8:00,4,65,50,GBP,20,15': /not a time/,
    '2098-05-01,19:30 AM,4,65,50,GBP,20,15': /not a time/,
    '2098-05-01,08:00,5,65,50,GBP,20,15': /from 0 to 4/,
    '2098-05-01,08:10,4,50,65,GBP,20,15': /above the list price/,
    '2098-05-01,08:20,4,65,50,pounds,20,15': /not a currency/,
    '2098-05-01,08:30,4,,50,GBP,20,15': /no listPrice/,
    '2098-05-01,08:40,4,65,0,GBP,20,15': /would make the round free/,
  };
  const report = await load(await listCourse(db), ['2098-05-01,07:30,4,65,50,GBP,20,15', ...Object.keys(faults)]);
  assert.deepEqual(countsOf(report), [1, 0, 0, 11]);
  Object.values(faults).forEach((reason, at) => assert.match(report.leftOut[at].reason, reason));
});

test('dates that could be read two ways, or a misspelt heading, refuse the file', async () => {
  const course = await listCourse(db);
  await assert.rejects(load(course, ['01/05/2098,07:30,4,65,50,GBP,20,15']), /day first or month first/);
  const misspelt = `${HEADINGS.replace('cartFee', 'kart')}\n2098-05-01,07:30,4,65,50,GBP,20,15`;
  await assert.rejects(importContent(db, 'tee-times', misspelt, { course }), /heading row with: cartFee/);

  await load(course, ['01/05/98,07:30,4,65,50,GBP,20,15', '13/05/98,07:30,4,65,50,GBP,20,15']);
  assert.equal((await slotsOn(course, '2098-05-01')).length, 1);
});

test('prices are read as people write them, and never guessed', () => {
  const read = (cell, currency, decimalMark) => readPrice(cell, 'price', { currency, decimalMark });
  assert.deepEqual(
    [
      read('49,50 €', 'EUR'),
      read('1.249,50', 'EUR'),
      read('¥12,000', 'JPY'),
      read('32.125', 'BHD'),
      read('A$30', 'AUD'),
      read('US$65', 'USD'),
    ],
    [49.5, 1249.5, 12000, 32.125, 30, 65],
  );
  assert.deepEqual(
    [read('2,400', 'THB', '.'), read('2.400', 'EUR', ','), read('1,249.50', 'GBP')],
    [2400, 2400, 1249.5],
  );
  assert.throws(() => read('49.995', 'GBP', '.'), /more decimals than GBP/);
  assert.throws(() => read('2,400', 'THB'), /thousands or decimals/);
  assert.throws(() => read('$50', 'EUR'), /not a price in EUR/);
  assert.throws(() => read('-5', 'EUR'), /not a price/);
  assert.throws(() => read('99.5', 'JPY'), /more decimals than JPY/);
});

test('a blank fee means none to be had, and only 0 or "included" means free', async () => {
  const course = await listCourse(db);
  const rows = ['2098-05-01,07:30,4,65,50,GBP,,Included', '2098-05-01,07:40,4,65,50,GBP,0,n/a'];
  await load(course, rows);
  assert.deepEqual(countsOf(await load(course, rows)), [0, 0, 2, 0]);
  const [noCaddies, noCarts] = await slotsOn(course, '2098-05-01');
  const book = (slot, extras) => ana.send('POST', '/bookings', { slotId: slot.id, players: 1, ...extras });

  assert.deepEqual([noCaddies.offersCaddie, noCaddies.caddieFee, noCaddies.offersCarts], [false, 0, true]);
  await assertRefused(book(noCaddies, { caddie: true }), 409, /no caddies/);
  await assertRefused(book(noCarts, { carts: 1 }), 409, /no carts/);
  assert.equal((await book(noCaddies, { carts: 1 })).body.total, 50);
  assert.equal((await book(noCarts, { caddie: true })).body.total, 50);
});

test('places cancelled in a slot that the course has since cut go back on sale only up to the cut', async () => {
  const course = await listCourse(db);
  const withCapacity = async (capacity) =>
    countsOf(await load(course, [`2098-05-01,07:30,${capacity},65,50,GBP,20,15`]));
  const slot = async () => (await slotsOn(course, '2098-05-01'))[0];
  await withCapacity(4);
  const request = { slotId: (await slot()).id, players: 2 };
  const bookings = [await ana.post('/bookings', request), await ana.post('/bookings', request)];
  assert.deepEqual(
    [await withCapacity(1), await withCapacity(1)],
    [
      [0, 1, 0, 0],
      [0, 0, 1, 0],
    ],
  );

  const capacities = [];
  for (const { id } of bookings) {
    await ana.post(`/bookings/${id}/cancel`);
    capacities.push((await slot()).capacity);
  }
  assert.deepEqual(capacities, [2, 1]);
});

test('times are read as clubs write them, and an afternoon with no PM never becomes the small hours', async () => {
  const course = await listCourse(db);
  const loadTimes = (...times) =>
    load(
      course,
      times.map((time) => `2098-05-01,${time},4,£65,£50,£,,`),
    );
  await assert.rejects(loadTimes('9:00', '1:30'), /"1:30" could be AM or PM/);
  await assert.rejects(loadTimes('12:50', '01:00'), /"01:00" could be AM or PM/);
  await assert.rejects(loadTimes('12:00', '5:30'), /"5:30" could be AM or PM/);
  await assert.rejects(loadTimes('9:00', '6:10'), /"6:10" could be AM or PM/);

  await loadTimes('4:50', '7am', '0730', '12:05 PM', '1.10pm', '17h20');
  assert.deepEqual(
    (await slotsOn(course, '2098-05-01')).map(({ time }) => time),
    ['04:50', '07:00', '07:30', '12:05', '13:10', '17:20'],
  );
});

test('a dawn start after the day before ended at noon, and a morning out of order, are read as they stand', async () => {
  const course = await listCourse(db);
  const rows = [
    '2098-05-01,12:00',
    '2098-05-02,5:30',
    '2098-05-02,8:10',
    '2098-05-02,7:30',
    '2098-05-02,12:00',
    '2098-05-02,06:00',
  ];
  await load(
    course,
    rows.map((row) => `${row},4,£65,£50,£,,`),
  );
  assert.deepEqual(
    (await slotsOn(course, '2098-05-02')).map(({ time }) => time),
    ['05:30', '06:00', '07:30', '08:10', '12:00'],
  );
});

test('a 24-hour time or a PM elsewhere in the file does not vouch for an afternoon with neither', async () => {
  const course = await listCourse(db);
  const loadTimes = (...times) =>
    load(
      course,
      times.map((time) => `2098-05-${time},4,65,50,GBP,,`),
    );
  await assert.rejects(loadTimes('01,12:50', '01,1:00', '01,1:10', '02,13:00'), /"1:00" could be AM or PM/);
  await assert.rejects(loadTimes('01,11:50', '01,1:00', '01,13:10'), /"1:00" could be AM or PM/);
  await assert.rejects(loadTimes('01,13:00', '02,2:30'), /"2:30" could be AM or PM/);
  await assert.rejects(loadTimes('01,11:00', '02,17:30', '01,5:30'), /"5:30" could be AM or PM/);
  await assert.rejects(loadTimes('01,4:50 PM', '01,5:00'), /"5:00" could be AM or PM/);
  assert.equal((await loadTimes('01,4:50', '01,13:00', '01,7:30', '02,12:00', '03,04:50')).added, 5);
});

test("a spreadsheet's error in a money column leaves the row out by name, and the slot's prices stand", async () => {
  const course = await listCourse(db);
  const rowsWith = (discount, caddie, cart) => [
    ['2098-05-01', '07:30', 4, 65, discount, 'GBP', 20, 15],
    ['2098-05-01', '07:40', 4, 65, 50, 'GBP', caddie, 15],
    ['2098-05-01', '07:50', 4, 65, 50, 'GBP', 20, cart],
    ['2098-05-01', '08:00', 4, 65, 50, '£', 20, 15],
  ];
  await load(course, rowsWith(50, 20, 15));
  const before = await slotsOn(course, '2098-05-01');

  const errors = ['#N/A', '#N/A', '#REF!'];
  const workbook = workbookOf([HEADINGS.split(','), ...rowsWith(...errors.map((error) => ({ error })))]);
  const reports = [await load(course, rowsWith(...errors)), await importContent(db, 'tee-times', workbook, { course })];
  for (const { leftOut } of reports) {
    assert.deepEqual(leftOut, [
      { where: 'Row 2', reason: `Its discountPrice is "#N/A", a spreadsheet's error.` },
      { where: 'Row 3', reason: `Its caddieFee is "#N/A", a spreadsheet's error.` },
      { where: 'Row 4', reason: `Its cartFee is "#REF!", a spreadsheet's error.` },
    ]);
  }
  assert.deepEqual(await slotsOn(course, '2098-05-01'), before);
});

test("a day closed by the manual's SQL stays closed through an import, new times too, until it is reopened", async () => {
  const course = await listCourse(db, { name: 'Example Park', timeZone: 'Asia/Bangkok' });
  const rows = ['04,06:30', '05,06:30', '04,06:40'].map((time) => `2036-05-${time},3,65,50,GBP,,`);
  const placesOn = async (date) => (await slotsOn(course, date)).map(({ capacity }) => capacity);
  await load(course, rows.slice(0, 2));
  await runDocsSql(db, 'tee-times.md', 'Closing for a day');

  assert.match((await load(course, rows)).understood[1], /^2036-05-04 .*kept off sale\): 0 places/);
  assert.deepEqual([await placesOn('2036-05-04'), await placesOn('2036-05-05')], [[0, 0], [3]]);

  await runDocsSql(db, 'tee-times.md', 'Reopening a day');
  await load(course, rows);
  assert.deepEqual(await placesOn('2036-05-04'), [3, 3]);
});

const sheetIn = (name) => readFileSync(new URL(`files/${name}`, import.meta.url), 'utf8').replaceAll('2027', '2098');

test('a plain sheet needs only a currency, and leaves carts on sale where there were some', async () => {
  const course = await listCourse(db);
  const sheet = sheetIn('times-plain-sheet.csv');
  await assert.rejects(importContent(db, 'tee-times', sheet, { course }), /--currency/);

  await load(course, ['2098-05-01,07:30,4,65,50,GBP,20,15']);
  assert.deepEqual(countsOf(await importContent(db, 'tee-times', sheet, { course, currency: 'gbp' })), [1, 1, 0, 0]);
  assert.deepEqual(
    (await slotsOn(course, '2098-05-01')).map((s) => [s.time, s.capacity, s.discountPrice, s.currency, s.offersCarts]),
    [
      ['07:30', 4, 45, 'GBP', true],
      ['07:40', 2, 45, 'GBP', false],
    ],
  );
});

test('two starting tees at one time are two slots, and a booking says which', async () => {
  const course = await listCourse(db);
  const loadBoth = () => importContent(db, 'tee-times', sheetIn('times-two-starting-tees.csv'), { course });
  assert.deepEqual(countsOf(await loadBoth()), [4, 0, 0, 0]);
  assert.deepEqual(countsOf(await loadBoth()), [0, 0, 4, 0]);
  const slots = await slotsOn(course, '2098-05-01');
  assert.deepEqual(
    slots.map(({ time, startHole, capacity }) => `${time} ${startHole} ${capacity}`),
    ['10:30 1 4', '10:30 10 3', '10:40 1 4', '10:40 10 4'],
  );
  assert.equal((await ana.post('/bookings', { slotId: slots[1].id, players: 1 })).startHole, 10);
});

test('naming the starting hole of a slot that had none does not sell its places twice', async () => {
  const course = await listCourse(db);
  await load(course, ['2098-05-01,07:30,4,65,,GBP,,', '2098-05-01,07:40,4,65,,GBP,,']);
  const before = await slotsOn(course, '2098-05-01');
  const rows = ['07:30,10th tee', '07:40,Back 9.', '07:40,1', '07:50,Lakes'].map((start) => `2098-05-01,${start},4,65`);
  const sheet = ['date,time,side,places,price', ...rows].join('\n');
  assert.deepEqual(countsOf(await importContent(db, 'tee-times', sheet, { course, currency: 'GBP' })), [1, 2, 0, 1]);
  const [first, second] = await slotsOn(course, '2098-05-01');
  assert.deepEqual([first.id, first.startHole, second.id, second.startHole], [before[0].id, 10, before[1].id, 1]);
});
