import { openInMemory, openOnDisk } from './embedded/open.js';
import { migrate } from './migrate.js';
import { createPool, databaseOn, prepared } from './pool.js';

// The phone gives up on a request after ten seconds.
const PATIENCE_MS = 10_000;
const SERVING_LIMITS = {
  connectionTimeoutMillis: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  // Timed on our side, for a database too far gone to keep the limit above.
  query_timeout: PATIENCE_MS + 2000,
  // Frees the locks of an API process that has itself gone silent.
  idle_in_transaction_session_timeout: 6 * PATIENCE_MS,
};

/**
 * Opens PostgreSQL, or the embedded engine when no `DATABASE_URL` is set, and brings its tables up to date unless given
 * another way to `prepare` it. `serving` is for the API: it must run the embedded engine itself, and limits statements.
 */
export function openDatabase({ DATABASE_URL, DATA_DIR }, given) {
  const options = { serving: false, prepare: (db) => db.transaction(migrate), ...given };
  if (DATABASE_URL) return openPostgres(DATABASE_URL, options);
  return DATA_DIR === 'memory' ? openInMemory(options) : openOnDisk(DATA_DIR, options);
}

const connect = (connectionString, limits) =>
  databaseOn(
    createPool({
      connectionString,
      application_name: 'golf-community',
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // As on the embedded engine. Compiling a query costs more than any of ours takes to run.
      options: '-c timezone=UTC -c jit=off',
      ...limits,
    }),
  );

/** Any other encoding starts well, and then refuses or garbles a golfer's name. */
async function checkFitness(db) {
  const { encoding, mayCreate } = await db.one(
    `select current_setting('server_encoding') as encoding,
       to_regclass('migrations') is not null or has_schema_privilege('public', 'create') as may_create`,
  );
  if (encoding !== 'UTF8') throw new Error(`The database at DATABASE_URL is in ${encoding}. Create it in UTF8.`);
  if (!mayCreate) throw new Error('The user in DATABASE_URL may not create tables. Make it the owner of the database.');
}

/** A migration may take as long as it needs, so the limits begin after it. */
async function openPostgres(connectionString, { serving, prepare }) {
  const unlimited = await prepared(connect(connectionString), (db) => checkFitness(db).then(() => prepare(db)));
  if (!serving) return unlimited;
  await unlimited.close();
  return connect(connectionString, SERVING_LIMITS);
}
