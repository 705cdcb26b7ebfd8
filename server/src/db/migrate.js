import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('migrations/', import.meta.url);
const EXTENSION = /\.(sql|js)$/;

/** Each is SQL or, where it needs a library, a module whose default export takes the transaction. */
export const readMigrations = () =>
  readdirSync(FOLDER)
    .filter((file) => EXTENSION.test(file))
    .sort()
    .map((file) => ({ name: file.replace(EXTENSION, ''), file, source: readFileSync(new URL(file, FOLDER), 'utf8') }));

const apply = async (tx, { file, source }) =>
  file.endsWith('.js') ? (await import(new URL(file, FOLDER))).default(tx) : tx.script(source);

export const appliedMigrations = async (tx) =>
  (await tx.all('select name from migrations order by name')).map(({ name }) => name);

/** Applies those not yet applied, in the caller's transaction. Processes that start together take turns. */
export async function migrate(tx, migrations = readMigrations()) {
  await tx.script(`
    set local statement_timeout = 0;
    select pg_advisory_xact_lock(hashtext('golf-community migrations'));
    create table if not exists migrations (name text primary key, run_on timestamptz not null default now())`);

  const applied = await appliedMigrations(tx);
  for (const { name, ...change } of migrations.filter((migration) => !applied.includes(migration.name))) {
    await apply(tx, change).catch((cause) => Promise.reject(new Error(`Migration ${name}: ${cause.message}`, { cause })));
    await tx.run('insert into migrations (name) values ($1)', [name]);
  }
}
