import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { overPar, playOut, startTestRound } from '../support/testRounds.js';
import { startTestEvent } from '../support/testTournaments.js';

const api = await startApi();
const { db, golfer } = api;
const courseId = await listCourse(db);

const start = (owner, players, setup) =>
  startTestRound(owner, courseId, { mode: 'group', allowance: 100, players, ...setup });
const strokesOf = (card) => card.players.map((player) => player.playingHandicap);

test("a golfer plays off their club index, else the app's, else the WHS estimate, unless they choose", async () => {
  const ana = await golfer();
  const playsOff = async () => strokesOf(await start(ana, [{ userId: ana.id }]))[0];
  for (const day of [1, 2, 3]) {
    await ana.post('/me/scores', {
      date: `2025-05-0${day}`,
      courseId,
      holes: 18,
      gross: 88,
      courseRating: 72,
      slope: 113,
    });
  }
  assert.equal(await playsOff(), 14);
  for (const over of [20, 21, 22]) {
    const { id } = await playOut(ana, await startTestRound(ana, courseId), overPar(over));
    await ana.post(`/rounds/${id}/submit`);
  }
  assert.equal(await playsOff(), 20);

  const { handicapIndex, clubIndex, clubIndexAt } = await ana.patch('/me', { clubIndex: 11.4 });
  assert.deepEqual([handicapIndex, clubIndex, await playsOff()], [20, 11.4, 11]);
  assert.equal((await ana.patch('/me', { chosenIndex: 'whs' })).clubIndexAt, clubIndexAt);
  assert.equal(await playsOff(), 15);
  await ana.patch('/me', { clubIndex: -1.2 });
  assert.equal(await playsOff(), -1);
  await ana.patch('/me', { clubIndex: null });
  assert.equal(await playsOff(), 20);
  await assertRefused(ana.send('PATCH', '/me', { clubIndex: 54.1 }), 400);
});

test("a figure typed over a friend's shows beside it, and a round keeps the index that it started with", async () => {
  const [ana, ben] = [await golfer(), await golfer()];
  await befriend(ana, ben);
  await ben.patch('/me', { clubIndex: 11.4 });
  assert.equal((await ana.get('/friendships')).items[0].playingIndex, 11.4);

  const { id } = await start(ana, [{ userId: ben.id, declaredIndex: 18 }]);
  await ben.patch('/me', { clubIndex: 5 });
  const [line] = (await ben.get(`/rounds/${id}/live`)).players;
  assert.deepEqual([line.index, line.declaredIndex, line.playingHandicap], [11.4, 18, 18]);
  assert.deepEqual(strokesOf(await ben.patch(`/rounds/${id}/players/${line.id}`, { declaredIndex: null })), [11]);
});

test("in a tournament a club index beats the entrant's own word, and the organiser's beats both", async () => {
  const day = await startTestEvent(api);
  const ana = await day.join('Sample Ana', 30);
  const { id } = await day.startFlight([ana]);
  const strokes = async () => strokesOf(await ana.get(`/rounds/${id}/live`))[0];
  await ana.patch('/me', { clubIndex: 11.4 });
  assert.equal(await strokes(), 11);
  await ana.patch('/me', { clubIndex: null });
  assert.equal(await strokes(), 30);
  await day.organiser.patch(`${day.url}/entries/${ana.entryId}`, { declaredIndex: 8 });
  await ana.patch('/me', { clubIndex: 25 });
  assert.equal(await strokes(), 8);
});

test('guests are remembered with their latest handicap, by the golfer who named them alone', async () => {
  const [ana, ben, stranger] = [await golfer(), await golfer(), await golfer()];
  await befriend(ana, ben);
  const first = [{ userId: ben.id }, { guestName: 'sample cy', declaredIndex: 20 }, { guestName: 'Sample Di' }];
  await start(ana, first, { startedAt: '2025-05-01T09:00:00Z' });
  await start(ana, [
    { guestName: 'Sample Cy', declaredIndex: 18.5 },
    { userId: stranger.id, name: 'Sample Stranger' },
  ]);

  const partnersOf = async (player) =>
    (await player.get('/me/partners')).items.map(({ guestName, declaredIndex }) => [guestName, declaredIndex]);
  assert.deepEqual(await partnersOf(ana), [
    ['Sample Cy', 18.5],
    ['Sample Di', null],
  ]);
  assert.deepEqual(await partnersOf(ben), []);
});
