// A browser sets its own pace. Expo's watcher reports no errors here, and drops positions when its ids and the browser's differ.
export async function watchPosition(pace, onCoords, onLost) {
  const id = navigator.geolocation.watchPosition(({ coords }) => onCoords(coords), onLost, {
    enableHighAccuracy: true,
  });
  return { remove: () => navigator.geolocation.clearWatch(id) };
}
