import { useEffect, useState } from 'react';

const SECONDS_A_PAGE = 10;

/** The page to show, from 0, turning by itself and starting again after the last. */
export default function useTurningPage(pageCount) {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurns((count) => count + 1), SECONDS_A_PAGE * 1000);
    return () => clearInterval(timer);
  }, []);
  return turns % pageCount;
}
