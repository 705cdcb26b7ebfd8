import { useSyncExternalStore } from 'react';
import { pencilFor } from '../services/pencil.service';
import useSession from './useSession';

/** The golfer's pencil, and its `note` on one round. */
export default function usePencil(roundId) {
  const pencil = pencilFor(useSession().user.id);
  const notes = useSyncExternalStore(pencil.notes.subscribe, pencil.notes.get);
  return { pencil, note: notes?.[roundId], isLoaded: notes !== null };
}
