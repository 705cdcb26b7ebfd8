import { projectionAround } from '@golf-community/rules/geometry/projection';
import { invalid } from '../../http/refusals.js';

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
  green: { reach: 25 },
};

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Points every few metres along a path, so that distances between paths are distances between points. */
const stepsAlong = (points) =>
  points.flatMap((to, at) => {
    const from = points[at - 1] ?? to;
    const count = Math.min(200, Math.max(1, Math.ceil(gap(from, to) / STEP_METRES)));
    const partWay = (share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    return Array.from({ length: count }, (_, step) => partWay((step + 1) / count));
  });

function encloses(outline, { x, y }) {
  const edgesCrossed = outline.filter((to, at) => {
    const from = outline.at(at - 1);
    return from.y > y !== to.y > y && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
  });
  return edgesCrossed.length % 2 === 1;
}

const distance = (outline, points) =>
  points.some((point) => encloses(outline, point))
    ? 0
    : outline.reduce(
        (least, corner) => points.reduce((nearest, point) => Math.min(nearest, gap(corner, point)), least),
        Infinity,
      );

function numberedLines(features, leftOut) {
  const lines = new Map();
  for (const { where, ref, path } of features.filter(({ kind }) => kind === 'hole')) {
    const number = Number(/^(?:hole\s*)?(\d+)$/i.exec(String(ref).trim())?.[1]);
    if (lines.has(number)) throw invalid(`Hole ${number} is drawn twice. Export one course's holes at a time.`);
    if (number >= 1 && number <= 18) lines.set(number, path);
    else leftOut.push({ where, reason: 'This hole has no "ref" from 1 to 18.' });
  }
  if (!lines.size) throw invalid('The file has no line tagged golf=hole with its number in "ref".');
  return [...lines].sort(([a], [b]) => a - b);
}

/** Sorts loose shapes into holes by where they lie, as `{ holes: [{ number, shapes }], leftOut }`. */
export function gatherHoles(features) {
  const leftOut = [];
  const lines = numberedLines(features, leftOut);
  const { toPoint } = projectionAround(lines[0][1][0]);
  const areas = features
    .filter(({ kind }) => kind !== 'hole')
    .map((area) => ({ ...area, outline: stepsAlong(area.path.map(toPoint)) }));

  const greenAt = (place) =>
    areas
      .filter(({ kind }) => kind === 'green')
      .map((green) => ({ green, metres: distance(green.outline, [toPoint(place)]) }))
      .sort((a, b) => a.metres - b.metres)[0];
  const holes = lines.map(([number, drawn]) => {
    const [atStart, atEnd] = [greenAt(drawn[0]), greenAt(drawn.at(-1))];
    const isBackwards = atStart?.metres === 0 && atEnd.metres > 0;
    const line = isBackwards ? drawn.toReversed() : drawn;
    const { green, metres } = (isBackwards ? atStart : atEnd) ?? {};
    const shapes = {
      line,
      green: metres <= METRES.green.reach ? green.path : null,
      tees: [],
      fairways: [],
      bunkers: [],
      water: [],
    };
    return { number, shapes, steps: stepsAlong(line.map(toPoint)) };
  });

  for (const { where, kind, path, outline } of areas) {
    const owners =
      kind === 'green' ? holes.filter(({ shapes }) => shapes.green === path) : holesBeside(outline, kind, holes);
    if (!owners.length) leftOut.push({ where, reason: 'It is not part of any numbered hole.' });
    if (kind !== 'green') for (const { shapes } of owners) shapes[kind].push(path);
  }
  return { holes: holes.map(({ number, shapes }) => ({ number, shapes })), leftOut };
}

function holesBeside(outline, kind, holes) {
  function inPlay(steps) {
    const teeingSteps = Math.ceil(steps.length * TEEING_SHARE);
    return kind === 'tees' ? steps.slice(0, teeingSteps) : steps.slice(Math.min(teeingSteps, STEPS_PAST_THE_TEE));
  }
  const distances = holes.map(({ steps }) => distance(outline, inPlay(steps)));
  const { reach, shared } = METRES[kind];
  return holes.filter((_, at) => distances[at] <= Math.max(shared, Math.min(reach, ...distances)));
}
