import { useEffect, useState } from 'react';
import useOnline from './useOnline';

const imported = new Map();

/**
 * The default export of `load`, which calls `import()`. Unlike `React.lazy`, this gives code that has already arrived at
 * once, and tries a failed download again on reconnecting.
 */
export default function useLazyImport(load) {
  const online = useOnline();
  const [{ code, error }, setOutcome] = useState({ code: imported.get(load) });

  useEffect(() => {
    if (code) return;
    load().then(
      (module) => {
        imported.set(load, module.default);
        setOutcome({ code: module.default });
      },
      (failure) => setOutcome({ error: failure }),
    );
  }, [code, load, online]);

  // Anything but a failed download is a fault in the code itself.
  if (error && error.name !== 'AsyncRequireError') throw error;
  return { code, error };
}
