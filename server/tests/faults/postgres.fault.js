import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { httpCaller, signUp } from '../../../scripts/support/httpCaller.js';
import { startPostgres } from '../../../scripts/support/postgres.js';
import { startServerProcess } from '../../../scripts/support/serverProcess.js';
import { openDatabase } from '../../src/db/database.js';
import { cableTo } from '../support/cable.js';
import { assertOnlyOutages, startRoundAt, startScoring } from '../support/scoringField.js';
import { befriend } from '../support/testApi.js';
import { saveHole } from '../support/testRounds.js';

const postgres = await startPostgres();
const settings = { DATABASE_URL: postgres.url, LOG_LEVEL: 'debug' };
const [first, second] = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
after(() => Promise.all([first.stop(), second.stop()]).then(postgres.close));

test('a second process serves no stale card, ex-friend or revoked session', async () => {
  const [ann, ben] = [await signUp(first.url), await signUp(first.url)];
  const friendship = await befriend(ann, ben);
  const card = await startRoundAt(ann);
  const watch = () => httpCaller(second.url, ben.token).get(`/rounds/${card.id}/live`);

  for (const number of [1, 2, 3]) {
    await saveHole(ann, card, number, 4);
    assert.equal((await watch()).players[0].thru, number);
  }
  await ann.delete(`/friendships/${friendship.id}`);
  await assert.rejects(watch(), { status: 404 });
  await ben.post('/auth/sign-out');
  await assert.rejects(watch(), { status: 401 });
});

test('wrong passwords are counted together, whichever process hears them', async (t) => {
  const limited = await Promise.all([1, 2].map(() => startServerProcess({ ...settings, RATE_LIMITS: 'on' })));
  t.after(() => Promise.all(limited.map((server) => server.stop())));
  const { email } = await signUp(first.url);
  const guess = (turn) => httpCaller(limited[turn % 2].url).post('/auth/email', { email, password: `guess ${turn}` });

  const refusals = await Promise.all(
    Array.from({ length: 16 }, (_, turn) => guess(turn).catch(({ status }) => status)),
  );
  assert.deepEqual(refusals.sort(), [...Array(10).fill(401), ...Array(6).fill(429)]);
});

test('a database that goes silent is an outage, not a wait without end', async (t) => {
  const cable = await cableTo(postgres.url);
  const server = await startServerProcess({ DATABASE_URL: cable.url });
  t.after(() => server.stop().then(cable.close));
  const golfer = await signUp(server.url);

  cable.silent = true;
  const onOldAndNewConnections = Array.from({ length: 4 }, () => httpCaller(server.url).get('/health'));
  await Promise.all(
    [golfer.get('/me'), ...onOldAndNewConnections].map((call) => assert.rejects(call, { status: 503 })),
  );
  cable.silent = false;
  assert.equal((await golfer.get('/me')).id, golfer.id);
});

test('when PostgreSQL crashes under load the API says so, recovers by itself and has lost nothing', async (t) => {
  const field = await startScoring(first.url);
  t.after(field.stop);
  for (let crash = 0; crash < 3; crash++) {
    await field.untilSaved(200);
    postgres.crash();
    await assert.rejects(httpCaller(first.url).get('/health'), { status: 503 });
    postgres.start();
  }
  await field.untilSaved(200);
  t.diagnostic(`${await field.assertNoneLost(settings)} acknowledged writes`);
  assertOnlyOutages(field.refusals);
});

test('the log holds no token or password, even of a request that failed', async () => {
  const golfer = await signUp(second.url);
  await golfer.get(`/me?signature=${golfer.token}`);
  const db = await openDatabase(settings);
  await db.script('alter table users add constraint closed check (false) not valid').finally(db.close);
  const credentials = { email: 'ann@example.com', password: 'a long walk spoiled', create: true };
  await assert.rejects(httpCaller(second.url).post('/auth/email', credentials), { status: 500 });
  await second.stop();

  assert.match(second.log(), /violates check constraint/);
  for (const secret of [golfer.token, credentials.password, '$argon2', new URL(postgres.url).password]) {
    assert.ok(!(first.log() + second.log()).includes(secret), `${secret} was logged`);
  }
});
