import { replaceEqualDeep, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showFailure } from '../../helpers/Common/toast.helper';

/** The empty key matches them all. */
export const EVERY_QUERY = [];

const CHANGED_MEANWHILE = [403, 409];

/**
 * A write to the server. Unless its input is refused, the query keys in `invalidates` are fetched again. A failure is
 * toasted, with Retry where that could help and for as long as the screen is open; with `inlineRefusal`, a refusal is
 * left in `refusal` for the screen to show.
 */
export default function useAction({ invalidates = [], inlineRefusal = false, onSuccess, ...options }) {
  const queryClient = useQueryClient();
  const refresh = () => invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  const mutation = useMutation({
    ...options,
    onSuccess(...outcome) {
      refresh();
      return onSuccess?.(...outcome);
    },
  });
  const lastTry = useRef(null);
  const isOpen = useRef(false);
  const showsInline = (error) => inlineRefusal && error?.kind === 'refused' && error.status < 500;

  // A Retry that outlived its screen would send what the golfer had abandoned.
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (lastTry.current?.offersRetry) lastTry.current.hideFailure();
    };
  }, []);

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
        // A request whose answer was lost may still have gone through.
        if (!error.isFinal || CHANGED_MEANWHILE.includes(error.status)) refresh();
        // What has gone may be showing in any list.
        if (error.status === 404) queryClient.invalidateQueries();
        if (showsInline(error)) return;
        thisTry.offersRetry = isOpen.current && !error.isFinal;
        thisTry.hideFailure = showFailure(error, thisTry.offersRetry && (() => mutate(input, callbacks)));
      })
      .finally(() => (thisTry.isSending = false));
  }

  return { ...mutation, mutate, refusal: showsInline(mutation.error) ? mutation.error : null };
}
