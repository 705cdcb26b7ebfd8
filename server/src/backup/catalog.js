// Tables are found in PostgreSQL's catalog, so that one added by a later migration is carried with no change here.
// Every name comes back quoted for use in SQL.

export const listTables = (tx) =>
  tx.all(
    `select quote_ident(relname) as name,
       jsonb_object_agg(quote_ident(attname), format_type(atttypid, atttypmod)) as types
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and attnum > 0 and not attisdropped and attgenerated = ''
       and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
     group by relname order by relname`,
  );

// These say how a database was built, so the one restored into keeps its own.
const BUILD_RECORDS = ['migrations', 'installed_functions'];

export const listDataTables = async (tx) => (await listTables(tx)).filter(({ name }) => !BUILD_RECORDS.includes(name));

export const listSequences = (tx) =>
  tx.all(
    `select quote_ident(sequencename) as name, last_value::text
     from pg_sequences where schemaname = 'public' and last_value is not null`,
  );

export const listForeignKeys = (tx) =>
  tx.all(
    `select conrelid::regclass::text as "table", quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`,
  );
