import { useRef } from 'react';
import { newId } from '../helpers/id.helper';

/**
 * `send(draft, request)` gives a draft an id, which it keeps until it arrives or is changed. So a retry after a lost
 * answer makes nothing twice, and an edit made meanwhile is not taken for that retry.
 */
export default function useDraftId() {
  const unanswered = useRef(null);

  return async function send(draft, request) {
    const content = JSON.stringify(draft);
    if (unanswered.current?.content !== content) unanswered.current = { content, id: newId() };
    const answer = await request({ ...draft, id: unanswered.current.id });
    unanswered.current = null;
    return answer;
  };
}
