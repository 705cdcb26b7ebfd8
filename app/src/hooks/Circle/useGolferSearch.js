import { FRIEND_KEYS } from '../../constants/friends.constants';
import { findGolfers } from '../../services/Circle/friends.api';
import useDebounced from '../Common/useDebounced';
import usePagedQuery from '../Common/usePagedQuery';

export default function useGolferSearch(text) {
  const name = useDebounced(text.trim());
  return usePagedQuery({
    queryKey: FRIEND_KEYS.search(name),
    fetchPage: () => findGolfers(name),
    enabled: name !== '',
    meta: { persist: false },
  });
}
