import { billFor } from '@golf-community/rules/booking/booking';
import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { partyText, whenText } from '../../helpers/Booking/teeTimeText.helper';
import { hideToast, showFirstTryStands, showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { newId } from '../../helpers/Device/id.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { bookSlot, fetchMyBooking, fetchSlot } from '../../services/Booking/teeTimes.api';
import usePreference from '../Common/usePreference';
import { useBookingWrite } from './useMyBookings';

const lookUp = (id) => fetchMyBooking(id).catch((error) => (error.status === 404 ? null : Promise.reject(error)));

const wantsBoth = (booking) =>
  confirm({
    title: 'Your earlier booking went through',
    message: `You are booked at ${booking.course.name} on ${whenText(booking)}. Do you want this time as well?`,
    confirmLabel: 'Book both',
    cancelLabel: 'Keep only that',
  });

/**
 * Every try sends one id, whatever its tee time, until a booking is answered. The id is kept on the phone, so that a
 * lost answer cannot lead to a second booking even after leaving the page or the app, which `isResumed` tells. `book`
 * answers an earlier try's booking of another time if the golfer wants only that.
 */
function useBookOnce(slotId) {
  const [unanswered, setUnanswered] = usePreference('unansweredBookings', []);
  const isHere = (sent) => sent.slotId === slotId;
  const [earlierId] = useState(unanswered.find(isHere)?.id);

  async function book(request, tries) {
    // With no signal this read fails first, and leaves no doubt that nothing was booked.
    if (!onlineManager.isOnline()) await fetchSlot(slotId);

    let open = tries;
    for (const sent of tries.filter((other) => !isHere(other))) {
      const made = await lookUp(sent.id);
      if (!made) continue;
      const isEnough = made.status === 'confirmed' && !(await wantsBoth(made));
      open = open.filter((other) => other !== sent);
      setUnanswered(open);
      if (isEnough) return made;
    }

    // A try that has made nothing may still be on its way. Under its id, only one of the two can book.
    const id = (open.find(isHere) ?? open[0])?.id ?? newId();
    await setUnanswered([{ slotId, id }]);
    const booking = await bookSlot({ ...request, slotId, id }).catch((error) => {
      if (error.isFinal) setUnanswered(open);
      throw error;
    });
    if (!isHere(booking)) return book(request, [{ slotId: booking.slotId, id }]);
    setUnanswered([]);
    // The earlier try's booking has since been cancelled, so this is a new one.
    return booking.status === 'cancelled' ? book(request, []) : booking;
  }

  return {
    book: (request) => book(request, unanswered),
    isResumed: (booking) => booking.id === earlierId,
    mayBeBooked: unanswered.some(isHere),
  };
}

/** The party, its bill and the request. */
export function useConfirmSlot(slot, firstParty) {
  const navigation = useNavigation();
  const { book, isResumed, mayBeBooked } = useBookOnce(slot.id);
  const [wanted, setWanted] = useState(firstParty);
  // The course can withdraw either while the page is open.
  const party = { ...wanted, caddie: slot.offersCaddie && wanted.caddie, carts: slot.offersCarts ? wanted.carts : 0 };
  const { total } = billFor(slot, party);

  function showBooking(booking, asked) {
    haptics.succeed();
    if (!navigation.isFocused()) return showToast(`Booked for ${whenText(booking)}`);
    if (booking.slotId === slot.id && partyText(booking) !== partyText(asked)) showFirstTryStands();
    else if (isResumed(booking)) showToast('This and your earlier try made one booking.');
    const [tabs] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabs, { name: ROUTES.BOOKING, params: { bookingId: booking.id, justBooked: true } }],
    });
  }

  const request = useBookingWrite({
    mutationFn: book,
    inlineRefusal: true,
    onSuccess: showBooking,
    onError: () => haptics.refuse(),
  });

  const hasFailed = request.isError && !request.refusal;

  function changeParty(changes) {
    if (request.refusal) request.reset();
    // Retry would send the party as it was.
    hideToast();
    setWanted({ ...party, ...changes });
  }

  return {
    party,
    changeParty,
    total,
    refusal: request.refusal,
    isSending: request.isPending,
    isUnanswered: hasFailed && mayBeBooked,
    isUnsent: hasFailed && !mayBeBooked,
    send: () => request.mutate({ ...party, quoted: { total, currency: slot.currency } }),
  };
}
