import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { environmentWith, PROGRAM, startServerProcess } from '../../../scripts/support/serverProcess.js';
import { scratchFolder } from '../support/scratchFolder.js';

test(
  'a taken port is named, and a connection that says nothing does not hold up Ctrl-C',
  { timeout: 55_000 },
  async () => {
    const server = await startServerProcess();
    const { port } = new URL(server.url);
    const silent = connect(port, '127.0.0.1').on('error', () => {});
    try {
      await once(silent, 'connect');
      await assert.rejects(startServerProcess({ PORT: port }), /is in use.*another PORT/);
    } finally {
      await server.stop('SIGINT');
    }
    assert.match(server.log(), /^It has no real courses yet.*npm run courses.*\n$/);
  },
);

test('a command in the wrong folder says so, and a backup there makes no database', () => {
  const folder = scratchFolder();
  const env = environmentWith({ DATA_DIR: join(folder, 'data') });
  const run = (...args) => spawnSync(process.execPath, [PROGRAM, ...args], { env, encoding: 'utf8' });

  const { status, stderr } = run('backup', join(folder, 'club.backup'));
  assert.match(stderr, /There is no database in/);
  assert.deepEqual([status, readdirSync(folder)], [1, []]);
  assert.match(run('samples', 'remove').stderr, /Starting a new database in/);
  assert.equal(run('backup', join(folder, 'club.backup')).stderr, '');

  env.DATA_DIR = join(folder, 'restored');
  const restored = run('restore', join(folder, 'club.backup'));
  assert.deepEqual([restored.status, restored.stderr], [0, '']);
});
