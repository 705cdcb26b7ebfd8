import { size } from '../../theme/shape';

const TILE_POINTS = 256;
const NEARBY_DEGREES = 0.6;
// Closer than this, an inland search would show no coast or border to place it by.
const CONTEXT_DEGREES = 4;
const ONE_SCREEN_DEGREES = 80;

export const boundsAround = ({ lat, lng }) => ({
  south: lat - NEARBY_DEGREES,
  north: lat + NEARBY_DEGREES,
  west: lng - NEARBY_DEGREES,
  east: lng + NEARBY_DEGREES,
});

function boundsOfAll(markers) {
  const edge = (side, furthest) => furthest(...markers.map(({ bounds }) => bounds[side]));
  return {
    south: edge('south', Math.min),
    west: edge('west', Math.min),
    north: edge('north', Math.max),
    east: edge('east', Math.max),
  };
}

const fullestFirst = (markers) => [...markers].sort((a, b) => b.count - a.count);

/** The bounds of every marker, or of the fullest where they would not fit on a phone. */
export function boundsOfMarkers(markers) {
  if (markers.length === 0) return null;
  const all = boundsOfAll(markers);
  if (all.east - all.west > ONE_SCREEN_DEGREES) return fullestFirst(markers)[0].bounds;
  const margin = Math.max(0, CONTEXT_DEGREES - (all.east - all.west) / 2);
  return { ...all, west: all.west - margin, east: all.east + margin };
}

function pointsApart(a, b, zoom) {
  const stretch = 1 / Math.cos((a.lat * Math.PI) / 180);
  return (Math.hypot(a.lng - b.lng, (a.lat - b.lat) * stretch) * TILE_POINTS * 2 ** zoom) / 360;
}

/** The server clusters by squares, so neighbours can stand on each other. Those join the fuller one. */
export function withoutOverlaps(markers, zoom) {
  const kept = [];
  for (const marker of fullestFirst(markers)) {
    const at = kept.findIndex((other) => pointsApart(other, marker, zoom) < size.touch);
    if (at < 0) kept.push(marker);
    else
      kept[at] = {
        ...kept[at],
        count: kept[at].count + marker.count,
        bounds: boundsOfAll([kept[at], marker]),
        course: null,
      };
  }
  return kept;
}

/** A react-native-maps region as the server's bounds and zoom. */
export const viewOfRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }, width) => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
  zoom: Math.max(0, Math.log2((360 * width) / (TILE_POINTS * longitudeDelta))),
});

export const regionOfBounds = ({ south, west, north, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.max(NEARBY_DEGREES, 1.2 * (north - south)),
  longitudeDelta: Math.max(NEARBY_DEGREES / 2, 1.2 * (east - west)),
});

/** Those of the tiles' `places` that a view shows. */
export const placesInView = (places, { south, west, north, east, zoom }) =>
  places
    .filter(([, lat, lng, fromZoom]) => fromZoom <= zoom && lat > south && lat < north && lng > west && lng < east)
    .map(([name, lat, lng]) => ({ name, lat, lng }));

/** How a marker looks and reads, on either map. */
export function markerFace({ count, course, lat, lng }) {
  const key = course?.id ?? `${lat},${lng}`;
  if (course) return { key, label: course.name, text: '', size: 22 };
  const text = count < 1000 ? String(count) : `${(count / 1000).toFixed(1)}k`;
  return { key, label: `${count} courses`, text, size: 24 + 5 * text.length };
}
