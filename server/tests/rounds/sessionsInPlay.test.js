import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

async function afterOneHole() {
  const player = await golfer();
  const card = await startTestRound(player, courseId);
  await saveHole(player, card, 1, 4);
  const playerId = card.players[0].id;
  const logged = () => db.all('select strokes from score_writes where player_id = $1 order by seq', [playerId]);
  return {
    player,
    card,
    save: (strokes) => player.send('PUT', `/rounds/${card.id}/holes/2`, { scores: [{ playerId, strokes }] }),
    poll: (roundId = card.id) => player.send('GET', `/rounds/${roundId}/live`),
    strokesLogged: async () => (await logged()).map(({ strokes }) => strokes),
  };
}

const statusesOf = async (...sending) => (await Promise.all(sending)).map(({ status }) => status);

const ENDINGS = {
  'signs out': (player) => player.post('/auth/sign-out'),
  expires: (player) => db.run('update sessions set expires_at = now() where user_id = $1', [player.id]),
};

for (const [ends, end] of Object.entries(ENDINGS)) {
  test(`a session that ${ends} between holes saves and sees nothing, while those beside it play on`, async () => {
    const [ended, playing] = [await afterOneHole(), await afterOneHole()];
    await end(ended.player);
    const statuses = await statusesOf(ended.save(5), playing.save(6), ended.save(3), ended.poll(), playing.poll());
    assert.deepEqual(statuses, [401, 200, 401, 401, 200]);
    assert.deepEqual([await ended.strokesLogged(), await playing.strokesLogged()], [[4], [4, 6]]);
  });
}

test('an ended session is told so when its score is also wrong, or its card is finished', async () => {
  const [mistaken, finished] = [await afterOneHole(), await afterOneHole()];
  assert.deepEqual(await statusesOf(mistaken.save(-1)), [400]);
  await finished.player.post(`/rounds/${finished.card.id}/finish`);
  await finished.save(5);
  for (const { player } of [mistaken, finished]) await player.post('/auth/sign-out');
  assert.deepEqual(await statusesOf(mistaken.save(-1), finished.save(6)), [401, 401]);
  assert.deepEqual(await finished.strokesLogged(), [4, 5]);
});

test('polls that arrive together each get their own card or refusal', async () => {
  const [ann, ben] = [await afterOneHole(), await afterOneHole()];
  const polls = [ben.poll(ben.card.id.toUpperCase()), ann.poll('no-id'), ann.poll(ben.card.id), ann.poll()];
  const answers = (await Promise.all(polls)).map(({ status, body }) => body.id ?? status);
  assert.deepEqual(answers, [ben.card.id, 404, 404, ann.card.id]);
});
