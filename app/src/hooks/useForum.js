import { replySchema, threadSchema } from '@golf-community/rules/schemas/forum';
import { useQuery } from '@tanstack/react-query';
import { FORUM_KEYS } from '../constants/news.constants';
import { confirm } from '../helpers/confirm.helper';
import { hideToast } from '../helpers/toast.helper';
import {
  fetchReplies,
  fetchThread,
  fetchThreads,
  removeReply,
  removeThread,
  sendReply,
  sendThread,
} from '../services/forum.api';
import useAction from './useAction';
import useDiscardWarning from './useDiscardWarning';
import useDraftId from './useDraftId';
import usePagedQuery from './usePagedQuery';
import useRequireSignIn from './useRequireSignIn';
import useSchemaForm from './useSchemaForm';

const DELETIONS = {
  thread: { remove: removeThread, message: 'Its replies go with it.' },
  reply: { remove: removeReply, message: 'This cannot be undone.' },
};

export const useThreads = () => usePagedQuery({ queryKey: FORUM_KEYS.threads, fetchPage: fetchThreads, staleTime: 0 });

export const useThread = (threadId) =>
  useQuery({ queryKey: FORUM_KEYS.thread(threadId), queryFn: () => fetchThread(threadId) });

export const useReplies = (threadId) =>
  usePagedQuery({
    queryKey: FORUM_KEYS.replies(threadId),
    fetchPage: (cursor) => fetchReplies(threadId, cursor),
    staleTime: 0,
  });

/** A form of one field, `name`, which keeps what was typed through signing in and through a failure. */
function useForumForm(schema, name, request) {
  const form = useSchemaForm(schema, { [name]: '' });
  const requireSignIn = useRequireSignIn();
  const sendWithId = useDraftId();
  useDiscardWarning(form.formState.isDirty);

  const send = useAction({
    mutationFn: (draft) => sendWithId(draft, request),
    invalidates: [FORUM_KEYS.all],
    onSuccess(saved) {
      hideToast();
      if (form.getValues(name).trim() === saved[name]) form.reset();
    },
  });
  const submit = form.handleSubmit((draft) => !send.isPending && requireSignIn(() => send.mutate(draft)));
  return { form, name, isSending: send.isPending, submit };
}

export const useThreadForm = () => useForumForm(threadSchema, 'title', sendThread);

export const useReplyForm = (threadId) => useForumForm(replySchema, 'text', (reply) => sendReply(threadId, reply));

/** Answers a function that asks, and then deletes the golfer's `thread` or `reply`. */
export function useForumDeletion(kind, id, onDeleted) {
  const { remove, message } = DELETIONS[kind];
  const deletion = useAction({
    mutationFn: () => remove(id),
    invalidates: [FORUM_KEYS.all],
    onSuccess: () => onDeleted?.(),
  });
  const question = { title: `Delete your ${kind}?`, message, confirmLabel: 'Delete', destructive: true };
  return async () => (await confirm(question)) && deletion.mutate();
}
