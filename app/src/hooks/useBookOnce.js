import { useRef, useState } from 'react';
import { newId } from '../helpers/id.helper';
import { bookSlot } from '../services/teeTimes.api';
import usePreference from './usePreference';

const MAX_REMEMBERED = 10;

/**
 * Every try at a slot sends one id until a booking is answered. The id is kept on the phone, so that a lost answer
 * cannot lead to a second booking even after leaving the page or the app, which `isResumed` tells.
 */
export default function useBookOnce(slotId) {
  const [unanswered, setUnanswered] = usePreference('unansweredBookings', []);
  const [earlierId] = useState(unanswered.find((sent) => sent.slotId === slotId)?.id);
  const id = useRef(earlierId);
  const others = unanswered.filter((sent) => sent.slotId !== slotId);

  async function book(request) {
    const sent = { slotId, id: (id.current ??= newId()) };
    setUnanswered([sent, ...others].slice(0, MAX_REMEMBERED));
    const booking = await bookSlot({ ...request, ...sent });
    id.current = null;
    setUnanswered(others);
    // The earlier try's booking has since been cancelled, so this is a new one.
    return booking.status === 'cancelled' ? book(request) : booking;
  }

  return { book, isResumed: (booking) => booking.id === earlierId };
}
