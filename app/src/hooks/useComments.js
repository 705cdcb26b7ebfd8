import { POST_KEYS } from '../constants/circle.constants';
import { fetchComments } from '../services/posts.api';
import usePagedQuery from './usePagedQuery';

export default function useComments(postId) {
  return usePagedQuery({
    queryKey: POST_KEYS.comments(postId),
    fetchPage: (cursor) => fetchComments(postId, cursor),
    staleTime: 0,
  });
}
