import { scoringRecord } from '@golf-community/rules/handicap';

/** The rules' `scoringRecord` of every line that the golfer has submitted. */
export async function readScoringRecord(db, userId) {
  const rows = await db.all(
    `select r.id as round_id, r.started_at as played_at, r.course_name, p.result
     from round_players p join rounds r on r.id = p.round_id where p.user_id = $1 and p.submitted`,
    [userId],
  );
  return scoringRecord(rows.map(({ result, ...round }) => ({ ...round, ...result })));
}

/** The golfer's row is locked before their cards are read, so of two submits at once the later sees both. */
export async function recalculateHandicap(tx, userId) {
  await tx.run('select from users where id = $1 for no key update', [userId]);
  const { index, rounds } = await readScoringRecord(tx, userId);
  const countingIds = rounds.filter((round) => round.counts).map((round) => round.roundId);
  await tx.run('update users set handicap_index = $2 where id = $1', [userId, index]);
  await tx.run('insert into handicap_records (user_id, index, round_ids) values ($1, $2, $3)', [
    userId,
    index,
    countingIds,
  ]);
}

export const storedIndex = async (db, userId) =>
  (await db.one('select handicap_index from users where id = $1', [userId])).handicapIndex;

export const listHandicapRecords = (db, userId, limit) =>
  db.all(
    `select id::text, user_id, index, computed_at, round_ids from handicap_records
     where user_id = $1 order by handicap_records.id desc limit $2`,
    [userId, limit],
  );
