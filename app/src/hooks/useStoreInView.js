import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/**
 * `useSyncExternalStore` for a store that changes with every hole saved. A screen beneath another catches up when it is
 * back in front, and a burst of changes is drawn once, after the tap that caused it.
 */
export default function useStoreInView(subscribe, read) {
  const navigation = useContext(NavigationContext);
  const subscribeInView = useCallback(
    (redraw) => {
      let timer;
      const stops = [
        navigation?.addListener('focus', redraw),
        subscribe(() => {
          clearTimeout(timer);
          if (navigation?.isFocused() ?? true) timer = setTimeout(redraw);
        }),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeInView, read);
}
