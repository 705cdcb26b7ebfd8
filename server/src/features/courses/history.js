import { holdTo, LIMITS } from '@golf-community/rules/common/limits';

const TAKING_BACK = ['withdrew', 'removed'];

async function holdToLimits(tx, userId) {
  await tx.run('select pg_advisory_xact_lock(hashtext($1))', [`course changes ${userId}`]);
  const made = await tx.one(
    `select count(*) as changes, count(distinct course_id) as courses,
       count(*) filter (where (subject, action) = ('course', 'listed')) as new_courses
     from course_changes where user_id = $1 and created_at > now() - interval '1 day' and action <> all ($2)`,
    [userId, TAKING_BACK],
  );
  holdTo(LIMITS.coursesSharedADay, made.newCourses);
  holdTo(LIMITS.coursesChangedADay, made.courses);
  holdTo(LIMITS.changesSharedADay, made.changes);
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
