import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { httpCaller } from '../../../scripts/support/httpCaller.js';
import { PROGRAM, startServerProcess } from '../../../scripts/support/serverProcess.js';
import { eventually } from '../support/eventually.js';
import { assertOnlyOutages, startScoring } from '../support/scoringField.js';
import { scratchFolder } from '../support/scratchFolder.js';

const DATA_DIR = scratchFolder();
// The small disk is mounted for the server alone, and goes when the server does.
const ON_SMALL_DISK = ['unshare', '-rm', 'sh', '-c', 'mount -t tmpfs -o size=200m tmpfs "$0" && exec "$@"', DATA_DIR];
const canMount = spawnSync(ON_SMALL_DISK[0], [...ON_SMALL_DISK.slice(1), 'true']).status === 0;

function fill(file) {
  assert.throws(() => appendFileSync(file, Buffer.alloc(201 * 1024 * 1024)), { code: 'ENOSPC' });
}

test(
  'on a full disk saves are refused, none is lost, and they resume once there is room',
  { skip: !canMount && 'needs Linux mount namespaces' },
  async (t) => {
    const server = await startServerProcess({ DATA_DIR }, { command: [...ON_SMALL_DISK, process.execPath, PROGRAM] });
    const field = await startScoring(server.url);
    t.after(() => field.stop().then(() => server.stop('SIGKILL')));
    const disk = `/proc/${server.pid}/root${DATA_DIR}`;
    const editor = new pg.Client({ host: join(disk, 'console'), port: 5432, user: 'postgres' });
    await editor.on('error', () => {}).connect();
    await field.untilSaved(200);

    fill(join(disk, 'ballast'));
    await eventually(() => assert.ok(field.refusals.length > 0));
    // A table that cannot grow is an error. A log that cannot grow is a panic, so bring that on too.
    await eventually(() => assert.rejects(editor.query('select pg_switch_wal(), txid_current()')));
    await eventually(() => assert.rejects(httpCaller(server.url).get('/health'), { status: 503 }));

    rmSync(join(disk, 'ballast'));
    await field.untilSaved(200);
    await field.stop();
    // Frozen, so that the copy is of one instant.
    process.kill(server.pid, 'SIGSTOP');
    const copy = scratchFolder();
    cpSync(join(disk, 'database'), join(copy, 'database'), { recursive: true });
    t.diagnostic(`${await field.assertNoneLost({ DATA_DIR: copy })} acknowledged writes`);
    assertOnlyOutages(field.refusals);
  },
);
