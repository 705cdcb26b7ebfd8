import { useQuery, useQueryClient } from '@tanstack/react-query';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { cancelMyBooking, fetchMyBooking, fetchMyBookings } from '../../services/Booking/teeTimes.api';
import useAction from '../Common/useAction';
import { listedCopy, usePagedQuery } from '../Common/usePagedQuery';
import { TEE_TIME_KEYS } from './useTeeTimes';

const MY_BOOKING_KEYS = {
  lists: ['bookings', 'list'],
  list: (when) => ['bookings', 'list', when],
  one: (bookingId) => ['bookings', 'one', bookingId],
};

/** `when` is upcoming or past. */
export const useMyBookings = (when) =>
  usePagedQuery({ queryKey: MY_BOOKING_KEYS.list(when), fetchPage: (cursor) => fetchMyBookings(when, cursor) });

export function useMyBooking(bookingId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: MY_BOOKING_KEYS.one(bookingId),
    queryFn: () => fetchMyBooking(bookingId),
    initialData: () => listedCopy(queryClient, MY_BOOKING_KEYS.lists, bookingId),
    initialDataUpdatedAt: 1,
  });
}

/** A write that answers a booking, after which every screen shows it and the places that it took or gave back. */
export function useBookingWrite({ onSuccess, ...options }) {
  const queryClient = useQueryClient();
  return useAction({
    ...options,
    invalidates: [TEE_TIME_KEYS.all, MY_BOOKING_KEYS.lists],
    onSuccess(booking, input) {
      queryClient.setQueryData(MY_BOOKING_KEYS.one(booking.id), booking);
      onSuccess(booking, input);
    },
  });
}

export function useCancellation(booking) {
  const cancellation = useBookingWrite({
    mutationFn: () => cancelMyBooking(booking.id),
    onSuccess: () => showToast('Booking cancelled'),
  });
  const question = {
    title: 'Cancel this booking?',
    message: `Your places on ${whenText(booking)} go back on sale.`,
    confirmLabel: 'Yes, cancel',
    cancelLabel: 'Keep it',
    destructive: true,
  };
  return { busy: cancellation.isPending, onPress: async () => (await confirm(question)) && cancellation.mutate() };
}
