import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { overPar, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

test('totals and nines are in the scoring trend, by date and scaled to 18 holes', async () => {
  const ana = await golfer();
  const unrated = { courseName: 'Sample Meadow', courseRating: null, slope: null };
  await playOut(ana, await startTestRound(ana, courseId, { startedAt: '2025-05-05T09:00:00Z' }), overPar(18));
  await ana.post('/me/scores', { ...unrated, date: '2025-05-09', holes: 9, gross: 42 });
  await ana.post('/me/scores', { ...unrated, date: '2025-05-01', holes: 18, gross: 98 });
  const { score } = (await ana.get('/me/progress')).trends.last20.figures;
  assert.deepEqual(
    score.map(({ value }) => value),
    [98, 90, 84],
  );
  assert.equal(score.at(-1).average, 92);
});

test('the side of a missed fairway is optional, counts in Progress, and is not shown to a stranger', async () => {
  const [ana, ben, bensFriend] = [await golfer(), await golfer(), await golfer()];
  await befriend(ana, ben);
  await befriend(ben, bensFriend);
  const card = await startTestRound(ana, courseId, { players: [{ userId: ana.id }, { userId: ben.id }] });
  const miss = (fairwaySide) => ({ strokes: 5, fairway: 'miss', fairwaySide });
  await saveHole(ana, card, 1, miss('left'));
  await saveHole(ana, card, 2, miss());
  await saveHole(ben, card, 4, miss('right'));
  await saveHole(ana, card, 4, { strokes: 5, fairway: 'hit' });
  const scores = [{ playerId: card.players[0].id, ...miss('left'), fairway: 'hit' }];
  await assertRefused(ana.send('PUT', `/rounds/${card.id}/holes/5`, { scores }), 400, /missed fairway/);

  const seenBy = async (viewer) =>
    (await viewer.get(`/rounds/${card.id}/live`)).players[0].holes.map((hole) => hole.fairwaySide);
  assert.deepEqual(await seenBy(ana), ['left', null, null]);
  assert.deepEqual(await seenBy(bensFriend), [null, null, null]);
  await ana.post(`/rounds/${card.id}/finish`);
  const { fairwaySides, figures } = (await ana.get('/me/progress')).periods.all.now;
  assert.deepEqual([fairwaySides, figures.fairways.holes], [{ left: 1, right: 0 }, 3]);
});

test('golfers near a handicap show once ten others have lines that are not private', async () => {
  async function playsOff(index, strokes, setup) {
    const player = await golfer();
    await db.run('update users set club_index = $2 where id = $1', [player.id, index]);
    const card = await startTestRound(player, courseId, { layout: 'front', ...setup });
    await playOut(player, card, strokes.slice(0, 9));
    return { ...player, card };
  }
  const peersOf = (player) => player.get('/me/progress/peers');
  const tooFew = { range: { from: 12, to: 18 }, golfers: null, figures: null };
  assert.equal((await peersOf(await golfer())).range, null);

  const ana = await playsOff(15.2, overPar(0));
  for (const index of [12, 13, 14, 14.9, 15, 15, 16, 17, 18]) await playsOff(index, overPar(18));
  await playsOff(18.1, overPar(0));
  await playsOff(15, overPar(0), { visibility: 'private' });
  assert.deepEqual(await peersOf(ana), tooFew);

  const tenth = await playsOff(
    15,
    overPar(36).map((strokes) => ({ strokes, putts: 3 })),
  );
  const { golfers, figures } = await peersOf(ana);
  assert.deepEqual([golfers, figures.score, figures.par4, figures.putts], [10, 91.8, 5.1, null]);
  await tenth.put(`/rounds/${tenth.card.id}/shown`, { shown: false });
  assert.deepEqual(await peersOf(ana), tooFew);
});
