import { GROUP_KEYS, POST_KEYS } from '../constants/circle.constants';
import { joinGroup, leaveGroup, startGroup } from '../services/groups.api';
import useAction from './useAction';
import useDraftId from './useDraftId';

const invalidates = [GROUP_KEYS.all, POST_KEYS.lists];

export default function useGroupActions() {
  const sendWithId = useDraftId();
  return {
    start: useAction({ mutationFn: (draft) => sendWithId(draft, startGroup), invalidates }),
    join: useAction({ mutationFn: (groupId) => joinGroup(groupId), invalidates }),
    leave: useAction({ mutationFn: (groupId) => leaveGroup(groupId), invalidates }),
  };
}
