import { sum } from '../common/arithmetic.js';

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const between = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });
const cross = (a, b) => a.x * b.y - a.y * b.x;
const minus = (a, b) => ({ x: a.x - b.x, y: a.y - b.y });
const legsOf = (line) => line.slice(1).map((to, at) => [line[at], to]);
const edgesOf = (outline) => legsOf([...outline, outline[0]]);

export const lengthOf = (line) => sum(legsOf(line).map(([from, to]) => distance(from, to)));

/** The part of a line that lies beyond a distance along it. */
export function lineBeyond(line, along) {
  if (along <= 0 || line.length < 2) return line;
  const [from, to, ...rest] = line;
  const leg = distance(from, to);
  return along < leg ? [between(from, to, along / leg), to, ...rest] : lineBeyond([to, ...rest], along - leg);
}

/** The centre of the area, which unlike the mean of the corners is not pulled towards a finely traced edge. */
export function centreOf(outline) {
  const edges = edgesOf(outline);
  const doubleArea = sum(edges.map(([a, b]) => cross(a, b)));
  if (doubleArea === 0) return outline[0];
  const along = (axis) => sum(edges.map(([a, b]) => (a[axis] + b[axis]) * cross(a, b))) / (3 * doubleArea);
  return { x: along('x'), y: along('y') };
}

/** How far along a ray, aimed from one point through another, it meets each edge of an outline. */
export function crossings(from, through, outline) {
  const aim = minus(through, from);
  const side = (corner) => cross(aim, minus(corner, from));
  const ahead = (point) => ((point.x - from.x) * aim.x + (point.y - from.y) * aim.y) / distance(from, through);
  return edgesOf(outline)
    .filter(([a, b]) => side(a) > 0 !== side(b) > 0)
    .map(([a, b]) => ahead(between(a, b, side(a) / (side(a) - side(b)))))
    .filter((along) => along > 0);
}

export function nearestOn(line, point) {
  const feet = legsOf(line).map(([from, to]) => {
    const [leg, offset] = [minus(to, from), minus(point, from)];
    const share = (offset.x * leg.x + offset.y * leg.y) / (leg.x ** 2 + leg.y ** 2) || 0;
    return between(from, to, Math.min(1, Math.max(0, share)));
  });
  return feet.reduce((best, foot) => (distance(foot, point) < distance(best, point) ? foot : best), line[0]);
}

export const distanceToEdge = (point, outline) => distance(point, nearestOn([...outline, outline[0]], point));

export const crossesOutline = (line, outline) =>
  legsOf(line).some(([from, to]) => crossings(from, to, outline).some((along) => along <= distance(from, to)));

export function boundsOf(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { left: Math.min(...xs), right: Math.max(...xs), bottom: Math.min(...ys), top: Math.max(...ys) };
}

/** Turns points so that the way from one to another is straight up (y), and right is right (x). */
export function facing(from, to) {
  const angle = Math.atan2(to.x - from.x, to.y - from.y);
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
}
