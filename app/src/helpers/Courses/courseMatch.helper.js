import { plain } from '@golf-community/rules/common/names';
import { OPTIONAL_IN_SEARCH } from '@golf-community/rules/courses/courseNames';
import { placeOf } from './courseText.helper';

const wordsOf = (text) =>
  plain(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@–]+/)
    .filter(Boolean);

/** The directory's search, for courses on the phone: each telling word starts a word, or several run together. */
export function matchingCourses(courses, { q = '', country }) {
  const typed = wordsOf(q);
  const telling = typed.filter((word) => !OPTIONAL_IN_SEARCH.some((common) => common.startsWith(word)));
  const wanted = telling.length ? telling : typed;
  return courses.filter((course) => {
    const words = wordsOf([course.name, placeOf(course), course.postcode].join(' '));
    const isThere = (word) => words.some((_, at) => words.slice(at).join('').startsWith(word));
    return (!country || course.country === country) && wanted.every(isThere);
  });
}
