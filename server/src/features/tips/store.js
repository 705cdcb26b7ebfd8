import { randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { golferJson, notHidden } from '../accounts/store.js';
import { findCourseWithHole } from '../courses/guide.js';
import { findSeenCourse } from '../courses/store.js';
import { coursePhotoUrls, setCoursePhotos } from '../media/store.js';

const TOP_TIPS = 2;

// In every query here the viewer is $1. A tip on a nine shows in each pairing, under the number that its hole has there.
export const TIPS_OF_COURSE = `select t.id, same.number, author_id, text, helpful_count, created_at
  from same_holes($2) same,
    lateral (select * from hole_tips where course_id = same.course_id and number = same.course_number offset 0) t
  where ${notHidden('author_id')}`;

const COLUMNS = `t.id, t.number, author_id, text, helpful_count, t.created_at,
  (select ${golferJson('u')} from users u where u.id = author_id) as author,
  ${coursePhotoUrls('tip_id', 't.id')} as media_urls,
  exists (select from tip_votes where tip_id = t.id and user_id = $1) as found_helpful`;

const MOST_HELPFUL = 'helpful_count desc, created_at desc, id desc';

export async function listTips(db, viewerId, courseId, number, [votes = null, before = null, beforeId = null]) {
  await findSeenCourse(db, courseId, viewerId);
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(helpful_count, created_at, id) as page_key from (${TIPS_OF_COURSE}) t
     where number = $3 and ($4::int is null or (helpful_count, created_at, id) < ($4, $5::timestamptz, $6::uuid))
     order by ${MOST_HELPFUL} limit ${PAGE_SIZE + 1}`,
    [viewerId, courseId, number, votes, before, beforeId],
  );
  return pageOf(rows);
}

/** The first few of every hole, each with how many its hole has. */
export const listTopTips = (db, viewerId, courseId) =>
  db.all(
    `select ${COLUMNS}, tips_on_hole from (
       select *, count(*) over (partition by number) as tips_on_hole,
         row_number() over (partition by number order by ${MOST_HELPFUL}) as place
       from (${TIPS_OF_COURSE}) tips) t
     where place <= ${TOP_TIPS} order by number, place`,
    [viewerId, courseId],
  );

/** Sent again under the same id, it replaces what arrived the first time. */
export async function saveTip(tx, userId, courseId, number, { id = randomUUID(), text, mediaUrls }) {
  const { listed } = await findCourseWithHole(tx, courseId, userId, number);
  if (!listed) throw notAllowed('Only courses in the directory take tips.');

  // The lock keeps racing tips within the limit.
  await tx.run('select from users where id = $1 for no key update', [userId]);
  const isNew = !(await tx.run('select from hole_tips where id = $1', [id]));
  const isSaved = await tx.run(
    `insert into hole_tips as t (author_id, course_id, number, id, text) values ($1, $2, $3, $4, $5)
     on conflict (id) do update set text = $5 where (t.author_id, t.course_id, t.number) = ($1, $2, $3)`,
    [userId, courseId, number, id, text],
  );
  if (!isSaved) throw conflict('id_taken', 'That id belongs to another tip.');
  const { count } = await tx.one(`select count(*) from (${TIPS_OF_COURSE}) t where author_id = $1 and number = $3`, [
    userId,
    courseId,
    number,
  ]);
  if (isNew) holdTo(LIMITS.tipsOnAHole, count);
  await setCoursePhotos(tx, userId, 'tip_id', id, mediaUrls);
  return findTip(tx, userId, id);
}

const findTip = async (db, userId, tipId) =>
  found(
    await db.one(`select ${COLUMNS} from hole_tips t where id = $2 and ${notHidden('author_id')}`, [userId, tipId]),
    'tip',
  );

export async function deleteTip(db, userId, tipId) {
  const { authorId } = await findTip(db, userId, tipId);
  if (authorId !== userId) throw notAllowed('You can delete only your own tips.');
  await db.run('delete from hole_tips where id = $1', [tipId]);
}

export async function voteOnTip(db, userId, tipId, isHelpful) {
  const { authorId } = await findTip(db, userId, tipId);
  if (authorId === userId) throw notAllowed('You cannot vote on your own tip.');
  await db.run(
    isHelpful
      ? `insert into tip_votes (user_id, tip_id) select $1, id from hole_tips where id = $2 for key share
         on conflict do nothing`
      : 'delete from tip_votes where user_id = $1 and tip_id = $2',
    [userId, tipId],
  );
  return findTip(db, userId, tipId);
}
