import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  admitToGroup,
  changeGroup,
  fetchAdmissions,
  fetchGroup,
  fetchGroupBoard,
  fetchGroupMembers,
  fetchOwnGroups,
  findGroups,
  joinGroup,
  leaveGroup,
  startGroup,
  turnAwayFromGroup,
} from '../../services/Circle/groups.api';
import useAction from '../Common/useAction';
import useDebounced from '../Common/useDebounced';
import { usePagedQuery } from '../Common/usePagedQuery';
import { useSendField } from '../Common/useSendOnce';
import { POST_KEYS } from './usePosts';

const GROUP_KEYS = {
  all: ['groups'],
  mine: ['groups', 'mine'],
  search: (words) => ['groups', 'search', words],
  one: (groupId) => ['groups', 'one', groupId],
  members: (groupId) => ['groups', 'members', groupId],
  admissions: (groupId) => ['groups', 'admissions', groupId],
  board: (groupId, days) => ['groups', 'board', groupId, days],
};

const POLL_MS = 30_000;

/** The golfer's own groups, or with `finding` all groups whose names match `text`. */
export function useGroups(finding, text) {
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

export function useGroup(groupId) {
  return useQuery({
    queryKey: GROUP_KEYS.one(groupId),
    queryFn: () => fetchGroup(groupId),
    enabled: Boolean(groupId),
    staleTime: 0,
    refetchInterval: useIsFocused() && POLL_MS,
  });
}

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

export function useGroupMembers(groupId) {
  return useCountedList(groupId, GROUP_KEYS.members(groupId), fetchGroupMembers);
}

export function useGroupBoard(groupId, days) {
  return usePagedQuery({
    queryKey: GROUP_KEYS.board(groupId, days),
    fetchPage: (cursor) => fetchGroupBoard(groupId, days, cursor),
  });
}

const invalidates = [GROUP_KEYS.all, POST_KEYS.lists];

export function useStartGroup(form) {
  const request = (group) => startGroup({ ...group, open: form.getValues('open') });
  return useSendField({ form, name: 'name', request, invalidates });
}

export const useChangeGroup = (groupId) =>
  useAction({ mutationFn: (settings) => changeGroup(groupId, settings), invalidates });

/** Approves those of the golfers who have asked to join, and invites the rest. */
export const useAdmit = (groupId) =>
  useAction({ mutationFn: (userIds) => Promise.all(userIds.map((id) => admitToGroup(groupId, id))), invalidates });

export const useTurnAway = (groupId, userId) =>
  useAction({ mutationFn: () => turnAwayFromGroup(groupId, userId), invalidates });

export function useGroupActions() {
  return {
    join: useAction({ mutationFn: (groupId) => joinGroup(groupId), invalidates }),
    leave: useAction({ mutationFn: (groupId) => leaveGroup(groupId), invalidates }),
  };
}
