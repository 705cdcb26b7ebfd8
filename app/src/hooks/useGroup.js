import { useQuery } from '@tanstack/react-query';
import { GROUP_KEYS } from '../constants/circle.constants';
import { fetchGroup } from '../services/groups.api';

export default function useGroup(groupId) {
  return useQuery({
    queryKey: GROUP_KEYS.one(groupId),
    queryFn: () => fetchGroup(groupId),
    enabled: Boolean(groupId),
    staleTime: 0,
  });
}
