import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Stops the display from sleeping. A browser may refuse, and the screen still works then. */
export default function useScreenAwake() {
  useEffect(() => {
    const awake = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void awake.then((isAwake) => isAwake && deactivateKeepAwake());
  }, []);
}
