import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDER = new URL('functions/', import.meta.url);
// Something that it needs is not there yet (a function, a view, a type), or something that needs it still is.
const OUT_OF_TURN = ['42883', '42P01', '42704', '2BP01'];

/** A `.js` file's default export is SQL that it makes from the rules. */
async function readScript(name) {
  const url = new URL(name, FOLDER);
  return { name, sql: name.endsWith('.js') ? (await import(url)).default : readFileSync(url, 'utf8') };
}

export function readFunctions() {
  const files = readdirSync(fileURLToPath(FOLDER), { recursive: true }).filter((file) => /\.(sql|js)$/.test(file));
  const names = files.map((file) => file.replaceAll(sep, '/'));
  return Promise.all(names.sort().map(readScript));
}

export const namesDefinedIn = (files) =>
  files.flatMap(({ sql }) => sql.match(/(?<=^create (or replace )?(function|view) )\w+/gm) ?? []);

const failure = ({ name, cause }) =>
  Object.assign(new Error(`Database functions, ${name}: ${cause.message}`, { cause }), { code: cause.code });

/** Runs each script once the others allow it. Answers those that they never do, each with its `cause`. */
async function runInAnyOrder(tx, scripts) {
  const waiting = [];
  for (const script of scripts) {
    await tx.script(`savepoint turn; ${script.sql}\n; release turn`).catch((cause) => {
      if (!OUT_OF_TURN.includes(cause.code)) throw failure({ ...script, cause });
      waiting.push({ ...script, cause });
      return tx.script('rollback to turn; release turn');
    });
  }
  return waiting.length < scripts.length ? runInAnyOrder(tx, waiting) : waiting;
}

/** Drops what the folder last made, except what an index, a column or an editor's own view is built on. */
export async function removeFunctions(tx) {
  if (!(await tx.run(`select where to_regclass('installed_functions') is not null`))) return;
  const drops = await tx.all(
    `with installed as (delete from installed_functions returning names)
     select relname as name, format('drop view %I', relname) as sql
     from pg_class, installed where relname = any(names) and relkind = 'v' and pg_table_is_visible(oid)
     union all
     select proname, format('drop function %s %s', oid::regprocedure, case when prorettype = 'trigger'::regtype then 'cascade' end)
     from pg_proc, installed where proname = any(names) and pronamespace = current_schema::regnamespace`,
  );
  await runInAnyOrder(tx, drops);
}

/** Makes the database's functions, views and triggers those of `files`, unless they already are. */
export async function installFunctions(tx, files) {
  const hash = createHash('sha256').update(JSON.stringify(files)).digest('hex');
  if (await tx.run('select from installed_functions where hash = $1', [hash])) return;
  await removeFunctions(tx);
  const stuck = await runInAnyOrder(tx, files);
  if (stuck.length > 0) throw new Error(stuck.map((file) => failure(file).message).join('\n'));
  await tx.run('insert into installed_functions (names, hash) values ($1, $2)', [namesDefinedIn(files), hash]);
}
