import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { assertRefused, befriend } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { storedFiles, upload } from '../support/testMedia.js';
import { openNewPass } from '../support/testPasses.js';
import { overPar, PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
const { app, db, golfer, owner } = world;

async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await db.all(`select tablename as name from pg_tables where schemaname = 'public'`)) {
    if (await db.one(`select from "${name}" whole where strpos(whole::text, $1) > 0 limit 1`, [text]))
      holding.push(name);
  }
  return holding;
}

async function filesHolding(text) {
  const holding = [];
  for await (const key of app.files.list()) {
    if (key.includes(text) || (await buffer(await app.files.get(key))).includes(text)) holding.push(key);
  }
  return holding;
}

test('the owner has a row in every table that can name a golfer, so the search below misses no feature', async () => {
  const naming = await db.all(
    `select distinct conrelid::regclass::text as name from pg_constraint
     where confrelid = 'users'::regclass and connamespace = 'public'::regnamespace`,
  );
  const used = await tablesHolding(owner.id);
  assert.deepEqual(
    naming.map(({ name }) => name).filter((name) => !used.includes(name)),
    [],
  );
});

test('a deleted account leaves no id, name, email, words or file in any table or the media store', async () => {
  const uploads = (await db.all('select name from media where uploader_id = $1', [owner.id])).map(({ name }) => name);
  assert.equal((await filesHolding(world.avatar)).length, 2, 'the avatar and its thumbnail');
  const othersPhoto = await upload(world.friend);

  await owner.delete('/me');
  const words = ['owner-at-provider', 'Hidden note', 'Hidden course', 'For friends', 'For members', 'Winter rules'];
  for (const trace of [owner.id, owner.displayName, world.email, ...words, ...uploads]) {
    assert.deepEqual([...(await tablesHolding(trace)), ...(await filesHolding(trace))], [], trace);
  }
  assert.equal((await storedFiles(app, othersPhoto)).length, 2);
  assert.equal((await world.friend.get(`/slots/${world.slot.id}`)).booked, 0);
  assert.equal((await world.friend.get(`/groups/${world.group.id}`)).ownerId, world.friend.id);
});

test("a deleted account's lines become a guest's, and others' scores stand", async () => {
  const [leaver, friend, courseId] = [await golfer('Sample Leaver'), await golfer(), await listCourse(db)];
  const { email } = await leaver.get('/me');
  await befriend(leaver, friend);

  const players = [{ userId: leaver.id }, { userId: friend.id }];
  const shared = await startTestRound(leaver, courseId, { mode: 'fourball', players });
  const { match } = await playOut(leaver, shared, PARS, overPar(3));
  for (const player of [leaver, friend]) await player.post(`/rounds/${shared.id}/submit`);

  const setup = { courseId, teeSetId: shared.teeSetId };
  const event = await friend.post('/tournaments', {
    ...setup,
    name: 'Sample Cup',
    date: '2026-06-01',
    format: 'stroke',
  });
  const { entryId } = await leaver.post('/tournaments/join', { joinCode: event.joinCode });
  const flight = await leaver.post('/rounds', {
    ...setup,
    mode: 'tournament',
    tournamentId: event.id,
    players: [{ entryId }],
  });
  await playOut(leaver, flight, overPar(5));
  assert.deepEqual(await tablesHolding(email), ['users']);

  await leaver.delete('/me');
  for (const trace of [leaver.id, 'Sample Leaver', email]) assert.deepEqual(await tablesHolding(trace), []);
  await assertRefused(leaver.send('GET', '/me'), 401);
  assert.deepEqual((await friend.get(`/rounds/${shared.id}/live`)).match, match);
  assert.equal((await friend.get('/me/handicap')).rounds.length, 1);
  const [row] = (await friend.get(`/tournaments/${event.id}/leaderboard`)).rows;
  assert.deepEqual([row.name, row.position, row.toPar], ['Guest', '1', 5]);
});

test('an account with a long history is gone for everyone before its rounds have been erased', async (t) => {
  const [leaver, friend, courseId] = [await golfer('Sample Veteran'), await golfer(), await listCourse(db)];
  const { email } = await leaver.get('/me');
  await befriend(leaver, friend);
  const alone = await startTestRound(leaver, courseId);
  const players = [{ userId: leaver.id }, { userId: friend.id }];
  const shared = await startTestRound(leaver, courseId, { mode: 'fourball', players });
  await saveHole(leaver, shared, 1, 4, 5);
  for (const { id } of [alone, shared]) await friend.get(`/rounds/${id}/live`);
  await leaver.post('/posts', { text: 'Parting words' });
  const marked = await startTestRound(friend, courseId);
  await openNewPass(leaver, friend, `/rounds/${marked.id}`, { role: 'score' });
  await saveHole(leaver, marked, 1, 4);
  await saveHole(friend, marked, 1, { strokes: 5, replaces: [] });
  const markedCard = async () => JSON.stringify(await friend.get(`/rounds/${marked.id}/live`));
  assert.match(await markedCard(), /Sample Veteran/);
  for (let count = 0; count < 100; count++) await startTestRound(leaver, courseId);

  let carryOn;
  const paused = new Promise((resolve) => (carryOn = resolve));
  const { transaction } = db;
  const firstErasingStep = (work) => paused.then(() => transaction(work));
  t.mock.method(db, 'transaction').mock.mockImplementationOnce(firstErasingStep, 1);
  t.after(carryOn);
  await leaver.delete('/me');

  assert.deepEqual((await tablesHolding(leaver.id)).sort(), ['round_players', 'rounds', 'score_writes', 'users']);
  for (const trace of ['Sample Veteran', email, 'Parting words']) assert.deepEqual(await tablesHolding(trace), []);
  await assertRefused(leaver.send('GET', '/me'), 401);
  await assertRefused(friend.send('GET', `/rounds/${alone.id}/live`), 404);
  await assertRefused(friend.send('POST', '/friendships', { toId: leaver.id }), 404);
  assert.equal((await friend.get(`/rounds/${shared.id}/live`)).players[0].name, 'Guest');
  assert.doesNotMatch(await markedCard(), /Sample Veteran/);
  const fromOutbox = [{ userId: friend.id }, { id: randomUUID(), userId: leaver.id, name: 'Sample Veteran' }];
  await startTestRound(friend, courseId, { mode: 'fourball', players: fromOutbox });
  assert.deepEqual(await tablesHolding('Sample Veteran'), []);

  carryOn();
  await eventually(async () => assert.equal(await db.run('select from users where id = $1', [leaver.id]), 0));
  assert.deepEqual(await tablesHolding(leaver.id), []);
});
