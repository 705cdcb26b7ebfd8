import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

const FRESH_MS = 5 * 60 * 1000;
const WATCH = { accuracy: Location.Accuracy.Highest, distanceInterval: 1, timeInterval: 1000 };

async function takeFix() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  // About 100 m: enough to order courses, and no more than the server needs to know.
  const coarse = (degrees) => Number(degrees.toFixed(3));
  return { status: 'found', position: { lat: coarse(coords.latitude), lng: coarse(coords.longitude) } };
}

/**
 * Asks for permission and takes one fix once `wanted` is true. `position` is `{ lat, lng }` or null, and `status` is
 * off, locating, found, denied or unavailable.
 */
export function useDeviceLocation(wanted) {
  const { data, isError } = useQuery({
    queryKey: ['device-location'],
    queryFn: takeFix,
    enabled: wanted,
    networkMode: 'always',
    staleTime: ({ state }) => (state.data?.position ? FRESH_MS : 0),
    // Android's permission dialog takes the focus, so asking again on focus would never stop.
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });
  if (!wanted) return { status: 'off', position: null };
  return { status: isError ? 'unavailable' : 'locating', position: null, ...data };
}

/**
 * Follows the golfer while `wanted` and the screen is in front. `status` is as in `useDeviceLocation`, and `accuracy`
 * is in metres. The position never leaves the phone.
 */
export function useLivePosition(wanted) {
  const watching = useIsFocused() && wanted;
  const [fix, setFix] = useState(null);

  useEffect(() => {
    if (!watching) return;
    let isCurrent = true;
    const report = (news) => isCurrent && setFix(news);
    const found = ({ coords }) =>
      report({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude }, accuracy: coords.accuracy });
    const lost = () => report({ status: 'unavailable' });

    async function watch() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) return Location.watchPositionAsync(WATCH, found, lost);
      report({ status: 'denied' });
    }
    const watcher = watch().catch(lost);

    return () => {
      isCurrent = false;
      // A distance from where the golfer last stood would be a wrong one.
      setFix(null);
      watcher.then((subscription) => subscription?.remove?.());
    };
  }, [watching]);

  return watching ? (fix ?? { status: 'locating' }) : { status: 'off' };
}
