import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';

const { db, golfer } = await startApi();
const inboxOf = async (owner) => (await owner.get('/notifications')).items.map((note) => note.text);

test('a request is told to the other golfer, and only they can accept it', async () => {
  const [ann, ben] = [await golfer('Sample Ann'), await golfer('Sample Ben')];
  const request = await ann.post('/friendships', { toId: ben.id });
  assert.deepEqual(await ann.post('/friendships', { toId: ben.id }), request);
  assert.deepEqual(await inboxOf(ben), ['Sample Ann wants to be friends']);

  await assertRefused(ann.send('POST', `/friendships/${request.id}/accept`), 403);
  assert.equal((await ben.post(`/friendships/${request.id}/accept`)).status, 'accepted');
  assert.deepEqual(await inboxOf(ann), ['Sample Ben accepted your friend request']);
});

test('two golfers who ask each other become friends', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  await ann.post('/friendships', { toId: ben.id });
  assert.equal((await ben.post('/friendships', { toId: ann.id })).status, 'accepted');
});

test('a declined or ended friendship leaves both lists, and can be asked for again', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const request = await ann.post('/friendships', { toId: ben.id });
  await ben.post(`/friendships/${request.id}/decline`);
  assert.deepEqual((await ann.get('/friendships')).items, []);

  const friendship = await befriend(ben, ann);
  await ann.delete(`/friendships/${friendship.id}`);
  assert.deepEqual((await ben.get('/friendships')).items, []);
});

test('a request that is withdrawn or declined leaves the inbox, so asking again never piles up', async () => {
  const [ann, ben, cat] = [await golfer('Sample Ann'), await golfer(), await golfer('Sample Cat')];
  const ask = async (asker) => `/friendships/${(await asker.post('/friendships', { toId: ben.id })).id}`;
  await ask(cat);
  await ann.delete(await ask(ann));
  await ben.post(`${await ask(ann)}/decline`);
  assert.deepEqual(await inboxOf(ben), ['Sample Cat wants to be friends']);

  await ask(ann);
  assert.deepEqual(await inboxOf(ben), ['Sample Ann wants to be friends', 'Sample Cat wants to be friends']);
});

test('search ignores accents and word order, takes % literally and shows no email', async () => {
  const [seeker, emile] = [await golfer(), await golfer('Émile Sample-Søren')];
  const search = async (q) => (await seeker.get(`/golfers?q=${encodeURIComponent(q)}`)).items;
  assert.deepEqual(await search('soren EMILE'), [await seeker.get(`/golfers/${emile.id}`)]);
  assert.deepEqual(await search('%'), []);
});

test('a search shows one page, led by the names that start with what was typed', async () => {
  const seeker = await golfer();
  for (const name of ['Ann Quill', 'Quill Sample', 'Quill', 'Tranquillo']) await golfer(name);
  const search = async (q) => (await seeker.get(`/golfers?q=${q}`)).items.map((item) => item.displayName);
  assert.deepEqual(await search('quill'), ['Quill', 'Quill Sample', 'Ann Quill', 'Tranquillo']);
  assert.deepEqual(await search('qu'), ['Quill', 'Quill Sample', 'Ann Quill']);

  for (let n = 0; n < 30; n++) await golfer(`Ben Quill ${n}`);
  const crowded = await search('quill');
  assert.deepEqual([crowded.length, ...crowded.slice(0, 2)], [25, 'Quill', 'Quill Sample']);
});

test('the inbox pages newest first and counts what is unread', async () => {
  const popular = await golfer();
  for (let n = 1; n <= 27; n++) await (await golfer(`Sample ${n}`)).post('/friendships', { toId: popular.id });

  const first = await popular.get('/notifications');
  const second = await popular.get(`/notifications?cursor=${first.nextCursor}`);
  assert.deepEqual([first.unread, first.items[0].actor.displayName], [27, 'Sample 27']);
  assert.deepEqual([second.items.length, second.nextCursor], [2, null]);

  await popular.post('/notifications/read', { upToId: first.items[1].id });
  assert.equal((await popular.get('/notifications')).unread, 1);
});

test('a profile gives a home course and a day joined, but no index, own course or choice made in private', async () => {
  const [seeker, ann] = [await golfer(), await golfer('Sample Namesake')];
  const id = await listCourse(db, { name: 'Sample Heath' });
  await db.run(
    `update users set home_course_id = $2, handicap_index = 9.1, created_at = '2026-05-02T12:00Z' where id = $1`,
    [ann.id, id],
  );
  const profile = () => seeker.get(`/golfers/${ann.id}`);
  const plain = { id: ann.id, displayName: 'Sample Namesake', country: 'GB', avatarUrl: null, joinedOn: '2026-05-02' };
  assert.deepEqual(await profile(), { ...plain, homeCourse: null });

  await ann.patch('/me', { homeCourseId: id });
  assert.deepEqual(await profile(), { ...plain, homeCourse: { id, name: 'Sample Heath' } });
  await db.run('update courses set listed = false, owner_id = $1 where id = $2', [ann.id, id]);
  assert.equal((await profile()).homeCourse, null);
});

test('a suspended golfer has no profile, and cannot be asked to be friends', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  await db.run('update users set suspended = true where id = $1', [ben.id]);
  await assertRefused(ann.send('GET', `/golfers/${ben.id}`), 404);
  await assertRefused(ann.send('POST', '/friendships', { toId: ben.id }), 404);
});
