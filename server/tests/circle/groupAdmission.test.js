import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { unsigned, upload } from '../support/testMedia.js';

const { db, golfer } = await startApi();

const listed = async (reader, path, field) => (await reader.get(path)).items.map((item) => item[field]);
const inboxOf = (reader) => listed(reader, '/notifications', 'text');

async function annsGroup(settings) {
  const [ann, ben, cho] = [await golfer('Ann'), await golfer('Ben'), await golfer('Cho')];
  const { id } = await ann.post('/groups', { name: 'Dawn Patrol', ...settings });
  return { id, path: `/groups/${id}`, ann, ben, cho };
}

async function openGroupOfThree() {
  const group = await annsGroup({ open: true });
  for (const member of [group.ben, group.cho]) await member.post(`${group.path}/join`);
  return group;
}

test("asking to join shows nothing of a group's posts, photos or members until its owner approves", async () => {
  const { id, path, ann, ben } = await annsGroup();
  const post = await ann.post('/posts', { groupId: id, text: 'Gate code 1234', mediaUrls: [await upload(ann)] });
  const photo = unsigned(post.mediaUrls[0]);
  await ben.post(`${path}/join`);
  const asked = await ben.post(`${path}/join`);
  for (const part of ['posts', 'members', 'leaderboard']) await assertRefused(ben.send('GET', `${path}/${part}`), 403);
  await assertRefused(ben.send('GET', photo), 404);
  await assertRefused(ben.send('PUT', `${path}/members/${ben.id}`), 403);
  assert.deepEqual([asked.joined, asked.admission, asked.memberCount, asked.requestCount], [false, 'asked', 1, 0]);
  assert.deepEqual(await inboxOf(ann), ['Ben asks to join Dawn Patrol']);
  assert.deepEqual(await listed(ann, `${path}/admissions`, 'displayName'), ['Ben']);
  assert.deepEqual(await listed(ann, '/me/groups', 'requestCount'), [1]);

  await ann.put(`${path}/members/${ben.id}`);
  await ann.put(`${path}/members/${ben.id}`);
  assert.deepEqual(await listed(ben, `${path}/posts`, 'text'), ['Gate code 1234']);
  await ben.get(photo);
  assert.deepEqual([await inboxOf(ann), await inboxOf(ben)], [[], ['Ann let you into Dawn Patrol']]);
});

test('a request that was declined or taken back cannot be approved', async () => {
  const { path, ann, ben, cho } = await annsGroup();
  for (const asker of [ben, cho]) await asker.post(`${path}/join`);
  await ann.delete(`${path}/members/${ben.id}`);
  await cho.post(`${path}/leave`);
  assert.deepEqual([await listed(ann, `${path}/admissions`, 'id'), await inboxOf(ann)], [[], []]);
  for (const { id } of [ben, cho]) await assertRefused(ann.send('PUT', `${path}/members/${id}`), 409, /not asking/);
});

test('an invited friend is a member only once they accept, and an invitation goes with the owner who sent it', async () => {
  const { path, ann, ben, cho } = await annsGroup();
  for (const friend of [ben, cho]) {
    await befriend(ann, friend);
    await ann.put(`${path}/members/${friend.id}`);
  }
  assert.equal((await inboxOf(ben))[0], 'Ann invites you to join Dawn Patrol');
  assert.deepEqual(await listed(ben, '/me/groups', 'id'), []);
  assert.deepEqual(await listed(ben, '/me/groups?waiting=true', 'admission'), ['invited']);
  assert.equal((await ben.post(`${path}/join`)).joined, true);

  await ann.post(`${path}/leave`);
  assert.equal((await cho.post(`${path}/join`)).joined, false);
});

test('only the owner renames, opens and closes a group', async () => {
  const { path, ann, ben, cho } = await annsGroup();
  await ann.patch(path, { open: true });
  assert.equal((await ann.patch(path, { name: 'Dusk Patrol' })).name, 'Dusk Patrol');
  assert.equal((await ben.post(`${path}/join`)).joined, true);
  await assertRefused(ben.send('PATCH', path, { name: 'Mine' }), 403, /owner/);
  await ann.patch(path, { open: false });
  assert.equal((await cho.post(`${path}/join`)).joined, false);
});

test('a member whom the owner removes needs approval to come back, even to an open group', async () => {
  const { path, ann, ben, cho } = await openGroupOfThree();
  await ann.delete(`${path}/members/${ben.id}`);
  await assertRefused(cho.send('DELETE', `${path}/members/${ann.id}`), 403);
  await assertRefused(ann.send('DELETE', `${path}/members/${ann.id}`), 400, /Leave/);
  for (const step of ['join', 'leave', 'join']) await ben.post(`${path}/${step}`);
  await assertRefused(ben.send('GET', `${path}/posts`), 403);
  await ann.put(`${path}/members/${ben.id}`);
  assert.equal((await ben.get(path)).joined, true);
});

test("the owner removes members' posts and comments in the group, and nowhere else", async () => {
  const { id, path, ann, ben, cho } = await openGroupOfThree();
  await befriend(ann, ben);
  const [inGroup, toFriends] = [
    await ben.post('/posts', { groupId: id, text: 'Spam' }),
    await ben.post('/posts', { text: 'Hello' }),
  ];
  const comment = await cho.post(`/posts/${inGroup.id}/comments`, { text: 'More spam' });
  await assertRefused(cho.send('DELETE', `/posts/${inGroup.id}`), 403);
  await assertRefused(ann.send('DELETE', `/posts/${toFriends.id}`), 403);
  await ann.delete(`/comments/${comment.id}`);
  assert.deepEqual(await listed(ann, '/feed', 'canDelete'), [false, true]);
  await ann.delete(`/posts/${inGroup.id}`);
  assert.deepEqual(await listed(cho, `${path}/posts`, 'id'), []);
});

test('a former member can delete their post in the group, but not read or join the talk under it', async () => {
  const { id, path, ben, cho } = await openGroupOfThree();
  const post = `/posts/${(await ben.post('/posts', { groupId: id, text: 'Goodbye' })).id}`;
  await ben.post(`${path}/leave`);
  await cho.post(`${post}/comments`, { text: 'For members' });
  await assertRefused(ben.send('GET', `${post}/comments`), 404);
  await assertRefused(ben.send('POST', `${post}/comments`, { text: 'Still here' }), 404);
  assert.deepEqual(await inboxOf(ben), []);
  await ben.delete(post);
});

test('a golfer whom the owner has blocked can neither find nor join the group, open or not', async () => {
  const name = randomUUID();
  const { id, path, ann, ben } = await annsGroup({ name, open: true });
  await ann.put(`/blocks/${ben.id}`);
  await assertRefused(ben.send('POST', `${path}/join`), 404);
  await assertRefused(ben.send('GET', path), 404);
  for (const search of ['/groups', `/groups?q=${name}`]) assert.ok(!(await listed(ben, search, 'id')).includes(id));
});

test('a block between the owner and a member, by either, takes the member out', async () => {
  const { path, ann, ben, cho } = await openGroupOfThree();
  await ann.put(`/blocks/${ben.id}`);
  await cho.put(`/blocks/${ann.id}`);
  for (const former of [ben, cho]) assert.deepEqual(await listed(former, '/me/groups', 'id'), []);
  assert.equal((await ann.get(path)).memberCount, 1);
});

test('a block ends a request and an invitation for good', async () => {
  const { path, ann, ben, cho } = await annsGroup();
  await befriend(ann, cho);
  await ben.post(`${path}/join`);
  await ann.put(`${path}/members/${cho.id}`);
  for (const verb of ['put', 'delete']) for (const { id } of [ben, cho]) await ann[verb](`/blocks/${id}`);
  assert.deepEqual(await listed(ann, `${path}/admissions`, 'id'), []);
  assert.equal((await cho.post(`${path}/join`)).joined, false);
});

test('a blocked golfer who is still a member is shown to the owner, and never inherits from them', async () => {
  for (const depart of [({ ann, path }) => ann.post(`${path}/leave`), ({ ann }) => ann.delete('/me')]) {
    const group = await openGroupOfThree();
    const { path, ann, ben, cho } = group;
    await db.run('insert into blocks values ($1, $2)', [ann.id, ben.id]);
    const roster = await listed(ann, `${path}/members`, 'displayName');
    await depart(group);
    assert.equal((await cho.get(path)).ownerId, cho.id);
    assert.deepEqual(roster, ['Ann', 'Ben', 'Cho']);
  }
});

const suspend = (member) => db.run('update users set suspended = true where id = $1', [member.id]);

test('a suspended golfer neither keeps nor inherits a group that someone else can run', async () => {
  for (const goes of [suspend, (owner, path) => owner.post(`${path}/leave`)]) {
    const { path, ann, ben, cho } = await openGroupOfThree();
    await suspend(ben);
    await goes(ann, path);
    assert.equal((await cho.get(path)).ownerId, cho.id);
  }
});

test('a group whose members are all suspended takes no requests until one of them is back', async () => {
  const { path, ann, ben, cho } = await annsGroup({ open: true });
  await ben.post(`${path}/join`);
  for (const member of [ben, ann]) await suspend(member);
  await assertRefused(cho.send('POST', `${path}/join`), 404);
  await db.run('update users set suspended = false where id = $1', [ben.id]);
  assert.equal((await cho.post(`${path}/join`)).ownerId, ben.id);
});
