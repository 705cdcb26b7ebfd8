import { randomUUID } from 'node:crypto';
import { MAX_TEE_SETS } from '@golf-community/rules/schemas/course';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { courseColumns, findCourse } from './store.js';
import { saveTeeSets } from './teeSets.js';

const MAX_OWN_COURSES = 500;

export const listOwnCourses = (db, userId) =>
  db.all(`select ${courseColumns('c')} from courses c where owner_id = $1 order by sort_name, id`, [userId]);

/** Sending the same id again changes nothing, even after an editor has published the course. */
export async function createOwnCourse(tx, userId, { id = randomUUID(), name, country, town, teeSets }) {
  const created = await tx.run(
    `insert into courses (id, name, country, town, owner_id, listed) values ($1, $2, $3, nullif($4, ''), $5, false)
     on conflict (id) do nothing`,
    [id, name, country, town, userId],
  );
  if (created) {
    const { count } = await tx.one('select count(*) from courses where owner_id = $1', [userId]);
    if (count > MAX_OWN_COURSES) throw conflict('too_many_courses', `You can add up to ${MAX_OWN_COURSES} courses.`);
    const saved = await saveTeeSets(
      tx,
      teeSets.map((tee, position) => ({ ...tee, courseId: id, position })),
    );
    if (saved < teeSets.length) throw conflict('id_taken', "One of those tees' ids is already in use.");
  }
  const course = await findCourse(tx, id, userId);
  if (!course?.own && !course?.listed) throw conflict('id_taken', "That course's id is already in use.");
  return course;
}

async function findOwnCourse(tx, userId, courseId) {
  const course = found(await findCourse(tx, courseId, userId), 'course');
  if (!course.own) throw notAllowed('That course is not yours to change.');
  return course;
}

export async function changeOwnCourse(tx, userId, courseId, changes) {
  const { name, country, town } = { ...(await findOwnCourse(tx, userId, courseId)), ...changes };
  await tx.run(`update courses set (name, country, town) = ($3, $4, nullif($5, '')) where id = $1 and owner_id = $2`, [
    courseId,
    userId,
    name,
    country,
    town,
  ]);
  return findOwnCourse(tx, userId, courseId);
}

/** Rounds and tournaments there keep its name and their own copies of its tees. */
export async function removeOwnCourse(tx, userId, courseId) {
  await findOwnCourse(tx, userId, courseId);
  await tx.run('delete from courses where id = $1 and owner_id = $2', [courseId, userId]);
}

/** On the golfer's own course the tee joins the card; on any other it is theirs alone. */
export async function saveOwnTee(tx, userId, courseId, tee) {
  const course = found(await findCourse(tx, courseId, userId), 'course');
  const keptAt = course.teeSets.findIndex(({ id }) => id === tee.id);
  if (keptAt < 0 && course.teeSets.filter(({ own }) => own).length >= MAX_TEE_SETS) {
    throw conflict('too_many_tees', `You can add up to ${MAX_TEE_SETS} tees to a course.`);
  }
  const position = keptAt < 0 ? course.teeSets.length : keptAt;
  const saved = await saveTeeSets(tx, [{ ...tee, courseId, position, ownerId: course.own ? null : userId }]);
  if (!saved) throw notAllowed('That tee is not yours to change. Save it as a tee of your own.');
  return findCourse(tx, courseId, userId);
}

/** Rounds keep their own copy of a tee, so none of them changes. */
export async function removeOwnTee(tx, userId, courseId, teeSetId) {
  const course = found(await findCourse(tx, courseId, userId), 'course');
  const tee = course.teeSets.find(({ id }) => id === teeSetId);
  if (!tee) return course;
  if (!tee.own) throw notAllowed('That tee is not yours to remove.');
  await tx.run('delete from tee_sets where id = $1', [teeSetId]);
  return findCourse(tx, courseId, userId);
}
