import useRequireSignIn from '../Account/useRequireSignIn';
import useDiscardWarning from './useDiscardWarning';
import { useSchemaForm } from './useSchemaForm';
import { useSendField } from './useSendOnce';

/** A `WritingBar`'s form of one field, which keeps what was typed through signing in and through a failure. */
export default function useWriting({ schema, name = 'text', request, invalidates }) {
  const form = useSchemaForm(schema, { [name]: '' });
  const requireSignIn = useRequireSignIn();
  useDiscardWarning(form.formState.isDirty);

  const send = useSendField({
    form,
    name,
    request,
    invalidates,
    onSuccess(saved) {
      const typedMoreMeanwhile = form.getValues(name).trim() !== saved[name];
      if (!typedMoreMeanwhile) form.reset();
    },
  });
  const submit = form.handleSubmit(() => !send.isPending && requireSignIn(() => send.mutate()));
  return { form, name, isSending: send.isPending, sentId: send.data?.id, submit };
}
