import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from '@node-rs/argon2';
import { issueResetCode } from '../../src/features/accounts/resetCodes.js';
import { runDocsSql } from '../support/docsSql.js';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { upload } from '../support/testMedia.js';
import { startTestRound } from '../support/testRounds.js';

const { db, golfer, guest, withToken } = await startApi();
const courseId = await listCourse(db);

const openReports = () => db.all('select * from open_reports order by report');
const itemsAt = async (reader, url) => (await reader.get(url)).items;

async function threeFriends() {
  const [ann, ben, cat] = [await golfer('Sample Ann'), await golfer('Sample Ben'), await golfer('Sample Cat')];
  await befriend(ann, ben);
  await befriend(ann, cat);
  await befriend(ben, cat);
  return { ann, ben, cat };
}

test("the editor's SQL shows a reported post once with its photo, removes it, and leaves a fair review up", async () => {
  const { ann, ben, cat } = await threeFriends();
  const post = await ann.post('/posts', { text: 'Cheap clubs', mediaUrls: [await upload(ann)] });
  const review = await ann.put(`/courses/${courseId}/review`, { stars: 2, text: 'Slow greens' });
  await ben.post('/reports', { kind: 'post', subjectId: post.id, reason: 'spam' });
  await ben.post('/reports', { kind: 'review', subjectId: review.id, reason: 'other' });
  await cat.post('/reports', { kind: 'post', subjectId: post.id, reason: 'other' });
  await cat.post('/reports', { kind: 'post', subjectId: post.id, reason: 'abuse' });

  const [{ text, author, reporters, reasons, media }] = await openReports();
  assert.deepEqual([text, author, reporters, reasons], ['Cheap clubs', 'Sample Ann', 2, 'abuse, spam']);
  assert.equal((await guest.send('GET', media[0])).status, 200);

  await runDocsSql(db, 'moderation.md');
  assert.deepEqual(await openReports(), []);
  await assertRefused(ann.send('GET', `/posts/${post.id}`), 404);
  await assertRefused(guest.send('GET', media[0]), 404);
  assert.equal((await ann.get(`/courses/${courseId}/reviews`)).mine.text, 'Slow greens');
  await assert.rejects(db.script('select close_report(1)'), /no open report 1/);
});

test('the editor can remove a comment, a review, a reply, a thread, and a name with its picture', async () => {
  const { ann, ben } = await threeFriends();
  const post = await ben.post('/posts', { text: 'Fine day' });
  const thread = await ann.post('/forum/threads', { title: 'Rude thread' });
  const { avatarUrl } = await ann.put('/me/avatar', { url: await upload(ann) });
  const written = {
    comment: await ann.post(`/posts/${post.id}/comments`, { text: 'Rude comment' }),
    review: await ann.put(`/courses/${courseId}/review`, { stars: 1, text: 'Rude review' }),
    reply: await ann.post(`/forum/threads/${thread.id}/replies`, { text: 'Rude reply' }),
    thread,
    profile: ann,
  };
  for (const [kind, { id }] of Object.entries(written)) {
    await ben.post('/reports', { kind, subjectId: id, reason: 'abuse' });
    const [{ report, text }] = await openReports();
    assert.equal(text, kind === 'profile' ? 'Sample Ann' : `Rude ${kind}`);
    await db.run('select close_report($1, remove => true)', [report]);
    assert.equal(await db.one('select from reportable where id = $1 and text is not null', [id]), undefined);
  }
  await assertRefused(ben.send('GET', avatarUrl), 404);
});

test('a report leaves the list when its author deletes the thing, and nobody reports or blocks themselves', async () => {
  const { ann, ben } = await threeFriends();
  const post = await ann.post('/posts', { text: 'Second thoughts' });
  const report = { kind: 'post', subjectId: post.id, reason: 'spam' };
  await assertRefused(ann.send('POST', '/reports', report), 400, /your own post/);
  await assertRefused(ann.send('PUT', `/blocks/${ann.id}`), 400, /yourself/);
  await ben.post('/reports', report);
  await ann.delete(`/posts/${post.id}`);
  assert.deepEqual(await openReports(), []);
});

test('a block ends the friendship and drops tags and notifications, which an unblock does not bring back', async () => {
  const { ann, ben, cat } = await threeFriends();
  const round = await startTestRound(ben, courseId, { visibility: 'private' });
  await ben.post(`/rounds/${round.id}/share`, { taggedUserIds: [ann.id] });
  const post = await ben.post('/posts', { text: 'With Ann', taggedUserIds: [ann.id] });

  await ann.put(`/blocks/${ben.id}`);
  await ann.put(`/blocks/${ben.id}`);
  assert.deepEqual(await itemsAt(ann, '/blocks'), [{ id: ben.id, displayName: 'Sample Ben' }]);
  assert.deepEqual(await itemsAt(ben, '/blocks'), []);
  await ben.delete(`/blocks/${ann.id}`);
  await assertRefused(ben.send('POST', '/friendships', { toId: ann.id }), 404);

  await ann.delete(`/blocks/${ben.id}`);
  assert.deepEqual(
    (await itemsAt(ann, '/friendships')).map((tie) => tie.golfer.id),
    [cat.id],
  );
  assert.deepEqual(
    (await itemsAt(ann, '/notifications')).map((note) => note.actor.id),
    [cat.id],
  );
  assert.deepEqual((await cat.get(`/posts/${post.id}`)).tagged, []);
  await befriend(ben, ann);
  await assertRefused(ann.send('GET', `/rounds/${round.id}/live`), 404);
});

test("after a block neither can watch the other on a friend's card, and a card that they share stays whole", async () => {
  const { ann, ben, cat } = await threeFriends();
  const fourball = (...golfers) =>
    startTestRound(cat, courseId, { mode: 'fourball', players: golfers.map(({ id }) => ({ userId: id })) });
  const [withAnn, withBen, withBoth] = [await fourball(cat, ann), await fourball(cat, ben), await fourball(ann, ben)];
  assert.equal((await itemsAt(ben, '/playing-now')).length, 1);

  await ann.put(`/blocks/${ben.id}`);
  await assertRefused(ben.send('GET', `/rounds/${withAnn.id}/live`), 404);
  await assertRefused(ann.send('GET', `/rounds/${withBen.id}/live`), 404);
  assert.deepEqual(await itemsAt(ben, '/playing-now'), []);
  for (const player of [ann, ben]) assert.equal((await player.get(`/rounds/${withBoth.id}/live`)).players.length, 2);
});

test("a blocked golfer's reply goes from the blocker's thread for everyone, until the block is lifted", async () => {
  const { ann, ben, cat } = await threeFriends();
  const replies = `/forum/threads/${(await ann.post('/forum/threads', { title: 'My first par' })).id}/replies`;
  await ben.post(replies, { text: 'A fluke' });
  await ann.put(`/blocks/${ben.id}`);
  for (const reader of [cat, guest]) assert.deepEqual(await itemsAt(reader, replies), []);
  await ann.delete(`/blocks/${ben.id}`);
  assert.equal((await itemsAt(guest, replies)).length, 1);
});

test('a friend request made at the moment of a block does not outlive it', async () => {
  const ann = await golfer();
  const askers = await Promise.all(Array.from({ length: 8 }, () => golfer()));
  await Promise.all(
    askers.flatMap((asker) => [asker.send('POST', '/friendships', { toId: ann.id }), ann.put(`/blocks/${asker.id}`)]),
  );
  assert.deepEqual(await itemsAt(ann, '/friendships'), []);
});

test("the editor's SQL shuts an abuser out at once, removes all that they wrote, and lets them back in", async () => {
  const credentials = { email: 'abuser@example.com', password: 'a long walk spoiled' };
  const id = '0a1b2c3d-0000-4000-8000-000000000000';
  await db.run('insert into users (id, email, password_hash) values ($1, $2, $3)', [
    id,
    credentials.email,
    await hash(credentials.password),
  ]);
  const abuser = withToken((await guest.post('/auth/email', credentials)).token);
  const thread = await abuser.post('/forum/threads', { title: 'Abuse' });
  await abuser.post(`/forum/threads/${thread.id}/replies`, { text: 'Abuse' });
  const post = await abuser.post('/posts', { text: 'Abuse' });
  await abuser.post(`/posts/${post.id}/comments`, { text: 'Abuse' });
  await abuser.put(`/courses/${courseId}/review`, { stars: 1, text: 'Abuse' });
  await abuser.patch('/me', { displayName: 'Sample Abuser' });
  const seeker = await golfer();

  await runDocsSql(db, 'moderation.md', 'Suspending an account');
  await assertRefused(abuser.send('GET', '/me'), 401);
  await assertRefused(guest.send('POST', '/auth/email', credentials), 403, /suspended/);
  assert.deepEqual(await itemsAt(seeker, '/golfers?q=abuser'), []);
  const code = await issueResetCode(db, credentials.email);
  await assertRefused(guest.send('POST', '/auth/reset', { ...credentials, code }), 403, /suspended/);

  await runDocsSql(db, 'moderation.md', 'Removing all that they wrote');
  assert.deepEqual(await db.all('select kind from reportable where author_id = $1', [id]), [{ kind: 'profile' }]);

  await runDocsSql(db, 'moderation.md', 'Lifting a suspension');
  await assertRefused(abuser.send('GET', '/me'), 401);
  assert.equal((await guest.post('/auth/email', credentials)).user.id, id);
  assert.equal((await itemsAt(seeker, '/golfers?q=abuser')).length, 1);
});

test("the editor's SQL finds a group, renames it, and deletes it with its posts and their files", async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const { id } = await ann.post('/groups', {
    id: '9f8e7d6c-0000-4000-8000-000000000000',
    name: 'A rude name',
    open: true,
  });
  await ben.post(`/groups/${id}/join`);
  const post = await ben.post('/posts', { groupId: id, mediaUrls: [await upload(ben)] });
  const namesLike = async (q) => (await itemsAt(ben, `/groups?q=${q}`)).map(({ name }) => name);

  const [{ rows }] = await runDocsSql(db, 'moderation.md', 'Finding a group');
  assert.deepEqual(rows, [{ id, name: 'A rude name', members: 2 }]);
  await runDocsSql(db, 'moderation.md', 'Renaming a group');
  assert.deepEqual([await namesLike('rude'), await namesLike('saturday')], [[], ['Saturday golfers']]);

  await runDocsSql(db, 'moderation.md', 'Deleting a group');
  assert.deepEqual(await namesLike('saturday'), []);
  await assertRefused(ben.send('GET', `/posts/${post.id}`), 404);
  await assertRefused(guest.send('GET', post.mediaUrls[0]), 404);
});
