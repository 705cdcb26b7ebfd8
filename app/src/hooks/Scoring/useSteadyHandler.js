import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for as long as the component lasts, which calls the latest `handler`, so that it redraws no button. */
export default function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given) => latest.current(...given), []);
}
