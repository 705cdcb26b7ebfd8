import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NOTIFICATION_KINDS, NOTIFICATION_TOPICS } from '@golf-community/rules/common/notifications';
import { notify } from '../../src/features/inbox/store.js';
import { assertRefused, startApi } from '../support/testApi.js';

const { db, golfer } = await startApi();
const turn = (who, topic, enabled) => who.put('/me/notifications', { topic, enabled });
const kindsHeardBy = async (who) => (await who.get('/notifications')).items.map(({ kind }) => kind).reverse();

test('with Friends off a request is not announced but can still be answered, and back on the next one is', async () => {
  const [ann, ben, cleo] = [await golfer(), await golfer(), await golfer()];
  await turn(ann, 'friends', false);
  await turn(ann, 'friends', false);
  assert.deepEqual(await ann.get('/me/notifications'), { muted: ['friends'] });
  await ben.post('/friendships', { toId: ann.id });
  assert.deepEqual(await kindsHeardBy(ann), []);
  assert.equal((await ann.get('/friendships')).items.length, 1);

  assert.deepEqual(await turn(ann, 'friends', true), { muted: [] });
  await cleo.post('/friendships', { toId: ann.id });
  assert.deepEqual(await kindsHeardBy(ann), ['friend_request']);
  await assertRefused(ann.send('PUT', '/me/notifications', { topic: 'weather', enabled: false }), 400);
});

test('every kind of notification has a toggle, which stops its own kinds and no others', async () => {
  const actor = await golfer();
  const kinds = Object.keys(NOTIFICATION_KINDS);
  const topicOf = (kind) => NOTIFICATION_KINDS[kind].topic;
  assert.deepEqual(new Set(kinds.map(topicOf)), new Set(Object.keys(NOTIFICATION_TOPICS)));

  for (const topic of Object.keys(NOTIFICATION_TOPICS)) {
    const ann = await golfer();
    await turn(ann, topic, false);
    for (const kind of kinds) await notify(db, [ann.id], { kind, actorId: actor.id, subjectId: randomUUID() });
    const stored = await db.all('select kind from notifications where user_id = $1 order by id', [ann.id]);
    assert.deepEqual(
      stored.map(({ kind }) => kind),
      kinds.filter((kind) => topicOf(kind) !== topic),
    );
  }
});
