import { byWhenPlayed, scoringRecord } from '@golf-community/rules/handicap/handicap';

/** Every line that the golfer has finished, oldest first, as the rules' `lineResult` with its round's facts. */
export async function readFinishedLines(db, userId) {
  const rows = await db.all(
    `select r.id as round_id, r.started_at as played_at, r.course_name, p.submitted, p.result_text as result
     from round_players p join rounds r on r.id = p.round_id where p.user_id = $1 and p.finished`,
    [userId],
  );
  const lines = rows.map(({ result, ...round }) => Object.assign(result, round));
  return lines.filter((line) => line.thru > 0).sort(byWhenPlayed);
}

/** The rules' `scoringRecord` of every line that the golfer has submitted. */
export const readScoringRecord = async (db, userId) =>
  scoringRecord((await readFinishedLines(db, userId)).filter((line) => line.submitted));

export const lockRecord = (tx, userId) => tx.run('select from users where id = $1 for no key update', [userId]);

/** The record is locked before its cards are read, so of two submits at once the later sees both. */
export async function recalculateHandicap(tx, userId) {
  await lockRecord(tx, userId);
  const { index, rounds } = await readScoringRecord(tx, userId);
  const countingIds = rounds.filter((round) => round.counts).map((round) => round.roundId);
  await tx.run('update users set handicap_index = $2 where id = $1', [userId, index]);
  await tx.run('insert into handicap_records (user_id, index, round_ids) values ($1, $2, $3)', [
    userId,
    index,
    countingIds,
  ]);
  return { index, rounds };
}

export const storedIndex = async (db, userId) =>
  (await db.one('select handicap_index from users where id = $1', [userId])).handicapIndex;

export const listHandicapRecords = (db, userId, limit) =>
  db.all(
    `select id::text, user_id, index, computed_at, round_ids from handicap_records
     where user_id = $1 order by handicap_records.id desc limit $2`,
    [userId, limit],
  );
