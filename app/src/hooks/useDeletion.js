import { POST_KEYS } from '../constants/circle.constants';
import { confirm } from '../helpers/confirm.helper';
import { showToast } from '../helpers/toast.helper';
import { removeComment, removePost } from '../services/posts.api';
import useAction from './useAction';

const KINDS = {
  post: { remove: removePost, message: 'Its photos, likes and comments go with it.', done: 'Post deleted' },
  comment: { remove: removeComment, message: 'This cannot be undone.', done: 'Comment deleted' },
};

/** Answers a function that asks, and then deletes the golfer's `post` or `comment`. */
export default function useDeletion(kind, id, onDeleted) {
  const { remove, message, done } = KINDS[kind];
  const deletion = useAction({
    mutationFn: () => remove(id),
    invalidates: [POST_KEYS.all],
    onSuccess() {
      showToast(done);
      onDeleted?.();
    },
  });
  const question = { title: `Delete your ${kind}?`, message, confirmLabel: 'Delete', destructive: true };
  return async () => (await confirm(question)) && deletion.mutate();
}
