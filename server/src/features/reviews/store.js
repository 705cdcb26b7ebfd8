import { REVIEW_ASPECTS } from '@golf-community/rules/schemas/course';
import { pageOf, PAGE_SIZE } from '../../http/paging.js';
import { notAllowed } from '../../http/refusals.js';
import { golferJson } from '../accounts/store.js';
import { findSeenCourse } from '../courses/store.js';
import { coursePhotoUrls, setCoursePhotos } from '../media/store.js';

const ASPECTS = Object.keys(REVIEW_ASPECTS);

// "Offset 0" keeps the check to this page's reviewers, where the planner would gather every round.
const COLUMNS = `r.id, r.course_id, r.user_id, r.stars, r.text, r.created_at, r.edited_at, ${ASPECTS},
  ${coursePhotoUrls('review_id', 'r.id')} as media_urls,
  (select ${golferJson('u')} from users u where u.id = r.user_id) as author,
  exists (
    select from round_players line join rounds on rounds.id = line.round_id
    where line.user_id = r.user_id and line.finished and (line.result ->> 'thru')::int > 0
      and rounds.course_id = r.course_id and rounds.visibility <> 'private' and line.shown is not false
      and (select shows_rounds from users where id = r.user_id)
    offset 0
  ) as played_here`;

/** Each order's sort key. All descend, so that one row comparison continues a page. */
const SORT_KEYS = {
  newest: ['r.created_at', 'r.id'],
  highest: ['r.stars', 'r.created_at', 'r.id'],
  lowest: ['-r.stars', 'r.created_at', 'r.id'],
};

export const REVIEW_ORDERS = Object.keys(SORT_KEYS);

const findAspects = (db, courseId) =>
  db.one(
    `select ${ASPECTS.map((aspect) => `round(avg(${aspect}), 1) as ${aspect}`)} from reviews
     where course_id = $1 and coalesce(${ASPECTS}) is not null`,
    [courseId],
  );

/** The figures count every review, while the list leaves out golfers who are hidden from the viewer. */
export async function listReviews(db, courseId, viewerId, { sort, cursor }) {
  const { listed, ...ratings } = await findSeenCourse(db, courseId, viewerId);
  const key = SORT_KEYS[sort];
  const before = cursor.length ? `and (${key}) < (${key.map((_, at) => `$${at + 3}`)})` : '';
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(${key}) as page_key from reviews r
     where course_id = $1 and user_id not in (select hidden_id from hidden_users where user_id = $2) ${before}
     order by ${key.map((column) => `${column} desc`)} limit ${PAGE_SIZE + 1}`,
    [courseId, viewerId, ...(cursor.length ? key.map((_, at) => cursor[at]) : [])],
  );
  const mine = await db.one(`select ${COLUMNS} from reviews r where course_id = $1 and user_id = $2`, [
    courseId,
    viewerId,
  ]);
  const aspects = await findAspects(db, courseId);
  return { ...pageOf(rows), ...ratings, aspects, takesReviews: listed, mine: mine ?? null };
}

/** Whatever `review` leaves out stays as it was. */
export async function saveReview(tx, userId, courseId, { mediaUrls, ...review }) {
  const { listed } = await findSeenCourse(tx, courseId, userId);
  if (!listed) throw notAllowed('Only courses in the directory take reviews.');
  const given = ['stars', 'text', ...ASPECTS].filter((column) => review[column] !== undefined);
  const rowOf = (table) => `row(${given.map((column) => `${table}.${column}`)})`;
  const { id } = await tx.one(
    `insert into reviews as r (course_id, user_id, ${given}) values ($1, $2, ${given.map((_, at) => `$${at + 3}`)})
     on conflict (user_id, course_id) do update set (${given}) = ${rowOf('excluded')},
       edited_at = case when ${rowOf('r')} is distinct from ${rowOf('excluded')} then now() else r.edited_at end
     returning id`,
    [courseId, userId, ...given.map((column) => review[column])],
  );
  if (mediaUrls) {
    await setCoursePhotos(tx, userId, 'review_id', id, mediaUrls);
    await tx.run('update reviews set has_photos = $2 where id = $1', [id, mediaUrls.length > 0]);
  }
  return tx.one(`select ${COLUMNS} from reviews r where id = $1`, [id]);
}

export async function deleteReview(db, userId, courseId) {
  await findSeenCourse(db, courseId, userId);
  await db.run('delete from reviews where course_id = $1 and user_id = $2', [courseId, userId]);
}
