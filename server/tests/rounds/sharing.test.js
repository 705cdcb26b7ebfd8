import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

async function circle() {
  const [ana, ben, stranger] = await Promise.all(['Ana', 'Ben', 'Cho'].map((name) => golfer(name)));
  await befriend(ana, ben);
  return { ana, ben, stranger };
}

const tagsOf = async (reader) =>
  (await reader.get('/notifications')).items.filter(({ kind }) => kind === 'card_shared');
const playingNow = async (viewer) => (await viewer.get('/playing-now')).items;

test('acceptance check 11: a tagged friend is told once, and can open even a private round', async () => {
  const { ana, ben } = await circle();
  const { id } = await startTestRound(ana, courseId, { visibility: 'private' });
  await assertRefused(ben.send('GET', `/rounds/${id}/live`), 404);

  await ana.post(`/rounds/${id}/share`, { taggedUserIds: [ben.id, ben.id] });
  await ana.post(`/rounds/${id}/share`, { taggedUserIds: [ben.id] });
  const told = (await tagsOf(ben)).map(({ text, subjectId }) => [text, subjectId]);
  assert.deepEqual(told, [['Ana tagged you in a round at Sample Links', id]]);
  assert.equal((await ben.get(`/rounds/${id}/live`)).id, id);
});

test('only friends can be tagged, and only by someone who played', async () => {
  const { ana, ben, stranger } = await circle();
  const { id } = await startTestRound(ana, courseId);
  const share = (sharer, ...taggedUserIds) => sharer.send('POST', `/rounds/${id}/share`, { taggedUserIds });

  assert.deepEqual((await share(ana, stranger.id, ben.id)).body, { taggedUserIds: [ben.id] });
  await befriend(ben, stranger);
  await assertRefused(share(ben, stranger.id), 403, /Only those who played/);
  await assertRefused(share(stranger, ben.id), 404);
  await assertRefused(share(ana, ...Array(21).fill(ben.id)), 400, /up to 20/);
  assert.deepEqual(await tagsOf(stranger), []);
});

test('Playing now shows a friend’s round as it stands, until it is finished', async () => {
  const { ana, ben, stranger } = await circle();
  const card = await startTestRound(ana, courseId, { players: [{ guestName: 'Dev' }, { userId: ana.id }] });
  await saveHole(ana, card, 1, 4, 6);

  const [{ courseName, players }] = await playingNow(ben);
  assert.equal(courseName, 'Sample Links');
  assert.deepEqual(
    players.map(({ name, thru, toPar }) => `${name} ${toPar} thru ${thru}`),
    ['Ana 2 thru 1', 'Dev 0 thru 1'],
  );
  assert.deepEqual(await playingNow(stranger), []);

  await ana.post(`/rounds/${card.id}/finish`);
  assert.deepEqual(await playingNow(ben), []);
});

test('Playing now leaves out a private round, yesterday’s unfinished card, and one that the viewer is on', async () => {
  const { ana, ben } = await circle();
  await startTestRound(ana, courseId, { visibility: 'private' });
  await startTestRound(ana, courseId, { startedAt: new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString() });
  await startTestRound(ana, courseId, { players: [{ userId: ana.id }, { userId: ben.id }] });
  assert.deepEqual(await playingNow(ben), []);
});

test('Playing now is paged, newest first', async () => {
  const { ana, ben } = await circle();
  const newestFirst = [];
  for (let minutes = 0; minutes < 26; minutes += 1) {
    const startedAt = new Date(Date.now() - minutes * 60_000).toISOString();
    newestFirst.push((await startTestRound(ana, courseId, { startedAt })).id);
  }
  const first = await ben.get('/playing-now');
  const second = await ben.get(`/playing-now?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    newestFirst,
  );
  assert.equal(second.nextCursor, null);
});

test('a friend’s finished rounds are offered for comparing, but no private one and none to a stranger', async () => {
  const { ana, ben, stranger } = await circle();
  const card = await startTestRound(ana, courseId, { startedAt: '2020-06-05T09:00:00Z' });
  await ana.post(`/rounds/${card.id}/finish`);
  await startTestRound(ana, courseId, { visibility: 'private' });
  const idsFor = async (viewer) => (await viewer.get('/circle-rounds')).items.map(({ id }) => id);
  assert.deepEqual([await idsFor(ben), await idsFor(stranger)], [[card.id], []]);
});
