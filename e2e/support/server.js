import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { environmentWith, PROGRAM, startServerProcess } from '../../scripts/support/serverProcess.js';
import { readConfig } from '../../server/src/config.js';
import { openDatabase } from '../../server/src/db/database.js';
import { createDatabase } from '../../server/tests/support/testDatabase.js';
import { apiAt } from './api.js';
import { takingTurns } from './takingTurns.js';

// Set by `npm run test:several`: a PostgreSQL server and a bucket, as the settings that reach them.
const SHARED_STORES = JSON.parse(process.env.TEST_SHARED_STORES ?? 'null');

const onLog = (line) => line.includes('npm run courses') || console.error(line);
const launchOne = (env, command) => startServerProcess(env, { command, onLog });

/** Each has its own empty memory for a disk, so that whatever they share must go through the stores. */
async function launchTwo(env) {
  const processes = await Promise.all([1, 2].map(() => launchOne({ ...env, PORT: '0', DATA_DIR: 'memory' })));
  return takingTurns(processes, env.PORT);
}

/** The real server on a free loopback port, with an empty database of its own. `command` starts it another way. */
export async function startServer(settings = {}, command) {
  const scratch = await mkdtemp(join(tmpdir(), 'golf-'));
  const database = SHARED_STORES && (await createDatabase(SHARED_STORES.DATABASE_URL));
  const env = environmentWith({ DATA_DIR: scratch, ...SHARED_STORES, DATABASE_URL: database?.url, ...settings });
  const run = async (...args) => (await promisify(execFile)(process.execPath, [PROGRAM, ...args], { env })).stdout;
  if (SHARED_STORES) await run('samples', 'add');

  const launch = SHARED_STORES && !command ? launchTwo : (env) => launchOne(env, command);
  let running = await launch(env);
  const origin = running.url;

  const stop = () => running.stop();
  async function restart() {
    await stop();
    running = await launch({ ...env, PORT: new URL(origin).port });
  }

  return {
    origin,
    ...apiAt(origin),
    stop,
    /** Also starts a stopped server again, at the same address and on the same data. */
    restart,
    /** Runs `golf-community` on this server's data, and resolves to what it printed. */
    run,
    /** Runs a statement in the database, as the editor would, and resolves to its rows. */
    async sql(text, values) {
      const db = await openDatabase(readConfig(env));
      return db.all(text, values).finally(db.close);
    },
    async close() {
      await stop();
      await database?.drop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
