import { invalid } from '../../http/refusals.js';

const KINDS = {
  hole: 'hole',
  green: 'green',
  tee: 'tees',
  fairway: 'fairways',
  bunker: 'bunkers',
  water_hazard: 'water',
  lateral_water_hazard: 'water',
};

const kindOf = (tags) => (Object.hasOwn(KINDS, tags.golf) ? KINDS[tags.golf] : tags.natural === 'water' && 'water');
const isPlace = (place) => Number.isFinite(place?.lat) && Number.isFinite(place.lng);
const isSamePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;

/** A relation's outline may be several ways laid end to end, in any order and direction. */
function joined(ways) {
  const [rings, loose] = [[], [...ways]];
  while (loose.length) {
    const ring = [...loose.shift()];
    while (!isSamePlace(ring[0], ring.at(-1))) {
      const nextAt = loose.findIndex((way) => [way[0], way.at(-1)].some((end) => isSamePlace(end, ring.at(-1))));
      if (nextAt < 0) break;
      const [next] = loose.splice(nextAt, 1);
      ring.push(...(isSamePlace(next[0], ring.at(-1)) ? next : next.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}

function fromOverpass(elements) {
  const byId = new Map(elements.map((element) => [`${element.type}/${element.id}`, element]));
  const pathOf = (way) =>
    (way?.geometry ?? way?.nodes?.map((id) => byId.get(`node/${id}`)) ?? []).map((node) => ({
      lat: node?.lat,
      lng: node?.lon,
    }));
  const outlinesOf = ({ members = [] }) =>
    members
      .filter(({ type, role }) => type === 'way' && role !== 'inner')
      .map((member) => pathOf(member.geometry ? member : byId.get(`way/${member.ref}`)))
      .filter((path) => path.length);
  return elements.map((element) => ({
    where: `${element.type}/${element.id}`,
    tags: element.tags ?? {},
    paths: element.type === 'relation' ? joined(outlinesOf(element)) : [pathOf(element)],
  }));
}

const OUTER_PATHS = {
  LineString: (line) => [line],
  MultiLineString: (lines) => lines,
  Polygon: ([outer]) => [outer],
  MultiPolygon: (polygons) => polygons.map(([outer]) => outer),
};

const fromGeoJson = (features) =>
  features.map(({ id, properties, geometry }, at) => ({
    where: String(id ?? `Feature ${at + 1}`),
    tags: properties?.tags ?? properties ?? {},
    paths: (OUTER_PATHS[geometry?.type]?.(geometry.coordinates) ?? []).map((path) =>
      path.map(([lng, lat]) => ({ lat, lng })),
    ),
  }));

/** OpenStreetMap's golf features as `{ features: [{ where, kind, ref, path }], leftOut }`. Paths and the like are ignored. */
export function readFeatures(json) {
  if (!Array.isArray(json?.elements ?? json?.features))
    throw invalid('That file is neither an Overpass answer nor GeoJSON.');
  const [features, leftOut] = [[], []];
  for (const { where, tags, paths } of json.elements ? fromOverpass(json.elements) : fromGeoJson(json.features)) {
    const kind = kindOf(tags);
    if (!kind) continue;
    const drawable = paths.filter((path) => path.length >= (kind === 'hole' ? 2 : 3) && path.every(isPlace));
    if (!drawable.length) leftOut.push({ where, reason: `The file gives this ${tags.golf ?? 'water'} no outline.` });
    features.push(...drawable.map((path) => ({ where, kind, ref: tags.ref ?? tags.name, path })));
  }
  return { features, leftOut };
}
