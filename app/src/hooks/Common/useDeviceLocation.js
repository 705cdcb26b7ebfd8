import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';

const FRESH_MS = 5 * 60 * 1000;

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
