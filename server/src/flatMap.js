const METRES_PER_DEGREE = 111_195;

/** Treats the ground near `origin` as flat, in metres east (x) and north (y), which is exact enough for one course. */
export function flatMapAround(origin) {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const toCentimetre = (degrees) => Number(degrees.toFixed(7));
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerDegreeEast,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toPlace: ({ x, y }) => ({
      lat: toCentimetre(origin.lat + y / METRES_PER_DEGREE),
      lng: toCentimetre(origin.lng + x / metresPerDegreeEast),
    }),
  };
}

/** For places near each other. Between far ones it is rough, but still large. */
export function metresBetween(from, to) {
  const { x, y } = flatMapAround(from).toPoint(to);
  return Math.hypot(x, y);
}
