import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from './run.js';

export const PROGRAM = join(ROOT, 'bin/golf-community.js');

// Blank, so that nothing set in the caller's shell points a test at a real club's data.
const OWN_SETTINGS = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: 'memory', DATABASE_URL: '', RATE_LIMITS: 'off' };
const NO_S3 = { S3_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
const NO_MAIL_OR_PROVIDERS = { SMTP_URL: '', MAIL_FROM: '', OPENID_PROVIDERS: '' };

export const environmentWith = (settings) => ({
  ...process.env,
  ...OWN_SETTINGS,
  ...NO_S3,
  ...NO_MAIL_OR_PROVIDERS,
  ...settings,
});

/** Runs `golf-community serve` on a free loopback port. `log()` answers what it has logged, as `onLog` hears it. */
export async function startServerProcess(settings, { command = [process.execPath, PROGRAM], onLog } = {}) {
  const [program, ...args] = command;
  const server = spawn(program, [...args, 'serve'], {
    env: environmentWith(settings),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(server, 'close');
  const kill = () => server.kill('SIGKILL');
  process.once('exit', kill);
  server.once('close', () => process.off('exit', kill));

  let log = '';
  const url = await new Promise((resolve, reject) => {
    function hear(line) {
      const address = /^Golf Community is at (http\S+)/.exec(line);
      if (address) return resolve(address[1]);
      log += `${line}\n`;
      onLog?.(line);
    }
    for (const output of [server.stdout, server.stderr]) createInterface(output).on('line', hear);
    closed.then(() => reject(new Error(`The server did not start:\n${log}`)), reject);
  });

  async function stop(signal = 'SIGTERM') {
    server.kill(signal);
    await closed;
  }
  return { url, pid: server.pid, log: () => log, stop };
}
