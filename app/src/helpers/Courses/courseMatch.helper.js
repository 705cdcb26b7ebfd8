import { plain } from '@golf-community/rules/common/names';
import { placeOf } from './courseText.helper';

const COMMON_WORDS = ['the', 'and', 'at', 'of', 'gc', 'cc', 'golf', 'club', 'course', 'country', 'links'];

const wordsOf = (text) =>
  plain(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@–]+/)
    .filter(Boolean);

/** The directory's search, for courses on the phone: each telling word starts a word, or several run together. */
export function matchingCourses(courses, { q = '', country }) {
  const typed = wordsOf(q);
  const telling = typed.filter((word) => !COMMON_WORDS.some((common) => common.startsWith(word)));
  const wanted = telling.length ? telling : typed;
  return courses.filter((course) => {
    const words = wordsOf([course.name, placeOf(course), course.postcode].join(' '));
    const isThere = (word) => words.some((_, at) => words.slice(at).join('').startsWith(word));
    return (!country || course.country === country) && wanted.every(isThere);
  });
}
