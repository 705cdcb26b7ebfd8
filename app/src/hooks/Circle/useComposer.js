import { emptyPostProblem, postDraftSchema } from '@golf-community/rules/schemas/circle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { removePost, sendPost } from '../../services/Circle/posts.api';
import useAction from '../Common/useAction';
import useDiscardWarning from '../Common/useDiscardWarning';
import { useSchemaForm } from '../Common/useSchemaForm';
import { useDraftId } from '../Common/useSendOnce';
import useUpload from '../Common/useUpload';
import { POST_KEYS } from './usePosts';

const REPLACE_QUESTION = {
  title: 'Replace your post?',
  message: 'Your first try was posted, without your later changes. Replacing it removes any likes and comments.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep the first',
};

const unsigned = (url) => url.split('?')[0];

const contentOf = ({ text, roundId, achievementKey, taggedUserIds, mediaUrls }) =>
  JSON.stringify([text.trim(), roundId, achievementKey, [...taggedUserIds].sort(), mediaUrls.map(unsigned)]);

const isAsDrafted = (post, draft) => contentOf(post) === contentOf(draft);

/** A post being written. Nothing in it is lost when sending fails. */
export default function useComposer({ groupId, roundId = null, achievement = null }) {
  const navigation = useNavigation();
  const form = useSchemaForm(postDraftSchema, { text: '', roundId, achievementKey: achievement, taggedUserIds: [] });
  const [files, setFiles] = useState([]);
  const { upload, progress, forget } = useUpload();
  const sendWithId = useDraftId();
  const allowLeaving = useDiscardWarning(form.formState.isDirty || files.length > 0);

  async function publish(draft) {
    const post = await sendPost(draft);
    if (isAsDrafted(post, draft) || !navigation.isFocused() || !(await confirm(REPLACE_QUESTION))) return post;
    // Its files are erased with it.
    forget(files);
    await removePost(post.id);
    return sendPost({ ...draft, mediaUrls: await upload(files) });
  }

  const send = useAction({
    // Read here, so that Retry sends the post as it now stands.
    async mutationFn() {
      const draft = { ...form.getValues(), groupId, mediaUrls: await upload(files) };
      return sendWithId(draft, publish);
    },
    invalidates: [POST_KEYS.lists],
    inlineRefusal: true,
    onError: (error) => error.code === 'upload_gone' && forget(files),
    onSuccess() {
      haptics.succeed();
      showToast('Posted');
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const submit = form.handleSubmit((draft) => {
    const message = emptyPostProblem(draft, files);
    if (message) form.setError('text', { message });
    else send.mutate();
  });

  function changeFiles(changed) {
    setFiles(changed);
    if (changed.length > 0) form.clearErrors('text');
  }

  return { form, files, changeFiles, progress, submit, isSending: send.isPending, refusal: send.refusal };
}
