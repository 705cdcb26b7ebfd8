import { buffer } from 'node:stream/consumers';

/** Copies every table and stored file, and answers a function that puts them back. */
export async function checkpoint({ db, files }) {
  const tables = await db.all(
    `select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const copies = tables.map(
    ({ name }) => `create table saved.${name} as table ${name};
      create trigger checkpoint after insert or update or delete on ${name} for each row execute function saved.note();`,
  );
  const refills = tables.map(
    ({ name, columns }) => `if '${name}'::regclass = any(changed) then
      delete from ${name}; insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name};
    end if;`,
  );
  // Refills only the tables that changed, and as a replica, so that no trigger or foreign key minds the order.
  await db.script(`create schema saved;
    create table saved.changed_tables (id regclass);
    create function saved.note() returns trigger language plpgsql
    as $$ begin insert into saved.changed_tables values (tg_relid); return null; end $$;
    ${copies.join('')}
    create procedure saved.restore() language plpgsql set session_replication_role = replica
    as $$ declare changed regclass[]; begin
      with noted as (delete from saved.changed_tables returning id) select array_agg(id) into changed from noted;
      ${refills.join('')}
    end $$`);
  const savedFiles = new Map();
  for await (const key of files.list()) savedFiles.set(key, await buffer(await files.get(key)));

  return async () => {
    await db.script('call saved.restore()');
    for (const [key, bytes] of savedFiles) if ((await files.size(key)) === null) await files.put(key, bytes);
  };
}
