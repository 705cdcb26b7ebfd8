import { useEffect, useState } from 'react';
import useOnline from './useOnline';

const RETRY_MS = 3000;

const imported = new Map();

/**
 * The default export of `load`, which calls `import()`. Unlike `React.lazy`, this gives code that has already arrived at
 * once, and tries a failed download again on reconnecting and every few seconds.
 */
export default function useLazyImport(load) {
  const online = useOnline();
  const [{ code, error }, setOutcome] = useState({ code: imported.get(load) });
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (code) return;
    load().then(
      (module) => {
        imported.set(load, module.default);
        setOutcome({ code: module.default });
      },
      (failure) => setOutcome({ error: failure }),
    );
  }, [code, load, online, retries]);

  useEffect(() => {
    if (!error) return;
    const timer = setInterval(() => setRetries((count) => count + 1), RETRY_MS);
    return () => clearInterval(timer);
  }, [error]);

  // Anything but a failed download is a fault in the code itself.
  if (error && error.name !== 'AsyncRequireError') throw error;
  return { code, error };
}
