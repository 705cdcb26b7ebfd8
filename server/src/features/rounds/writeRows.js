// The statements that write a round's rows. store.js reads them.
import { chosenAllowance } from '@golf-community/rules/round/roundSetup';
import { listOfAnyLength } from '../../db/batched.js';
import { ownerOfSession } from '../accounts/sessions.js';

/** False when a round already has this id. */
export async function insertRound(tx, round) {
  const inserted = await tx.run(
    `insert into rounds (id, owner_id, course_id, course_name, tee_set_id, mode, game, allowance, layout, start_hole,
       started_at, visibility, tournament_id, play, options, side_games)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16) on conflict (id) do nothing`,
    [
      round.id,
      round.ownerId,
      round.courseId,
      round.courseName,
      round.teeSetId,
      round.mode,
      round.game,
      chosenAllowance(round),
      round.layout,
      round.startHole,
      round.startedAt,
      round.visibility,
      round.tournamentId,
      round.play,
      JSON.stringify(round.options),
      JSON.stringify(round.sideGames),
    ],
  );
  return inserted === 1;
}

/** Also moves both of the round's versions, and answers the new `setupVersion`. */
export async function updateRound(tx, round) {
  const { id, ownerId, visibility, teeSetId, game, startedAt, startHole } = round;
  const lists = [round.options, round.sideGames, round.payments].map((list) => JSON.stringify(list));
  const games = [round.play, round.stake, round.currency, ...lists];
  const { setupVersion } = await tx.one(
    `update rounds set owner_id = $2, visibility = $3, tee_set_id = $4, game = $5, allowance = $6, started_at = $7,
       start_hole = $8, play = $9, stake = $10, currency = $11, options = $12, side_games = $13, payments = $14
     where id = $1 returning setup_version`,
    [id, ownerId, visibility, teeSetId, game, chosenAllowance(round), startedAt, startHole, ...games],
  );
  return setupVersion;
}

export const deleteRound = (tx, roundId) => tx.run('delete from rounds where id = $1', [roundId]);

/**
 * Writes lines, each with its `position` and `result`, noting `typistId` as the author of any new name. False when one
 * of their ids belongs to another round.
 */
export async function putLines(tx, roundId, lines, typistId = null) {
  const written = await tx.run(
    `insert into round_players (round_id, id, position, user_id, guest_name, entry_id, tee, index, declared_index, side,
       card, join_hole, retired, finished, submitted, result, shown, nine_counts, named_by, tee_named_by)
     select $1, *, case when "guestName" is not null then $3::uuid end,
       case when exists (select from round_players where round_id = $1) then $3::uuid end
     from jsonb_to_recordset($2) as given (id uuid, position int, "userId" uuid, "guestName" text,
       "entryId" uuid, tee jsonb, index numeric, "declaredIndex" numeric, side text, card int, "joinHole" int,
       retired boolean, finished boolean, submitted boolean, result jsonb, shown boolean, "nineCounts" boolean)
     on conflict (id) do update set position = excluded.position, user_id = excluded.user_id,
       guest_name = excluded.guest_name, entry_id = excluded.entry_id, tee = excluded.tee, index = excluded.index,
       declared_index = excluded.declared_index, side = excluded.side, card = excluded.card, retired = excluded.retired,
       finished = excluded.finished, submitted = excluded.submitted, result = excluded.result, shown = excluded.shown,
       nine_counts = excluded.nine_counts,
       named_by = case when round_players.guest_name <> excluded.guest_name then $3 else round_players.named_by end,
       tee_named_by = case when round_players.tee -> 'name' <> excluded.tee -> 'name' then $3
                      else round_players.tee_named_by end
     where round_players.round_id = $1`,
    [roundId, JSON.stringify(lines), typistId],
  );
  return written === lines.length;
}

/** Moves each line of these rounds to the round of its `{ id, roundId }` in `places`, or deletes it if it has none. */
export async function placeLines(tx, roundIds, places) {
  const lineIds = places.map(({ id }) => id);
  await tx.run('delete from round_players where round_id = any($1) and id <> all($2)', [roundIds, lineIds]);
  await tx.run(
    `update round_players p set round_id = place.round_id from unnest($2::uuid[], $3::uuid[]) as place (id, round_id)
     where p.id = place.id and p.round_id = any($1) and p.round_id <> place.round_id`,
    [roundIds, lineIds, places.map(({ roundId }) => roundId)],
  );
}

/** Gives a merged line the scores, calls, markers and claims of the lines that it took in, and deletes those. */
export async function mergeLines(tx, round, { id, formerIds }) {
  await tx.run(
    `update score_writes set player_id = $1, replaces = given.replaces
     from jsonb_to_recordset($3) as given ("writeId" uuid, replaces uuid[])
     where player_id = any($2) and write_id = "writeId"
       and (player_id, score_writes.replaces) is distinct from ($1, given.replaces)`,
    [id, [id, ...formerIds], JSON.stringify(round.writes.filter((write) => write.playerId === id))],
  );
  await tx.run(
    `update call_writes set call = given.call from jsonb_to_recordset($2) as given ("writeId" uuid, call jsonb)
     where round_id = $1 and write_id = "writeId" and call_writes.call <> given.call`,
    [round.id, JSON.stringify(round.calls)],
  );
  for (const table of ['marker_lines', 'claims']) {
    await tx.run(`update ${table} set player_id = $1 where player_id = any($2)`, [id, formerIds]);
  }
  await tx.run('delete from round_players where round_id = $1 and id = any($2)', [round.id, formerIds]);
  await tx.run('update round_players set former_ids = $2 where id = $1', [id, formerIds]);
}

/** Records, for the database's `has_score`, that nothing in a line's log so far gives it a score. */
export const markEmptied = (tx, lineId) =>
  tx.run(
    'update round_players set emptied_seq = (select max(seq) from score_writes where player_id = $1) where id = $1',
    [lineId],
  );

/**
 * For each `{ roundId, setupVersion, writes, presumedHash? }`, true once logged, or false if the set-up has moved on or
 * the session with that hash has ended. One statement and one commit, however many phones it serves. Rounds are locked
 * in order, so that two batches never deadlock.
 */
export async function appendScores(db, batch) {
  const forEachWrite = (field) => batch.flatMap((request) => request.writes.map(() => request[field]));
  const presumedHashes = batch.flatMap((request) => request.presumedHash ?? []);
  const { standing, ended } = await db.one(
    `with locked as (
       select setup_version from rounds where id = any(${listOfAnyLength('$1', 'uuid')}) order by id for no key update),
     ended as (select hash from unnest(${listOfAnyLength('$5', 'text')}) hash where ${ownerOfSession('hash')} is null),
     given as (
       select * from rows from (unnest(${listOfAnyLength('$1', 'uuid')}), unnest(${listOfAnyLength('$2', 'bigint')}),
         unnest(${listOfAnyLength('$4', 'text')}),
         json_to_recordset($3) as ("playerId" uuid, "writeId" uuid, number int, strokes int, "pickedUp" boolean,
           cleared boolean, putts int, fairway text, gir boolean, "girFollows" boolean, "fairwaySide" text,
           penalties int, replaces uuid[], "authorId" uuid, correction boolean, held boolean)
       ) as given ("roundId", "setupVersion", "presumedHash")
       where "setupVersion" = any(array(table locked)) and ("presumedHash" = any(array(table ended))) is not true),
     logged as (
       insert into score_writes (player_id, write_id, number, strokes, picked_up, cleared, putts, fairway, gir,
         gir_follows, fairway_side, penalties, replaces, author_id, correction, held)
       select "playerId", "writeId", number, strokes, "pickedUp", cleared, putts, fairway, gir, "girFollows",
         "fairwaySide", penalties, replaces, "authorId", correction, held from given
       on conflict do nothing returning player_id),
     moved as (
       update rounds set version = nextval('round_versions')
       where id = any(array(select "roundId" from given where "playerId" = any(array(table logged)))))
     select to_json(array(table locked)) as standing, to_json(array(table ended)) as ended`,
    [
      forEachWrite('roundId'),
      forEachWrite('setupVersion'),
      JSON.stringify(batch.flatMap(({ writes }) => writes)),
      forEachWrite('presumedHash'),
      presumedHashes,
    ],
  );
  return batch.map((request) => standing.includes(request.setupVersion) && !ended.includes(request.presumedHash));
}

/** Moves the round's version but not that of its set-up, so that the hole's scores are still a routine save. */
export const appendCalls = (tx, roundId, calls) =>
  tx.run(
    `with logged as (
       insert into call_writes (round_id, write_id, game_id, number, call, cleared, replaces, author_id, correction, held)
       select $1, * from jsonb_to_recordset($2) as given ("writeId" uuid, "gameId" uuid, number int, call jsonb,
         cleared boolean, replaces uuid[], "authorId" uuid, correction boolean, held boolean))
     update rounds set version = nextval('round_versions') where id = $1`,
    [roundId, JSON.stringify(calls)],
  );

export const dropTagsOf = (tx, roundId, userId) =>
  tx.run('delete from round_tags where round_id = $1 and $2 in (user_id, tagger_id)', [roundId, userId]);

/** Moves each of a round's calls `{ writeId, playerId }` to the round that has that player's line now. */
export const moveCalls = (tx, roundId, calls) =>
  tx.run(
    `with moved as (
       update call_writes c set round_id = p.round_id
       from jsonb_to_recordset($2) as given ("writeId" uuid, "playerId" uuid) join round_players p on p.id = "playerId"
       where c.round_id = $1 and c.write_id = "writeId"
         and not exists (select from call_writes twin where twin.round_id = p.round_id and twin.write_id = "writeId")
       returning c.round_id)
     update rounds set version = nextval('round_versions') where id in (table moved)`,
    [roundId, JSON.stringify(calls)],
  );
