import { isDeepStrictEqual } from 'node:util';
import { sum } from '@golf-community/rules/common/arithmetic';
import { counted } from '@golf-community/rules/common/format';
import { listedScorecard } from '../directory/listedScorecard.js';
import { fullCourseName } from '../directory/sameCourse.js';
import { aimAtGreens, areasAround, gatherHoles } from './gatherHoles.js';
import { lengthOfPath } from './places.js';
import { findRoutings } from './routings.js';

/** A site with its `areas`, `routings` and `problems`. */
export function surveyed(site) {
  const areas = areasAround(site.holes, site.areasIn);
  return { ...site, areas, ...findRoutings(aimAtGreens(site.holes, areas)) };
}

function scorecardOf(holes) {
  const [pars, strokeIndexes] = [holes.map(({ par }) => par), holes.map(({ strokeIndex }) => strokeIndex)];
  return [9, 18].includes(holes.length) ? listedScorecard({ pars, strokeIndexes }) : {};
}

/** The map fills a blank, and corrects a scorecard that is still just as the map gave it. */
function mayReplace({ tees, drawn }, scorecard) {
  if (tees.length === 0) return true;
  if (tees.length > 1 || tees[0].isEdited) return false;
  const [{ pars, strokeIndexes }] = tees;
  const kept = pars.map((par, at) => ({ number: at + 1, par, strokeIndex: strokeIndexes?.[at] ?? null }));
  if (isDeepStrictEqual(kept, scorecard) || (strokeIndexes && !scorecard[0].strokeIndex)) return false;
  return (
    isDeepStrictEqual(kept, scorecardOf(drawn).holes) ||
    (!strokeIndexes && scorecard.every(({ par }, at) => par === pars[at]))
  );
}

function describeHole({ number, shapes: { line, green, ...groups } }) {
  const counts = Object.entries(groups).map(([kind, outlines]) => `${kind} ${outlines.length}`);
  return `Hole ${number}: ${Math.round(lengthOfPath(line))} metres, ${green ? 'green' : 'no green'}, ${counts.join(', ')}`;
}

function planGuide(routing, shapesOf, course = { tees: [], drawn: [] }) {
  const holes = routing.holes.map((hole) => {
    const { number, name, par, strokeIndex } = hole;
    return { number, name, par, strokeIndex, shapes: shapesOf.get(hole) };
  });
  const keptOf = (hole) => course.drawn.find(({ number }) => number === hole.number);
  const changed = holes.filter(
    (hole) => !isDeepStrictEqual(keptOf(hole), { ...hole, name: keptOf(hole)?.name ?? hole.name }),
  );
  const added = holes.filter((hole) => !keptOf(hole)).length;

  const { length } = holes;
  const isWhole = holes.at(-1).number === length && !routing.mayGoOn && length >= (course.holeCount ?? 0);
  const { holes: scorecard, problem } = isWhole ? scorecardOf(holes) : {};
  const figures = scorecard
    ? `par ${sum(scorecard.map(({ par }) => par))}${scorecard[0].strokeIndex ? ', stroke indexes' : ''}`
    : 'no card';
  return {
    label: routing.label,
    // Held as text, which is a third of the size, until the whole region is planned.
    changedHoles: JSON.stringify(changed),
    scorecard: scorecard && mayReplace(course, scorecard) ? scorecard : undefined,
    holeCount: length === 18 ? 18 : undefined,
    counts: { added, updated: changed.length - added, unchanged: length - changed.length },
    summary: `${counted(length, 'hole')}, ${figures}`,
    details: holes.map(describeHole),
    problem,
  };
}

/** What `saveSite` takes, from a surveyed site and what `matchRoutings` made of it and its `listed` courses. */
export function planSite(site, listed, { matches, clubEntry }) {
  const { shapesOf, used } = gatherHoles(
    site.routings.flatMap(({ holes }) => holes),
    site.areas,
  );
  const first = listed.find(({ clubId }) => clubId) ?? matches.find(({ course }) => course).course;
  const clubName = first.clubName ?? clubEntry?.name ?? site.name ?? first.name;
  const isClub = matches.length > 1 || Boolean(matches[0].routing.nines);

  const courses = matches.map(({ routing, course }) => {
    const { nines, pair, label, holes } = routing;
    const isRenamed = isClub && Boolean(course) && course === clubEntry;
    return {
      id: course?.id,
      name: course && !isRenamed ? course.name : fullCourseName(clubName, label),
      isRenamed,
      place: holes[0].line[0],
      ...(nines
        ? { nines: nines.map((nine) => planGuide(nine, shapesOf)), pair: pair.map((nine) => nines.indexOf(nine) + 1) }
        : { guide: planGuide(routing, shapesOf, course) }),
    };
  });
  return { club: isClub ? { name: clubName, courseId: first.id } : undefined, courses, used };
}
