import { commentSchema } from '@golf-community/rules/schemas/circle';
import { POST_KEYS } from '../constants/circle.constants';
import { hideToast } from '../helpers/toast.helper';
import { sendComment } from '../services/posts.api';
import useAction from './useAction';
import useDiscardWarning from './useDiscardWarning';
import useDraftId from './useDraftId';
import useSchemaForm from './useSchemaForm';

export default function useCommentForm(postId) {
  const form = useSchemaForm(commentSchema, { text: '' });
  const sendWithId = useDraftId();
  useDiscardWarning(form.formState.isDirty);

  const send = useAction({
    mutationFn: (draft) => sendWithId(draft, (comment) => sendComment(postId, comment)),
    invalidates: [POST_KEYS.all],
    onSuccess({ text }) {
      // A Retry left over from an earlier try would send it again.
      hideToast();
      const typedMoreMeanwhile = form.getValues('text').trim() !== text;
      if (!typedMoreMeanwhile) form.reset();
    },
  });

  return {
    form,
    isSending: send.isPending,
    submit: form.handleSubmit((draft) => !send.isPending && send.mutate(draft)),
  };
}
