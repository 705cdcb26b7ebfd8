import { billFor } from '@golf-community/rules/booking/booking';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { TEE_TIME_KEYS } from '../../constants/teeTimes.constants';
import { partyText, whenText } from '../../helpers/Booking/teeTimeText.helper';
import { hideToast, showFirstTryStands, showToast } from '../../helpers/Common/toast.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import useBookOnce from './useBookOnce';
import { useBookingWrite } from './useMyBookings';

/** The party, its bill and the request. */
export default function useConfirmSlot(slot, firstParty) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { book, isResumed } = useBookOnce(slot.id);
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
      routes: [tabs, { name: 'Booking', params: { bookingId: booking.id, justBooked: true } }],
    });
  }

  const request = useBookingWrite({
    mutationFn: book,
    inlineRefusal: true,
    onSuccess: showBooking,
    onError(error) {
      haptics.refuse();
      if (error.isFinal) queryClient.invalidateQueries({ queryKey: TEE_TIME_KEYS.all });
    },
  });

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
    isUnanswered: request.isError && !request.refusal,
    send: () => request.mutate({ ...party, quoted: { total, currency: slot.currency } }),
  };
}
