import { sum } from '@golf-community/rules/common/arithmetic';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import { metresOutside } from './places.js';

const SAME_GREEN_METRES = 25;
const SAME_FAIRWAY_METRES = 80;
const LONGEST_WALK_METRES = 600;
// One way of walking on is believed only if every other is this much longer.
const CLEARLY_NEARER_METRES = 60;
const MOST_UNNAMED_COURSES = 5;
const MOST_UNTAGGED_HOLES = 4;
const MOST_NINES = 6;
const SHORT_HOLE_METRES = 200;

const lastNumber = (holes) => Math.max(...holes.map(({ number }) => number));
const areShort = (holes) => sum(holes.map(({ metres }) => metres)) < SHORT_HOLE_METRES * holes.length;
export const areNumberedOnce = (holes) => new Set(holes.map(({ number }) => number)).size === holes.length;

function groupsOf(holes, keyOf) {
  const groups = new Map(holes.map((hole) => [keyOf(hole), []]));
  for (const hole of holes) groups.get(keyOf(hole)).push(hole);
  return [...groups.values()];
}

const byCourseName = (holes) => groupsOf(holes, ({ courseName }) => courseName?.toLowerCase());
const sharedName = (holes) => (byCourseName(holes).length === 1 ? holes[0].courseName : null);

/** A hole may be drawn once from each tee. The longest line stands for it. */
function onePerHole(lines) {
  const holes = [];
  for (const drawn of lines.toSorted((a, b) => a.number - b.number || b.metres - a.metres)) {
    const longer = holes.find(
      ({ number, courseName, line }) =>
        number === drawn.number &&
        !(courseName && drawn.courseName && courseName !== drawn.courseName) &&
        metresBetween(line.at(-1), drawn.line.at(-1)) <= SAME_GREEN_METRES &&
        metresOutside([line], drawn.line[0]) <= SAME_FAIRWAY_METRES,
    );
    if (longer) for (const tag of ['courseName', 'name', 'par', 'strokeIndex']) longer[tag] ??= drawn[tag];
    else holes.push({ ...drawn });
  }
  return holes;
}

/** Every way for these holes each to follow one of the walks or to start another, with the metres from green to tee. */
function waysOn(walks, [hole, ...rest]) {
  if (!hole) return [{ walks: [], metres: 0 }];
  return [...walks, null].flatMap((walk) => {
    const metres = walk ? metresBetween(walk.at(-1).line.at(-1), hole.line[0]) : LONGEST_WALK_METRES;
    const others = walks.filter((other) => other !== walk);
    return waysOn(others, rest).map((way) => ({ walks: [walk, ...way.walks], metres: metres + way.metres }));
  });
}

/** Parts holes that share numbers, by each green lying near the next tee. Answers `{ walks }` or a `{ problem }`. */
function walkThrough(holes) {
  if (areNumberedOnce(holes)) return { walks: [holes] };
  const walks = [];
  for (const namesakes of groupsOf(holes, ({ number }) => number)) {
    const [{ number }] = namesakes;
    const waiting = walks.filter((walk) => walk.at(-1).number === number - 1);
    const ways = namesakes.length > MOST_UNNAMED_COURSES ? [] : waysOn(waiting, namesakes);
    const [best, next] = ways.sort((a, b) => a.metres - b.metres);
    if (!best || next?.metres - best.metres < CLEARLY_NEARER_METRES) {
      return { problem: `Its courses cannot be told apart at hole ${number}. Tag their holes with golf:course:name.` };
    }
    namesakes.forEach((hole, at) => (best.walks[at] ? best.walks[at].push(hole) : walks.push([hole])));
  }
  return { walks };
}

function fromOne(holes, name) {
  const before = 9 * Math.floor((holes[0].number - 1) / 9);
  return {
    name: name ?? `${before + 1}–${9 * Math.ceil(lastNumber(holes) / 9)}`,
    holes: holes.map((hole) => ({ ...hole, number: hole.number - before })),
  };
}

/** Holes numbered straight through are one course, or past 18, several or a club's nines. */
function numberedThrough(holes) {
  const [eighteen, beyond] = [holes.filter(({ number }) => number <= 18), holes.filter(({ number }) => number > 18)];
  const [last, named] = [lastNumber(holes), byCourseName(holes)];
  const main = eighteen.length ? [{ name: sharedName(eighteen), holes: eighteen }] : [];
  if (last < 27 || last % 9 !== 0 || last > 9 * MOST_NINES || holes.length <= last / 2) {
    return { routings: main, strays: beyond };
  }
  if (named.length > 1 && named.every((group) => group.length % 9 === 0 && group.length <= 18)) {
    const routings = named.map((group) => fromOne(group, group[0].courseName));
    if (routings.every((routing) => lastNumber(routing.holes) === routing.holes.length)) return { routings };
  }
  if (last <= 36 && areShort(beyond) && !areShort(eighteen))
    return { routings: [eighteen, beyond].map((part) => fromOne(part)) };
  const nines = groupsOf(holes, ({ number }) => Math.ceil(number / 9));
  return { routings: nines.map((nine) => ({ ...fromOne(nine), isNine: true })) };
}

/** A mapper may leave the course's name off a hole or two. Each goes to the one named course that lacks its number. */
function withNamesFilled(holes) {
  const named = byCourseName(holes.filter(({ courseName }) => courseName));
  if (holes.length - named.flat().length > MOST_UNTAGGED_HOLES) return holes;
  const lacks = (course, { number }) =>
    number <= 9 * Math.ceil(lastNumber(course) / 9) && !course.some((hole) => hole.number === number);
  return holes.map((hole) => {
    const homes = hole.courseName ? [] : named.filter((course) => lacks(course, hole));
    return homes.length === 1 ? { ...hole, courseName: homes[0][0].courseName } : hole;
  });
}

function numberedApart(holes) {
  const parted = byCourseName(withNamesFilled(holes)).map(walkThrough);
  const [routings, strays] = [[], []];
  for (const { walks = [] } of parted) {
    const pieces = walks.length > 1 ? walks.filter(([first]) => first.number > 1).flat() : [];
    strays.push(...pieces);
    for (const walk of walks.filter(([first]) => !pieces.includes(first))) {
      const through = numberedThrough(walk);
      routings.push(...through.routings.map((routing) => ({ ...routing, mayGoOn: lastNumber(pieces) > walk.length })));
      strays.push(...(through.strays ?? []));
    }
  }
  return { routings, strays, problems: parted.flatMap(({ problem }) => problem ?? []) };
}

/** The map's name, or else what a golfer could tell the course by. */
function labelled(routings) {
  const unnamed = routings.filter(({ name }) => !name || routings.filter((other) => other.name === name).length > 1);
  const labels = [
    ({ holes }) => `${holes.length} holes`,
    ({ holes }) => holes.every(({ par }) => par) && `Par ${sum(holes.map(({ par }) => par))}`,
    (_, at) => `Course ${at + 1}`,
  ]
    .map((labelOf) => unnamed.map(labelOf))
    .find((all) => all.every(Boolean) && new Set(all).size === all.length);
  return routings.map((routing) => ({ ...routing, label: labels[unnamed.indexOf(routing)] ?? routing.name }));
}

/**
 * Parts a site's holes into `routings`, each `{ name, label, holes, isNine, mayGoOn }` with its holes numbered from 1, and
 * says in `problems` what could not be placed. `isNine` marks one of three or more nines that are played in pairs.
 */
export function findRoutings(lines) {
  const holes = onePerHole(lines);
  const {
    routings: found,
    strays = [],
    problems = [],
  } = (areNumberedOnce(holes) ? numberedThrough : numberedApart)(holes);

  const hasCourse = found.some((routing) => routing.holes.length >= 9);
  const practice = found.filter((routing) => hasCourse && !routing.isNine && routing.holes.length < 9);
  const unplaced = [...strays, ...practice.flatMap((routing) => routing.holes)].map(({ number }) => number);
  if (unplaced.length) problems.push(`No course takes the holes numbered ${unplaced.join(', ')}.`);

  const routings = found.filter((routing) => !practice.includes(routing));
  const isFullNine = (routing) =>
    routing.name && routing.holes.length === 9 && lastNumber(routing.holes) === 9 && !areShort(routing.holes);
  const nines = routings.filter((routing) => routing.isNine || (isFullNine(routing) && !routing.mayGoOn));
  const arePaired = nines.length >= 3 && nines.length <= MOST_NINES;
  const marked = routings.map((routing) => ({ ...routing, isNine: arePaired && nines.includes(routing) }));
  const size = (routing) => (routing.isNine ? 9 : routing.holes.length);
  const inOrder = (a, b) => size(b) - size(a) || (a.name ?? '').localeCompare(b.name ?? '', 'en', { numeric: true });
  return { routings: labelled(marked.sort(inOrder)), problems };
}
