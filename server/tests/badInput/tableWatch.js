// A wrong guess is meant to be counted.
const COUNTS_REFUSALS = ['guesses', 'password_resets', 'email_confirmations'];

/** Answers a function that names the tables changed since it was last called. What is rolled back leaves no trace. */
export async function watchTables(db) {
  const tables = await db.all(`select tablename from pg_tables where schemaname = 'public'`);
  const triggers = tables.map(
    ({ tablename }) =>
      `create trigger watch after insert or update or delete on ${tablename} for each row execute function watch.note();`,
  );
  await db.script(`create schema watch;
    create table watch.changes (name text);
    create function watch.note() returns trigger language plpgsql as $$ begin
      insert into watch.changes select tg_table_name where old::text is distinct from new::text;
      return null;
    end $$;
    ${triggers.join('')}`);

  return async function changedTables() {
    const names = [...new Set((await db.all('delete from watch.changes returning name')).map(({ name }) => name))];
    return { any: names.length > 0, data: names.filter((name) => !COUNTS_REFUSALS.includes(name)) };
  };
}
