import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import pg from 'pg';
import { openDatabase } from '../../src/db/database.js';
import { consoleAddress } from '../../src/db/embedded/consoleAddress.js';
import { tidy } from '../../src/db/embedded/maintenance.js';
import { startOnDisk } from '../../src/db/embedded/pglite.js';
import { DatabaseUnavailable } from '../../src/db/pool.js';
import { scratchFolder } from '../support/scratchFolder.js';

// Too long for a socket's path, as a real folder may be.
const config = { DATA_DIR: join(scratchFolder(), 'club'.repeat(30)) };
const consoleLimits = { idleSeconds: 1, statementSeconds: 3 };
let db = await openDatabase(config, { serving: true, consoleLimits });
after(() => db.close());
await db.script('create table notes (text text)');

const note = (on, text) => on.run('insert into notes values ($1)', [text]);
const isNoted = async (text) => (await db.run('select from notes where text = $1', [text])) === 1;

async function openConsole(t) {
  const editor = new pg.Client({ host: consoleAddress(config.DATA_DIR).folder, port: 5432, user: 'postgres' });
  await editor.on('error', () => {}).connect();
  t.after(() => editor.end());
  return editor;
}

test('a second server on the directory is told why it cannot start', async () => {
  await assert.rejects(openDatabase(config, { serving: true }), /Another process is using .*club/);
});

test('only the owner can reach the console or the files', { skip: process.platform === 'win32' }, () => {
  for (const folder of ['console', 'database'])
    assert.equal(fs.statSync(join(config.DATA_DIR, folder)).mode & 0o777, 0o700);
});

test('a command works through the running server, with the same statements, and no write is lost', async () => {
  const command = await openDatabase(config);
  await Promise.all(Array.from({ length: 40 }, (_, index) => note(index % 2 ? db : command, 'both')));
  await assert.rejects(command.one('select 1 / $1', [0]), /division by zero/);
  await command.transaction((tx) => note(tx, 'both'));
  assert.deepEqual(await command.one('select length($1)', ['x'.repeat(3e6)]), { length: 3e6 });
  await command.close();
  assert.equal(await db.run(`select from notes where text = 'both'`), 41);
});

test("an editor's rollback leaves a golfer's write alone", async (t) => {
  const editor = await openConsole(t);
  await editor.query(`begin; insert into notes values ('mistake')`);
  const saving = note(db, 'birdie');
  await editor.query('rollback');
  await saving;
  assert.deepEqual([await isNoted('birdie'), await isNoted('mistake')], [true, false]);
});

test("an editor's settings and deallocations never reach the API", async (t) => {
  const editor = await openConsole(t);
  await note(db, 'before');
  await editor.query(`deallocate all; create temp table notes (text text); set default_transaction_read_only = on`);
  await note(db, 'after');
  assert.equal(await db.run(`select from public.notes where text in ('before', 'after')`), 2);
});

test('a transaction left open is rolled back, and golfers carry on', async (t) => {
  const editor = await openConsole(t);
  await editor.query(`begin; insert into notes values ('gone to lunch')`);
  const [[error], noted] = await Promise.all([once(editor, 'error'), isNoted('gone to lunch')]);
  assert.match(error.message, /idle for 1 s/);
  assert.equal(noted, false);
});

test('COPY FROM STDIN is refused, where it would hang the engine', async (t) => {
  const editor = await openConsole(t);
  await assert.rejects(editor.query('select 1; /* rows follow */ copy notes from stdin'), /Use INSERT/);
  await assert.rejects(editor.query({ text: 'copy notes from stdin', queryMode: 'extended' }), /Use INSERT/);
  assert.deepEqual((await editor.query('select 4 as par')).rows, [{ par: 4 }]);
});

test("an editor's endless statement is stopped, and the API recovers with its data", async (t) => {
  await note(db, 'eagle');
  const editor = await openConsole(t);
  await assert.rejects(editor.query('do $$ begin loop end loop; end $$'), /ran for 3 s/);
  assert.equal(await isNoted('eagle'), true);
});

test('an engine that dies is an outage, and starts again by itself', async () => {
  await assert.rejects(db.script('set exit_on_error = on; select 1 / 0'), DatabaseUnavailable);
  assert.equal(await isNoted('eagle'), true);
});

test('rewritten rows and their log are cleared away', async () => {
  const sizes = () =>
    db.one(
      `select pg_relation_size('churn') as bytes, pg_current_wal_lsn() - redo_lsn as log from pg_control_checkpoint()`,
    );
  await db.script(`create table churn as select repeat('x', 1000) as text from generate_series(1, 4000)`);
  const before = await sizes();
  for (let round = 0; round < 8; round++) {
    await db.script('update churn set text = upper(text)');
    await db.script('select pg_stat_force_next_flush()');
    await tidy(db);
  }
  const { bytes, log } = await sizes();
  assert.ok(bytes < 3 * before.bytes && log < 20e6, `${bytes} bytes of table and ${log} of log`);
  assert.ok((await db.one(`select vacuum_count from pg_stat_user_tables where relname = 'churn'`)).vacuumCount > 0);
});

test("tidying waits out a command's long transaction, such as a restore", async (t) => {
  await db.close();
  db = await openDatabase(config);
  let tidying;
  await db.transaction(async () => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    tidying = assert.doesNotReject(tidy(db));
    t.mock.timers.tick(60 * 60_000);
    t.mock.timers.reset();
  });
  await tidying;
});

test('a commit is flushed to the disk before it is acknowledged', async (t) => {
  await db.close();
  db = await startOnDisk(join(config.DATA_DIR, 'database'));
  await db.exec(`insert into notes values ('first')`);
  const flush = t.mock.method(fs, 'fdatasyncSync');
  await db.exec(`insert into notes values ('albatross')`);
  assert.ok(flush.mock.callCount() > 0);
});
