import { projectionAround } from '@golf-community/rules/geometry/projection';
import { clipPolygon } from 'lineclip';
import { boxOf, boxSearch, encloses, metresOutside } from './places.js';
import { pathOfArea } from './readFeatures.js';

const STEP_METRES = 5;
const TEEING_SHARE = 0.4;
// What lies beside or behind a tee, such as the last green's pond, is not in play from it.
const STEPS_PAST_THE_TEE = 60 / STEP_METRES;
// A shape goes to its nearest hole within `reach` metres, and to any other hole within `shared`, where it is in play too.
const METRES = {
  tees: { reach: 60, shared: 0 },
  fairways: { reach: 30, shared: 0 },
  bunkers: { reach: 60, shared: 20 },
  water: { reach: 60, shared: 60 },
};
const GREEN_REACH_METRES = 25;
const GREEN_RADIUS_METRES = 12;
const SHORE_METRES = 250;

/** Points every few metres along a path, so that distances between paths are distances between points. */
function stepsAlong(points) {
  const steps = [];
  points.forEach((to, at) => {
    const from = points[at - 1] ?? to;
    const [across, up] = [to.x - from.x, to.y - from.y];
    const count = Math.min(200, Math.max(1, Math.ceil(Math.hypot(across, up) / STEP_METRES)));
    for (let step = 1; step <= count; step++)
      steps.push({ x: from.x + (across * step) / count, y: from.y + (up * step) / count });
  });
  return steps;
}

function distance(outline, points) {
  let least = Infinity;
  for (const corner of outline) {
    for (const { x, y } of points) least = Math.min(least, (corner.x - x) ** 2 + (corner.y - y) ** 2);
  }
  // A line that comes nowhere near the edge is wholly inside or wholly outside.
  const telling = least > STEP_METRES ** 2 ? points.slice(0, 1) : points;
  return telling.some((point) => encloses(outline, point)) ? 0 : Math.sqrt(least);
}

/** Of a lake that runs on for miles, only the shore by the course is kept. */
function shoreWithin(box, path) {
  const ring = path.map(({ lat, lng }) => [lng, lat]);
  const shore = clipPolygon(ring, box).map(([lng, lat]) => ({ lat, lng }));
  return shore.length >= 3 ? shore : [];
}

/** The areas round some hole lines, each with its `path`. `areasIn` is a `boxSearch` of the whole map's. */
export function areasAround(lines, areasIn) {
  const box = boxOf(
    lines.flatMap(({ line }) => line),
    SHORE_METRES,
  );
  return [...new Set(lines.flatMap((hole) => areasIn(hole.box)))]
    .map((area) => ({ ...area, path: area.kind === 'water' ? shoreWithin(box, pathOfArea(area)) : pathOfArea(area) }))
    .filter(({ path }) => path.length > 0);
}

/** Gives each line its `green`, and turns one that was drawn from the green. A green that is only a point ends the line. */
export function aimAtGreens(lines, areas) {
  const greensIn = boxSearch(areas.filter(({ kind }) => kind === 'green'));
  const greenAt = (place) =>
    greensIn(boxOf([place], GREEN_REACH_METRES))
      .map((green) => ({ ...green, metres: metresOutside([green.path], place) }))
      .filter(({ metres }) => metres <= GREEN_REACH_METRES)
      .sort((a, b) => a.metres - b.metres)[0];
  const isOn = (green) => green?.metres <= (green?.path.length === 1 ? GREEN_RADIUS_METRES : 0);

  return lines.map((hole) => {
    const [atStart, atEnd] = [greenAt(hole.line[0]), greenAt(hole.line.at(-1))];
    const [line, green] = isOn(atStart) && !isOn(atEnd) ? [hole.line.toReversed(), atStart] : [hole.line, atEnd];
    return { ...hole, green, line: green?.path.length === 1 ? line.with(-1, green.path[0]) : line };
  });
}

/** Sorts areas into holes by where they lie. Answers the shapes of each hole, and the ids of the areas `used`. */
export function gatherHoles(holes, areas) {
  const { toPoint } = projectionAround(holes[0].line[0]);
  const used = new Set(holes.map(({ green }) => green?.where));
  const drawn = holes.map(({ line, green, box }) => {
    const steps = stepsAlong(line.map(toPoint));
    const teeingSteps = Math.ceil(steps.length * TEEING_SHARE);
    return {
      box,
      teeing: steps.slice(0, teeingSteps),
      inPlay: steps.slice(Math.min(teeingSteps, STEPS_PAST_THE_TEE)),
      shapes: {
        line,
        green: green?.path.length > 1 ? green.path : null,
        tees: [],
        fairways: [],
        bunkers: [],
        water: [],
      },
    };
  });

  const holesIn = boxSearch(drawn);
  for (const { where, kind, box, path } of areas.filter((area) => area.kind !== 'green')) {
    const [near, outline] = [holesIn(box), stepsAlong(path.map(toPoint))];
    const distances = near.map((hole) => distance(outline, kind === 'tees' ? hole.teeing : hole.inPlay));
    const { reach, shared } = METRES[kind];
    const within = Math.max(shared, Math.min(reach, ...distances));
    // Only a lake's outer shore is read, so a hole on an island would seem to lie under water.
    const isOnIsland = ({ teeing, inPlay }) =>
      kind === 'water' && [...teeing, ...inPlay].every((step) => encloses(outline, step));
    for (const { shapes } of near.filter((hole, at) => distances[at] <= within && !isOnIsland(hole))) {
      shapes[kind].push(path);
      used.add(where);
    }
  }
  return { shapesOf: new Map(holes.map((hole, at) => [hole, drawn[at].shapes])), used };
}
