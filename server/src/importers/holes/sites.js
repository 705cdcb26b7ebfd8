import { plainName } from '../directory/sameCourse.js';
import { boxOf, boxSearch, metresOutside } from './places.js';

const SAME_NAME_METRES = 1000;
const BESIDE_METRES = 300;
const SMALLEST_COURSE = 6;

const liesIn = ({ rings }, { line }) =>
  line.filter((place) => metresOutside(rings, place) === 0).length >= line.length / 2;
const sizeOf = ({ box: [west, south, east, north] }) => (east - west) * (north - south);

/** Holes in groups, where each lies by another of its group. */
function clustersOf(holes) {
  const [holesIn, seen] = [boxSearch(holes), new Set()];
  return holes.flatMap((first) => {
    if (seen.has(first)) return [];
    const cluster = new Set([first]);
    for (const hole of cluster) {
      seen.add(hole);
      for (const neighbour of holesIn(boxOf(hole.line, BESIDE_METRES))) cluster.add(neighbour);
    }
    return [[...cluster]];
  });
}

/** A club that a road cuts in two is often drawn as two outlines of one name. Answers the site of each outline. */
function sitesOfOutlines(outlines, outlinesIn) {
  const sites = new Map();
  for (const outline of outlines) {
    const namesake = outlinesIn(boxOf(outline.rings.flat(), SAME_NAME_METRES)).find(
      (other) => sites.has(other) && plainName(other.name) === plainName(outline.name),
    );
    const site = sites.get(namesake) ?? { outlines: [], holes: [] };
    site.outlines.push(outline);
    sites.set(outline, site);
  }
  return sites;
}

/** `ground` is what a course's pin should lie in or near, and `areasIn` searches the whole map's areas. */
function siteOf({ outlines, holes }, areasIn) {
  const ground = outlines.length ? outlines.flatMap(({ rings }) => rings) : holes.map(({ line }) => line);
  return { where: (outlines[0] ?? holes[0]).where, name: outlines[0]?.name, outlines, holes, ground, areasIn };
}

/** Parts a map into sites, each one club's land: its outlines, largest first, and the holes on it. Either may be none. */
export function findSites(features) {
  const outlines = features.outlines.toSorted((a, b) => sizeOf(b) - sizeOf(a));
  const outlinesIn = boxSearch(outlines);
  const sites = sitesOfOutlines(outlines, outlinesIn);
  const [loose, nested] = [[], new Set()];

  for (const hole of features.holes) {
    const around = outlinesIn(hole.box).filter((outline) => liesIn(outline, hole));
    const [club, course] = [sites.get(around[0]), sites.get(around.at(-1))];
    if (!club) loose.push(hole);
    else if (club === course) club.holes.push(hole);
    else {
      club.holes.push({ ...hole, courseName: hole.courseName ?? around.at(-1).name.slice(0, 40) });
      nested.add(course);
    }
  }

  const unbounded = clustersOf(loose).filter((holes) => {
    const beside = holes.flatMap(({ line }) =>
      outlinesIn(boxOf(line, BESIDE_METRES)).filter(({ rings }) => metresOutside(rings, line[0]) <= BESIDE_METRES),
    );
    const mayHold = (site) =>
      holes.length < SMALLEST_COURSE || !site.holes.some((hole) => holes.some(({ number }) => number === hole.number));
    const homes = [...new Set(beside.map((outline) => sites.get(outline)))].filter(
      (site) => !nested.has(site) && mayHold(site),
    );
    if (homes.length === 1) homes[0].holes.push(...holes);
    return homes.length !== 1;
  });

  const bounded = [...new Set(sites.values())].filter((site) => !nested.has(site) || site.holes.length > 0);
  const areasIn = boxSearch(features.areas);
  return [...bounded, ...unbounded.map((holes) => ({ outlines: [], holes }))].map((site) => siteOf(site, areasIn));
}
