import { pageOf, PAGE_SIZE } from '../../http/paging.js';
import { found, notAllowed } from '../../http/refusals.js';
import { golferJson } from '../accounts/store.js';
import { courseSeenBy } from '../courses/store.js';

// "Offset 0" keeps the check to this page's reviewers, where the planner would gather every round.
const COLUMNS = `r.id, r.course_id, r.user_id, r.stars, r.text, r.created_at, r.edited_at,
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

const findRatings = async (db, courseId, viewerId) =>
  found(
    await db.one(
      `select listed, avg_rating, review_count, star_counts from courses c where id = $1 and ${courseSeenBy('c', '$2')}`,
      [courseId, viewerId],
    ),
    'course',
  );

/** The figures count every review, while the list leaves out golfers who are hidden from the viewer. */
export async function listReviews(db, courseId, viewerId, { sort, cursor }) {
  const { listed, ...ratings } = await findRatings(db, courseId, viewerId);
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
  return { ...pageOf(rows), ...ratings, mine: mine ?? null };
}

export async function saveReview(db, userId, courseId, { stars, text }) {
  const { listed } = await findRatings(db, courseId, userId);
  if (!listed) throw notAllowed('Only courses in the directory take reviews.');
  return db.one(
    `insert into reviews as r (course_id, user_id, stars, text) values ($1, $2, $3, $4)
     on conflict (user_id, course_id) do update set stars = $3, text = $4,
       edited_at = case when (r.stars, r.text) = ($3, $4) then r.edited_at else now() end
     returning ${COLUMNS}`,
    [courseId, userId, stars, text],
  );
}

export async function deleteReview(db, userId, courseId) {
  await findRatings(db, courseId, userId);
  await db.run('delete from reviews where course_id = $1 and user_id = $2', [courseId, userId]);
}
