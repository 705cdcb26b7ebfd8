import { FRIEND_KEYS } from '../constants/friends.constants';
import { findGolfers } from '../services/friends.api';
import useDebounced from './useDebounced';
import usePagedQuery from './usePagedQuery';

export default function useGolferSearch(text) {
  const name = useDebounced(text.trim());
  return usePagedQuery({
    queryKey: FRIEND_KEYS.search(name),
    fetchPage: () => findGolfers(name),
    enabled: name !== '',
    meta: { persist: false },
  });
}
