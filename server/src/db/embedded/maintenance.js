import { mapPaced } from '../../longWork/pacing.js';

const EVERY_MS = 5000;

const UNTIDY_TABLES = `
  select relid::regclass::text as name
  from pg_stat_all_tables join pg_class on pg_class.oid = relid
  where relkind = 'r' and (
    n_dead_tup > 200 + reltuples / 10
    or (schemaname = 'public' and n_mod_since_analyze > 200 + reltuples / 10)
    or age(relfrozenxid) > 200000000)`;

const NEEDS_CHECKPOINT = `select pg_current_wal_insert_lsn() - redo_lsn > 16 * 1024 * 1024 as due from pg_control_checkpoint()`;

/** The work of PostgreSQL's autovacuum and checkpointer, which the embedded engine lacks. Requests run in between. */
export async function tidy(db) {
  const chores = (await db.all(UNTIDY_TABLES)).flatMap(({ name }) => [`vacuum ${name}`, `analyze ${name}`]);
  await mapPaced(chores, (chore) => db.script(chore));
  if ((await db.one(NEEDS_CHECKPOINT)).due) await db.script('checkpoint');
}

/** Answers a function that stops the schedule after a last round, so that a short command leaves things tidy too. */
export function keepTidy(db) {
  let round = null;
  const startRound = () =>
    (round ??= tidy(db)
      .catch((error) => console.error(`The database could not be tidied: ${(error.cause ?? error).message}`))
      .finally(() => (round = null)));

  const timer = setInterval(startRound, EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return startRound();
  };
}
