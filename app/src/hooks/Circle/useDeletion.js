import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { removeComment, removePost } from '../../services/Circle/posts.api';
import { ACTIVITY_KEYS, removeTip } from '../../services/Courses/courseLife.api';
import { removeReply, removeThread } from '../../services/News/forum.api';
import useAction from '../Common/useAction';
import { FORUM_KEYS } from '../News/useForum';
import { POST_KEYS } from './usePosts';

const KINDS = {
  post: { remove: removePost, keys: POST_KEYS, message: 'Its photos, likes and comments go with it.' },
  comment: { remove: removeComment, keys: POST_KEYS },
  thread: { remove: removeThread, keys: FORUM_KEYS, message: 'Its replies go with it.' },
  reply: { remove: removeReply, keys: FORUM_KEYS },
  tip: { remove: removeTip, keys: ACTIVITY_KEYS },
};

/** Answers a function that asks, and then deletes what the golfer wrote, or else what `author` did. */
export default function useDeletion(kind, id, onDeleted, author) {
  const { remove, keys, message = 'This cannot be undone.' } = KINDS[kind];
  const deletion = useAction({
    mutationFn: () => remove(id),
    invalidates: [keys.all],
    onSuccess() {
      showToast(`${author ? 'The' : 'Your'} ${kind} is deleted`);
      onDeleted?.();
    },
  });
  const whose = author ? `${author.displayName}’s` : 'your';
  const question = { title: `Delete ${whose} ${kind}?`, message, confirmLabel: 'Delete', destructive: true };
  return async () => (await confirm(question)) && deletion.mutate();
}
