import { useRef } from 'react';
import { newId } from '../../helpers/Device/id.helper';

/**
 * `send(draft, request)` gives a draft an id, which it keeps through edits until it is answered, so a lost answer makes
 * nothing twice. The answer may therefore be an earlier version, which the caller must point out.
 */
export default function useDraftId() {
  const id = useRef(null);

  return async function send(draft, request) {
    const answer = await request({ ...draft, id: (id.current ??= newId()) });
    id.current = null;
    return answer;
  };
}
