import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** `useSyncExternalStore` for a store that changes with every hole. A covered screen catches up once back in front. */
export default function useStoreInView(subscribe, read) {
  const navigation = useContext(NavigationContext);
  const subscribeInView = useCallback(
    (redraw) => {
      const redrawIfInView = () => (navigation?.isFocused() ?? true) && redraw();
      const stops = [navigation?.addListener('focus', redraw), subscribe(redrawIfInView)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeInView, read);
}
