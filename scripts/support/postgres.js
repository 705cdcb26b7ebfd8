import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function programPath(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newestFirst = readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a);
  return newestFirst.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).find(existsSync) ?? name;
}

/** PostgreSQL will not run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A throwaway PostgreSQL on loopback, removed by `close()` or when this process ends. `crash()` stops it with no
 * checkpoint, and `start()` brings it back on the same port.
 */
export async function startPostgres({ durable = true } = {}) {
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'golf-postgres-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const [port, password] = [await freePort(), randomUUID()];

  const call = (name, ...args) =>
    execFileSync(programPath(name), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c fsync=${durable}`;
  const start = () => call('pg_ctl', 'start', '--wait', '--log', 'log', '-o', settings);
  const crash = () => call('pg_ctl', 'stop', '--mode', 'immediate');

  function close() {
    process.off('exit', close).off('SIGINT', interrupt).off('SIGTERM', interrupt);
    if (existsSync(join(folder, 'data/postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }
  const interrupt = () => process.exit(130);
  process.once('exit', close).once('SIGINT', interrupt).once('SIGTERM', interrupt);

  writeFileSync(join(folder, 'password'), password);
  call('initdb', '--username=golf', '--pwfile=password', '--auth=scram-sha-256', '--locale=C.UTF-8', '--no-sync');
  start();
  return { url: `postgres://golf:${password}@127.0.0.1:${port}/postgres`, start, crash, close };
}
