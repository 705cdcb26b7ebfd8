import { boundsOf } from '@golf-community/rules/geometry/plane';

const GREEN_SURROUND = 0.24;

function frameAround(points, { width, height, marginX, marginY }) {
  const { left, right, bottom, top } = boundsOf(points);
  const scale = Math.min((width - 2 * marginX) / (right - left), (height - 2 * marginY) / (top - bottom));
  const place = ({ x, y }) => ({
    x: width / 2 + (x - (left + right) / 2) * scale,
    y: height / 2 - (y - (bottom + top) / 2) * scale,
  });
  const pathOf = (points) =>
    `M${points
      .map(place)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;
  return { width, height, scale, place, pathOf };
}

/** Fits a planned hole into a box. Water and fairways can run on past the hole, so they do not set the scale. */
export const frameHole = (plan, box) => frameAround([...plan.line, ...(plan.green ?? []), ...plan.bunkers.flat()], box);

export const frameGreen = ({ green }, side) =>
  frameAround(green, { width: side, height: side, marginX: side * GREEN_SURROUND, marginY: side * GREEN_SURROUND });

/** Heights for labels that each want to be at a `y`, given bottom first, moved just enough to keep `gap` apart. */
export function spreadLabels(wanted, gap, highest) {
  const raised = [];
  wanted.forEach((y, at) => raised.push(at ? Math.min(y, raised[at - 1] - gap) : y));
  return raised.map((y, at) => Math.max(y, highest + (raised.length - 1 - at) * gap));
}
