import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { overPar, PARS, playOut, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

const PICK_UP = { strokes: null, pickedUp: true };
const inMay = (day) => new Date(Date.UTC(2025, 4, day, 9)).toISOString();

async function finish(player, day, strokes, onCourse = courseId) {
  const card = await startTestRound(player, onCourse, { startedAt: inMay(day) });
  return (await playOut(player, card, strokes)).id;
}

async function submit(player, ...round) {
  const id = await finish(player, ...round);
  await player.post(`/rounds/${id}/submit`);
  return id;
}

test('a new golfer has no index, trend, stats or achievements', async () => {
  const ana = await golfer();
  const nothing = {
    index: null,
    lowIndex: null,
    rounds: [],
    otherRounds: [],
    trend: [],
    whsEstimate: null,
    whs: { index: null, scores: [], trend: [] },
    history: [],
  };
  assert.deepEqual(await ana.get('/me/handicap'), nothing);
  const { periods, bests, achievements } = await ana.get('/me/progress');
  assert.deepEqual([periods.all.now.figures.putts, bests, achievements], [{ value: null, holes: 0 }, [], []]);
});

test('the trend runs by date played, and the working shows each cap with the index of that day', async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  const latest = await submit(ana, 9, [10, PICK_UP, ...PARS.slice(2)]);
  for (const [day, over] of [
    [3, 22],
    [1, 18],
    [2, 20],
  ])
    await submit(ana, day, overPar(over));

  const { index, trend, whsEstimate, rounds } = await ana.get('/me/handicap');
  assert.equal(index, 6);
  assert.deepEqual(trend, [
    { playedAt: inMay(3), index: 18 },
    { playedAt: inMay(9), index: 6 },
  ]);
  assert.deepEqual(
    rounds.map((round) => round.counts),
    [true, false, false, false],
  );
  assert.deepEqual(whsEstimate, { index: 3, reasons: ['short_record', 'exceptional_score'] });

  const working = await ana.get(`/me/handicap/rounds/${latest}`);
  assert.deepEqual([working.indexBefore, working.courseHandicap, working.adjustedGross], [18, 18, 78]);
  assert.deepEqual(working.holes.slice(0, 2), [
    { number: 1, par: 4, strokeIndex: 1, received: 1, strokes: 10, cap: 7, counted: 7 },
    { number: 2, par: 4, strokeIndex: 2, received: 1, strokes: null, cap: 7, counted: 7 },
  ]);
  await assertRefused(ben.send('GET', `/me/handicap/rounds/${latest}`), 404);
});

test('three submits at once give the index of all three, and each writes a record', async () => {
  const ana = await golfer();
  const ids = [await finish(ana, 1, overPar(20)), await finish(ana, 2, overPar(14)), await finish(ana, 3, overPar(25))];
  await Promise.all(ids.map((id) => ana.post(`/rounds/${id}/submit`)));

  const { history } = await ana.get('/me/handicap');
  assert.deepEqual(
    history.map((record) => record.index),
    [14, null, null],
  );
  assert.deepEqual(history[0].roundIds, [ids[1]]);
  assert.equal((await ana.get('/me')).handicapIndex, 14);
});

test('progress and achievements come from finished rounds, and go when the round is deleted', async () => {
  const ana = await golfer();
  const id = await finish(ana, 1, [{ strokes: 3, putts: 1, gir: true, fairway: 'hit' }, ...overPar(18).slice(1)]);
  await startTestRound(ana, courseId);

  const { rounds, figures } = (await ana.get('/me/progress')).periods.last5.now;
  assert.deepEqual([rounds, figures.score, figures.greens], [1, { value: 88, holes: 18 }, { value: 100, holes: 1 }]);
  const earned = async () => (await ana.get('/me/achievements')).items.map((achievement) => achievement.key);
  assert.deepEqual(await earned(), ['first-birdie', 'broke-100', 'broke-90']);
  await ana.delete(`/rounds/${id}`);
  assert.deepEqual(await earned(), []);
});

test('any order of entering and deleting cards gives the index that playing the rest in order would', async () => {
  const steep = await listCourse(db, { teeSets: [plainTee({ courseRating: 73.4, slope: 141 })] });
  // Big numbers make each card's caps, and so its differential, depend on the cards before it.
  const hole = fc.oneof(
    { arbitrary: fc.integer({ min: 3, max: 6 }), weight: 5 },
    fc.integer({ min: 7, max: 12 }),
    fc.constant(PICK_UP),
  );
  const card = fc.record({
    strokes: fc.array(hole, { minLength: 18, maxLength: 18 }),
    course: fc.constantFrom(courseId, steep),
    enteredAt: fc.nat(1000),
    deletedAfter: fc.nat(1000),
  });
  const cardsOf = (minLength, maxLength, isDeleted) =>
    fc.array(
      card.map((one) => ({ ...one, isDeleted })),
      { minLength, maxLength, size: 'max' },
    );
  const season = fc
    .tuple(cardsOf(4, 8, false), cardsOf(1, 3, true))
    .chain(([kept, deleted]) =>
      fc.shuffledSubarray([...kept, ...deleted], { minLength: kept.length + deleted.length }),
    );

  async function recordOf(player) {
    const { index, rounds } = await player.get('/me/handicap');
    assert.equal((await player.get('/me')).handicapIndex, index);
    return { index, rounds: rounds.map(({ roundId, ...figures }) => figures) };
  }

  await fc.assert(
    fc.asyncProperty(season, async (cards) => {
      const [orderly, muddled] = [await golfer(), await golfer()];
      const ids = [];
      const steps = cards.flatMap(({ strokes, course, enteredAt, deletedAfter, isDeleted }, day) => [
        { at: enteredAt, take: async () => (ids[day] = await submit(muddled, day + 1, strokes, course)) },
        ...(isDeleted ? [{ at: enteredAt + deletedAfter, take: () => muddled.delete(`/rounds/${ids[day]}`) }] : []),
      ]);
      for (const step of steps.sort((a, b) => a.at - b.at)) await step.take();
      for (const [day, { strokes, course, isDeleted }] of cards.entries()) {
        if (!isDeleted) await submit(orderly, day + 1, strokes, course);
      }
      assert.deepEqual(await recordOf(muddled), await recordOf(orderly));
    }),
    { seed: 6, numRuns: 6, endOnFailure: true },
  );
});
