import { commentSchema } from '@golf-community/rules/schemas/circle';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { haptics } from '../../helpers/Device/touch.helper';
import { fetchComments, fetchPost, fetchPosts, sendComment, sendLike } from '../../services/Circle/posts.api';
import useAction from '../Common/useAction';
import { listedCopy, usePagedQuery } from '../Common/usePagedQuery';
import useWriting from '../Common/useWriting';

export const POST_KEYS = {
  all: ['posts'],
  lists: ['posts', 'list'],
  list: (groupId) => ['posts', 'list', groupId ?? 'feed'],
  one: (postId) => ['posts', 'one', postId],
  comments: (postId) => ['posts', 'comments', postId],
};

/** The golfer's feed, or one group's posts. */
export function usePosts(groupId) {
  return usePagedQuery({ queryKey: POST_KEYS.list(groupId), fetchPage: (cursor) => fetchPosts(groupId, cursor) });
}

export function usePost(postId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: POST_KEYS.one(postId),
    queryFn: () => fetchPost(postId),
    initialData: () => listedCopy(queryClient, POST_KEYS.lists, postId),
    staleTime: 0,
  });
}

const withPost = (list, post) => ({
  ...list,
  pages: list.pages.map((page) => ({ ...page, items: page.items.map((item) => (item.id === post.id ? post : item)) })),
});

/** Shows a like as soon as it is pressed, and takes it back if the server does not get it. */
export function useLike(post) {
  const queryClient = useQueryClient();
  const like = useAction({
    mutationFn: (liked) => sendLike(post.id, liked),
    scope: { id: `like ${post.id}` },
    onSuccess(answer) {
      queryClient.setQueryData(POST_KEYS.one(post.id), answer);
      queryClient.setQueriesData({ queryKey: POST_KEYS.lists }, (list) => list && withPost(list, answer));
    },
  });
  const liked = like.isPending ? like.variables : post.liked;

  function toggle() {
    haptics.choose();
    like.mutate(!liked);
  }

  return { liked, count: post.likeCount + Number(liked) - Number(post.liked), toggle };
}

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
