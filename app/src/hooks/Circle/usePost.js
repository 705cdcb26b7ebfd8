import { useQuery, useQueryClient } from '@tanstack/react-query';
import { POST_KEYS } from '../../constants/circle.constants';
import { listedCopy } from '../../helpers/Common/listedCopy.helper';
import { fetchPost } from '../../services/Circle/posts.api';

export default function usePost(postId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: POST_KEYS.one(postId),
    queryFn: () => fetchPost(postId),
    initialData: () => listedCopy(queryClient, POST_KEYS.lists, postId),
    staleTime: 0,
  });
}
