import { useQuery, useQueryClient } from '@tanstack/react-query';
import { POST_KEYS } from '../constants/circle.constants';
import { fetchPost } from '../services/posts.api';

/** Starts from the copy in a list, so that a post opens at once, and with no signal. */
export default function usePost(postId) {
  const queryClient = useQueryClient();
  const listedCopy = () =>
    queryClient
      .getQueriesData({ queryKey: POST_KEYS.lists })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find(({ id }) => id === postId);

  return useQuery({
    queryKey: POST_KEYS.one(postId),
    queryFn: () => fetchPost(postId),
    initialData: listedCopy,
    staleTime: 0,
  });
}
