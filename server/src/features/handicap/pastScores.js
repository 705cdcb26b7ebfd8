import { randomUUID } from 'node:crypto';
import { fewestStrokes } from '@golf-community/rules/schemas/pastScore';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';

const COLUMNS = 'id, date, course_id, course_name, tee_name, holes, gross, par, course_rating, slope, for_handicap';

/** The golfer's other unrated scores over as many holes, under the same course name and tee. */
const IS_ALIKE = `other.user_id = s.user_id and other.id <> s.id and other.course_rating is null
  and (other.course_name, other.holes) = (s.course_name, s.holes)
  and (other.course_id, other.tee_name) is not distinct from (s.course_id, s.tee_name)`;

/** Oldest first. A score has a day and no time, so among cards it takes its place at noon. */
export const readPastScores = (db, userId, { withHoles = false } = {}) =>
  db.all(
    `select ${COLUMNS}, (date + time '12:00') at time zone 'UTC' as played_at,
       case when $2 then hole_scores end as hole_scores
     from past_scores where user_id = $1 order by date, seq`,
    [userId, withHoles],
  );

export async function listPastScores(db, userId, [beforeDate = 'infinity', beforeSeq = null]) {
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(date, seq) as page_key from past_scores
     where user_id = $1 and (date, seq) < ($2::date, $3::bigint) order by date desc, seq desc limit $4`,
    [userId, beforeDate, beforeSeq, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}

export const findPastScore = (db, userId, scoreId) =>
  db.one(
    `select ${COLUMNS}, hole_scores, (select count(*) from past_scores other where ${IS_ALIKE}) as alike
     from past_scores s where user_id = $1 and id = $2`,
    [userId, scoreId],
  );

/** Adds scores in the order given, skipping any whose id is taken. The caller refreshes the WHS estimate. */
export const addPastScores = (tx, userId, scores) =>
  tx.run(
    `insert into past_scores (user_id, ${COLUMNS}, hole_scores)
     select $1, id, date, "courseId", "courseName", "teeName", holes, gross, par, "courseRating", slope,
       coalesce("forHandicap", true), "holeScores"
     from json_to_recordset($2) as given (id uuid, date date, "courseId" uuid, "courseName" text, "teeName" text,
       holes int, gross int, par int, "courseRating" numeric, slope int, "forHandicap" boolean, "holeScores" json)
     on conflict (id) do nothing`,
    [userId, JSON.stringify(scores.map((score) => ({ ...score, id: score.id ?? randomUUID() })))],
  );

/** Gives the course and rating of `score`, which must not have been stored yet, to those alike whose totals fit it. */
export const rateAlike = (tx, { id, courseId, courseName, teeName, holes, par, courseRating, slope }) =>
  tx.run(
    `update past_scores other
     set (course_id, course_name, tee_name, par, course_rating, slope) = ($3, $4, $5, coalesce(other.par, $6), $7, $8)
     from past_scores s where s.id = $1 and s.holes = $2 and ${IS_ALIKE} and (other.gross < $9::numeric) is not true`,
    [id, holes, courseId, courseName, teeName, par, courseRating, slope, fewestStrokes({ holes, courseRating })],
  );

export function updatePastScore(tx, score) {
  const { id, date, courseId, courseName, teeName, holes, gross, par, courseRating, slope, forHandicap } = score;
  return tx.run(
    `update past_scores set (${COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, coalesce($11, for_handicap))
     where id = $1`,
    [id, date, courseId, courseName, teeName, holes, gross, par, courseRating, slope, forHandicap],
  );
}

export const deletePastScores = (tx, userId, scoreIds) =>
  tx.run('delete from past_scores where user_id = $1 and id = any($2)', [userId, scoreIds]);
