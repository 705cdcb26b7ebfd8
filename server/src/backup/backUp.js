import { appliedMigrations } from '../db/migrate.js';
import { FORMAT, writeArchive } from './archive.js';
import { listDataTables, listSequences } from './catalog.js';

const ROWS_A_RECORD = 2000;

/** Writes the database as of one instant, then the media. Files are stored before their rows, so none is missed. */
export function backUp({ db, files }, path) {
  return writeArchive(path, async (write) => ({
    rows: await db.transaction((tx) => writeDatabase(tx, write)),
    files: await writeMedia(files, write),
  }));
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
  let count = 0;
  for await (const key of files.list()) {
    const content = await files.get(key);
    const wasJustDeleted = !content;
    if (wasJustDeleted) continue;
    for await (const piece of content) await write({ piece: piece.toString('base64') });
    await write({ file: key });
    count++;
  }
  return count;
}
