import { centreOf } from './plane.js';
import { metresBetween, projectionAround } from './projection.js';

export const SPOTS = ['tee', 'green'];
export const VAGUEST_FIX_METRES = 20;
export const FURTHEST_MARK_METRES = 5000;
// About the length of a green.
const SAME_SPOT_METRES = 25;

export const isSharp = ({ accuracy }) => accuracy <= VAGUEST_FIX_METRES;

/** A golfer's own course may have no coordinates, and then anywhere will do. */
export const isAtCourse = (place, course) => course.lat == null || metresBetween(course, place) <= FURTHEST_MARK_METRES;

export const isSameSpot = (a, b) => metresBetween(a, b) <= SAME_SPOT_METRES;

function median(figures) {
  const sorted = [...figures].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The middle of the most marks that agree, given oldest first. In a tie the older stand, so a stray moves nothing. */
function combineMarks(marks) {
  const agreeing = marks
    .map((mark) => marks.filter((other) => isSameSpot(mark, other)))
    .reduce((most, group) => (group.length > most.length ? group : most), []);
  const middle = (axis) => median(agreeing.map((mark) => mark[axis]));
  return { centre: agreeing.length ? { lat: middle('lat'), lng: middle('lng') } : null, count: agreeing.length };
}

/** A green that is mapped only as a point ends the line of play. */
export function mappedGreenCentre({ green, line }) {
  if (!green) return line.at(-1);
  const { toPoint, toPlace } = projectionAround(green[0]);
  return toPlace(centreOf(green.map(toPoint)));
}

/** Where a hole's tee and green are: by its map, else by its `marks`, each `{ spot, lat, lng, own }`. */
export function placeHole(shapes, marks) {
  const counted = shapes ? [] : marks;
  const [tee, green] = SPOTS.map((spot) => combineMarks(counted.filter((mark) => mark.spot === spot)));
  return {
    teeCentre: shapes ? shapes.line[0] : tee.centre,
    teeMarks: tee.count,
    greenCentre: shapes ? mappedGreenCentre(shapes) : green.centre,
    greenMarks: green.count,
    ownMarks: SPOTS.filter((spot) => counted.some((mark) => mark.own && mark.spot === spot)),
  };
}

/** A guide page's line of play: the mapped one, else straight between its marks, else null. */
export const lineOfPlay = ({ shapes, teeCentre, greenCentre }) =>
  shapes?.line ?? (teeCentre && greenCentre ? [teeCentre, greenCentre] : null);
