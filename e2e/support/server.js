import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { apiAt } from './api.js';

const COMMAND = fileURLToPath(new URL('../../bin/golf-community.js', import.meta.url));

async function launch(env) {
  const child = spawn(process.execPath, [COMMAND, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const kill = () => child.kill();
  process.once('exit', kill);

  const origin = await new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`The server stopped with code ${code} before it was ready.`)));
    createInterface(child.stdout).on('line', (line) => {
      const [, address] = /^Golf Community is at (http:\/\/[\d.:]+)/.exec(line) ?? [];
      if (address) resolve(address);
      else console.error(line);
    });
  });

  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
  }
  return { origin, stop };
}

/** The real server on a free loopback port, with an empty database of its own. */
export async function startServer(settings = {}) {
  const scratch = await mkdtemp(join(tmpdir(), 'golf-'));
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: '',
    DATA_DIR: scratch,
    RATE_LIMITS: 'off',
    ...settings,
  };
  let running = await launch(env);
  const { origin } = running;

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
    run: async (...args) => (await promisify(execFile)(process.execPath, [COMMAND, ...args], { env })).stdout,
    async close() {
      await stop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
