import { openInMemory, openOnDisk } from './embedded/open.js';
import { migrate } from './migrate.js';
import { createPool, databaseOn, prepared } from './pool.js';

const REQUEST_STATEMENT_MS = 30_000;

/**
 * Opens PostgreSQL, or the embedded engine when no `DATABASE_URL` is set, and brings its tables up to date unless given
 * another way to `prepare` it. `serving` is for the API: it must run the embedded engine itself, and limits statements.
 */
export function openDatabase({ DATABASE_URL, DATA_DIR }, given) {
  const options = { serving: false, prepare: (db) => db.transaction(migrate), ...given };
  if (DATABASE_URL) return openPostgres(DATABASE_URL, options);
  return DATA_DIR === 'memory' ? openInMemory(options) : openOnDisk(DATA_DIR, options);
}

function openPostgres(connectionString, { serving, prepare }) {
  const pool = createPool({
    connectionString,
    application_name: 'golf-community',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    statement_timeout: serving && REQUEST_STATEMENT_MS,
    // As on the embedded engine. Compiling a query costs more than any of ours takes to run.
    options: '-c timezone=UTC -c jit=off',
  });
  return prepared(databaseOn(pool), prepare);
}
