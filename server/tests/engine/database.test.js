import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { batched } from '../../src/db/batched.js';
import { openDatabase } from '../../src/db/database.js';
import { createDatabase, openTestDatabase } from '../support/testDatabase.js';

const onPostgres = { skip: !process.env.TEST_DATABASE_URL && 'needs several connections: npm run test:postgres' };
const db = await openTestDatabase();
after(db.close);
await db.script('create table tallies (id int primary key, count int); insert into tallies values (1, 0), (2, 0)');

const add = (tx, id) => tx.run('update tallies set count = count + 1 where id = $1', [id]);
const total = async () => (await db.one('select sum(count) from tallies')).sum;

test('a failed statement leaves the connection fit for the next', async () => {
  for (const divisor of [0, 'x', 0]) await assert.rejects(db.one('select 72 / $1 as par', [divisor]));
  assert.deepEqual(await db.one('select 72 / $1 as par', [18]), { par: 4 });
});

test('a transaction whose failure was swallowed is not reported as saved', async () => {
  const before = await total();
  const careless = (tx) => add(tx, 1).then(() => tx.run('select 1 / 0').catch(() => {}));
  await assert.rejects(db.transaction(careless), /rolled back/);
  assert.equal(await total(), before);
});

test('a transaction that loses a race runs again, and counts once', async () => {
  const before = await total();
  let attempts = 0;
  await db.transaction(async (tx) => {
    await add(tx, 1);
    if (++attempts < 3) await tx.script('do $$ begin raise serialization_failure; end $$');
  });
  assert.deepEqual([attempts, await total()], [3, before + 1]);
});

test('both sides of a deadlock are saved', onPostgres, async () => {
  const before = await total();
  const holds = {};
  const holding = [1, 2].map((id) => new Promise((resolve) => (holds[id] = resolve)));
  const cross = (first, second) =>
    db.transaction(async (tx) => {
      holds[first](await add(tx, first));
      await Promise.all(holding);
      await add(tx, second);
    });
  await Promise.all([cross(1, 2), cross(2, 1)]);
  assert.equal(await total(), before + 4);
});

test('several servers can start on a new database at once', onPostgres, async () => {
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  const servers = await Promise.all([1, 2, 3].map(() => openDatabase({ DATABASE_URL: url })));
  for (const server of servers) assert.equal(await server.run('select from users').finally(server.close), 0);
  await drop();
});

test('calls made while a batch runs share the next one', async () => {
  const batches = [];
  const latecomers = [];
  const double = batched(async (numbers) => {
    batches.push(numbers);
    for (const number of batches.length === 1 ? [2, 3] : []) {
      await db.one('select 1');
      latecomers.push(double(number));
    }
    return numbers.map((number) => number * 2);
  });
  assert.deepEqual([await double(1), ...(await Promise.all(latecomers))], [2, 4, 6]);
  assert.deepEqual(batches, [[1], [2, 3]]);
});

test('a mistaken setting is named, and its value is not repeated', () => {
  assert.throws(() => readConfig({ DATABASE_URL: 'golf:hunter2@db' }), /^(?!.*hunter2).*DATABASE_URL/s);
  assert.throws(() => readConfig({ S3_URL: 'http://127.0.0.1/media' }), /together/);
  const mistakes = {
    PORT: ['40o0', ' ', '65536'],
    HOST: ['0.0.0.0:4000', 'http://localhost'],
    TRUST_PROXY: ['true', '1', '127.0.0.1, 10.0.0.0/33'],
    DATABASE_URL: ['postgres://golf:hunter/2@db/golf', 'postgres://golf:12#hunter@db/golf'],
  };
  for (const [name, values] of Object.entries(mistakes)) {
    for (const value of values) {
      assert.throws(() => readConfig({ [name]: value }), new RegExp(`^(?!.*hunter).*at ${name}`, 's'), value);
    }
  }
});

test('every documented form of a setting is taken', () => {
  const given = {
    HOST: '::',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,fd00::/8, 192.0.2.1',
    DATABASE_URL: 'postgres:///golf?host=/run/postgresql&user=golf',
  };
  assert.deepEqual(readConfig({ ...given, PORT: '8080' }), { ...readConfig({}), ...given, PORT: 8080 });
});

test('a PostgreSQL database that is not in UTF-8 is refused', onPostgres, async () => {
  const { url, drop } = await createDatabase(
    process.env.TEST_DATABASE_URL,
    `template template0 encoding latin1 locale 'C'`,
  );
  await assert.rejects(openDatabase({ DATABASE_URL: url }).finally(drop), /is in LATIN1/);
});
