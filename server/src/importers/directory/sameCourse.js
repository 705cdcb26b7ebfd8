import { COMMON_WORDS } from '@golf-community/rules/courses/courseNames';
import { metresBetween } from '@golf-community/rules/geometry/projection';

// Sources pin one course at its clubhouse or its middle. A different wording may be a neighbour, so must be nearer.
const REACH_METRES = { sameId: 5000, sameName: 2000, sameWords: 600 };

const wordsOf = (name) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const plainName = (name) => wordsOf(name).join(' ');

/** The words that tell a course apart, in order: "Lakes/Oaks" and "Oaks/Lakes" are different rounds. */
export const tellingWords = (name) =>
  wordsOf(name)
    .filter((word) => !COMMON_WORDS.includes(word))
    .join(' ') || plainName(name);

/** Many files give "Wentworth Club" and "West" a column each, and "West" alone would name nothing. */
export function fullCourseName(club, course) {
  if (!club || !course) return course ?? club;
  if (` ${tellingWords(course)} `.includes(` ${tellingWords(club)} `)) return course;
  return /^18[\s-]*holes?( course)?$/i.test(course) ? club : `${club} – ${course}`;
}

const differ = (a, b) => a != null && b != null && a !== b;

/** A club's several courses may share a name, a place and an outline, but their pars differ or one list names each. */
export function areSiblings(a, b) {
  const namedApart = a.osmId && a.osmId === b.osmId && !a.id === !b.id && tellingWords(a.name) !== tellingWords(b.name);
  return namedApart || differ(a.par, b.par) || a.pars.some((par, at) => differ(par, b.pars[at]));
}

/** Whether two listings with the same telling words or OpenStreetMap id are of one course. */
export function isSameCourse(a, b) {
  const metres = metresBetween(a, b);
  if (!(metres <= REACH_METRES.sameId)) return false;
  const sameName = plainName(a.name) === plainName(b.name);
  if (a.osmId && a.osmId === b.osmId) return true;
  if (differ(a.osmId, b.osmId) && !sameName) return false;
  return metres <= (sameName ? REACH_METRES.sameName : REACH_METRES.sameWords);
}
