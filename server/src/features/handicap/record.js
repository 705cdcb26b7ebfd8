import { byWhenPlayed, scoringRecord } from '@golf-community/rules/handicap/handicap';
import { withPastScores } from '@golf-community/rules/handicap/pastScores';
import { whsRecordOf } from '@golf-community/rules/handicap/whsEstimate';
import { readPastScores } from './pastScores.js';

/** Every line that the golfer has finished, oldest first, as the rules' `lineResult` with its round's facts. */
export async function readFinishedLines(db, userId) {
  const rows = await db.all(
    `select r.id as round_id, r.started_at as played_at, r.course_name, p.submitted, p.result_text as result
     from round_players p join rounds r on r.id = p.round_id where p.user_id = $1 and p.finished`,
    [userId],
  );
  const lines = rows.map(({ result, ...round }) => Object.assign(result, round));
  return lines.filter((line) => line.thru > 0 && !line.sharedPlay).sort(byWhenPlayed);
}

/** Finished lines and past scores together, as Progress reads them. */
export const readPlayedLines = async (db, userId) =>
  withPastScores(await readFinishedLines(db, userId), await readPastScores(db, userId, { withHoles: true }));

/** The rules' `scoringRecord` of every line that the golfer has submitted. */
export const readScoringRecord = async (db, userId) =>
  scoringRecord((await readFinishedLines(db, userId)).filter((line) => line.submitted));

/** The scoring record, with the `whs` estimate and the `lines` and `pastScores` that they come from. */
export async function readWholeRecord(db, userId) {
  const [lines, pastScores] = [await readFinishedLines(db, userId), await readPastScores(db, userId)];
  const record = scoringRecord(lines.filter((line) => line.submitted));
  return { ...record, whs: whsRecordOf(lines, pastScores, record), lines, pastScores };
}

/** The day of each round by its id: as its file gave it, or else at its course. */
export async function datesPlayed(db, roundIds) {
  const rows = await db.all(
    `select r.id, coalesce(i.date, (r.started_at at time zone coalesce(c.time_zone, 'UTC'))::date) as date
     from rounds r left join courses c on c.id = r.course_id left join imported_rounds i on i.round_id = r.id
     where r.id = any($1)`,
    [roundIds],
  );
  return new Map(rows.map(({ id, date }) => [id, date]));
}

/** For a round of which only the day is known, as its start may fall on another day at its course. */
export const keepDayPlayed = (tx, roundId, date) =>
  tx.run('insert into imported_rounds (round_id, date) values ($1, $2)', [roundId, date]);

export const lockRecord = (tx, userId) => tx.run('select from users where id = $1 for no key update', [userId]);

/** The record is locked before its cards are read, so of two submits at once the later sees both. */
export async function recalculateHandicap(tx, userId) {
  await lockRecord(tx, userId);
  const { index, rounds, whs } = await readWholeRecord(tx, userId);
  const countingIds = rounds.filter((round) => round.counts).map((round) => round.roundId);
  await tx.run('update users set handicap_index = $2, whs_index = $3 where id = $1', [userId, index, whs.index]);
  await tx.run('insert into handicap_records (user_id, index, round_ids) values ($1, $2, $3)', [
    userId,
    index,
    countingIds,
  ]);
  return { index, rounds };
}

/** After a change to a total or a nine, which leaves the app's index as it is. */
export async function refreshWhsEstimate(tx, userId) {
  await lockRecord(tx, userId);
  const { whs } = await readWholeRecord(tx, userId);
  await tx.run('update users set whs_index = $2 where id = $1', [userId, whs.index]);
}

/** Stores whichever is given. Entering a club index chooses it, unless another is chosen with it. */
export async function chooseIndex(tx, userId, { clubIndex, chosenIndex = clubIndex == null ? undefined : 'club' }) {
  if (clubIndex !== undefined) {
    await tx.run('update users set club_index = $2, club_index_at = $3 where id = $1', [
      userId,
      clubIndex,
      clubIndex === null ? null : new Date(),
    ]);
  }
  // A record that has not changed since 0.1.0 has no estimate stored.
  if (chosenIndex === 'whs') await refreshWhsEstimate(tx, userId);
  if (chosenIndex) await tx.run('update users set chosen_index = $2 where id = $1', [userId, chosenIndex]);
}

export const storedIndex = async (db, userId) =>
  (await db.one('select handicap_index from users where id = $1', [userId])).handicapIndex;

export const listHandicapRecords = (db, userId, limit) =>
  db.all(
    `select id::text, user_id, index, computed_at, round_ids from handicap_records
     where user_id = $1 order by handicap_records.id desc limit $2`,
    [userId, limit],
  );
