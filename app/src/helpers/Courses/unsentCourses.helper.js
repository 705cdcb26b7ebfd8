import { withoutOwnTee, withOwnTee } from '@golf-community/rules/courses/ownTees';
import { totalOf } from '@golf-community/rules/courses/scorecard';

const ownTee = (tee) => ({ ...tee, par: totalOf(tee.holes, 'par'), own: true });

/** A golfer's new course as the server will answer it. */
function ownCourse(course) {
  const teeSets = course.teeSets.map(ownTee);
  const [{ holes, par }] = teeSets;
  return { ...course, teeSets, holes: holes.length, par, own: true, listed: false, reviewCount: 0, credits: [] };
}

export const unsentCourses = (entries) =>
  entries.filter(({ type }) => type === 'addCourse').map(({ course }) => ownCourse(course));

export const withUnsentTees = (course, entries) =>
  entries
    .filter(({ courseId }) => courseId === course.id)
    .reduce((shown, { type, tee }) => {
      if (type === 'addTee') return { ...shown, teeSets: withOwnTee(shown.teeSets, ownTee(tee)) };
      if (type === 'removeTee') return { ...shown, teeSets: withoutOwnTee(shown.teeSets, tee.id) };
      return shown;
    }, course);

/** A page of the guide with the last note written for it on this phone, if one is unsent. */
export function withUnsentNote(page, courseId, entries) {
  const unsent = entries.findLast(
    (entry) => entry.type === 'noteHole' && entry.courseId === courseId && entry.number === page.number,
  );
  return unsent ? { ...page, note: unsent.text || null } : page;
}
