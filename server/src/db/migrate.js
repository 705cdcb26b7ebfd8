import { readdirSync, readFileSync } from 'node:fs';
import { installFunctions, readFunctions, removeFunctions } from './functions.js';

const FOLDER = new URL('migrations/', import.meta.url);
const EXTENSION = /\.(sql|js)$/;

function readMigration(file) {
  const text = readFileSync(new URL(file, FOLDER), 'utf8');
  return { name: file.replace(EXTENSION, ''), ...(file.endsWith('.js') ? { js: text } : { sql: text }) };
}

/** Each is `sql` or, where it needs a library, a `js` module whose default export takes the transaction. */
export const readMigrations = () =>
  readdirSync(FOLDER)
    .filter((file) => EXTENSION.test(file))
    .sort()
    .map(readMigration);

export const appliedMigrations = async (tx) =>
  (await tx.all('select name from migrations order by name')).map(({ name }) => name);

/** Parts from a migration's `sql` its `backfill`, which changes rows with today's functions and triggers in place. */
export function withBackfillApart(migration) {
  const [sql, backfill] = migration.sql?.split(/^-- after functions\s*$/m) ?? [];
  return { ...migration, sql, backfill };
}

async function apply(tx, { name, sql, js }) {
  try {
    await (js ? (await import(new URL(`${name}.js`, FOLDER))).default(tx) : tx.script(sql));
  } catch (cause) {
    throw new Error(`Migration ${name}: ${cause.message}`, { cause });
  }
}

/**
 * Applies those not yet applied, less their backfills, and answers them. Each runs with the functions removed, so it
 * meets the same database whichever release it upgrades. Processes that start together take turns.
 */
export async function migrateTables(tx, migrations) {
  await tx.script(`
    set local statement_timeout = 0;
    select pg_advisory_xact_lock(hashtext('golf-community migrations'));
    create table if not exists migrations (name text primary key, run_on timestamptz not null default now())`);

  const applied = await appliedMigrations(tx);
  const due = migrations.filter(({ name }) => !applied.includes(name)).map(withBackfillApart);
  for (const migration of due) {
    await removeFunctions(tx);
    await apply(tx, migration);
    await tx.run('insert into migrations (name) values ($1)', [migration.name]);
  }
  return due;
}

/** Brings the tables and then the functions up to date, in the caller's transaction. */
export async function migrate(tx, { migrations = readMigrations(), functions } = {}) {
  const due = await migrateTables(tx, migrations);
  const belongsToNewerRelease = due.length === 0 && (await appliedMigrations(tx)).length > migrations.length;
  if (belongsToNewerRelease) return;

  await installFunctions(tx, functions ?? (await readFunctions()));
  for (const { name, backfill } of due) if (backfill) await apply(tx, { name, sql: backfill });
}
