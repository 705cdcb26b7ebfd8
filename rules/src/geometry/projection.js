/** On the WGS 84 ellipsoid. A sphere would be a yard or two out on a long hole. */
function metresPerDegreeAt(lat) {
  const cos = (times) => Math.cos((times * lat * Math.PI) / 180);
  return { north: 111_132.92 - 559.82 * cos(2) + 1.175 * cos(4), east: 111_412.84 * cos(1) - 93.5 * cos(3) };
}

/** Treats the ground near `origin` as flat, in metres east (x) and north (y), which is exact enough for one course. */
export function projectionAround(origin) {
  const { north, east } = metresPerDegreeAt(origin.lat);
  const toCentimetre = (degrees) => Number(degrees.toFixed(7));
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - origin.lng) * east,
      y: (lat - origin.lat) * north,
    }),
    toPlace: ({ x, y }) => ({
      lat: toCentimetre(origin.lat + y / north),
      lng: toCentimetre(origin.lng + x / east),
    }),
  };
}

/** For places near each other. Between far ones it is rough, but still large. */
export function metresBetween(from, to) {
  const { x, y } = projectionAround(from).toPoint(to);
  return Math.hypot(x, y);
}
