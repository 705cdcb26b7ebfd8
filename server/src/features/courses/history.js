import { conflict } from '../../http/refusals.js';

const A_DAY = [
  ['newCourses', 5, 'share up to 5 new courses'],
  ['courses', 30, 'share or confirm figures at up to 30 courses'],
  ['changes', 200, 'share or confirm up to 200 changes'],
];
const TAKING_BACK = ['withdrew', 'removed'];

/** A 409 and not a 429, at which the outbox would wait, and hold up the golfer's scores until tomorrow. */
async function holdToLimits(tx, userId) {
  await tx.run('select pg_advisory_xact_lock(hashtext($1))', [`course changes ${userId}`]);
  const made = await tx.one(
    `select count(*) as changes, count(distinct course_id) as courses,
       count(*) filter (where (subject, action) = ('course', 'listed')) as new_courses
     from course_changes where user_id = $1 and created_at > now() - interval '1 day' and action <> all ($2)`,
    [userId, TAKING_BACK],
  );
  for (const [count, most, allowed] of A_DAY) {
    if (made[count] > most) throw conflict('sharing_limit', `You can ${allowed} in a day. Try again tomorrow.`);
  }
}

/** Adds a golfer's change to the history. The database's triggers then decide what everyone sees. */
export async function recordChange(tx, { userId, courseId, subject, subjectId, action, figures = {}, agreed = {} }) {
  await tx.run(
    `insert into course_changes (user_id, course_id, subject, subject_id, action, figures, agreed, source)
     values ($1, $2, $3, $4, $5, $6, $7, 'golfer')`,
    [userId, courseId, subject, subjectId, action, JSON.stringify(figures), JSON.stringify(agreed)],
  );
  if (!TAKING_BACK.includes(action)) await holdToLimits(tx, userId);
}
