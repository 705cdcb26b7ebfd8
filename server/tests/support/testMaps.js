import { projectionAround } from '@golf-community/rules/geometry/projection';

let nextId = 1;

/** Draws Overpass elements in metres east and north of a clubhouse. */
export function mapAround(clubhouse) {
  const { toPlace } = projectionAround(clubhouse);
  const way = (tags, ...corners) => ({
    type: 'way',
    id: nextId++,
    tags,
    geometry: corners.map(([x, y]) => toPlace({ x, y })).map(({ lat, lng }) => ({ lat, lon: lng })),
  });
  const square = (tags, [x, y], half) =>
    way(
      tags,
      [x - half, y - half],
      [x + half, y - half],
      [x + half, y + half],
      [x - half, y + half],
      [x - half, y - half],
    );

  /** A hole for each par, up and back down side by side, going east from `[x, y]`, or west with a negative `step`. */
  const holes = (pars, { from: [x, y] = [0, 0], step = 70, firstNumber = 1, tags } = {}) =>
    pars.map((par, at) => {
      const ends = [y, y + 300].map((north) => [x + step * at, north]);
      const figures = {
        golf: 'hole',
        ref: `${firstNumber + at}`,
        ...(par && { par: `${par}`, handicap: `${at + 1}` }),
      };
      return way({ ...figures, ...tags }, ...(at % 2 ? ends.reverse() : ends));
    });

  const outline = (name, centre = [0, 0], half = 1500) => square({ leisure: 'golf_course', name }, centre, half);
  return { way, square, holes, outline };
}
