import { useState } from 'react';
import { bookSlot } from '../services/teeTimes.api';
import useDraftId from './useDraftId';
import usePreference from './usePreference';

const MAX_REMEMBERED = 10;

/**
 * Every try at a slot sends one id until a booking is answered. The id is kept on the phone, so that a lost answer
 * cannot lead to a second booking even after leaving the page or the app, which `isResumed` tells.
 */
export default function useBookOnce(slotId) {
  const [unanswered, setUnanswered] = usePreference('unansweredBookings', []);
  const [earlierId] = useState(unanswered.find((sent) => sent.slotId === slotId)?.id);
  const sendWithId = useDraftId(earlierId);
  const others = unanswered.filter((sent) => sent.slotId !== slotId);

  async function book(request) {
    const booking = await sendWithId({ ...request, slotId }, (sent) => {
      setUnanswered([{ slotId, id: sent.id }, ...others].slice(0, MAX_REMEMBERED));
      return bookSlot(sent);
    });
    setUnanswered(others);
    // The earlier try's booking has since been cancelled, so this is a new one.
    return booking.status === 'cancelled' ? book(request) : booking;
  }

  return { book, isResumed: (booking) => booking.id === earlierId };
}
