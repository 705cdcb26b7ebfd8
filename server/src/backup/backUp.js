import { appliedMigrations } from '../db/migrate.js';
import { fileKey, thumbnailKey } from '../features/media/names.js';
import { listInUse } from '../features/media/store.js';
import { FORMAT, writeArchive } from './archive.js';
import { listDataTables, listSequences } from './catalog.js';

const ROWS_A_RECORD = 2000;

/**
 * Writes the database as of one instant, then the media, then which of those media were `erased` meanwhile. `missing`
 * names the files that the database lists and the store lacks: with PostgreSQL, a wrong DATA_DIR still finds every
 * row, and only this shows that the photos were left behind.
 */
export function backUp({ db, files }, path) {
  return writeArchive(path, async (write) => {
    const atOneInstant = db.readAside ?? db.transaction;
    const [rows, listed] = await atOneInstant(async (tx) => [await writeDatabase(tx, write), await namesInUse(tx)]);
    const written = await writeMedia(files, listed, write);

    const standing = new Set(await namesInUse(db));
    const erased = listed.filter((name) => !standing.has(name));
    if (erased.length > 0) await write({ erased });
    const missing = listed.filter((name) => standing.has(name) && !written.has(fileKey(name)));
    return { rows, files: written.size, missing };
  });
}

async function namesInUse(db) {
  const hasMedia = (await listDataTables(db)).some(({ name }) => name === 'media');
  return hasMedia ? (await listInUse(db)).map(({ name }) => name) : [];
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

async function writeMedia(files, names, write) {
  const written = new Set();
  async function copy(key) {
    const content = !written.has(key) && (await files.get(key));
    if (!content) return;
    for await (const piece of content) await write({ piece: piece.toString('base64') });
    await write({ file: key });
    written.add(key);
  }

  for await (const key of files.list()) await copy(key);
  // A file is stored after its row, so the listing can pass it by.
  for (const key of names.flatMap((name) => [fileKey(name), thumbnailKey(name)])) await copy(key);
  return written;
}
