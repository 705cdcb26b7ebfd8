import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False with no signal, and also when the API cannot be reached. */
export default function useOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
