import { metresBetween } from '@golf-community/rules/geometry/projection';
import { tellingWords } from '../directory/sameCourse.js';
import { metresOutside } from './places.js';

const AT_THE_GATE_METRES = 500;
const SAME_GREEN_METRES = 30;

const wordsOf = (name) => tellingWords(name).split(' ');
const hasWordsOf = (name, other) => wordsOf(other).every((word) => wordsOf(name).includes(word));
const hasOutlineOf = (site, course) => site.outlines.some(({ where }) => course.osmIds.includes(where.split('/')[1]));

/**
 * How surely a listed course is at a site, lowest first, or undefined if it is not. Directories often pin a course at its
 * gate, so one just outside counts where the names agree or the site has none.
 */
export function claimOn(site, course) {
  if (hasOutlineOf(site, course)) return -1;
  const metres = metresOutside(site.ground, course);
  const isNamesake = site.name && (hasWordsOf(site.name, course.name) || hasWordsOf(course.name, site.name));
  if (metres > AT_THE_GATE_METRES) return undefined;
  if (isNamesake) return metres;
  return metres === 0 || !site.name ? AT_THE_GATE_METRES + metres : undefined;
}

/** The share of pars on which a routing differs from the closest of a course's cards, or NaN with too few to compare. */
function parsApart({ holes }, { tees }) {
  const known = holes.filter(({ par }) => par);
  const differing = ({ pars }) => known.filter(({ number, par }) => pars[number - 1] !== par).length;
  return known.length >= 7 && tees.length > 0 ? Math.min(...tees.map(differing)) / known.length : NaN;
}

function isDrawnAs({ holes }, { drawn }) {
  const isKept = ({ number, line }) =>
    drawn.some(
      (kept) => kept.number === number && metresBetween(kept.shapes.line.at(-1), line.at(-1)) <= SAME_GREEN_METRES,
    );
  return holes.filter(isKept).length > Math.min(holes.length, drawn.length) / 2;
}

const holeCountOf = ({ holes }) => (holes.at(-1).number > 9 ? 18 : 9);
const hasSize = (routing, course) => (course.holeCount ?? holeCountOf(routing)) === holeCountOf(routing);
const hasPars = (share) => (routing, course) => hasSize(routing, course) && parsApart(routing, course) <= share;
const mayBe = (routing, course) => course.drawn.length === 0 && !(parsApart(routing, course) > 1 / 3);

const mayBecomePairing = ({ holeCount, fromGolfer }) => holeCount !== 9 && !fromGolfer;

const EVIDENCE = [
  isDrawnAs,
  ({ name }, course, site) => name && hasWordsOf(course.name, name) && !(site.name && hasWordsOf(site.name, name)),
  hasPars(0),
  hasPars(1 / 9),
];

// Where a site has one routing, the outline speaks for it.
const EVIDENCE_WHEN_ALONE = [
  (routing, course, site) => mayBe(routing, course) && site.name && hasWordsOf(course.name, site.name),
  (routing, course, site) => mayBe(routing, course) && hasOutlineOf(site, course),
  (routing, course) => mayBe(routing, course) && hasSize(routing, course),
  mayBe,
];

/** Maps routings to courses, wherever some kind of evidence points from each to the other alone. */
function pairUp(site, routings, courses, evidence) {
  const matches = new Map();
  for (const fits of evidence) {
    const free = courses.filter((course) => ![...matches.values()].includes(course));
    const pairs = routings
      .filter((routing) => !matches.has(routing))
      .flatMap((routing) => free.filter((course) => fits(routing, course, site)).map((course) => [routing, course]));
    for (const [routing, course] of pairs) {
      if (pairs.filter((other) => other[0] === routing || other[1] === course).length === 1)
        matches.set(routing, course);
    }
  }
  return matches;
}

/** Nines that the club does not have yet go as one routing: the pairing that a listed course already is, or the first. */
function withNinesPaired(routings, courses) {
  const nines = routings.filter(({ isNine }) => isNine);
  if (nines.length === 0 || courses.some(({ isNine }) => isNine)) return routings;
  const pairings = nines.flatMap((front) =>
    nines
      .filter((back) => back !== front)
      .map((back) => ({
        nines,
        pair: [front, back],
        label: `${front.label} / ${back.label}`,
        holes: [...front.holes, ...back.holes.map((hole) => ({ ...hole, number: hole.number + 9 }))],
      })),
  );
  const listed = [isDrawnAs, hasPars(0), hasPars(1 / 9)]
    .map((fits) => pairings.find((pairing) => courses.some((course) => fits(pairing, course))))
    .find(Boolean);
  return [listed ?? pairings[0], ...routings.filter(({ isNine }) => !isNine)];
}

/**
 * Says which listed course each of a site's routings is, as `{ matches: [{ routing, course }], doubtful, clubEntry }`. A
 * match with no course is a new one, and a routing is `doubtful` while a listed course that it might be is left over. The
 * `clubEntry` is a course that has stood for the whole club until now.
 */
export function matchRoutings(site, listed) {
  const courses = listed.filter(({ isPairing }) => !isPairing || !site.routings.some(({ isNine }) => isNine));
  const routings = withNinesPaired(site.routings, courses);
  const isAlone = routings.length === 1;
  const candidates = isAlone && routings[0].nines ? courses.filter(mayBecomePairing) : courses;
  const paired = pairUp(site, routings, candidates, isAlone ? [...EVIDENCE, ...EVIDENCE_WHEN_ALONE] : EVIDENCE);

  const [only] = listed.length === 1 ? listed : [];
  const standsForClub =
    only &&
    !only.clubId &&
    !only.fromGolfer &&
    (only.isNew || !site.name || hasOutlineOf(site, only) || hasWordsOf(site.name, only.name));
  if (standsForClub && paired.size === 0 && only.tees.length + only.drawn.length === 0) paired.set(routings[0], only);

  const leftOver = courses.filter((course) => ![...paired.values()].includes(course));
  const doubtful = leftOver.length > 0 ? routings.filter((routing) => !paired.has(routing)) : [];
  const matches = routings
    .filter((routing) => !doubtful.includes(routing))
    .map((routing) => ({ routing, course: paired.get(routing) }));
  return { matches, doubtful, leftOver, clubEntry: standsForClub ? only : undefined };
}

/** The one of a site's routings that a course is, or undefined when nothing singles one out. */
export function routingOf(course, site) {
  const { routings } = site;
  return routings.length === 1 ? routings[0] : [...pairUp(site, routings, [course], EVIDENCE).keys()][0];
}
