import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/**
 * `useSyncExternalStore` for a store that changes with every hole saved. A screen beneath another catches up when it is
 * back in front, and a burst of changes is drawn once, after the frame that answers the tap.
 */
export default function useStoreInView(subscribe, read) {
  const navigation = useContext(NavigationContext);
  const subscribeInView = useCallback(
    (redraw) => {
      let frame;
      let timer;
      const cancel = () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
      };
      const stops = [
        navigation?.addListener('focus', redraw),
        subscribe(() => {
          cancel();
          if (navigation?.isFocused() ?? true) frame = requestAnimationFrame(() => (timer = setTimeout(redraw)));
        }),
        cancel,
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeInView, read);
}
