// An account goes in two parts. One short transaction takes all that anyone could know it by, and leaves a nameless row
// for its rounds to point at. Those are then left a few at a time, and the row goes last, so it marks unfinished work.
import { inBatches, mapPaced, repeatPaced } from '../../longWork/pacing.js';
import { unsignNotices } from '../inbox/store.js';
import { sweepMedia } from '../media/sweep.js';
import { actOnRound } from '../rounds/saveRound.js';
import { leaveEverySeries } from '../series/series.js';

const ROUNDS_A_STEP = 3;
const MOST_ROUNDS_AWAITED = 100;
const RETRY_EVERY_MS = 10 * 60_000;

const ERASED_IN_STEPS = ['rounds', 'round_players', 'round_imports', 'courses'];
const OWN_ROUNDS =
  'select round_id as id from round_players where user_id = $1 union select id from rounds where owner_id = $1';

/** What deleting the golfer `$1` would do to the other tables and to their own row, read from the catalog to miss nothing. */
const listErasingStatements = (db) =>
  db.all(
    `(select format(case confdeltype when 'c' then 'delete from %1$s' else 'update %1$s set %2$I = null' end
         || ' where %2$I = $1', conrelid::regclass, attname) as sql
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid = 'users'::regclass and confdeltype in ('c', 'n') and conrelid::regclass::text <> all($1)
      order by pg_constraint.oid)
     union all
     select format('update users set %s where id = $1', string_agg(format('%I = default', attname), ', ' order by attnum))
     from pg_attribute where attrelid = 'users'::regclass and attnum > 0 and not attisdropped
       and attname not in ('id', 'deleted', 'suspended', 'shows_rounds')`,
    [ERASED_IN_STEPS],
  );

async function closeAccount(db, userId) {
  const statements = await listErasingStatements(db);
  await db.transaction(async (tx) => {
    await tx.run('update users set deleted = true, suspended = true, shows_rounds = false where id = $1', [userId]);
    await leaveEverySeries(tx, userId);
    await tx.run(
      `delete from tournaments t where organiser_id = $1 and series_id is null
         and not exists (select from tournament_entries where tournament_id = t.id and user_id <> $1)`,
      [userId],
    );
    await tx.run(
      `delete from passes where subject = 'round' and role = 'watch'
         and subject_id in (select id from rounds where owner_id = $1)`,
      [userId],
    );
    // Cards that they only marked are cached with their name.
    await tx.run(
      `update rounds set version = version where id = any(array(
         select round_id from round_players where user_id is distinct from $1
           and id = any(array(select distinct player_id from score_writes where author_id = $1))))`,
      [userId],
    );
    await unsignNotices(tx, userId);
    for (const { sql } of statements) await tx.run(sql, [userId]);
  });
}

/** Those that others can see come first, and of those the latest. */
const listRounds = (db, userId) =>
  db.all(
    `select id from (${OWN_ROUNDS}) own join rounds r using (id)
     order by tournament_id is null and owner_id = $1
       and not exists (select from round_players where round_id = r.id and user_id <> $1), started_at desc`,
    [userId],
  );

/** Leaving, rather than deleting, lets other golfers' games stand. Another process may have got to some first. */
async function leaveRounds(tx, userId, rounds) {
  const ids = rounds.map(({ id }) => id);
  await tx.run('select from rounds where id = any($1) order by id for no key update', [ids]);
  const unleft = await tx.all(
    `select id from rounds r where id = any($2)
       and $1 = any(array(select user_id from round_players where round_id = r.id) || owner_id)`,
    [userId, ids],
  );
  for (const { id } of unleft) await actOnRound(tx, id, { type: 'leave' }, userId, { recalculates: false });
}

/** A whole line at a time, since who wrote a score decides which earlier ones it replaces. */
const unsignSomeScores = (db, userId) =>
  db.run(
    `update score_writes set author_id = null
     where player_id = any(array(select player_id from score_writes where author_id = $1 limit 100))
       and author_id is not distinct from $1`,
    [userId],
  );

/** A request that was under way, or a move between flights, may have put them in a round since theirs were listed. */
async function forgetAccount(tx, userId) {
  await leaveRounds(tx, userId, await listRounds(tx, userId));
  await tx.run(
    `delete from courses c where owner_id = $1 and not exists (select from rounds where course_id = c.id)
       and not exists (select from tournaments where course_id = c.id)`,
    [userId],
  );
  await unsignNotices(tx, userId);
  await tx.run('delete from users where id = $1', [userId]);
}

/** Answers `deleteAccount(userId)`. An erasure that was cut short is taken up when the server starts, and now and then. */
export function accountDeleter(app) {
  const { db } = app;
  const closing = new AbortController();
  const erasures = new Map();

  async function eraseInSteps(userId, rounds) {
    const step = (work) => {
      closing.signal.throwIfAborted();
      return db.transaction(work);
    };
    await sweepMedia(app);
    await mapPaced(inBatches(rounds, ROUNDS_A_STEP), (some) => step((tx) => leaveRounds(tx, userId, some)));
    await repeatPaced(() => step((tx) => unsignSomeScores(tx, userId)));
    await step((tx) => forgetAccount(tx, userId));
  }

  const logFailure = (error) => closing.signal.aborted || app.log.error(error);

  /** Waits for a short history, and leaves a long one running. */
  async function erase(userId) {
    const rounds = await listRounds(db, userId);
    if (!erasures.has(userId)) {
      const erasing = eraseInSteps(userId, rounds).catch(logFailure);
      erasures.set(
        userId,
        erasing.finally(() => erasures.delete(userId)),
      );
    }
    if (rounds.length <= MOST_ROUNDS_AWAITED) await erasures.get(userId);
  }

  async function resume() {
    for (const { id } of await db.all('select id from users where deleted')) await erase(id);
  }

  const timer = setInterval(() => resume().catch(logFailure), RETRY_EVERY_MS).unref();
  app.addHook('onListen', async () => void resume().catch(logFailure));
  app.addHook('preClose', async () => {
    clearInterval(timer);
    closing.abort();
    await Promise.all(erasures.values());
  });

  return async function deleteAccount(userId) {
    await closeAccount(db, userId);
    await erase(userId);
  };
}
