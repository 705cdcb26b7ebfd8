import { commentSchema } from '@golf-community/rules/schemas/circle';
import { POST_KEYS } from '../../constants/circle.constants';
import { fetchComments, sendComment } from '../../services/Circle/posts.api';
import usePagedQuery from '../Common/usePagedQuery';
import useWriting from '../Common/useWriting';

export const useComments = (postId) =>
  usePagedQuery({
    queryKey: POST_KEYS.comments(postId),
    fetchPage: (cursor) => fetchComments(postId, cursor),
    staleTime: 0,
  });

export const useCommentForm = (postId) =>
  useWriting({
    schema: commentSchema,
    request: (comment) => sendComment(postId, comment),
    invalidates: [POST_KEYS.all],
  });
