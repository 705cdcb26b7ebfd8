import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sum } from '@golf-community/rules/common/arithmetic';
import { OWN_CARD, roundsCsv } from '../support/roundFiles.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { keepStrokes, overPar, PARS, playOut, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const heathId = await listCourse(db, { name: 'Sample Heath' });
const springs = {};
for (const [town, name, courseRating] of [
  ['Hamburg', 'Crystal Springs', 74],
  ['Burlingame', 'Crystal Springs Golf Course', 70],
  ['Haverhill', 'Crystal Springs Golf Club', 68],
]) {
  springs[town] = await listCourse(db, { name, town, country: 'US', teeSets: [plainTee({ courseRating })] });
}

const sampleFile = (name) => readFileSync(new URL(`files/rounds-${name}`, import.meta.url));
const sample = (name) => String(sampleFile(`${name}.csv`));
const send = (player, file, query) =>
  player.send('POST', `/me/rounds/import?${new URLSearchParams(query)}`, file, { 'content-type': 'text/csv' });

async function upload(...request) {
  const { status, body } = await send(...request);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

const summary = ({ rows }) => rows.map(({ outcome, gross }) => `${outcome} ${gross}`);
const historyOf = async (player) => (await player.get('/rounds')).items;
const scoresOf = async (player) => (await player.get('/me/scores')).items;
const whsScoresOf = async (player) => (await player.get('/me/handicap')).whs.scores;
const answering = (...courses) => ({ courses: JSON.stringify(courses) });
const atHeath = (date, ...cells) => [date, 'Sample Heath', 'White', '', '', ...cells];
const zeros = (count) => Array(count).fill(0);
const meaning = (courseId) => answering({ name: 'Crystal Springs', courseId });

test("a file of several golfers asks who the importer is, and takes nobody else's rounds", async () => {
  const sam = await golfer();
  const asked = await upload(sam, sample('several-golfers'));
  assert.deepEqual(await historyOf(sam), []);
  assert.deepEqual([asked.playerQuestion, asked.rows], [{ names: ['Sam Sample', 'Eve Example'] }, []]);

  await assertRefused(send(sam, sample('several-golfers'), { player: 'Sam' }), 400, /no rounds by "Sam"/);
  const report = await upload(sam, sample('several-golfers'), { player: 'Sam Sample' });
  assert.deepEqual(summary(report), Array(3).fill('submitted 96'));
  assert.equal((await sam.get('/me')).handicapIndex, 24);
});

test('golfers are told apart under other headings, and one name typed in two ways is one golfer', async () => {
  const sam = await golfer();
  const asked = async (file) => (await upload(sam, file, { preview: true })).playerQuestion;
  const file = sample('several-golfers');
  const names = ['Sam Sample', 'Eve Example'];
  for (const heading of [
    'Name',
    'GOLFER',
    'player_name',
    'Player’s name',
    'Competitor',
    'User name',
    'Member No.',
    'Email',
  ]) {
    assert.deepEqual(await asked(file.replace('Player', heading)), { names });
  }
  assert.deepEqual(await asked(file.replace('Player', 'First name,Surname').replace(/(Sam|Eve) /g, '$1,')), { names });
  assert.equal(await asked(file.replaceAll('Eve Example', 'sam  SAMPLE')), null);
  assert.deepEqual(await asked(`${file}Total,,,${PARS}`), { names });
});

test('rounds with no name beside named ones are given to nobody unasked', async () => {
  const sam = await golfer();
  const preview = (query) =>
    upload(sam, sample('several-golfers').replaceAll('Sam Sample', ''), { preview: true, ...query });
  assert.deepEqual((await preview()).playerQuestion, { names: ['Eve Example'], hasUnnamed: true });
  assert.equal((await preview({ player: '' })).handicapIndex, 24);
  assert.match((await preview({ player: 'Eve Example' })).rows[0].note, /names no player/);
});

test('a name that several courses begin with is asked about, with their towns, and never guessed', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  const unanswered = await upload(ben, sample('wrong-course'));
  assert.equal((await historyOf(ben))[0].courseId, null);
  const [{ name, rounds, choices }] = unanswered.courseQuestions;
  assert.deepEqual([name, rounds, summary(unanswered)], ['Crystal Springs', 1, ['kept 90']]);
  assert.deepEqual(Object.fromEntries(choices.map(({ town, id }) => [town, id])), springs);

  const answered = await upload(ana, sample('wrong-course'), meaning(springs.Burlingame));
  assert.deepEqual([answered.courseQuestions, summary(answered)], [[], ['submitted 90']]);
  assert.equal((await ana.get('/me/handicap')).rounds[0].differential, 20);
  const again = await upload(ana, sample('wrong-course'));
  assert.deepEqual([again.courseQuestions, summary(again)], [[], ['duplicate 90']]);
});

test('a round with no pars is kept until its course is given, and one played before is offered first', async () => {
  const ana = await golfer();
  await startTestRound(ana, springs.Haverhill);
  const file = roundsCsv([['2025-05-01', 'CRYSTAL SPRINGS', 'White', '', '', overPar(18)]]);
  const report = await upload(ana, file);
  assert.deepEqual(summary(report), ['kept 90']);
  assert.equal(report.courseQuestions[0].choices[0].town, 'Haverhill');
  assert.deepEqual(summary(await upload(ana, file, meaning(springs.Haverhill))), ['submitted 90']);
  assert.deepEqual(await scoresOf(ana), []);
});

test("the answer may be none of the courses, but never another golfer's own", async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  const garden = await ben.post('/courses', { name: 'Back Garden', country: 'GB', teeSets: [plainTee()] });
  await assertRefused(send(ana, sample('wrong-course'), meaning(garden.id)), 404);
  await assertRefused(send(ana, sample('wrong-course'), { courses: '[{' }), 400);
  const report = await upload(ana, sample('wrong-course'), meaning(null));
  assert.deepEqual([report.courseQuestions, summary(report)], [[], ['kept 90']]);
});

test('an export with a hole or the time zone changed adds nothing, in its own account or one that imported it', async () => {
  const [ana, moved] = [await golfer(), await golfer()];
  await playOut(ana, await startTestRound(ana, heathId, { startedAt: '2025-05-01T23:30:00Z' }), overPar(18));
  const exported = async (zone) => String(await ana.get(`/me/rounds.csv?timeZone=${zone}`));
  const file = await exported('UTC');
  const changed = file.replace(',113,5,', ',113,7,');
  await upload(moved, file);

  for (const player of [ana, moved]) {
    const report = await upload(player, changed);
    assert.deepEqual(summary(report), ['duplicate 92']);
    assert.match(report.rows[0].note, /with other scores/);
    assert.deepEqual(summary(await upload(player, await exported('Pacific/Auckland'))), ['duplicate 90']);
    assert.equal((await historyOf(player)).length, 1);
  }
  const joined = `${file.trim()}\r\n${changed.split('\n')[1].trim()}`;
  assert.deepEqual(summary(await upload(await golfer(), joined)), ['kept 90', 'duplicate 92']);
});

test('a file with no ids adds nothing when it is sent again from another time zone', async () => {
  const ana = await golfer();
  const file = roundsCsv([atHeath('2025-05-02', overPar(18)), atHeath('2025-05-01', overPar(18))]);
  await upload(ana, file, { timeZone: 'America/Los_Angeles' });
  assert.deepEqual(summary(await upload(ana, file, { timeZone: 'Pacific/Auckland' })), Array(2).fill('duplicate 90'));
});

test("a golfer's own numbering names a round only on its day, as each year's file may count from 1", async () => {
  const ana = await golfer();
  const first = (date, over) =>
    upload(ana, `Round id,Date,Course,${PARS.map((_, at) => at + 1)}\n1,${date},Sample Heath,${overPar(over)}`);
  await first('2024-05-01', 18);
  assert.deepEqual(summary(await first('2024-05-01', 19)), ['duplicate 91']);
  assert.deepEqual(summary(await first('2025-05-01', 19)), ['submitted 91']);
});

test('zeros for a whole nine make a nine-hole round, and a row of zeros is empty', async () => {
  const ana = await golfer();
  const report = await upload(
    ana,
    roundsCsv([
      atHeath('2025-05-03', overPar(18).slice(0, 9), zeros(9)),
      atHeath('2025-05-02', zeros(9), overPar(17).slice(9)),
      atHeath('2025-05-01', zeros(18)),
      atHeath('2025-04-30', Array(18).fill('NR')),
    ]),
  );
  assert.deepEqual(summary(report), ['kept 45', 'kept 44', 'left_out null', 'left_out null']);
  assert.deepEqual([report.rows[2].note, report.handicapIndex], ['It has no scores.', null]);
  const cards = await Promise.all((await historyOf(ana)).map(({ id }) => ana.get(`/rounds/${id}/live`)));
  assert.deepEqual(
    cards.map(({ layout, players: [{ tee }] }) => `${layout} ${tee.holes.length} ${tee.courseRating}`),
    ['front 9 36', 'back 9 36'],
  );
});

test("a nine padded with zeros may have its own rating or the eighteen's, and zeros for pars", async () => {
  const ana = await golfer();
  const padded = (cells) => [...cells.slice(0, 9), ...zeros(9)];
  const rows = [36, 72].flatMap((rating) =>
    [OWN_CARD, padded(PARS)].map((card) => ['Nowhere', 'White', rating, 113, padded(overPar(18)), card]),
  );
  const report = await upload(ana, roundsCsv(rows.map((cells, at) => [`2025-05-0${at + 1}`, ...cells])));
  assert.deepEqual(summary(report), Array(4).fill('kept 45'));
  for (const { id } of await historyOf(ana)) {
    assert.equal((await ana.get(`/rounds/${id}/live`)).players[0].tee.courseRating, 36);
  }
});

test('zeros after a golfer walked in are unplayed holes, while a lone zero is a pick-up', async () => {
  const stopAfter = (holes) => atHeath(`2025-05-${holes}`, overPar(18).slice(0, holes), zeros(18 - holes));
  const file = roundsCsv([stopAfter(13), stopAfter(16), atHeath('2025-05-20', overPar(18).with(4, 0))]);
  const { rows } = await upload(await golfer(), file);
  assert.deepEqual(
    rows.map((row) => row.outcome),
    ['kept', 'kept', 'submitted'],
  );
});

test("each app's export and a workbook's later sheet give one card, with its putts", async () => {
  const putts = { 'row-per-hole.csv': 36, 'hole19.json': 36, '18birdies.json': 0, 'later-sheet.xlsx': 0 };
  for (const [name, expected] of Object.entries(putts)) {
    const ana = await golfer();
    const report = await upload(ana, sampleFile(name));
    assert.deepEqual(
      [summary(report), report.rows[0].date, report.courseQuestions],
      [['submitted 90'], '2026-05-16', []],
      name,
    );
    const { players } = await ana.get(`/rounds/${(await historyOf(ana))[0].id}/live`);
    assert.equal(sum(players[0].holes.map((hole) => hole.putts)), expected, name);
    assert.deepEqual(summary(await upload(ana, sampleFile(name))), ['duplicate 90'], name);
  }
});

test('totals count towards the WHS estimate, and a nine takes half the rating of eighteen', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  assert.equal((await upload(ana, sample('totals-only'))).whsIndex, 12);
  assert.deepEqual(
    (await whsScoresOf(ana)).map((score) => score.differential),
    [21, 14, 18],
  );
  assert.equal((await upload(ana, sample('totals-only'))).added, 0);

  assert.deepEqual(summary(await upload(ben, sample('nine-with-18-rating'))), ['kept 45']);
  const nine = await ben.get(`/me/handicap/whs/${(await whsScoresOf(ben))[0].roundId}`);
  assert.deepEqual([nine.holes, nine.gross, nine.courseRating], [9, 45, 36]);
});

test('a file with no course column asks for the course', async () => {
  const ana = await golfer();
  const asked = await upload(ana, sample('no-course-column'), { preview: true });
  assert.deepEqual([summary(asked), asked.courseQuestions.map(({ name }) => name)], [['kept 90'], ['']]);
  const answered = await upload(ana, sample('no-course-column'), answering({ name: '', courseId: heathId }));
  assert.deepEqual(summary(answered), ['submitted 90']);
});

test("names are matched by the directory's search, in any order of words, and no round is lost", async () => {
  const bethpage = (colour) => `${colour} At Bethpage State Park Golf Course`;
  const meant = [
    'Heron Lakes Golf Club Greenback Course',
    bethpage('Green'),
    'Rancho Bernardo Inn',
    bethpage('Red'),
    'Sandy Burr Country Club',
  ];
  const others = ['Heron Lakes Golf Club Great Blue Course', bethpage('Black'), 'Wildwood Golf Club', 'Wildwood Green'];
  for (const name of [...meant, ...others]) await listCourse(db, { name, teeSets: [] });
  const ana = await golfer();
  const { rows, courseQuestions } = await upload(ana, sample('course-names'));
  assert.deepEqual(
    rows.map((row) => row.courseName),
    [...meant, 'Wildwood'],
  );
  assert.equal(courseQuestions.find(({ name }) => name === 'Wildwood').choices.length, 2);
  assert.equal((await scoresOf(ana)).length, 6);
});

test('a tee or a rating is given once for all the rounds from it, and completes what was kept', async () => {
  const teeSets = [plainTee(), plainTee({ name: 'Blue', courseRating: 74 })];
  const courseId = await listCourse(db, { name: 'Sample Downs', teeSets });
  const ana = await golfer();
  const blue = (await ana.get(`/courses/${courseId}`)).teeSets.find(({ name }) => name === 'Blue');
  const places = [
    ['Sample Downs', ''],
    ['Sample Downs', ''],
    ['Far Field', 'Red'],
    ['Far Field', 'Gold'],
  ];
  const file = roundsCsv(places.map((place, at) => [`2025-05-0${at + 1}`, ...place, '', '', overPar(18)]));
  const first = await upload(ana, file);
  assert.deepEqual([first.added, first.courseQuestions.length, await whsScoresOf(ana)], [4, 2, []]);

  const second = await upload(
    ana,
    file,
    answering(
      { name: 'Sample Downs', courseId, tees: [{ teeSetId: blue.id }] },
      { name: 'Far Field', courseId: null, tees: [{ name: 'red', courseRating: 68, slope: 113 }] },
    ),
  );
  assert.deepEqual(summary(second), ['submitted 90', 'submitted 90', 'kept 90', 'duplicate 90']);
  assert.deepEqual(
    (await whsScoresOf(ana)).map((score) => score.differential),
    [22, 16, 16],
  );
  assert.deepEqual([second.added, (await historyOf(ana)).length, (await scoresOf(ana)).length], [3, 2, 2]);
  assert.deepEqual(
    (await ana.get('/me/imports')).items.map(({ id, rounds }) => [id, rounds]),
    [[first.importId, 4]],
  );
});

test('a kept card that has been worked on is never replaced', async () => {
  const ana = await golfer();
  await upload(ana, sample('wrong-course'));
  await ana.patch(`/rounds/${(await historyOf(ana))[0].id}`, { visibility: 'circle' });
  assert.deepEqual(summary(await upload(ana, sample('wrong-course'), meaning(springs.Hamburg))), ['duplicate 90']);
});

test('a total and the card of the same round count once, whichever comes first', async () => {
  for (const names of [
    ['totals-only', 'row-per-hole'],
    ['row-per-hole', 'totals-only'],
  ]) {
    const ana = await golfer();
    for (const name of names) await upload(ana, sample(name));
    assert.deepEqual([(await historyOf(ana)).length, (await scoresOf(ana)).length], [1, 2]);
  }
});

test('a retried import says what it added, and undoing it leaves just what the golfer had', async () => {
  const ana = await golfer();
  await upload(ana, roundsCsv([1, 2, 3].map((day) => atHeath(`2024-05-0${day}`, overPar(20)))));
  const before = await whsScoresOf(ana);
  const rows = Array.from({ length: 12 }, (_, at) => [
    `2025-05-${at + 10}`,
    at % 2 ? 'Sample Heath' : 'Far Field',
    'White',
    72,
    113,
    overPar(9),
  ]);
  const path = `/me/imports/${randomUUID()}`;
  const put = () => ana.put(path, { file: btoa(roundsCsv(rows)), fileName: '2025.csv' });
  await Promise.all([put(), put()]);
  assert.deepEqual([(await put()).added, (await ana.get('/me')).handicapIndex], [12, 9]);

  assert.deepEqual(await ana.delete(path), { handicapIndex: 20 });
  assert.deepEqual([await whsScoresOf(ana), (await ana.get('/me/imports')).items.length], [before, 1]);
  assert.equal((await put()).added, 12);
});

test('an export carries totals, nines and strokes that have no pars', async () => {
  const [ana, moved] = [await golfer(), await golfer()];
  const total = { date: '2025-04-01', courseName: 'Far Field', holes: 18, gross: 88, courseRating: 71.3, slope: 125 };
  const unrated = { courseRating: null, slope: null };
  for (const change of [
    {},
    {},
    { holes: 9, gross: 61, courseRating: 35.65 },
    { forHandicap: false, gross: 70 },
    unrated,
  ]) {
    await ana.post('/me/scores', { ...total, ...change });
  }
  await keepStrokes(db, ana, overPar(20), { courseName: 'Far Field', courseRating: 70, slope: 120 });
  const file = String(await ana.get('/me/rounds.csv'));
  await upload(moved, file);

  const figuresOf = async (player) => [
    (await scoresOf(player)).map(({ id, ...score }) => score),
    (await player.get('/me/handicap')).whs.index,
    (await player.get('/me/progress')).periods,
  ];
  assert.deepEqual(await figuresOf(moved), await figuresOf(ana));
  assert.equal((await upload(ana, file)).added, 0);
});

test('an abbreviated name is not taken for the one course that spells it that way', async () => {
  for (const name of ['Mt Sample Golf Club', 'Mount Sample Golf Club']) await listCourse(db, { name });
  const [{ course, choices }] = (await upload(await golfer(), 'Date,Course,Score\n2025-05-01,Mt Sample,90'))
    .courseQuestions;
  assert.deepEqual([course, choices.length], [null, 2]);
});
