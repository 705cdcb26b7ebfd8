import { isEdited, DETAILS, retidy } from './Directory.js';
import { whyNotACourse } from './notACourse.js';
import { areNamesakes, areTwins } from './sameCourse.js';

/** Whether all that the directory holds of a course came from its files. */
const isAsImported = (course) =>
  course.sources.length > 0 &&
  !course.isLookedAfter &&
  !course.hasOwnScorecard &&
  !DETAILS.some((field) => isEdited(course, field));

const isNoCourse = (course) => course.sources.every(({ facts }) => whyNotACourse(facts)) && isAsImported(course);

/** The directory's courses that may have to go: `strays` that are not golf courses, and `pairs` that look alike. */
export function findSuspects(directory) {
  const pairs = directory.pairsWhere((a, b) => !a.isHidden && !b.isHidden && (areTwins(a, b) || areNamesakes(a, b)));
  return { strays: directory.courses().filter(isNoCourse), pairs };
}

function fillBlanks(kept, duplicate) {
  for (const field of DETAILS) if (!isEdited(kept, field)) kept.details[field] ??= duplicate.details[field];
  kept.credits = [...new Set([...kept.credits, ...duplicate.credits])];
  if (!kept.hasOwnScorecard) kept.scorecard ??= duplicate.scorecard;
}

const parOf = ({ sources }) => sources.findLast(({ facts }) => facts.par)?.facts.par;

/** A club's long and short courses under one name would look like a mistake, so the shorter says what it is. */
function tellApart(pair, touch) {
  const [shorter, longer] = pair.toSorted((a, b) => a.details.holeCount - b.details.holeCount || parOf(a) - parOf(b));
  const isNine = shorter.details.holeCount < longer.details.holeCount;
  if (shorter.isLookedAfter || !(isNine || parOf(shorter) < parOf(longer))) return;
  touch(shorter);
  retidy(shorter, { distinction: isNine ? '9 holes' : `par ${parOf(shorter)}` });
}

/**
 * Answers the `merges` and `removals` that leave each course listed once, and nothing else. `used` holds the ids of
 * courses that golfers have anything on, and `touch(course)` is called before one is changed.
 */
export function sweep({ strays, pairs }, used, touch) {
  const removals = strays.filter(({ id }) => !used.has(id));
  const weightOf = (course) =>
    (isAsImported(course) ? 0 : 4) + (used.has(course.id) ? 2 : 0) + (course.scorecard ? 1 : 0);
  const mergedInto = new Map();
  const survivorOf = (course) => (mergedInto.has(course) ? survivorOf(mergedInto.get(course)) : course);

  for (const pair of pairs.filter((courses) => !courses.some((course) => strays.includes(course)))) {
    const [kept, duplicate] = pair.map(survivorOf).sort((a, b) => weightOf(b) - weightOf(a));
    if (kept === duplicate) continue;
    if (!areTwins(kept, duplicate)) {
      if (areNamesakes(kept, duplicate)) tellApart([kept, duplicate], touch);
    } else if (isAsImported(duplicate)) {
      touch(kept);
      fillBlanks(kept, duplicate);
      mergedInto.set(duplicate, kept);
    }
  }
  return { removals, merges: [...mergedInto].map(([duplicate, kept]) => ({ duplicate, kept })) };
}
