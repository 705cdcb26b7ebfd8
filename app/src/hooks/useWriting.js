import useAction from './useAction';
import useDiscardWarning from './useDiscardWarning';
import useDraftId from './useDraftId';
import useRequireSignIn from './useRequireSignIn';
import useSchemaForm from './useSchemaForm';

/** A `WritingBar`'s form of one field, which keeps what was typed through signing in and through a failure. */
export default function useWriting({ schema, name = 'text', request, invalidates }) {
  const form = useSchemaForm(schema, { [name]: '' });
  const requireSignIn = useRequireSignIn();
  const sendWithId = useDraftId();
  useDiscardWarning(form.formState.isDirty);

  const send = useAction({
    mutationFn: (draft) => sendWithId(draft, request),
    invalidates,
    onSuccess(saved) {
      const typedMoreMeanwhile = form.getValues(name).trim() !== saved[name];
      if (!typedMoreMeanwhile) form.reset();
    },
  });
  const submit = form.handleSubmit((draft) => !send.isPending && requireSignIn(() => send.mutate(draft)));
  return { form, name, isSending: send.isPending, submit };
}
