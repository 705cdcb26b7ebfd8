import { useIsFocused } from '@react-navigation/native';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

const WATCH = { accuracy: Location.Accuracy.Highest, distanceInterval: 1, timeInterval: 1000 };

/**
 * Follows the golfer while `wanted` and the screen is in front. `status` is as in `useDeviceLocation`, and `accuracy`
 * is in metres. The position never leaves the phone.
 */
export default function useLivePosition(wanted) {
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
