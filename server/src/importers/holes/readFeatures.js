import { invalid } from '../../http/refusals.js';
import { boxOf, boxSearch, lengthOfPath } from './places.js';
import { readElements } from './readElements.js';

const KINDS = new Map([
  ['hole', 'hole'],
  ['green', 'green'],
  ['tee', 'tees'],
  ['fairway', 'fairways'],
  ['bunker', 'bunkers'],
  ['water_hazard', 'water'],
  ['lateral_water_hazard', 'water'],
]);
const NOT_A_COURSE = ['driving_range', 'practice', 'miniature', 'clubhouse'];
const LONGEST_HOLE_METRES = 1200;
const IN_PLAY_METRES = 100;
const WORD_FOR_HOLE = /(^|\s)(hole|no|nr|loch|bahn|trou|hoyo|buca|buraco|hål|hul|hull|väylä|jamka)\.?$/iu;

function kindOf(tags) {
  if (KINDS.has(tags.golf)) return KINDS.get(tags.golf);
  if (tags.leisure === 'golf_course') return !NOT_A_COURSE.includes(tags.golf) && 'outline';
  return tags.natural === 'water' && 'water';
}

const isPlace = ({ lat, lng }) => [lat, lng].every(Number.isFinite) && Math.abs(lat) < 90 && Math.abs(lng) <= 180;
const textIn = (tag, most) =>
  String(tag ?? '')
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, most)
    .toWellFormed()
    .trim() || null;
/** Of "4;5" or "7/11", the men's figure comes first. */
const figureIn = (tag) => Number(/^\s*(\d{1,2})(?:\.0)?\s*(?:$|[;/])/.exec(tag ?? '')?.[1]) || null;

/** "7", "Hole 7", "7/16" on a nine that is played twice, or with its course's name, "Red 7" or "7 (Red)". */
function readLabel(tag) {
  const [, before, number, after] =
    /^(\D*?)[ #-]*(\d{1,2})(?: ?[;/] ?\d+)?(?: \((\D+)\))?$/.exec(textIn(tag, 60)) ?? [];
  return number > 0 && { number: Number(number), courseName: textIn(after ?? before.replace(WORD_FOR_HOLE, ''), 40) };
}

function holeOf(where, tags, line) {
  const label = readLabel(tags.ref ?? tags.name);
  if (!label) return { problem: 'This hole has no number in "ref".' };
  const metres = lengthOfPath(line);
  if (!metres || metres > LONGEST_HOLE_METRES) return { problem: `No hole is ${Math.round(metres)} metres long.` };
  return {
    where,
    number: label.number,
    courseName: textIn(tags['golf:course:name'], 40) ?? label.courseName,
    name: readLabel(tags.name) ? null : textIn(tags.name, 100),
    par: figureIn(tags.par),
    strokeIndex: figureIn(tags.handicap),
    line,
    metres,
    box: boxOf(line, IN_PLAY_METRES),
  };
}

/** A region has millions of corners, which take a fifth of the memory as plain numbers. */
function packed(path) {
  const corners = new Float64Array(2 * path.length);
  path.forEach(({ lat, lng }, at) => {
    corners[2 * at] = lat;
    corners[2 * at + 1] = lng;
  });
  return corners;
}

export const pathOfArea = ({ corners }) =>
  Array.from({ length: corners.length / 2 }, (_, at) => ({ lat: corners[2 * at], lng: corners[2 * at + 1] }));

/**
 * The golf in a map file: numbered `holes`, the `areas` that may belong to them, the named `outlines` of courses, and what
 * is `leftOut`. A green or an outline may be a single point.
 */
export async function readFeatures(path) {
  const [holes, areas, outlines, leftOut, waterSeen] = [[], [], [], [], new Set()];
  let holesIn;
  for await (const { where, tags, paths } of await readElements(path)) {
    const kind = kindOf(tags);
    if (!kind || waterSeen.has(where)) continue;
    const placed = paths.filter((places) => places.length > 0 && places.every(isPlace));
    const drawable = placed.filter(
      ({ length }) => length >= (kind === 'hole' ? 2 : 3) || (kind === 'green' && length === 1),
    );

    if (kind === 'outline') {
      const name = textIn(tags.name, 200);
      if (name && placed.length) outlines.push({ where, name, tags, rings: placed, box: boxOf(placed.flat()) });
    } else if (drawable.length === 0) {
      const isTeeMarker = kind === 'tees' && placed.length > 0;
      if (!isTeeMarker) leftOut.push({ where, reason: `The file gives this ${tags.golf ?? 'water'} no outline.` });
    } else if (kind === 'hole') {
      for (const hole of drawable.map((line) => holeOf(where, tags, line))) {
        if (hole.problem) leftOut.push({ where, reason: hole.problem });
        else holes.push(hole);
      }
    } else {
      // A country has far more water than golf, so only what lies by a hole is kept.
      if (!tags.golf) holesIn ??= boxSearch(holes);
      for (const places of drawable) {
        const box = boxOf(places);
        if (tags.golf || holesIn(box).length) areas.push({ where, kind, box, corners: packed(places) });
      }
      // An .osm.pbf gives a pond that is tagged as a hazard both with the golf and with the water.
      if (tags.golf && tags.natural === 'water') waterSeen.add(where);
    }
  }
  if (!holes.length && !outlines.length) {
    const problem = 'The file has no line tagged golf=hole with its number in "ref", and no named leisure=golf_course.';
    throw invalid(leftOut.length ? `${problem}\n${leftOut[0].where}: ${leftOut[0].reason}` : problem);
  }
  return { holes, areas, outlines, leftOut };
}
