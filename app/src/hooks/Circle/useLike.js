import { useQueryClient } from '@tanstack/react-query';
import { POST_KEYS } from '../../constants/circle.constants';
import { haptics } from '../../helpers/Device/touch.helper';
import { sendLike } from '../../services/Circle/posts.api';
import useAction from '../Common/useAction';

const withPost = (list, post) => ({
  ...list,
  pages: list.pages.map((page) => ({ ...page, items: page.items.map((item) => (item.id === post.id ? post : item)) })),
});

/** Shows a like as soon as it is pressed, and takes it back if the server does not get it. */
export default function useLike(post) {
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
