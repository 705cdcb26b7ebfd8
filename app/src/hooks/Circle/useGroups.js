import { GROUP_KEYS } from '../../constants/circle.constants';
import { fetchOwnGroups, findGroups } from '../../services/Circle/groups.api';
import useDebounced from '../Common/useDebounced';
import usePagedQuery from '../Common/usePagedQuery';

/** The golfer's own groups, or with `finding` all groups whose names match `text`. */
export default function useGroups(finding, text) {
  const words = useDebounced(text.trim());
  return usePagedQuery(
    finding
      ? {
          queryKey: GROUP_KEYS.search(words),
          fetchPage: (cursor) => findGroups(words, cursor),
          staleTime: 0,
          meta: { persist: false },
        }
      : { queryKey: GROUP_KEYS.mine, fetchPage: fetchOwnGroups, staleTime: 0 },
  );
}
