import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { GROUP_KEYS } from '../../constants/circle.constants';
import { fetchGroup } from '../../services/Circle/groups.api';

const POLL_MS = 30_000;

export default function useGroup(groupId) {
  return useQuery({
    queryKey: GROUP_KEYS.one(groupId),
    queryFn: () => fetchGroup(groupId),
    enabled: Boolean(groupId),
    staleTime: 0,
    refetchInterval: useIsFocused() && POLL_MS,
  });
}
