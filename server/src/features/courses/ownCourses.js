import { randomUUID } from 'node:crypto';
import { PLACE_NEEDED } from '@golf-community/rules/schemas/course';
import timeZoneAt from '@photostructure/tz-lookup';
import { conflict, invalid, notAllowed } from '../../http/refusals.js';
import { recordChange } from './history.js';
import { recordNewTee } from './sharedTees.js';
import { courseColumns, findCourse, lockCourse } from './store.js';
import { saveTeeSets } from './teeSets.js';
import { nearestTown, TOWNS_CREDIT } from './towns.js';

export const listOwnCourses = (db, userId) =>
  db.all(
    `select ${courseColumns('c')} from courses c where owner_id = $1 or shared_by = $1 and listed order by sort_name, id`,
    [userId],
  );

const recordCourseChange = (tx, userId, courseId, action, figures) =>
  recordChange(tx, { userId, courseId, subject: 'course', subjectId: courseId, action, figures });

function nameAndPlace({ name, town, country, lat, lng }) {
  if (lat == null) throw invalid(PLACE_NEEDED);
  return {
    name,
    town: town || nearestTown({ lat, lng, country })?.name,
    country,
    lat,
    lng,
    time_zone: timeZoneAt(lat, lng),
    credits: town ? [] : [TOWNS_CREDIT],
  };
}

/** Puts a golfer's own course in the directory, with its tees. */
async function share(tx, userId, course) {
  await tx.run('update courses set listed = true, owner_id = null, from_golfer = true, shared_by = $2 where id = $1', [
    course.id,
    userId,
  ]);
  await recordCourseChange(tx, userId, course.id, 'listed', nameAndPlace(course));
  for (const tee of course.teeSets) await recordNewTee(tx, { userId, courseId: course.id }, tee);
}

/** Sending the same id again changes nothing, even after the course has been published. */
export async function createOwnCourse(tx, userId, { id = randomUUID(), teeSets, shared, ...details }) {
  const created = await tx.run(
    `insert into courses (id, name, country, town, lat, lng, owner_id, listed)
     values ($1, $2, $3, nullif($4, ''), $5, $6, $7, false) on conflict (id) do nothing`,
    [id, details.name, details.country, details.town, details.lat, details.lng, userId],
  );
  if (created) {
    const saved = await saveTeeSets(
      tx,
      teeSets.map((tee, position) => ({ ...tee, courseId: id, position, source: 'golfer' })),
    );
    if (saved < teeSets.length) throw conflict('id_taken', "One of those tees' ids is already in use.");
    if (shared) await share(tx, userId, await findCourse(tx, id, userId));
  }
  const course = await findCourse(tx, id, userId);
  if (!course?.own && !course?.listed) throw conflict('id_taken', "That course's id is already in use.");
  return course;
}

async function lockOwnCourse(tx, userId, courseId) {
  const course = await lockCourse(tx, courseId, userId);
  if (!course.own) throw notAllowed('That course is not yours to change.');
  return course;
}

const hasTownFromPin = (course) => course.credits.includes(TOWNS_CREDIT) && course.town === nearestTown(course)?.name;

export async function changeOwnCourse(tx, userId, courseId, { shared, ...changes }) {
  const before = await lockOwnCourse(tx, userId, courseId);
  const course = { ...before, ...changes };
  // A town that nobody typed is worked out again, so that it follows a mended pin.
  if (course.listed && course.town === before.town && hasTownFromPin(before)) course.town = null;
  if (course.listed && shared === false) throw invalid('A shared course cannot be made private. Remove it instead.');
  if (course.listed) await recordCourseChange(tx, userId, courseId, 'gave', nameAndPlace(course));
  else if (shared) await share(tx, userId, course);
  else {
    await tx.run(
      `update courses set (name, country, town, lat, lng) = ($2, $3, nullif($4, ''), $5, $6) where id = $1`,
      [courseId, course.name, course.country, course.town, course.lat, course.lng],
    );
  }
  return findCourse(tx, courseId, userId);
}

/**
 * Rounds and tournaments there keep its name and their own copies of its tees. A shared course stays once deleting it
 * would take something from anyone else.
 */
export async function removeOwnCourse(tx, userId, courseId) {
  const course = await lockOwnCourse(tx, userId, courseId);
  if (course.listed) {
    const isUsed = await tx.run(
      `select from (
         select user_id from standing_changes where course_id = $1
         union all select user_id from reviews where course_id = $1
         union all select author_id from hole_tips where course_id = $1
         union all select user_id from hole_notes where course_id = $1
         union all select owner_id from rounds where course_id = $1
         union all select user_id from round_players join rounds on rounds.id = round_id
           where course_id = $1 and user_id is not null
         union all select user_id from past_scores where course_id = $1
         union all select organiser_id from tournaments where course_id = $1
         union all select id from users where home_course_id = $1
         union all select owner_id from tee_sets where course_id = $1 and owner_id is not null
         union all select null from tee_slots where course_id = $1
       ) uses where user_id is distinct from $2 limit 1`,
      [courseId, userId],
    );
    if (isUsed) throw conflict('course_in_use', 'Others use this course now. Report it, and the editor will look.');
    await recordCourseChange(tx, userId, courseId, 'removed', nameAndPlace(course));
  }
  await tx.run('delete from courses where id = $1', [courseId]);
}
