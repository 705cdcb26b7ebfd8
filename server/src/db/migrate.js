import { readdirSync, readFileSync } from 'node:fs';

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

const apply = async (tx, { name, sql, js }) =>
  js ? (await import(new URL(`${name}.js`, FOLDER))).default(tx) : tx.script(sql);

export const appliedMigrations = async (tx) =>
  (await tx.all('select name from migrations order by name')).map(({ name }) => name);

/** Applies those not yet applied, in the caller's transaction. Processes that start together take turns. */
export async function migrate(tx, migrations = readMigrations()) {
  await tx.script(`
    set local statement_timeout = 0;
    select pg_advisory_xact_lock(hashtext('golf-community migrations'));
    create table if not exists migrations (name text primary key, run_on timestamptz not null default now())`);

  const applied = await appliedMigrations(tx);
  for (const migration of migrations.filter(({ name }) => !applied.includes(name))) {
    const { name } = migration;
    await apply(tx, migration).catch((cause) =>
      Promise.reject(new Error(`Migration ${name}: ${cause.message}`, { cause })),
    );
    await tx.run('insert into migrations (name) values ($1)', [name]);
  }
}
