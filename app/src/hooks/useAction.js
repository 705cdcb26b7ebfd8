import { replaceEqualDeep, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { showFailure } from '../helpers/toast.helper';

/**
 * A write to the server. On success the query keys in `invalidates` are fetched again. A failure is toasted, with Retry
 * where that could help; with `inlineRefusal`, a refusal is left in `refusal` for the screen to show.
 */
export default function useAction({ invalidates = [], inlineRefusal = false, onSuccess, ...options }) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    ...options,
    onSuccess(...outcome) {
      invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
      return onSuccess?.(...outcome);
    },
  });
  const lastTry = useRef(null);
  const showsInline = (error) => inlineRefusal && error?.kind === 'refused' && error.status < 500;

  // Retry goes through here again, so that the caller's own callbacks still run.
  function mutate(input, callbacks) {
    const last = lastTry.current;
    // A second tap can come before the button is drawn as busy, and a Retry left up would send it all again.
    if (last?.isSending && replaceEqualDeep(last.input, input) === last.input) return;
    last?.hideFailure?.();

    const thisTry = { input, isSending: true };
    lastTry.current = thisTry;
    mutation
      .mutateAsync(input, callbacks)
      .catch((error) => {
        if (!showsInline(error)) thisTry.hideFailure = showFailure(error, () => mutate(input, callbacks));
      })
      .finally(() => (thisTry.isSending = false));
  }

  return { ...mutation, mutate, refusal: showsInline(mutation.error) ? mutation.error : null };
}
