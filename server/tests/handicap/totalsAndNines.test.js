import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { roundsCsv } from '../support/roundFiles.js';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { keepStrokes, overPar, PARS, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

const inMay = (day) => `2025-05-${String(day).padStart(2, '0')}`;
const NINE = { holes: 9, courseRating: 36 };
const UNRATED = { courseRating: null, slope: null };
const totalOf = (day, gross, facts) => ({
  date: inMay(day),
  courseName: 'Sample Dunes',
  holes: 18,
  gross,
  courseRating: 72,
  slope: 113,
  ...facts,
});
const addTotal = (player, ...total) => player.post('/me/scores', totalOf(...total));
const whsOf = async (player) => (await player.get('/me/handicap')).whs;
const differentialsOf = async (player) => (await whsOf(player)).scores.map((score) => score.differential);

async function golferOffFourteen() {
  const player = await golfer();
  for (const [at, gross] of [88, 90, 92].entries()) await addTotal(player, at + 1, gross);
  return player;
}

async function finish(player, firstHole, strokes, setup, onCourse = courseId) {
  const card = await startTestRound(player, onCourse, { startedAt: `${inMay(20)}T09:00:00Z`, ...setup });
  for (const [at, score] of strokes.entries()) await saveHole(player, card, firstHole + at, score);
  return player.post(`/rounds/${card.id}/finish`);
}

test("three totals give a WHS estimate, and leave the app's index alone", async () => {
  const ana = await golferOffFourteen();
  const { index, history, whs } = await ana.get('/me/handicap');
  assert.deepEqual([index, history, whs.index], [null, [], 14]);
  assert.deepEqual(
    whs.scores.map(({ date, holes, differential, counts }) => [date, holes, differential, counts]),
    [
      [inMay(3), 18, 20, false],
      [inMay(2), 18, 18, false],
      [inMay(1), 18, 16, true],
    ],
  );
});

test('off 14.0, a nine of 7.2 counts as 15.7, and shows its working', async () => {
  const ana = await golferOffFourteen();
  const { id } = await addTotal(ana, 9, 43, { holes: 9, courseRating: 35.8 });
  const { nineDifferential, expectedFrom, differential } = await ana.get(`/me/handicap/whs/${id}`);
  assert.deepEqual([nineDifferential, expectedFrom, differential], [7.2, 14, 15.7]);
});

test('nines wait for 54 holes, and then take their other half from the record with each doubled', async () => {
  const ana = await golfer();
  for (const day of [1, 2, 3, 4, 5]) await addTotal(ana, day, 45, NINE);
  assert.deepEqual([(await whsOf(ana)).index, await differentialsOf(ana)], [null, Array(5).fill(null)]);

  await addTotal(ana, 6, 45, NINE);
  // Six 18s start at 17.0, so each is 9 + 0.52 × 17 + 1.2.
  assert.deepEqual([(await whsOf(ana)).index, await differentialsOf(ana)], [18, Array(6).fill(19)]);
});

test("a finished nine counts on its own rating, capped off the nine's course handicap, until it is deleted", async () => {
  const rated = await listCourse(db, { teeSets: [plainTee({ backRating: 35.4, backSlope: 143 })] });
  const ana = await golferOffFourteen();
  const { id } = await finish(ana, 10, [12, ...PARS.slice(10)], { layout: 'back' }, rated);
  await assertRefused(ana.send('POST', `/rounds/${id}/submit`), 409);

  const nine = await ana.get(`/me/handicap/whs/${id}`);
  assert.deepEqual([nine.courseRating, nine.slope, nine.courseHandicap, nine.adjustedGross], [35.4, 143, 8, 39]);
  assert.deepEqual([nine.date, nine.holes, nine.differential, nine.cappedHoles[0].number], [inMay(20), 9, 11.3, 10]);
  const stored = async () => (await db.one('select whs_index from users where id = $1', [ana.id])).whsIndex;
  assert.equal(await stored(), 10.3);
  await ana.delete(`/rounds/${id}`);
  assert.equal(await stored(), 14);
});

test('a round given up after twelve holes counts its whole nine, and one with a gap in each nine counts nothing', async () => {
  const ana = await golferOffFourteen();
  await finish(ana, 2, PARS.slice(1, 13));
  assert.equal((await differentialsOf(ana)).length, 3);
  await finish(ana, 1, [{ strokes: null, pickedUp: true }, ...PARS.slice(1, 12)]);
  assert.deepEqual(await differentialsOf(ana), [11.5, 20, 18, 16]);
});

test('a nine that a partner scored and finished counts only while its player says so', async () => {
  const [ana, ben] = [await golferOffFourteen(), await golfer()];
  await befriend(ana, ben);
  const players = [{ userId: ana.id }, { userId: ben.id }];
  const { id } = await finish(ben, 1, PARS.slice(0, 9), { layout: 'front', players });
  const stored = async () => (await db.one('select whs_index from users where id = $1', [ana.id])).whsIndex;
  const estimate = async () => [await differentialsOf(ana), await stored()];
  await ben.put(`/rounds/${id}/nine`, { counts: true });
  assert.deepEqual(await estimate(), [[20, 18, 16], 14]);

  await ana.put(`/rounds/${id}/nine`, { counts: true });
  assert.deepEqual(await estimate(), [[8.5, 20, 18, 16], 7.5]);
  await ana.put(`/rounds/${id}/nine`, { counts: false });
  await ana.post(`/rounds/${id}/finish`);
  assert.deepEqual(await estimate(), [[20, 18, 16], 14]);
});

test('a full round that was never submitted does not count as a nine when it loses a hole', async () => {
  const ana = await golferOffFourteen();
  await saveHole(ana, await finish(ana, 1, PARS), 18, { cleared: true });
  assert.deepEqual(await differentialsOf(ana), [20, 18, 16]);
});

test('a nine that was left out of the estimate stays out when it becomes a card', async () => {
  const ana = await golfer();
  const [{ id: teeSetId }] = (await ana.get(`/courses/${courseId}`)).teeSets;
  const { id } = await keepStrokes(db, ana, PARS.slice(9), { courseId, forHandicap: false });
  await ana.post(`/me/scores/${id}/card`, { teeSetId, layout: 'back' });
  assert.deepEqual(await differentialsOf(ana), []);
});

test('a total sent twice is one score, which can be corrected, left out and deleted, and goes with the account', async () => {
  const ana = await golferOffFourteen();
  const id = randomUUID();
  await Promise.all([1, 2].map(() => addTotal(ana, 4, 85, { id, courseId, courseName: undefined })));
  assert.deepEqual(await differentialsOf(ana), [13, 20, 18, 16]);
  await ana.put(`/me/scores/${id}`, totalOf(4, 95));
  assert.equal((await whsOf(ana)).index, 15);
  await ana.put(`/me/scores/${id}`, totalOf(4, 95, { forHandicap: false }));
  assert.equal((await whsOf(ana)).index, 14);

  await ana.delete(`/me/scores/${id}`);
  assert.deepEqual(
    (await ana.get('/me/scores')).items.map((score) => score.gross),
    [92, 90, 88],
  );
  await ana.delete('/me');
  assert.equal(await db.run('select from past_scores where user_id = $1', [ana.id]), 0);
});

test('a total whose figures do not fit its holes, or that is dated ahead, is refused', async () => {
  const ana = await golfer();
  const slips = [
    { holes: 12 },
    { holes: 9 },
    { courseRating: 36 },
    { gross: 45 },
    { slope: null },
    { courseName: null },
    { date: '2999-01-01' },
  ];
  for (const slip of slips) await assertRefused(ana.send('POST', '/me/scores', totalOf(1, 90, slip)), 400);
});

test('scores of one day page without loss or repeat', async () => {
  const ana = await golfer();
  for (let over = 0; over < 27; over++) await keepStrokes(db, ana, overPar(over));
  const first = await ana.get('/me/scores');
  const { items } = await ana.get(`/me/scores?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first.items.at(-1), ...items].map((score) => score.gross),
    [74, 73, 72],
  );
});

test('progress averages totals and nines by the hole, and reads no birdie into strokes that have no pars', async () => {
  const ana = await golfer();
  const { id } = await addTotal(ana, 1, 88);
  await addTotal(ana, 2, 47, NINE);
  await keepStrokes(db, ana, overPar(18), { date: inMay(3) });

  const { periods, bests, achievements, leaks } = await ana.get('/me/progress');
  const { rounds, figures, spread } = periods.all.now;
  assert.deepEqual([rounds, figures.score, figures.putts], [3, { value: 90, holes: 45 }, { value: 36, holes: 18 }]);
  assert.deepEqual([spread.double.count, leaks], [0, []]);
  assert.deepEqual(
    bests.map(({ kind, value }) => [kind, value]),
    [
      ['gross', 88],
      ['nine', 47],
      ['putts', 36],
    ],
  );
  assert.deepEqual(
    achievements.map(({ key, scoreId }) => [key, scoreId]),
    [
      ['broke-100', id],
      ['broke-90', id],
    ],
  );
});

test('one rating completes every round kept under that name, and no other', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  const { id } = await keepStrokes(db, ana, overPar(18));
  for (const player of [ana, ana, ben]) await keepStrokes(db, player, overPar(20));
  await keepStrokes(db, ana, overPar(20), { courseName: 'Sample Moor' });
  await keepStrokes(db, ana, overPar(20), { teeName: 'Gold' });
  await keepStrokes(db, ana, PARS.slice(0, 9));
  assert.deepEqual([(await ana.get(`/me/scores/${id}`)).alike, await differentialsOf(ana)], [2, []]);

  await ana.put(`/me/scores/${id}`, totalOf(1, 90, { courseId, alsoAlike: true }));
  assert.deepEqual([await differentialsOf(ana), await differentialsOf(ben)], [[20, 20, 18], []]);
});

test('one rating is not given to a total that it shows to be a nine’s', async () => {
  const ana = await golfer();
  const { id } = await addTotal(ana, 1, 90, UNRATED);
  await addTotal(ana, 2, 45, UNRATED);
  await ana.put(`/me/scores/${id}`, totalOf(1, 90, { alsoAlike: true }));
  assert.deepEqual(await differentialsOf(ana), [18]);
});

test('one rating leaves each of the other scores its own par', async () => {
  const ana = await golfer();
  const nines = [];
  for (const par of [35, 37, null]) nines.push(await addTotal(ana, 1, 45, { ...NINE, ...UNRATED, par }));
  await ana.put(`/me/scores/${nines[0].id}`, totalOf(1, 45, { ...NINE, par: 35, alsoAlike: true }));
  assert.deepEqual(
    (await ana.get('/me/scores')).items.map(({ par }) => par),
    [35, 37, 35],
  );
});

test('a total that was corrected stands when its file comes again with a rating', async () => {
  const ana = await golfer();
  const send = (rating) => ana.post('/me/rounds/import', roundsCsv([[inMay(1), 'Far Away', '', rating, overPar(20)]]));
  await send(['', '']);
  const [{ id }] = (await ana.get('/me/scores')).items;
  await ana.put(`/me/scores/${id}`, totalOf(1, 89, UNRATED));
  await send([72, 113]);
  assert.deepEqual(
    (await ana.get('/me/scores')).items.map(({ gross }) => gross),
    [89],
  );
});

test('a total that takes in blank holes sets no record for fewest putts', async () => {
  const ana = await golfer();
  const whole = await keepStrokes(db, ana, overPar(18));
  await keepStrokes(db, ana, overPar(18).slice(0, 15), { date: inMay(2), holes: 18, gross: 92 });
  const { value, scoreId } = (await ana.get('/me/progress')).bests.find(({ kind }) => kind === 'putts');
  assert.deepEqual([value, scoreId], [36, whole.id]);
});

test('a total that takes in blank holes is not lost to a card', async () => {
  const ana = await golfer();
  const [{ id: teeSetId }] = (await ana.get(`/courses/${courseId}`)).teeSets;
  const { id } = await keepStrokes(db, ana, PARS.slice(0, 16), totalOf(1, 75, { courseId }));
  await assertRefused(ana.send('POST', `/me/scores/${id}/card`, { teeSetId }), 400, /would lose your total/);
  assert.deepEqual(await differentialsOf(ana), [3]);
  await ana.put(`/me/scores/${id}`, totalOf(1, null, { courseId }));
  assert.equal((await ana.post(`/me/scores/${id}/card`, { teeSetId })).players[0].thru, 16);
});

test('kept strokes become a submitted card once they have a tee, and a nine goes on the holes chosen', async () => {
  const ana = await golfer();
  const [{ id: teeSetId }] = (await ana.get(`/courses/${courseId}`)).teeSets;
  const { id } = await keepStrokes(db, ana, [12, ...PARS.slice(1)], { courseId });
  const card = await ana.post(`/me/scores/${id}/card`, { teeSetId });
  assert.deepEqual(
    [card.id, card.status, card.visibility, card.players[0].holes[0].putts],
    [id, 'submitted', 'private', 2],
  );
  assert.deepEqual(await differentialsOf(ana), [5]);

  const nine = await keepStrokes(db, ana, PARS.slice(9), { courseId });
  await assertRefused(ana.send('POST', `/me/scores/${nine.id}/card`, { teeSetId }), 400);
  const { players } = await ana.post(`/me/scores/${nine.id}/card`, { teeSetId, layout: 'back' });
  assert.deepEqual([players[0].holes[0].number, players[0].toPar], [10, 0]);
  assert.deepEqual((await ana.get('/me/scores')).items, []);
});

test('making a card a second time answers the same card, and only to its golfer', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  const [{ id: teeSetId }] = (await ana.get(`/courses/${courseId}`)).teeSets;
  const { id } = await keepStrokes(db, ana, PARS, { courseId });
  const card = await ana.post(`/me/scores/${id}/card`, { teeSetId });
  const again = await ana.post(`/me/scores/${id}/card`, { teeSetId });
  assert.deepEqual([again.id, again.players[0].holes], [id, card.players[0].holes]);
  assert.deepEqual(await differentialsOf(ana), [0]);
  await assertRefused(ben.send('POST', `/me/scores/${id}/card`, { teeSetId }), 404);
});

test('a score keeps its day when a phone far from the course makes it a card', async () => {
  const ana = await golfer();
  const [{ id: teeSetId }] = (await ana.get(`/courses/${courseId}`)).teeSets;
  const { id } = await keepStrokes(db, ana, PARS, { courseId, date: '2025-01-15' });
  await ana.post(`/me/scores/${id}/card`, { teeSetId, startedAt: '2025-01-15T12:00:00+13:00' });
  assert.equal((await whsOf(ana)).scores[0].date, '2025-01-15');
});
