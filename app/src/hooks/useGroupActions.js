import { GROUP_KEYS, POST_KEYS } from '../constants/circle.constants';
import { joinGroup, leaveGroup, startGroup } from '../services/groups.api';
import useAction from './useAction';
import useSendField from './useSendField';

const invalidates = [GROUP_KEYS.all, POST_KEYS.lists];

export const useStartGroup = (form) => useSendField({ form, name: 'name', request: startGroup, invalidates });

export default function useGroupActions() {
  return {
    join: useAction({ mutationFn: (groupId) => joinGroup(groupId), invalidates }),
    leave: useAction({ mutationFn: (groupId) => leaveGroup(groupId), invalidates }),
  };
}
