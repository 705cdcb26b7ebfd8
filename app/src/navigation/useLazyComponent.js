import { useEffect, useState } from 'react';
import useOnline from '../hooks/useOnline';
import { codeOf, loadCode } from './screenCode';

/** Unlike `React.lazy`, this draws preloaded code at once and tries a failed download again on reconnecting. */
export default function useLazyComponent(row) {
  const online = useOnline();
  const [state, setState] = useState({ Component: codeOf(row) });
  const { Component, error } = state;

  useEffect(() => {
    if (Component) return;
    loadCode(row).then(
      (code) => setState({ Component: code }),
      (failure) => setState({ error: failure }),
    );
  }, [Component, online, row]);

  // Anything but a failed download is a fault in the code itself.
  if (error && error.name !== 'AsyncRequireError') throw error;
  return state;
}
