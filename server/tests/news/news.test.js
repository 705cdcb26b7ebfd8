import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runDocsSql } from '../support/docsSql.js';
import { assertRefused, startApi } from '../support/testApi.js';

const { db, golfer, guest } = await startApi();
for (const kind of ['An article', 'An album', 'A video', 'A poll', 'A quiz']) await runDocsSql(db, 'news.md', kind);
const listed = async (filter = '') => (await guest.get(`/news?${filter}`)).items;

test('a guest reads what the editor published, until it is taken down', async () => {
  assert.deepEqual((await listed()).map((item) => item.type).sort(), ['album', 'article', 'poll', 'quiz', 'video']);
  const [article] = await listed('category=breaking');
  assert.equal((await guest.get(`/news/${article.id}`)).body, 'Play starts at 10:00.');
  await runDocsSql(db, 'news.md', 'Taking an item down');
  assert.deepEqual(await listed('category=breaking'), []);
});

test('an item dated in the future stays hidden', async () => {
  const { id } = await db.one(
    `insert into news_items (type, category, title, published_at)
     values ('article', 'soft', 'Embargoed', now() + interval '1 day') returning id`,
  );
  assert.deepEqual(await listed('type=article&category=soft'), []);
  assert.deepEqual(await listed('category=&type=&cursor='), await listed(''));
  await assertRefused(guest.send('GET', `/news/${id}`), 404);
});

test('acceptance check 10: a second vote is rejected with the results', async () => {
  const [[poll], ann] = [await listed('type=poll'), await golfer()];
  const path = `/polls/${poll.id}/vote`;
  await assertRefused(guest.send('POST', path, { choice: 0 }), 401);
  await assertRefused(ann.send('POST', path, { choice: 2 }), 400);
  assert.deepEqual(await ann.post(path, { choice: 1 }), { counts: [0, 1] });
  assert.deepEqual((await assertRefused(ann.send('POST', path, { choice: 0 }), 409)).counts, [0, 1]);
  assert.equal((await ann.get(`/news/${poll.id}`)).myChoice, 1);
});

test('a quiz keeps its answers back, and the best score', async () => {
  const [[quiz], ann] = [await listed('type=quiz'), await golfer()];
  const path = `/quizzes/${quiz.id}/attempts`;
  const { questions } = await guest.get(`/news/${quiz.id}`);
  assert.deepEqual(questions[0], { prompt: 'One under par?', options: ['Birdie', 'Bogey'] });
  await assertRefused(ann.send('POST', path, { answers: [0] }), 400);
  assert.deepEqual(await ann.post(path, { answers: [0, 0] }), { score: 1, outOf: 2, bestScore: 1 });
  assert.deepEqual(await ann.post(path, { answers: [0, 1] }), { score: 2, outOf: 2, bestScore: 2 });
  assert.deepEqual(await ann.post(path, { answers: [1, 0] }), { score: 0, outOf: 2, bestScore: 2 });
});

test('a retried reply is posted once, and only authors delete', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const path = `/forum/threads/${(await ann.post('/forum/threads', { title: 'Winter balls?' })).id}`;
  const reply = { id: randomUUID(), text: 'Yellow ones.' };
  await ben.post(`${path}/replies`, reply);
  await ben.post(`${path}/replies`, reply);
  assert.equal((await guest.get(`${path}/replies`)).items.length, 1);

  await assertRefused(ann.send('DELETE', `/forum/replies/${reply.id}`), 403);
  await assertRefused(ben.send('DELETE', path), 403);
  await ben.delete(`/forum/replies/${reply.id}`);
  assert.deepEqual((await guest.get(`${path}/replies`)).items, []);
  await ann.delete(path);
  await assertRefused(guest.send('GET', path), 404);
});

test('a block hides threads and replies both ways', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const path = `/forum/threads/${(await ann.post('/forum/threads', { title: 'Slow play' })).id}`;
  await ben.post(`${path}/replies`, { text: 'Hurry up.' });
  await db.run('insert into blocks (blocker_id, blocked_id) values ($1, $2)', [ann.id, ben.id]);
  assert.deepEqual((await ann.get(`${path}/replies`)).items, []);
  assert.deepEqual((await ben.get('/forum/threads')).items, []);
  await assertRefused(ben.send('POST', `${path}/replies`, { text: 'Again.' }), 404);
});

test('a thread counts the replies that its reader can see, and its author is told of those that stand', async () => {
  const [ann, ben, cho] = [await golfer(), await golfer('Sample Ben'), await golfer('Sample Cho')];
  const path = `/forum/threads/${(await ann.post('/forum/threads', { title: 'Gimmes' })).id}/replies`;
  const told = async () => (await ann.get('/notifications')).items.map(({ text }) => text);
  const countFor = async (reader) => (await reader.get('/forum/threads')).items[0].replyCount;
  const bens = await ben.post(path, { text: 'Inside the leather.' });
  await cho.post(path, { text: 'Never.' });
  await ann.post(path, { text: 'Thanks.' });
  assert.deepEqual(await told(), ['Sample Cho replied to “Gimmes”', 'Sample Ben replied to “Gimmes”']);
  assert.equal(await countFor(guest), 3);

  await db.run('insert into blocks (blocker_id, blocked_id) values ($1, $2)', [ben.id, cho.id]);
  assert.deepEqual([await countFor(ben), await countFor(guest)], [2, 3]);
  await ben.delete(`/forum/replies/${bens.id}`);
  assert.deepEqual(await told(), ['Sample Cho replied to “Gimmes”']);
  await db.run('insert into blocks (blocker_id, blocked_id) values ($1, $2)', [ann.id, cho.id]);
  assert.equal(await countFor(guest), 1);
});
