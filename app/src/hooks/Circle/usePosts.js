import { POST_KEYS } from '../../constants/circle.constants';
import { fetchPosts } from '../../services/Circle/posts.api';
import usePagedQuery from '../Common/usePagedQuery';

/** The golfer's feed, or one group's posts. */
export default function usePosts(groupId) {
  return usePagedQuery({ queryKey: POST_KEYS.list(groupId), fetchPage: (cursor) => fetchPosts(groupId, cursor) });
}
