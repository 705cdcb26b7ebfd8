import { useCallback, useEffect, useRef } from 'react';
import usePreference from './usePreference';

const keyOf = (player) => player.userId ?? `guest:${player.name}`;

/** Whose putts, fairways, greens and penalties are open, remembered between rounds. */
export default function useStatKeepers(byDefault) {
  const [choices, setChoices] = usePreference('keeps-stats', {});
  const keepsStats = (player) => choices[keyOf(player)] ?? byDefault;

  // One identity for the toggle, so that it never causes a player's row to be drawn again.
  const toggle = useRef();
  useEffect(() => {
    toggle.current = (player) => setChoices({ ...choices, [keyOf(player)]: !keepsStats(player) });
  });
  return { keepsStats, toggleStats: useCallback((player) => toggle.current(player), []) };
}
