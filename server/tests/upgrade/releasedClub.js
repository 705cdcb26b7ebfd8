// Each release's folder holds what that release itself wrote for one sample club: a backup, its answers to every
// golfer, and one golfer's phone. They are never made again.
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { readArchive } from '../../src/backup/archive.js';
import { listDataTables } from '../../src/backup/catalog.js';
import { openDatabase } from '../../src/db/database.js';
import { readMigrations } from '../../src/db/migrate.js';
import { openFiles } from '../../src/storage/files.js';
import { scratchFolder } from '../support/scratchFolder.js';

const pathTo = (name) => fileURLToPath(new URL(name, import.meta.url));

export const RELEASES = readdirSync(pathTo('.')).filter((name) => /^\d/.test(name));

export const backupOf = (release) => pathTo(`${release}/club.backup`);

/** `migrations` has each one's SHA-256. `callers` has each one's `token`, `answers` by path, and `refused` paths. */
export const recordOf = (release) =>
  JSON.parse(brotliDecompressSync(readFileSync(pathTo(`${release}/answers.json.br`))));

/** The recorded sessions would otherwise run out a year after they were made. */
export const renewSessions = (db) => db.run(`update sessions set expires_at = now() + interval '1 day'`);

/** A DATA_DIR as the release left it. Today's `migrate` and `restore` take no part, since they are under test. */
export async function dataFolderOf(release) {
  const config = { DATA_DIR: scratchFolder() };
  const db = await openDatabase(config, { prepare() {} });
  await db.transaction((tx) => fill(tx, openFiles(config), readArchive(backupOf(release)))).finally(db.close);
  return config.DATA_DIR;
}

async function fill(tx, files, records) {
  const { migrations, sequences } = (await records.next()).value;
  await tx.script('create table migrations (name text primary key, run_on timestamptz not null default now())');
  for (const { name, sql } of readMigrations().filter(({ name }) => migrations.includes(name))) {
    await tx.script(sql);
    await tx.run('insert into migrations (name) values ($1)', [name]);
  }

  // Switches off triggers and foreign keys, so that the rows go in exactly as they were.
  await tx.script('set local session_replication_role = replica');
  const tables = await listDataTables(tx);
  for (const { name } of tables) await tx.run(`delete from ${name}`);

  const pieces = [];
  for await (const { table, columns, rows, piece, file } of records) {
    if (piece) pieces.push(Buffer.from(piece, 'base64'));
    else if (file) await files.put(file, Buffer.concat(pieces.splice(0)));
    else {
      const { types } = tables.find(({ name }) => name === table);
      const values = columns.map((column, at) => `(cells ->> ${at})::${types[column]}`);
      await tx.run(
        `insert into ${table} (${columns}) overriding system value select ${values} from jsonb_array_elements($1) cells`,
        [JSON.stringify(rows)],
      );
    }
  }
  for (const { name, lastValue } of sequences) await tx.run('select setval(to_regclass($1), $2)', [name, lastValue]);
  await renewSessions(tx);
}
