import * as Location from 'expo-location';

const PACES = {
  walking: { accuracy: Location.Accuracy.Highest, distanceInterval: 1, timeInterval: 1000 },
  resting: { accuracy: Location.Accuracy.High, distanceInterval: 2, timeInterval: 5000 },
};

/** Gives `onCoords` each new position. Resolves to a subscription with `remove`. */
export const watchPosition = (pace, onCoords, onLost) =>
  Location.watchPositionAsync(PACES[pace], ({ coords }) => onCoords(coords), onLost);
