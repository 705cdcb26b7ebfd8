import { useMutation, useQueryClient } from '@tanstack/react-query';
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
  const showsInline = (error) => inlineRefusal && error?.kind === 'refused' && error.status < 500;

  // Retry goes through here again, so that the caller's own callbacks still run.
  function mutate(input, callbacks) {
    mutation.mutateAsync(input, callbacks).catch((error) => {
      if (!showsInline(error)) showFailure(error, () => mutate(input, callbacks));
    });
  }

  return { ...mutation, mutate, refusal: showsInline(mutation.error) ? mutation.error : null };
}
