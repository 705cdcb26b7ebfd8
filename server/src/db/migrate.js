import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export function migrate(dbClient) {
  return runner({
    dbClient,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log() {},
  });
}
