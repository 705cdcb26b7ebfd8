import { isSharp, mappedGreenCentre } from './marks.js';
import {
  boundsOf,
  centreOf,
  crossesOutline,
  crossings,
  distance,
  distanceToEdge,
  facing,
  lengthOf,
  lineBeyond,
  nearestOn,
} from './plane.js';
import { metresBetween, projectionAround } from './projection.js';

const ORIGIN = { x: 0, y: 0 };
const GREENSIDE_METRES = 20;
const LONGEST_HOLE_METRES = 700;
const WIDEST_MISS_METRES = 90;
const FULL_SHOT_METRES = 200;
const WEDGE_METRES = 75;

/** Front, middle and back of an outline on the line through its centre. From on the green there is no front. */
function acrossGreen(from, green) {
  const centre = centreOf(green);
  const edges = crossings(from, centre, green);
  const middle = distance(from, centre);
  const isOutside = edges.length > 0 && edges.length % 2 === 0;
  return { front: isOutside ? Math.min(...edges) : null, middle, back: Math.max(middle, ...edges) };
}

/** Metres to the front, middle and back of a green from where a golfer stands. */
export const greenDistances = (position, green) => acrossGreen(ORIGIN, green.map(projectionAround(position).toPoint));

/**
 * `greenDistances` for a guide page and a `fix` of `{ lat, lng, accuracy }`, with only the middle where the green has no
 * outline. Null when the green is unknown, or the fix is poor or far off.
 */
export function distancesFrom(fix, { shapes, greenCentre }) {
  const centre = shapes ? mappedGreenCentre(shapes) : greenCentre;
  if (!fix || !centre || !isSharp(fix)) return null;
  const middle = metresBetween(fix, centre);
  if (middle > LONGEST_HOLE_METRES) return null;
  return shapes?.green ? greenDistances(fix, shapes.green) : { middle };
}

/** A green's depth and width, as they lie for the shot that comes into it. */
function sizeSeenFrom(approach, green) {
  const turn = facing(approach, centreOf(green));
  const { left, right, bottom, top } = boundsOf(green.map(turn));
  return { depth: top - bottom, width: right - left };
}

function sideOf(point, line) {
  const end = line.at(-1);
  const fromEnd = facing(line.at(-2), end)({ x: point.x - end.x, y: point.y - end.y });
  if (fromEnd.y > 2 * Math.abs(fromEnd.x)) return 'behind';
  return point.x < nearestOn(line, point).x ? 'left' : 'right';
}

function measureHazard(kind, outline, { line, green }) {
  const [tee] = line;
  const centre = centreOf(outline);
  const isAcross = crossesOutline(line, outline);
  // A lake can run on far to one side, so where the line of play crosses it, that is the carry.
  const onTheLine = isAcross && kind === 'water' ? wetStretch(line, outline) : null;
  return {
    kind,
    centre,
    side: isAcross ? 'across' : sideOf(centre, line),
    reach: onTheLine?.reach ?? distanceToEdge(tee, outline),
    carry: onTheLine?.carry ?? Math.max(...outline.map((corner) => distance(tee, corner))),
    isGreenside: outline.some((corner) => distanceToEdge(corner, green ?? line.slice(-1)) < GREENSIDE_METRES),
  };
}

function wetStretch(line, outline) {
  const banks = line.slice(1).flatMap((to, at) =>
    crossings(line[at], to, outline)
      .filter((along) => along <= distance(line[at], to))
      .map((along) => distance(line[0], lineBeyond([line[at], to], along)[0])),
  );
  return banks.length > 1 ? { reach: Math.min(...banks), carry: Math.max(...banks) } : null;
}

function hazardsAlong(line, { green, bunkers, water }) {
  const ahead = facing(line[0], line.at(-1));
  const measured = (kind) => (outline) =>
    outline.some((corner) => ahead(corner).y > ahead(line[0]).y) ? [measureHazard(kind, outline, { line, green })] : [];
  return [...bunkers.flatMap(measured('bunker')), ...water.flatMap(measured('water'))].sort(
    (a, b) => a.reach - b.reach,
  );
}

/**
 * A mapped hole as a page of a yardage book, in metres. The line of play starts `scorecardLength` from the green, where the
 * golfer's tee is shorter than the mapped line. Each hazard ahead has its `reach` and `carry` from there.
 */
export function planHole(shapes, scorecardLength) {
  const { toPoint } = projectionAround(shapes.line[0]);
  const upright = facing(ORIGIN, toPoint(shapes.line.at(-1)));
  const toPlan = (place) => upright(toPoint(place));
  const outlines = (kind) => shapes[kind].map((outline) => outline.map(toPlan));
  const wholeLine = shapes.line.map(toPlan);
  const forward = scorecardLength ? Math.max(0, lengthOf(wholeLine) - scorecardLength) : 0;
  const line = lineBeyond(wholeLine, forward);
  const green = shapes.green?.map(toPlan) ?? null;
  const [bunkers, water] = [outlines('bunkers'), outlines('water')];

  return {
    toPlan,
    line,
    length: lengthOf(line),
    isFromBackTee: forward === 0,
    green,
    middle: green ? centreOf(green) : line.at(-1),
    greenSize: green && sizeSeenFrom(line.at(-2), green),
    tees: outlines('tees'),
    fairways: outlines('fairways'),
    bunkers,
    water,
    hazards: hazardsAlong(line, { green, bunkers, water }),
  };
}

/** The point on the line of play that is this far from the green. */
export const pointShortOfGreen = ({ line, length }, metres) => lineBeyond(line, length - metres)[0];

/** A golfer's `point` on a plan and the `hazards` still ahead of them, or null when they are not on the hole. */
export function golferOn(plan, fix) {
  if (!fix || !isSharp(fix)) return null;
  const point = plan.toPlan(fix);
  const isBeside = (path) => distance(point, nearestOn(path, point)) <= WIDEST_MISS_METRES;
  if (![plan.line, ...plan.tees].some(isBeside)) return null;
  const isWellAhead = (corner) => distance(corner, plan.middle) < distance(point, plan.middle) - WEDGE_METRES;
  const line = [point, ...plan.line.slice(1, -1).filter(isWellAhead), plan.middle];
  return { point, hazards: hazardsAlong(line, plan) };
}

/** A first lay-up to try: a full shot along the line that leaves at least a wedge. Null when the green is in reach. */
export function layUpFrom(plan, point) {
  const toGreen = distance(point, plan.middle);
  return toGreen > FULL_SHOT_METRES
    ? pointShortOfGreen(plan, Math.max(WEDGE_METRES, toGreen - FULL_SHOT_METRES))
    : null;
}
