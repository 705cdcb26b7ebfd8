import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { openDatabase } from './database.js';

/**
 * DATA_DIR is relative by default, so a command run from the wrong folder would quietly work on a database of its own.
 * `ifAbsent` is `warn`, `refuse` or `create`.
 */
export function openForCommand(config, { ifAbsent = 'warn', ...options } = {}) {
  const { DATABASE_URL, DATA_DIR } = config;
  if (!DATABASE_URL && !existsSync(resolve(DATA_DIR, 'database'))) {
    const place = DATA_DIR === 'memory' ? 'memory' : resolve(DATA_DIR);
    if (ifAbsent === 'refuse') throw new Error(`There is no database in ${place}. Check DATA_DIR or DATABASE_URL.`);
    if (ifAbsent === 'warn')
      console.error(
        `Starting a new database in ${place}. If the club has one already, check DATA_DIR or DATABASE_URL.`,
      );
  }
  return openDatabase(config, options);
}
