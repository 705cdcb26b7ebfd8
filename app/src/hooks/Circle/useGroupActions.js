import { GROUP_KEYS, POST_KEYS } from '../../constants/circle.constants';
import {
  admitToGroup,
  changeGroup,
  joinGroup,
  leaveGroup,
  startGroup,
  turnAwayFromGroup,
} from '../../services/Circle/groups.api';
import useAction from '../Common/useAction';
import useSendField from '../Common/useSendField';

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

export default function useGroupActions() {
  return {
    join: useAction({ mutationFn: (groupId) => joinGroup(groupId), invalidates }),
    leave: useAction({ mutationFn: (groupId) => leaveGroup(groupId), invalidates }),
  };
}
