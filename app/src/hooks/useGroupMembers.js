import { GROUP_KEYS } from '../constants/circle.constants';
import { fetchGroupMembers } from '../services/groups.api';
import usePagedQuery from './usePagedQuery';

export default function useGroupMembers(groupId) {
  return usePagedQuery({
    queryKey: GROUP_KEYS.members(groupId),
    fetchPage: (cursor) => fetchGroupMembers(groupId, cursor),
    staleTime: 0,
  });
}
