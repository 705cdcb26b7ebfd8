import { migrate, migrateTables, readMigrations } from '../db/migrate.js';
import { checkArchive, FORMAT, readArchive } from './archive.js';
import { listDataTables, listForeignKeys, listTables } from './catalog.js';

/**
 * Fills a database that has no tables: builds them as they were at the backup, loads it, then migrates to today's. It is
 * one transaction, so a failure leaves the database empty. `leftOut` names tables and columns that no migration makes.
 */
export function restore({ db, files }, path) {
  return db.transaction(async (tx) => {
    if ((await listTables(tx)).length > 0) {
      throw new Error(
        'This database is already in use, so nothing was restored. Choose a new DATA_DIR or an empty database.',
      );
    }
    // Media is outside the transaction, and may be written over the only good copy.
    await checkArchive(path);
    const records = readArchive(path);
    const { value: header } = await records.next();
    await migrateTables(tx, migrationsAt(header, path));

    const tables = await listDataTables(tx);
    const { erased, ...restored } = await withoutTriggers(tx, tables, () => load({ tx, files, tables }, records));
    for (const { name, lastValue } of header.sequences) {
      await tx.run('select setval(to_regclass($1), $2)', [name, lastValue]);
    }
    await migrate(tx);
    await eraseAgain(tx, erased);
    await tx.script(`analyze ${(await listTables(tx)).map(({ name }) => name)}`);
    return restored;
  });
}

function migrationsAt(header, path) {
  if (header?.format !== FORMAT) throw new Error(`${path} is not a backup that this release can read.`);
  const known = readMigrations().filter(({ name }) => header.migrations.includes(name));
  if (known.length < header.migrations.length) throw new Error(`${path} was made by a newer release. Upgrade first.`);
  return known;
}

/** Posts and avatars that went while the backup was being made took their files with them, so they stay gone. */
async function eraseAgain(tx, names) {
  await tx.run('delete from posts where id in (select post_id from media where name = any($1))', [names]);
  await tx.run('update users set avatar = null where avatar = any($1)', [names]);
  await tx.run(`update media set uploader_id = null, audience = 'private' where name = any($1)`, [names]);
}

/** The rows already hold what triggers derive. Only a superuser may switch foreign keys off, so they are made again. */
async function withoutTriggers(tx, tables, work) {
  const foreignKeys = await listForeignKeys(tx);
  const forEach = (items, statement) => tx.script(items.map(statement).join(';'));

  await forEach(foreignKeys, ({ table, name }) => `alter table ${table} drop constraint ${name}`);
  // Rows that a migration seeds are in the backup too.
  await forEach(tables, ({ name }) => `alter table ${name} disable trigger user; delete from ${name}`);
  const result = await work();
  await forEach(tables, ({ name }) => `alter table ${name} enable trigger user`);
  await forEach(
    foreignKeys,
    ({ table, name, definition }) => `alter table ${table} add constraint ${name} ${definition}`,
  );
  return result;
}

async function load({ tx, files, tables }, records) {
  const counts = { rows: 0, files: 0 };
  const leftOut = new Set();
  const pieces = [];
  let erased = [];

  async function insert({ table, columns, rows }) {
    const types = tables.find(({ name }) => name === table)?.types;
    if (!types) return leftOut.add(table);
    const kept = columns.filter((column) => Object.hasOwn(types, column));
    for (const column of columns) if (!kept.includes(column)) leftOut.add(`${table}.${column}`);

    const values = kept.map((column) => `(cells ->> ${columns.indexOf(column)})::${types[column]}`);
    counts.rows += await tx.run(
      `insert into ${table} (${kept}) overriding system value select ${values} from jsonb_array_elements($1) cells`,
      [JSON.stringify(rows)],
    );
  }

  for await (const record of records) {
    if (record.table) await insert(record);
    else if (record.piece) pieces.push(Buffer.from(record.piece, 'base64'));
    else if (record.erased) erased = record.erased;
    else {
      await files.put(record.file, Buffer.concat(pieces.splice(0)));
      counts.files++;
    }
  }
  return { ...counts, erased, leftOut: [...leftOut] };
}
