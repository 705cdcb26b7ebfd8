import { useRef } from 'react';
import { showFirstTryStands } from '../../helpers/Common/toast.helper';
import { newId } from '../../helpers/Device/id.helper';
import useAction from './useAction';

/**
 * `send(draft, request)` gives a draft an id, which it keeps through edits until it is answered, so a lost answer makes
 * nothing twice. The answer may therefore be an earlier version, which the caller must point out.
 */
export function useDraftId() {
  const id = useRef(null);

  return async function send(draft, request) {
    const answer = await request({ ...draft, id: (id.current ??= newId()) });
    id.current = null;
    return answer;
  };
}

/** An action that makes one thing from a form's only field, however often it is tried. */
export function useSendField({ form, name, request, ...options }) {
  const sendWithId = useDraftId();
  return useAction({
    ...options,
    // Read here, so that Retry sends the field as it now stands.
    async mutationFn() {
      const typed = form.getValues(name).trim();
      const saved = await sendWithId({ [name]: typed }, request);
      if (saved[name] !== typed) showFirstTryStands();
      return saved;
    },
  });
}
