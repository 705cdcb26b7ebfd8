import { useSyncExternalStore } from 'react';
import useHole from './useHole';
import usePencil from './useScoringState';

const NO_DRAFTS = [];

/** What `pick` finds among the scores tapped and not yet saved. Its caller is drawn again only when that changes. */
export default function useDrafts(pick) {
  const { card } = useHole();
  const { notes } = usePencil();
  return useSyncExternalStore(notes.subscribe, () => pick(notes.get()[card.id]?.drafts ?? NO_DRAFTS));
}
