import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

async function twoFriends() {
  const [ann, ben] = [await golfer('Ann'), await golfer('Ben')];
  const friendship = await befriend(ann, ben);
  await db.run('delete from notifications where subject_id = $1', [friendship.id]);
  return { ann, ben, friendship };
}

async function assertInbox(reader, kinds) {
  const { items, unread } = await reader.get('/notifications');
  assert.deepEqual([items.map(({ kind }) => kind), unread], [kinds, kinds.length]);
}

test('a notification goes with its round, and when the golfer leaves the card', async () => {
  const { ann, ben } = await twoFriends();
  const solo = await startTestRound(ann, courseId);
  await ann.post(`/rounds/${solo.id}/share`, { taggedUserIds: [ben.id] });
  const players = [{ userId: ann.id }, { userId: ben.id }];
  const shared = await startTestRound(ann, courseId, { mode: 'fourball', visibility: 'private', players });
  await assertInbox(ben, ['put_on_card', 'card_shared']);

  await ann.delete(`/rounds/${solo.id}`);
  await assertInbox(ben, ['put_on_card']);
  await ben.delete(`/rounds/${shared.id}`);
  await assertInbox(ben, []);
});

test('a notification goes with the last comment that it told of, and the next comment brings another', async () => {
  const { ann, ben } = await twoFriends();
  const { id } = await ann.post('/posts', { text: 'Nine?' });
  const comment = () => ben.post(`/posts/${id}/comments`, { text: 'Yes' });
  const [first, second] = [await comment(), await comment()];
  await ben.delete(`/comments/${first.id}`);
  await assertInbox(ann, ['post_comment']);
  await ben.delete(`/comments/${second.id}`);
  await assertInbox(ann, []);
  await comment();
  await assertInbox(ann, ['post_comment']);
});

test("a tag's notification goes when the post can no longer be read", async () => {
  const { ann, ben, friendship } = await twoFriends();
  await ann.post('/posts', { text: 'With Ben', taggedUserIds: [ben.id] });
  await assertInbox(ben, ['post_tag']);
  await ann.delete(`/friendships/${friendship.id}`);
  await assertInbox(ben, []);
});

test("an entry's notification goes with its tournament", async () => {
  const { ann, ben } = await twoFriends();
  const teeSetId = (await ann.get(`/courses/${courseId}`)).teeSets[0].id;
  const { id } = await ann.post('/tournaments', {
    name: 'Sample Cup',
    courseId,
    teeSetId,
    date: '2027-06-05',
    format: 'stroke',
  });
  await ann.post(`/tournaments/${id}/entries`, { players: [{ userId: ben.id }] });
  const isToldOfEntry = async () =>
    (await ben.get('/notifications')).items.some(({ kind }) => kind === 'entered_in_tournament');
  assert.equal(await isToldOfEntry(), true);
  await ann.delete(`/tournaments/${id}`);
  assert.equal(await isToldOfEntry(), false);
});
