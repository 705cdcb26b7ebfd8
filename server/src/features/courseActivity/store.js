import { holeFigures } from '@golf-community/rules/courses/holeFigures';
import { golferJson, notHidden } from '../accounts/store.js';
import { findSeenCourse } from '../courses/store.js';
import { listTopTips, TIPS_OF_COURSE } from '../tips/store.js';

// Enough for an average within about a tenth of a stroke, and the same work however busy the course is.
const LATEST_LINES = 300;
const MAX_FRIENDS = 20;
const MAX_PHOTOS = 20;

// Over whole eighteens, or over nines for a golfer who has none.
const ofWholeRounds = (aggregate) =>
  `coalesce(${aggregate}(gross) filter (where thru = 18), ${aggregate}(gross) filter (where thru = 9))`;
const RECORD = `count(*) as rounds, max(thru) filter (where thru in (9, 18) and gross is not null) as holes,
  ${ofWholeRounds('min')} as best, round(${ofWholeRounds('avg')}, 1) as average`;

const findOwnRecord = (db, userId, courseId) =>
  db.one(
    `select ${RECORD} from (
       select (result ->> 'thru')::int as thru, case when not result ? 'sharedPlay' then (result ->> 'gross')::int end as gross
       from round_players line join rounds r on r.id = line.round_id
       where line.user_id = $1 and line.finished and r.course_id = $2
       union all select holes, gross from past_scores where user_id = $1 and course_id = $2) totals
     where thru > 0 having count(*) > 0`,
    [userId, courseId],
  );

const listFriends = (db, userId, courseId) =>
  db.all(
    `select (select ${golferJson('u')} from users u where u.id = friend_id) as golfer, record.*
     from friends, lateral (
       select ${RECORD} from board_scores score join round_players line on line.id = player_id
       where course_id = $2 and score.user_id = friend_id and line.shown and thru > 0) record
     where user_id = $1 and rounds > 0 and ${notHidden('friend_id')}
     order by holes desc nulls last, best, friend_id limit ${MAX_FRIENDS}`,
    [userId, courseId],
  );

async function listHoleFigures(db, courseId) {
  const lines = await db.all(
    `select latest.user_id, latest.course_id, (select layout from rounds where id = round_id),
       result -> 'numbers' as numbers, result -> 'pars' as pars, result -> 'strokes' as strokes
     from (
       select played.* from (select distinct course_id from same_holes($1)) same, lateral (
         select score.user_id, course_id, started_at, round_id, result
         from board_scores score, lateral (select * from round_players where id = player_id and shown offset 0) line
         where course_id = same.course_id and thru > 0 order by started_at desc limit $2) played
       order by started_at desc limit $2) latest`,
    [courseId, LATEST_LINES],
  );
  if (lines.length === 0) return [];
  const numbersHere = {};
  for (const same of await db.all('select * from same_holes($1)', [courseId])) {
    (numbersHere[same.courseId] ??= [])[same.courseNumber] = same.number;
  }
  return holeFigures(lines, (line, number) => numbersHere[line.courseId]?.[number]);
}

const listPhotos = (db, viewerId, courseId) =>
  db.all(
    `select '/media/' || name as url, number, (select ${golferJson('u')} from users u where u.id = uploader_id) as author
     from (
       select media.*, number from (${TIPS_OF_COURSE}) t join media on tip_id = t.id
       union all select media.*, null from media where review_id = any (array(
         select id from reviews where course_id = $2 and has_photos and ${notHidden('user_id')}
         order by created_at desc limit $3))) photos
     where uploader_id is not null order by created_at desc, name limit $3`,
    [viewerId, courseId, MAX_PHOTOS],
  );

export async function findActivity(db, viewerId, courseId) {
  await findSeenCourse(db, courseId, viewerId);
  return {
    mine: (viewerId && (await findOwnRecord(db, viewerId, courseId))) ?? null,
    friends: viewerId ? await listFriends(db, viewerId, courseId) : [],
    holes: await listHoleFigures(db, courseId),
    tips: await listTopTips(db, viewerId, courseId),
    photos: await listPhotos(db, viewerId, courseId),
  };
}
