import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startServerProcess } from '../../../scripts/support/serverProcess.js';
import { openDatabase } from '../../src/db/database.js';
import { eventually } from '../support/eventually.js';
import { scratchFolder } from '../support/scratchFolder.js';

const megabytesIn = (folder) =>
  readdirSync(folder, { recursive: true }).reduce((sum, file) => sum + statSync(join(folder, file)).size, 0) / 2 ** 20;

test('a running server keeps the embedded database in proportion while its rows are rewritten', async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await startServerProcess(settings);
  // As a visitor this does no upkeep of its own, so only the server's schedule is at work.
  const db = await openDatabase(settings);
  t.after(() => db.close().then(() => server.stop()));
  const vacuums = async () =>
    (await db.one(`select vacuum_count from pg_stat_user_tables where relname = 'churn'`)).vacuumCount;

  const sizes = [];
  await db.script(`create table churn as select repeat('x', 1000) as text from generate_series(1, 20000)`);
  for (let round = 0; round < 6; round++) {
    await db.script('update churn set text = upper(text)');
    const before = await vacuums();
    await eventually(async () => assert.ok((await vacuums()) > before));
    sizes.push(Math.round(await eventually(() => megabytesIn(settings.DATA_DIR))));
  }
  t.diagnostic(`MB after each rewrite of a 20 MB table: ${sizes.join(', ')}`);
  assert.ok(sizes.at(-1) < sizes[1] + 60);
});
