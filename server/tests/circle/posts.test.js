import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sweepMedia } from '../../src/features/media/sweep.js';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { clip, storedFiles, unsigned, upload } from '../support/testMedia.js';
import { overPar, playOut, startTestRound } from '../support/testRounds.js';

const { app, db, golfer, guest } = await startApi();
await listCourse(db, { name: 'Heather Moor' });
const [{ id: courseId }] = (await guest.get('/courses')).items;

async function circle() {
  const [ann, ben, stranger] = [await golfer('Ann'), await golfer('Ben'), await golfer('Stranger')];
  return { ann, ben, stranger, friendship: await befriend(ann, ben) };
}
const feedOf = async (reader) => (await reader.get('/feed')).items.map(({ text }) => text);
const inboxOf = async (reader) =>
  (await reader.get('/notifications')).items.filter(({ kind }) => kind.startsWith('post_')).map(({ text }) => text);
const refusePost = (author, post, ...refusal) => assertRefused(author.send('POST', '/posts', post), ...refusal);

test('a post and its photos reach friends, and nobody else', async () => {
  const { ann, ben, stranger, friendship } = await circle();
  const mediaUrls = [await upload(ann), await upload(ann), await upload(ann)];
  const post = await ann.post('/posts', { text: 'Dawn on the first', mediaUrls });
  const photo = unsigned(mediaUrls[0]);
  assert.deepEqual(post.mediaUrls.map(unsigned), mediaUrls.map(unsigned));
  assert.deepEqual(await feedOf(ben), ['Dawn on the first']);
  await ben.get(photo);

  await ann.delete(`/friendships/${friendship.id}`);
  await stranger.post('/friendships', { toId: ann.id });
  for (const outsider of [stranger, ben]) {
    assert.deepEqual(await feedOf(outsider), []);
    for (const path of [photo, `/posts/${post.id}`, `/posts/${post.id}/comments`]) {
      await assertRefused(outsider.send('GET', path), 404);
    }
    await assertRefused(outsider.send('PUT', `/posts/${post.id}/like`), 404);
    await assertRefused(outsider.send('POST', `/posts/${post.id}/comments`, { text: 'Hello' }), 404);
  }
});

test('a post or comment sent twice is made once, and tells people once', async () => {
  const { ann, ben } = await circle();
  const post = { id: randomUUID(), text: 'Well played', mediaUrls: [await upload(ann)], taggedUserIds: [ben.id] };
  const comment = { id: randomUUID(), text: 'Thanks' };
  await Promise.all([ann.post('/posts', post), ann.post('/posts', post)]);
  await Promise.all([1, 2].map(() => ben.post(`/posts/${post.id}/comments`, comment)));
  await Promise.all([1, 2].map(() => ben.put(`/posts/${post.id}/like`)));

  const { items } = await ben.get('/feed');
  assert.deepEqual(
    items.map(({ likeCount, liked, commentCount, taggedUserIds }) => [likeCount, liked, commentCount, taggedUserIds]),
    [[1, true, 1, [ben.id]]],
  );
  assert.deepEqual(await inboxOf(ben), ['Ann tagged you in a post']);
  assert.deepEqual(await inboxOf(ann), ['Ben commented on your post']);
  assert.equal((await ben.delete(`/posts/${post.id}/like`)).likeCount, 0);
  await refusePost(ben, { id: post.id, text: 'Mine' }, 409);
});

test('a post keeps to its limits, and a refused one leaves its uploads usable', async () => {
  const { ann, ben, stranger } = await circle();
  const [photo, video] = [await upload(ann), await upload(ann, clip('60-seconds.mp4'))];
  await refusePost(ann, { text: '  ' }, 400, /Write something/);
  await refusePost(ann, { text: 'a'.repeat(2001) }, 400, /2,000 characters/);
  await refusePost(ann, { mediaUrls: Array(5).fill(photo) }, 400, /up to 4 photos/);
  await refusePost(ann, { mediaUrls: [photo, video] }, 400, /or one video/);
  await refusePost(ben, { mediaUrls: [photo] }, 400, /no longer here/);
  await refusePost(ann, { mediaUrls: [photo], taggedUserIds: [stranger.id] }, 400, /only your friends/);
  assert.deepEqual(await feedOf(ann), []);
  assert.equal((await ann.post('/posts', { text: 'a'.repeat(2000), mediaUrls: [video] })).media[0].kind, 'video');
});

test("an attached round shows only the author's line, and goes when they leave it", async () => {
  const { ann, ben } = await circle();
  const reader = await golfer('Reader');
  await befriend(ann, reader);
  const players = [{ userId: ben.id }, { userId: ann.id }];
  const card = await startTestRound(ben, courseId, { mode: 'group', visibility: 'private', players });
  await refusePost(ann, { roundId: card.id }, 400, /you have finished/);
  await playOut(ben, card, overPar(25), overPar(12));
  await refusePost(reader, { roundId: card.id }, 400, /you have finished/);

  const { id } = await ann.post('/posts', { roundId: card.id });
  const { round } = await reader.get(`/posts/${id}`);
  assert.deepEqual([round.courseName, round.result.gross, round.result.toPar], ['Heather Moor', 84, 12]);
  await assertRefused(reader.send('GET', `/rounds/${card.id}/live`), 404);

  await ann.delete(`/rounds/${card.id}`);
  const after = await reader.get(`/posts/${id}`);
  assert.deepEqual([after.round, after.roundId], [null, null]);
});

test('only an achievement that was earned can be shared', async () => {
  const { ann } = await circle();
  await playOut(ann, await startTestRound(ann, courseId), overPar(12));
  await refusePost(ann, { achievementKey: 'broke-80' }, 400, /not among yours/);
  const { achievement } = await ann.post('/posts', { achievementKey: 'broke-90' });
  assert.deepEqual(achievement, { title: 'Broke 90', detail: 'Round in 84', courseName: 'Heather Moor' });
});

test('golfers delete their own posts and comments, and the files go too', async () => {
  const { ann, ben } = await circle();
  const photo = await upload(ann);
  const post = await ann.post('/posts', { mediaUrls: [photo], taggedUserIds: [ben.id] });
  const comment = await ben.post(`/posts/${post.id}/comments`, { text: 'Nice' });
  await assertRefused(ben.send('DELETE', `/posts/${post.id}`), 403);
  await ben.delete(`/comments/${comment.id}`);
  assert.deepEqual((await ann.get(`/posts/${post.id}/comments`)).items, []);

  assert.equal((await storedFiles(app, photo)).length, 2);
  await ann.delete(`/posts/${post.id}`);
  assert.deepEqual([await feedOf(ben), await inboxOf(ben), await storedFiles(app, photo)], [[], [], []]);
  await assertRefused(guest.send('GET', photo), 404);
});

test("a block hides the other golfer's comments, likes and tags on a mutual friend's post", async () => {
  const { ann, ben, stranger: cho } = await circle();
  await befriend(ann, cho);
  const { id } = await ann.post('/posts', { text: 'Sunday?', taggedUserIds: [cho.id] });
  await cho.post(`/posts/${id}/comments`, { text: 'I am in' });
  await cho.put(`/posts/${id}/like`);
  await db.run('insert into blocks values ($1, $2)', [cho.id, ben.id]);

  const seenBy = async (reader) => {
    const { likeCount, commentCount, tagged } = await reader.get(`/posts/${id}`);
    return [likeCount, commentCount, tagged.length, (await reader.get(`/posts/${id}/comments`)).items.length];
  };
  assert.deepEqual(await seenBy(ann), [1, 1, 1, 1]);
  assert.deepEqual(await seenBy(ben), [0, 0, 0, 0]);
});

test("a blocked golfer's comment and like go from the blocker's post, for every reader", async () => {
  const { ann, ben, stranger: cho } = await circle();
  await befriend(ann, cho);
  const path = `/posts/${(await ann.post('/posts', { text: 'Broke 90' })).id}`;
  await ben.post(`${path}/comments`, { text: 'Cheat' });
  await ben.put(`${path}/like`);
  await ann.put(`/blocks/${ben.id}`);

  for (const reader of [ann, cho]) {
    const { likeCount, commentCount } = await reader.get(path);
    assert.deepEqual([likeCount, commentCount, (await reader.get(`${path}/comments`)).items], [0, 0, []]);
  }
});

test("an author deletes anyone's comment on their post, and other readers cannot", async () => {
  const { ann, ben, stranger: cho } = await circle();
  await befriend(ann, cho);
  const comments = `/posts/${(await ann.post('/posts', { text: 'Broke 90' })).id}/comments`;
  const { id } = await ben.post(comments, { text: 'Cheat' });
  const offered = await Promise.all(
    [ann, ben, cho].map(async (reader) => (await reader.get(comments)).items[0].canDelete),
  );

  await assertRefused(cho.send('DELETE', `/comments/${id}`), 403);
  await ann.delete(`/comments/${id}`);
  assert.deepEqual((await cho.get(comments)).items, []);
  assert.deepEqual(offered, [true, true, false]);
});

test('the feed pages through friends and groups, newest first, with none missed or repeated', async () => {
  const { ann, ben, stranger } = await circle();
  const group = await stranger.post('/groups', { name: 'Pagers', open: true });
  await ann.post(`/groups/${group.id}/join`);
  const sources = [[ann], [ben], [stranger, group.id]];
  const written = Array.from({ length: 60 }, (_, i) => `Post ${i}`);
  for (const [i, text] of written.entries()) {
    const [author, groupId] = sources[i < 30 ? 1 : i % 3];
    await author.post('/posts', { text, groupId });
  }

  const read = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ann.get(`/feed?cursor=${cursor}`);
    read.push(...page.items.map(({ text }) => text));
    cursor = page.nextCursor;
  }
  assert.deepEqual(read, written.reverse());
});

test("a deleted account's posts, comments, likes and files are gone after the sweep", async () => {
  const { ann, ben } = await circle();
  const [posted, avatar, waiting] = [await upload(ann), await upload(ann), await upload(ann)];
  await ann.post('/posts', { text: 'Goodbye', mediaUrls: [posted] });
  await ann.put('/me/avatar', { url: avatar });
  const { id } = await ben.post('/posts', { text: 'Still here', taggedUserIds: [ann.id] });
  await ann.post(`/posts/${id}/comments`, { text: 'Bye' });
  await ann.put(`/posts/${id}/like`);

  await db.run('delete from users where id = $1', [ann.id]);
  await sweepMedia(app);
  const { items } = await ben.get('/feed');
  assert.deepEqual(
    items.map(({ text, likeCount, commentCount, tagged }) => [text, likeCount, commentCount, tagged]),
    [['Still here', 0, 0, []]],
  );
  for (const url of [posted, avatar, waiting]) assert.deepEqual(await storedFiles(app, url), []);
});
