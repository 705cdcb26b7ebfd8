import { useSyncExternalStore } from 'react';
import { pencilFor } from '../../services/Scoring/scoringState.service';
import useSession from '../Account/useSession';

export default function usePencil() {
  return pencilFor(useSession().user.id);
}

/** One field of the golfer's note on a round, so that a tap redraws only what reads `drafts`. */
export function usePencilled(roundId, field) {
  const { notes } = usePencil();
  return useSyncExternalStore(notes.subscribe, () => notes.get()?.[roundId]?.[field]);
}

export function useIsPencilLoaded() {
  const { notes } = usePencil();
  return useSyncExternalStore(notes.subscribe, () => notes.get() !== null);
}
