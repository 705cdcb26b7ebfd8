import { sum } from '@golf-community/rules/common/arithmetic';
import { distanceToEdge } from '@golf-community/rules/geometry/plane';
import { metresBetween, projectionAround } from '@golf-community/rules/geometry/projection';
import Flatbush from 'flatbush';

// A path is a list of `{ lat, lng }`, and a box is `[west, south, east, north]`.

export const lengthOfPath = (path) => sum(path.slice(1).map((to, at) => metresBetween(path[at], to)));

export function boxOf(path, marginMetres = 0) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of path) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const margin = projectionAround({ lat: south, lng: 0 }).toPlace({ x: marginMetres, y: marginMetres });
  const [across, up] = marginMetres ? [margin.lng, margin.lat - south] : [0, 0];
  return [west - across, south - up, east + across, north + up];
}

export const middleOf = ([west, south, east, north]) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });

/** Answers a search for the things whose `box` meets a box, in their own order. */
export function boxSearch(things) {
  if (things.length === 0) return () => [];
  const index = new Flatbush(things.length);
  for (const { box } of things) index.add(...box);
  index.finish();
  return (box) =>
    index
      .search(...box)
      .sort((a, b) => a - b)
      .map((at) => things[at]);
}

/** Whether an outline of `{ x, y }` goes round a point. */
export function encloses(outline, { x, y }) {
  let [isInside, from] = [false, outline.at(-1)];
  for (const to of outline) {
    if (from.y > y !== to.y > y && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x))
      isInside = !isInside;
    from = to;
  }
  return isInside;
}

/** How far a place lies outside some rings, or 0 within one. */
export function metresOutside(rings, place) {
  const [{ toPoint }, here] = [projectionAround(place), { x: 0, y: 0 }];
  const outlines = rings.map((ring) => ring.map(toPoint));
  if (outlines.some((outline) => encloses(outline, here))) return 0;
  return Math.min(...outlines.map((outline) => distanceToEdge(here, outline)));
}
