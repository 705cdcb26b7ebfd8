import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { overPar, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const DAY_MS = 24 * 60 * 60_000;

const { db, golfer, guest } = await startApi();
await listCourse(db, { name: 'Heather Moor' });
const [{ id: courseId }] = (await guest.get('/courses')).items;

async function groupOf(...names) {
  const members = await Promise.all(names.map((name) => golfer(name)));
  const { id } = await members[0].post('/groups', { name: 'Sunday Swindle', open: true });
  for (const member of members.slice(1)) await member.post(`/groups/${id}/join`);
  return { id, path: `/groups/${id}`, members };
}
const play = async (player, strokes, setup) => playOut(player, await startTestRound(player, courseId, setup), strokes);
const listed = async (reader, path, field) => (await reader.get(path)).items.map((item) => item[field]);

test('a group is made once, and found by any words of its name', async () => {
  const [ann, ben] = [await golfer('Ann'), await golfer('Ben')];
  const group = { id: randomUUID(), name: 'Málaga Dawn Patrol' };
  await ann.post('/groups', group);
  await ann.post('/groups', group);
  await assertRefused(ben.send('POST', '/groups', group), 409);
  await assertRefused(ben.send('POST', '/groups', { name: ' ' }), 400, /Enter a group name/);

  assert.deepEqual(await listed(ann, '/me/groups', 'memberCount'), [1]);
  assert.deepEqual(await listed(ben, '/groups?q=patrol+malaga', 'joined'), [false]);
  assert.deepEqual(await listed(ben, '/groups?q=%25', 'name'), []);
  assert.ok((await listed(ben, '/groups', 'name')).includes(group.name));
});

test("a group's posts, members and board are for members, even among the author's friends", async () => {
  const { id, path, members } = await groupOf('Ann', 'Ben');
  const [ann, ben, friend] = [...members, await golfer('Friend')];
  await befriend(ann, friend);
  const post = await ann.post('/posts', { groupId: id, text: 'Tee off at eight' });
  assert.deepEqual(await listed(ben, '/feed', 'groupName'), ['Sunday Swindle']);
  assert.deepEqual(await listed(ben, `${path}/posts`, 'text'), ['Tee off at eight']);
  const tagging = { groupId: id, text: 'Join us', taggedUserIds: [friend.id] };
  await assertRefused(ann.send('POST', '/posts', tagging), 400, /friends who are in it/);

  await ben.post(`${path}/leave`);
  for (const outsider of [friend, ben]) {
    assert.deepEqual(await listed(outsider, '/feed', 'id'), []);
    assert.deepEqual((await outsider.get(path)).memberIds, []);
    await assertRefused(outsider.send('GET', `/posts/${post.id}`), 404);
    await assertRefused(outsider.send('POST', '/posts', { groupId: id, text: 'Hello' }), 403);
    for (const part of ['posts', 'members', 'leaderboard']) {
      await assertRefused(outsider.send('GET', `${path}/${part}`), 403, /Join the group/);
    }
  }
});

test('the board averages full, shared rounds in the period, and nothing else', async () => {
  const { path, members } = await groupOf('Ann', 'Ben', 'Cho', 'Dev');
  const [ann, ben, cho, dev] = members;
  await play(ann, overPar(9));
  await play(ann, overPar(12));
  await play(ann, overPar(0), { visibility: 'private' });
  await play(ben, overPar(10));
  await play(ben, overPar(20), { startedAt: new Date(Date.now() - 45 * DAY_MS).toISOString() });
  await play(cho, overPar(10));
  await play(dev, overPar(0).slice(0, 9));
  await play(dev, [{ strokes: null, pickedUp: true }, ...overPar(0).slice(1)]);

  const board = async (days) =>
    (await dev.get(`${path}/leaderboard?days=${days}`)).items.map(
      ({ position, name, toPar, rounds, bestToPar }) => `${position} ${name} ${toPar} ${rounds} ${bestToPar}`,
    );
  assert.deepEqual(await board(30), ['T1 Ben 10 1 10', 'T1 Cho 10 1 10', '3 Ann 10.5 2 9', 'null Dev null 0 null']);
  assert.deepEqual((await board(90)).slice(0, 3), ['1 Cho 10 1 10', '2 Ann 10.5 2 9', '3 Ben 15 2 10']);
});

test('the board follows a round that is corrected, made private, shared again and deleted', async () => {
  const { path, members } = await groupOf('Ann');
  const [ann] = members;
  const average = async () => (await ann.get(`${path}/leaderboard`)).mine.toPar;
  const card = await play(ann, overPar(0));
  await saveHole(ann, card, 1, 7);
  assert.equal(await average(), 3);
  await ann.patch(`/rounds/${card.id}`, { visibility: 'private' });
  assert.equal(await average(), null);
  await ann.patch(`/rounds/${card.id}`, { visibility: 'circle' });
  assert.equal(await average(), 3);
  await ann.delete(`/rounds/${card.id}`);
  assert.equal(await average(), null);
});

test('a large group pages its board and members, and misses nobody when the last one seen leaves', async () => {
  const names = Array.from({ length: 30 }, (_, at) => `Sample ${at + 10}`);
  const { path, members } = await groupOf(...names);
  const last = members.at(-1);
  const [board, roster] = [await last.get(`${path}/leaderboard`), await last.get(`${path}/members`)];
  assert.deepEqual([board.items.length, board.mine.name], [25, 'Sample 39']);
  const restOfBoard = () => listed(last, `${path}/leaderboard?cursor=${board.nextCursor}`, 'name');
  assert.deepEqual(await restOfBoard(), names.slice(25));

  await members[24].post(`${path}/leave`);
  assert.deepEqual(await restOfBoard(), names.slice(25));
  assert.deepEqual(await listed(last, `${path}/members?cursor=${roster.nextCursor}`, 'displayName'), names.slice(25));
});

test('two members with a block between them do not see each other', async () => {
  const { id, path, members } = await groupOf('Ann', 'Ben', 'Cho');
  const [, ben, cho] = members;
  for (const author of members) await author.post('/posts', { groupId: id, text: author.displayName });
  await db.run('insert into blocks values ($1, $2)', [ben.id, cho.id]);

  for (const reader of [ben, cho]) {
    const visible = ['Ann', reader.displayName];
    assert.deepEqual(await listed(reader, `${path}/members`, 'displayName'), visible);
    assert.deepEqual(await listed(reader, `${path}/leaderboard`, 'name'), visible);
    assert.deepEqual((await listed(reader, '/feed', 'text')).sort(), visible);
  }
});

test('an owner who leaves or is deleted hands the group on, and the last one out closes it', async () => {
  const { path, members } = await groupOf('Ann', 'Ben', 'Cho', 'Dev');
  const [ann, ben, cho, dev] = members;
  await ann.post(`${path}/leave`);
  assert.equal((await dev.get(path)).ownerId, ben.id);
  await db.run('delete from users where id = $1', [ben.id]);
  assert.equal((await dev.get(path)).ownerId, cho.id);
  await dev.post(`${path}/leave`);
  assert.equal((await dev.get(path)).ownerId, cho.id);
  await db.run('delete from users where id = $1', [cho.id]);
  await assertRefused(dev.send('GET', path), 404);
});
