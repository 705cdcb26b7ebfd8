import { useQueryClient } from '@tanstack/react-query';
import { GROUP_KEYS } from '../../constants/circle.constants';
import { fetchAdmissions, fetchGroupMembers } from '../../services/Circle/groups.api';
import usePagedQuery from '../Common/usePagedQuery';

/** The group counts these lists, so it is fetched again whenever one of them is. */
function useCountedList(groupId, queryKey, fetchList) {
  const queryClient = useQueryClient();
  function fetchPage(cursor) {
    if (!cursor) queryClient.invalidateQueries({ queryKey: GROUP_KEYS.one(groupId) }, { cancelRefetch: false });
    return fetchList(groupId, cursor);
  }
  return usePagedQuery({ queryKey, fetchPage, staleTime: 0 });
}

export const useAdmissions = (groupId) => useCountedList(groupId, GROUP_KEYS.admissions(groupId), fetchAdmissions);

export default function useGroupMembers(groupId) {
  return useCountedList(groupId, GROUP_KEYS.members(groupId), fetchGroupMembers);
}
