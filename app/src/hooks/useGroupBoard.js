import { GROUP_KEYS } from '../constants/circle.constants';
import { fetchGroupBoard } from '../services/groups.api';
import usePagedQuery from './usePagedQuery';

export default function useGroupBoard(groupId, days) {
  return usePagedQuery({
    queryKey: GROUP_KEYS.board(groupId, days),
    fetchPage: (cursor) => fetchGroupBoard(groupId, days, cursor),
  });
}
