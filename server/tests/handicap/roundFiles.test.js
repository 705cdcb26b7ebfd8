import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { importRounds, settleInterruptedImports, undoImport } from '../../src/features/roundFiles/importRounds.js';
import { clockIn, dateReadings } from '../../src/tables/dates.js';
import { OWN_CARD, roundsCsv } from '../support/roundFiles.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { workbookOf } from '../support/testImports.js';
import { overPar, PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';
import { GOLFER, untidyHistories } from '../support/untidyHistories.js';

const { db, golfer } = await startApi();
const red = (gender, courseRating) => plainTee({ name: 'Red', gender, courseRating, slope: 120 });
const linksId = await listCourse(db, {
  name: 'Sample Dunes Golf Links',
  teeSets: [plainTee(), red('men', 67), red('women', 72)],
});

const send = (player, file, query = '') =>
  player.send('POST', `/me/rounds/import?${query}`, file, { 'content-type': 'text/csv' });

async function upload(...request) {
  const { status, body } = await send(...request);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

const outcomes = ({ rows }) => rows.map((row) => row.outcome);
const atDunes = (date, over) => [date, 'sample\u00A0dunes', 'White tees', '', '', overPar(over)];
const THREE_CARDS = [atDunes('2025-05-01', 18), atDunes('2025-05-02', 20), atDunes('2025-05-03', 22)];

test('a preview writes nothing, an import recalculates once, and a second import adds nothing', async () => {
  const ana = await golfer();
  const preview = await upload(ana, roundsCsv(THREE_CARDS), 'preview=true');
  assert.deepEqual(
    [preview.handicapIndex, preview.rows[0].courseName, preview.rows[0].gross],
    [18, 'Sample Dunes Golf Links', 90],
  );
  assert.deepEqual((await ana.get('/rounds')).items, []);

  const tries = await Promise.all([upload(ana, roundsCsv(THREE_CARDS)), upload(ana, roundsCsv(THREE_CARDS))]);
  assert.deepEqual(tries.map((report) => outcomes(report)[0]).sort(), ['duplicate', 'submitted']);
  const { index, rounds, history } = await ana.get('/me/handicap');
  assert.deepEqual([index, rounds.length, history.length], [18, 3, 1]);
});

test('an import that a crash cuts short has its handicap worked out at the next start, once', async () => {
  const ana = await golfer();
  const firstBatch = [...THREE_CARDS, ...['2025-05-10', '2025-05-17', '2025-05-24'].map((date) => atDunes(date, 18))];
  const file = Buffer.from(roundsCsv([...firstBatch, atDunes('2025-05-31', 10)]));
  let batches = 0;
  const transaction = (work) => (batches++ ? Promise.reject(new Error('Stopped')) : db.transaction(work));
  const origin = { userId: ana.id, importId: randomUUID(), timeZone: 'UTC', courses: [] };
  await assert.rejects(importRounds({ ...db, transaction }, file, origin), /Stopped/);

  await settleInterruptedImports(db);
  await settleInterruptedImports(db);
  assert.deepEqual([(await ana.get('/me')).handicapIndex, (await ana.get('/me/handicap')).history.length], [18, 1]);
});

test('an import stops when its account is deleted, and leaves no round', async () => {
  const ana = await golfer();
  const transaction = (work) =>
    db.run('update users set deleted = true where id = $1', [ana.id]).then(() => db.transaction(work));
  const origin = { userId: ana.id, importId: randomUUID(), timeZone: 'UTC', courses: [] };
  await assert.rejects(importRounds({ ...db, transaction }, Buffer.from(roundsCsv(THREE_CARDS)), origin), /account/);
  assert.equal(await db.run('select from rounds where owner_id = $1', [ana.id]), 0);
});

test('undoing an import takes the rounds that it added meanwhile', async () => {
  const ana = await golfer();
  const origin = { userId: ana.id, importId: randomUUID(), timeZone: 'UTC', courses: [] };
  const add = (cards) => importRounds(db, Buffer.from(roundsCsv(cards)), origin);
  await add(THREE_CARDS.slice(0, 1));
  const transaction = (work) => add(THREE_CARDS).then(() => db.transaction(work));
  await undoImport({ ...db, transaction }, ana.id, origin.importId);
  assert.deepEqual((await ana.get('/rounds')).items, []);
});

test('a long history goes in whole, and adds nothing when it comes again in any other shape', async () => {
  const ana = await golfer();
  for (const [at, { shape, rounds, bytes }] of untidyHistories(7).entries()) {
    const { added } = await upload(ana, bytes, new URLSearchParams({ player: GOLFER }));
    assert.equal(added, at === 0 ? rounds.length : 0, shape);
  }
});

test('others are served while a long file goes in, and two tries at once add each round once', async () => {
  const ana = await golfer();
  const file = roundsCsv(Array.from({ length: 60 }, (_, at) => atDunes(`${1960 + at}-05-01`, 18)));
  const stored = async () => (await db.one('select count(*) from rounds where owner_id = $1', [ana.id])).count;

  const tries = Promise.all([upload(ana, file), upload(ana, file)]);
  let seen = 0;
  while (seen === 0) seen = await stored();
  assert.ok(seen < 60, 'the database answered between batches');
  await tries;
  assert.deepEqual([await stored(), (await ana.get('/me')).handicapIndex], [60, 18]);
});

test('a rating and slope in one cell, and a club beside its course, are read', async () => {
  const northId = await listCourse(db, { name: 'Fern Gully Club - North' });
  const headings = [
    'Date',
    'Club name',
    'Course',
    'Tee box',
    'Rating/Slope',
    ...PARS.map((_, at) => `H${at + 1} score`),
  ];
  const ana = await golfer();
  await upload(ana, `${headings}\n2025-05-01,Fern Gully Club,North,White,70.0/113,${overPar(18)}`);
  const [round] = (await ana.get('/me/handicap')).rounds;
  assert.deepEqual([round.differential, (await ana.get(`/rounds/${round.roundId}/live`)).courseId], [20, northId]);
});

test('an imported round is private, and can be withdrawn, corrected and deleted like any other', async () => {
  const ana = await golfer();
  await upload(ana, roundsCsv(THREE_CARDS));
  const card = await ana.get(`/rounds/${(await ana.get('/me/handicap')).rounds[2].roundId}/live`);
  assert.deepEqual([card.visibility, card.courseId, card.status], ['private', linksId, 'submitted']);

  await ana.post(`/rounds/${card.id}/withdraw`);
  await saveHole(ana, card, 1, 4);
  assert.equal((await ana.post(`/rounds/${card.id}/submit`)).handicapIndex, 17);
  assert.equal((await ana.delete(`/rounds/${card.id}`)).handicapIndex, null);
});

test('export, then import into a new account, gives the same record and the same progress', async () => {
  const [ana, again] = [await golfer(), await golfer()];
  const nine = plainTee({ courseRating: 34.7, slope: 118, holes: plainTee().holes.slice(0, 9) });
  const own = await ana.post('/courses', { name: '=Meadow, "Old" Nine', country: 'GB', teeSets: [nine] });
  const withStats = [
    { strokes: 11, putts: 3, fairway: 'miss', gir: false, penalties: 2 },
    { strokes: null, pickedUp: true },
  ];
  const play = async (courseId, strokes, setup) =>
    playOut(ana, await startTestRound(ana, courseId, { startedAt: '2025-05-01T23:30:00Z', ...setup }), strokes);

  // All start at one instant, and two are identical.
  for (const over of [30, 12, 12, 25]) await ana.post(`/rounds/${(await play(linksId, overPar(over))).id}/submit`);
  for (const over of [9, 16, 5]) {
    const { id } = await play(own.id, [...withStats, ...overPar(over).slice(2)], { layout: 'twice' });
    await ana.post(`/rounds/${id}/submit`);
  }
  await play(linksId, PARS);
  await play(linksId, PARS.slice(0, 9), { layout: 'front' });

  const zone = 'timeZone=Pacific/Auckland';
  const file = (await ana.get(`/me/rounds.csv?${zone}`)).toString();
  assert.match(file, /\n2025-05-02,11:30,"'=Meadow, ""Old"" Nine",White,69.4,118,11,X,/);
  assert.equal(outcomes(await upload(again, file, zone)).filter((outcome) => outcome === 'kept').length, 2);

  async function figuresOf(player) {
    const { index, rounds } = await player.get('/me/handicap');
    const { periods } = await player.get('/me/progress');
    return { index, periods, rounds: rounds.map(({ roundId, playedAt, ...figures }) => figures) };
  }
  assert.deepEqual(await figuresOf(again), await figuresOf(ana));
  assert.deepEqual(new Set(outcomes(await upload(ana, file, zone))), new Set(['duplicate']));
});

test('dates that read either way are asked about, unless another date in the file settles it', async () => {
  const ana = await golfer();
  const preview = (dates, query = '') =>
    upload(ana, roundsCsv(dates.map((date) => atDunes(date, 10))), `preview=true&${query}`);
  const asked = await upload(ana, roundsCsv([atDunes('03/04/2025', 10)]));
  assert.deepEqual(asked.dateQuestion, { example: '03/04/2025', dayFirst: '2025-04-03', monthFirst: '2025-03-04' });
  assert.deepEqual((await ana.get('/rounds')).items, []);

  assert.equal((await preview(['03/04/2025'], 'dateOrder=monthFirst')).rows[0].date, '2025-03-04');
  assert.equal((await preview(['03/04/2025', '25/04/2025'])).rows[0].date, '2025-04-03');
  assert.equal((await preview(['03/04/2025', '04/25/2025'])).rows[0].date, '2025-03-04');
  assert.equal((await preview(['03/04/2025', '2025-04-25'])).dateQuestion.example, '03/04/2025');
  assert.equal((await preview(['03/04/2025', '25/04/2025', '04/25/2025'])).dateQuestion.example, '03/04/2025');
});

test('dates and times read as people and spreadsheets write them', () => {
  for (const cell of [
    '2025-05-31',
    '2025/5/31 09:30',
    '31.5.25',
    'Sat 31st May 2025',
    'May 31, 2025',
    '31-May-25',
    '45808',
    '20250531',
  ]) {
    assert.equal(dateReadings(cell).dayFirst, '2025-05-31', cell);
  }
  for (const cell of ['2025-02-30', 'May 2025', '31 Foo 2025', 'soon'])
    assert.equal(dateReadings(cell).dayFirst, null, cell);
  assert.deepEqual(['9:05', '12:10 AM', '2025-05-31 1:30:00 pm', '25:00'].map(clockIn), [
    '09:05',
    '00:10',
    '13:30',
    null,
  ]);
});

test('a workbook reads like a CSV file', async () => {
  const [headings] = roundsCsv([]).split('\n');
  const report = await upload(
    await golfer(),
    workbookOf([headings.split(','), ...THREE_CARDS.map((row) => row.flat())]),
  );
  assert.equal(report.handicapIndex, 18);
});

test('a row that cannot count says why, and the others go in', async () => {
  const row = (course, tee, rating, slope, ...rest) => ['2025-05-01', course, tee, rating, slope, ...rest];
  const cases = [
    [row('Sample Dunes', 'Red', 72, 120, overPar(1)), 'submitted', /^$/],
    [row('Sample Dunes', 'Red', 72, 120, overPar(1)), 'duplicate', /repeats row 2/],
    [row('Sample Dunes', 'Red', '', '', overPar(2)), 'kept', /rating and slope/],
    [row('Sample Dunes', 'Gold', '', '', overPar(3)), 'kept', /rating and slope/],
    [row('Sample Dunes', 'Gold', 74.1, 135, overPar(4)), 'submitted', /^$/],
    [row('Nowhere', 'White', 72, 113, overPar(5)), 'kept', /counts as a total/],
    [row('Nowhere', 'White', '', '', overPar(6), OWN_CARD), 'kept', /rating and slope/],
    [row('Nowhere', 'White', 113, 72, overPar(7), OWN_CARD), 'kept', /"113" was not read as a course rating/],
    [row('Sample Dunes', 'White', '', '', '', overPar(8).slice(1)), 'kept', /Score hole 1 first/],
    [
      row('Sample Dunes', 'White', '', '', 44, overPar(9).slice(1)),
      'left_out',
      /hole 1 should be from 1 to 15, not "44"/,
    ],
    [row('Sample Dunes GC', 'Whites', '', '', overPar(12)), 'submitted', /^$/],
    [row('Sample Dunes', 'White (men)', '', '', overPar(13)), 'submitted', /^$/],
    [row('Sample Dunes', "Ladies' red", '', '', overPar(14)), 'submitted', /^$/],
    [row('Sample Dunes', 'White', 72, '', overPar(15)), 'submitted', /^$/],
    [atDunes('2999-01-01', 10), 'left_out', /future/],
    [atDunes('31/02/2025', 11), 'left_out', /not a date/],
  ];
  const report = await upload(await golfer(), roundsCsv(cases.map(([cells]) => cells)));
  assert.deepEqual(
    outcomes(report),
    cases.map(([, outcome]) => outcome),
  );
  report.rows.forEach(({ note }, at) => assert.match(note ?? '', cases[at][2]));
});

test('an export says which nines count, and keeps a pick-up in a round that was given up', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  for (const [day, counts] of [
    [1, true],
    [2, false],
  ]) {
    const card = await startTestRound(ana, linksId, { startedAt: `2025-05-0${day}T09:00:00Z` });
    await playOut(ana, card, [{ pickedUp: true }, ...PARS.slice(1, 12)]);
    await ana.put(`/rounds/${card.id}/nine`, { counts });
  }
  await upload(ben, (await ana.get('/me/rounds.csv')).toString());
  const counted = async (player) =>
    (await player.get('/me/handicap')).whs.scores.map((score) => [score.date, score.adjustedGross]);
  assert.deepEqual(await counted(ana), [['2025-05-01', 41]]);
  assert.deepEqual(await counted(ben), await counted(ana));
});

test('a leading "The" is passed over, and the rating of a nine played twice is doubled', async () => {
  const nine = plainTee({ courseRating: 35.5, holes: plainTee().holes.slice(0, 9) });
  await listCourse(db, { name: 'Sample Heath Nine', teeSets: [nine] });
  const ana = await golfer();
  await upload(ana, roundsCsv([['2025-05-01', 'The Sample Heath', 'White', 35.5, 113, Array(18).fill(5)]]));
  const [round] = (await ana.get('/me/handicap')).rounds;
  assert.deepEqual([round.courseName, round.courseRating, round.differential], ['Sample Heath Nine', 71, 19]);
});

test('a year that the import would refuse is refused for any round', async () => {
  const ana = await golfer();
  const { teeSetId } = await startTestRound(ana, linksId, { startedAt: '1950-01-01T00:00:00+14:00' });
  const round = { courseId: linksId, teeSetId, mode: 'individual', players: [{ userId: ana.id }] };
  await assertRefused(ana.send('POST', '/rounds', { ...round, startedAt: '1926-06-08T09:00:00Z' }), 400, /before 1950/);
});

test("two courses of one name match neither, and another golfer's own course never matches", async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  for (const town of ['Ayr', 'Rye']) await listCourse(db, { name: 'Twin Oaks', town });
  await ben.post('/courses', { name: 'Back Garden', country: 'GB', teeSets: [plainTee()] });
  const file = roundsCsv(
    ['Twin Oaks', 'Back Garden'].map((name, at) => ['2025-05-01', name, 'White', 72, 113, overPar(at)]),
  );
  assert.deepEqual(outcomes(await upload(ana, file)), ['kept', 'kept']);
  assert.deepEqual(outcomes(await upload(ben, file)), ['kept', 'submitted']);
});

test('a file that is not a list of cards is refused whole, with the cause', async () => {
  const ana = await golfer();
  await assertRefused(send(ana, ''), 400, /empty/);
  await assertRefused(send(ana, 'Name,Phone\nAna,1'), 400, /heading row with: date/);
  await assertRefused(send(ana, 'Date,Course,Points\n2025-05-01,Sample Dunes,36'), 400, /no scores/);
  await assertRefused(send(ana, roundsCsv(Array(2001).fill(THREE_CARDS[0]))), 413, /2,000 rounds/);
  await assertRefused(send(ana, roundsCsv(THREE_CARDS), 'timeZone=Mars/Olympus'), 400);
});
