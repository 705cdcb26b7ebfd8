import { GROUP_KEYS } from '../../constants/circle.constants';
import { fetchGroupBoard } from '../../services/Circle/groups.api';
import usePagedQuery from '../Common/usePagedQuery';

export default function useGroupBoard(groupId, days) {
  return usePagedQuery({
    queryKey: GROUP_KEYS.board(groupId, days),
    fetchPage: (cursor) => fetchGroupBoard(groupId, days, cursor),
  });
}
