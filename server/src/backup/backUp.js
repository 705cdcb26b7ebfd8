import { appliedMigrations } from '../db/migrate.js';
import { fileKey } from '../features/media/names.js';
import { listInUse } from '../features/media/store.js';
import { FORMAT, writeArchive } from './archive.js';
import { listDataTables, listSequences } from './catalog.js';

const ROWS_A_RECORD = 2000;

/** Writes the database as of one instant, then the media. `missing` names the files that it lists and the store lacks. */
export async function backUp({ db, files }, path) {
  const { rows, keys } = await writeArchive(path, async (write) => ({
    rows: await db.transaction((tx) => writeDatabase(tx, write)),
    keys: await writeMedia(files, write),
  }));
  return { rows, files: keys.size, missing: await findMissing({ db, files }, keys) };
}

async function writeDatabase(tx, write) {
  await tx.script(`set transaction isolation level repeatable read, read only;
    set local datestyle = iso; set local intervalstyle = postgres; set local extra_float_digits = 3`);
  const tables = await listDataTables(tx);
  if (tables.length === 0) throw new Error('There is nothing to back up. Check DATA_DIR or DATABASE_URL.');
  await write({ format: FORMAT, migrations: await appliedMigrations(tx), sequences: await listSequences(tx) });

  let count = 0;
  for (const { name, types } of tables) {
    const columns = Object.keys(types);
    // As text, every type survives exactly, and SQL's null stays apart from JSON's.
    const values = columns.map((column) => `${column}::text`);
    await tx.script(`declare unread no scroll cursor for select to_json(array[${values}]) as cells from only ${name}`);
    for (let batch; (batch = await tx.all(`fetch ${ROWS_A_RECORD} from unread`)).length > 0; count += batch.length) {
      await write({ table: name, columns, rows: batch.map((row) => row.cells) });
    }
    await tx.script('close unread');
  }
  return count;
}

async function writeMedia(files, write) {
  const keys = new Set();
  for await (const key of files.list()) {
    const content = await files.get(key);
    const wasJustDeleted = !content;
    if (wasJustDeleted) continue;
    for await (const piece of content) await write({ piece: piece.toString('base64') });
    await write({ file: key });
    keys.add(key);
  }
  return keys;
}

/** With PostgreSQL, a wrong DATA_DIR still finds every row, and only this shows that the photos were left behind. */
async function findMissing({ db, files }, written) {
  if (!(await listDataTables(db)).some(({ name }) => name === 'media')) return [];
  const missing = [];
  for (const { name } of await listInUse(db)) {
    const key = fileKey(name);
    if (!written.has(key) && (await files.size(key)) === null) missing.push(name);
  }
  return missing;
}
