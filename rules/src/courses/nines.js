import { divideRounded, sum, toTenths } from '../common/arithmetic.js';
import { isSameTee } from './ownTees.js';
import { isRated, NINES, rankStrokeIndexes } from './tees.js';

// A club's course has `nineIds`: one for a nine, two for a pairing, and none for a course that stands alone.

export const nineIdsOf = ({ id, club }) => club?.courses.find((course) => course.id === id)?.nineIds ?? [];

/** A club's nines share one tee sheet, so a pairing with no tee times is booked through one that has them. */
export function courseToBook(course) {
  const others = nineIdsOf(course).length > 0 ? course.club.courses.filter(({ nineIds }) => nineIds.length > 0) : [];
  return [course, ...others].find(({ bookable }) => bookable);
}

export const courseOfNines = (club, nineIds) => club.courses.find((course) => course.nineIds.join() === nineIds.join());

/** Choosing the back nine as the front swaps the two. */
export const withFrontNine = ([front, back], nineId) => [nineId, back === nineId ? front : back].filter(Boolean);

/**
 * A nine's holes and rating from each tee that the club has over it, those of the nine's own card first. Pars that a
 * golfer gave have the time `parsSharedAt`, and displace none that were there before.
 */
const teesOver = (nineId, courses) =>
  courses
    .filter(({ nineIds }) => nineIds.includes(nineId))
    .flatMap(({ nineIds, teeSets }) => {
      const at = nineIds.indexOf(nineId);
      const [rating, slope] =
        nineIds.length === 1 ? ['courseRating', 'slope'] : [`${NINES[at]}Rating`, `${NINES[at]}Slope`];
      return teeSets
        .filter((tee) => tee.holes.length === 9 * nineIds.length)
        .map((tee) => ({
          tee,
          holes: tee.holes.slice(9 * at, 9 * at + 9),
          courseRating: tee[rating] ?? null,
          slope: tee[slope] ?? null,
        }));
    })
    .sort(({ tee: a }, { tee: b }) => a.holes.length - b.holes.length || (a.parsSharedAt ?? 0) - (b.parsSharedAt ?? 0));

/** Two rated nines add up, and eighteen holes rate the same either way round. */
function ratingOf([front, back]) {
  if (!back) return front;
  if (front.tee === back.tee && isRated(front.tee)) return front.tee;
  if (![front, back].every(isRated)) return { courseRating: null, slope: null };
  return {
    courseRating: (toTenths(front.courseRating) + toTenths(back.courseRating)) / 10,
    slope: divideRounded(front.slope + back.slope, 2),
  };
}

const asFrontAndBackRatings = ([front, back]) => ({
  frontRating: back ? front.courseRating : null,
  frontSlope: back ? front.slope : null,
  backRating: back?.courseRating ?? null,
  backSlope: back?.slope ?? null,
});

/** Each nine keeps its order of difficulty, with the odd stroke indexes on the front and the even on the back. */
function joinedTee(parts) {
  const ranks = parts.map(({ holes }) => rankStrokeIndexes(holes.map((hole) => hole.strokeIndex)));
  const holes = parts.flatMap((part, nine) =>
    part.holes.map((hole, at) => ({
      ...hole,
      number: 9 * nine + at + 1,
      strokeIndex: ranks.includes(null) ? null : parts.length * (ranks[nine][at] - 1) + nine + 1,
    })),
  );
  const { name, gender, lengthUnit } = parts[0].tee;
  const { courseRating, slope } = ratingOf(parts);
  const [par, madeFrom] = [sum(holes.map((hole) => hole.par)), parts.map(({ tee }) => tee)];
  return { name, gender, lengthUnit, courseRating, slope, ...asFrontAndBackRatings(parts), par, holes, madeFrom };
}

/** The tees that can be put together for these nines from the cards of the club's other `courses`. */
export function teesFromNines(nineIds, courses) {
  const choices = nineIds.map((nineId) => teesOver(nineId, courses));
  const kinds = choices[0].filter(({ tee }, at, all) => all.findIndex((other) => isSameTee(other.tee, tee)) === at);
  return kinds.flatMap((kind) => {
    const alike = choices.map((parts) => parts.filter(({ tee }) => isSameTee(tee, kind.tee)));
    if (alike.some((parts) => parts.length === 0)) return [];
    const partsOf = ({ tee }) => alike.map((parts) => parts.find((part) => part.tee === tee));
    const otherWayRound = alike[0].map(partsOf).find(([front, back]) => back && isRated(front.tee));
    return joinedTee(otherWayRound ?? alike.map(([first]) => first));
  });
}
