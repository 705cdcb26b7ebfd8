import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { environmentWith, PROGRAM, startServerProcess } from '../../scripts/support/serverProcess.js';
import { apiAt } from './api.js';

const launch = (env) => startServerProcess(env, { onLog: console.error });

/** The real server on a free loopback port, with an empty database of its own. */
export async function startServer(settings = {}) {
  const scratch = await mkdtemp(join(tmpdir(), 'golf-'));
  const env = environmentWith({ DATA_DIR: scratch, ...settings });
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
    run: async (...args) => (await promisify(execFile)(process.execPath, [PROGRAM, ...args], { env })).stdout,
    async close() {
      await stop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
