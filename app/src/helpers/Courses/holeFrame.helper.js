import { boundsOf, distance, facing } from '@golf-community/rules/geometry/plane';
import { projectionAround } from '@golf-community/rules/geometry/projection';
import { size, space } from '../../theme';

const GREEN_SURROUND = 0.24;
const CLEAR_OF_EDGE = 16;
const TURNS = 12;

export const clamp = (figure, least, most) => Math.min(most, Math.max(least, figure));

export const pictureWidth = (screen) => Math.min(screen.width, size.column) - 2 * space.lg;

function frameAround(points, { width, height, marginX, marginY }) {
  const { left, right, bottom, top } = boundsOf(points);
  const scale = Math.min((width - 2 * marginX) / (right - left || 1), (height - 2 * marginY) / (top - bottom || 1));
  const place = ({ x, y }) => ({
    x: width / 2 + (x - (left + right) / 2) * scale,
    y: height / 2 - (y - (bottom + top) / 2) * scale,
  });
  const pathOf = (points) =>
    `M${points
      .map(place)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;
  const offCentre = (at, side) => (clamp(at, CLEAR_OF_EDGE, side - CLEAR_OF_EDGE) - side / 2) / scale;
  const pointAt = ({ x, y }) => ({
    x: (left + right) / 2 + offCentre(x, width),
    y: (bottom + top) / 2 - offCentre(y, height),
  });
  return { width, height, scale, place, pointAt, pathOf };
}

/** Fits a planned hole into a box. Water and fairways can run on past the hole, so they do not set the scale. */
export const frameHole = (plan, box) => frameAround([...plan.line, ...(plan.green ?? []), ...plan.bunkers.flat()], box);

export const frameGreen = ({ green }, side) =>
  frameAround(green, { width: side, height: side, marginX: side * GREEN_SURROUND, marginY: side * GREEN_SURROUND });

/** Fits a course's lines of play into a box, turned whichever way draws them largest. It has them as `lines` of points. */
export function frameRouting(routing, { margin, ...box }) {
  const projection = projectionAround(routing[0][0]);
  const frames = Array.from({ length: TURNS }, (_, step) => {
    const angle = (step * Math.PI) / TURNS;
    const turn = facing({ x: 0, y: 0 }, { x: Math.sin(angle), y: Math.cos(angle) });
    const toPoint = (place) => turn(projection.toPoint(place));
    const lines = routing.map((line) => line.map(toPoint));
    return { ...frameAround(lines.flat(), { ...box, marginX: margin, marginY: margin }), toPoint, lines };
  });
  return frames.reduce((best, frame) => (frame.scale > best.scale ? frame : best));
}

/** For each number, the first of its possible spots that is `gap` clear of those before it, or else the clearest. */
export function spreadNumbers(possible, gap) {
  const taken = [];
  const roomAt = (spot) => Math.min(gap, ...taken.map((other) => distance(spot, other)));
  for (const spots of possible) taken.push(spots.reduce((best, spot) => (roomAt(spot) > roomAt(best) ? spot : best)));
  return taken;
}

/** Heights for labels that each want to be at a `y`, given bottom first, moved just enough to keep `gap` apart. */
export function spreadLabels(wanted, gap, highest) {
  const raised = [];
  wanted.forEach((y, at) => raised.push(at ? Math.min(y, raised[at - 1] - gap) : y));
  return raised.map((y, at) => Math.max(y, highest + (raised.length - 1 - at) * gap));
}
