import { useSyncExternalStore } from 'react';
import { scoringStateFor } from '../../services/Scoring/scoringState.service';
import useSession from '../Account/useSession';
import useHole from './useHole';

const NO_DRAFTS = [];

export function useScoringState() {
  return scoringStateFor(useSession().user.id);
}

/** One field of the golfer's note on a round, so that a tap redraws only what reads `drafts`. */
export function useScoringStateField(roundId, field) {
  const { notes } = useScoringState();
  return useSyncExternalStore(notes.subscribe, () => notes.get()?.[roundId]?.[field]);
}

export function useIsScoringStateLoaded() {
  const { notes } = useScoringState();
  return useSyncExternalStore(notes.subscribe, () => notes.get() !== null);
}

/** What `pick` finds among the scores tapped and not yet saved. Its caller is drawn again only when that changes. */
export function useDrafts(pick) {
  const { card } = useHole();
  const { notes } = useScoringState();
  return useSyncExternalStore(notes.subscribe, () => pick(notes.get()[card.id]?.drafts ?? NO_DRAFTS));
}
