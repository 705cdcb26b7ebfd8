import { useEffect, useState } from 'react';

/** The value once typing has paused. */
export default function useDebounced(value, pauseMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
