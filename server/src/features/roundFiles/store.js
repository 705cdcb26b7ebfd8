import { totalOf } from '../../db/functions/common/limits.js';
import { conflict } from '../../http/refusals.js';
import { deletePastScores } from '../handicap/pastScores.js';

const IMPORTS_LISTED = 20;

/** How many of the rounds of the import `i` the golfer still has. */
const ROUNDS_HELD = `(select count(*) from import_entries e where e.import_id = i.id and (
  exists (select from round_players where round_id = e.id and user_id = i.user_id)
  or exists (select from past_scores where id = e.id)))`;

/** Asked before the first batch, so that a file with too many rounds adds none. */
export async function refuseWithoutRoom(db, userId, additions) {
  const adding = { rounds: additions.filter(({ round }) => round), pastScores: additions.filter(({ score }) => score) };
  for (const [limit, { length }] of Object.entries(adding)) {
    if (length > 0) await db.run(`select hold_to_limit($2, ${totalOf(limit, '$1')} + $3)`, [userId, limit, length]);
  }
}

export async function openImport(tx, { importId, userId, fileName }) {
  const isTheirs = await tx.run(
    `insert into round_imports (id, user_id, file_name, unfinished) values ($1, $2, $3, true)
     on conflict (id) do update set file_name = excluded.file_name, unfinished = true where round_imports.user_id = $2`,
    [importId, userId, fileName],
  );
  if (!isTheirs) throw conflict('id_taken', 'That id belongs to another import.');
}

export const markUnfinished = (db, { importId, userId }, unfinished) =>
  db.run('update round_imports set unfinished = $3 where id = $1 and user_id = $2', [importId, userId, unfinished]);

export const listUnfinished = (db) => db.all('select id as import_id, user_id from round_imports where unfinished');

/** Each entry is `{ id, importId, date, sourceId }`, for a round or a past score that has just been stored. */
export const addEntries = (tx, entries) =>
  tx.run(
    `with added as (
       insert into import_entries
       select given.*, (select version from rounds where id = given.id)
       from json_to_recordset($1) as given (id uuid, "importId" uuid, date date, "sourceId" text) returning *)
     insert into imported_rounds select id, date from added where round_version is not null`,
    [JSON.stringify(entries)],
  );

/** Where each of the golfer's imported rounds and scores came from, by its id. */
export async function readOrigins(db, userId) {
  const origins = await db.all(
    `select e.id, e.import_id, e.date, e.source_id,
       e.round_version is not distinct from (select version from rounds where id = e.id)
         and not exists (select from past_scores where id = e.id and date <> e.date) as untouched
     from round_imports i join import_entries e on e.import_id = i.id where i.user_id = $1`,
    [userId],
  );
  return new Map(origins.map((origin) => [origin.id, origin]));
}

export const findImport = (db, userId, importId) =>
  db.one(`select id, ${ROUNDS_HELD} as rounds from round_imports i where user_id = $1 and id = $2`, [userId, importId]);

export const listImports = (db, userId) =>
  db.all(
    `select id, file_name, created_at, rounds from round_imports i, lateral ${ROUNDS_HELD} held (rounds)
     where user_id = $1 and rounds > 0 order by created_at desc limit ${IMPORTS_LISTED}`,
    [userId],
  );

export const listEntryIds = async (db, importId) =>
  (await db.all('select id from import_entries where import_id = $1', [importId])).map(({ id }) => id);

/** Deletes these imported rounds and scores, but no round that another golfer has joined since. */
export async function deleteEntries(tx, userId, ids) {
  await tx.run(
    `delete from rounds r where id = any($2) and owner_id = $1
       and not exists (select from round_players where round_id = r.id and user_id <> $1)`,
    [userId, ids],
  );
  await deletePastScores(tx, userId, ids);
  await tx.run('delete from import_entries where id = any($1)', [ids]);
}

export const deleteImport = (tx, importId) => tx.run('delete from round_imports where id = $1', [importId]);
