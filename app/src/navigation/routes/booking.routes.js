import { ROUTES } from '../../constants/routes.constants.js';

const PARTY = { players: Number, caddie: (text) => text === 'true', carts: Number };

export default [
  {
    name: ROUTES.SLOTS,
    screen: 'Booking/SlotsScreen',
    path: 'courses/:courseId/tee-times',
    parse: PARTY,
    reason: 'to book a tee time',
  },
  {
    name: ROUTES.CONFIRM_SLOT,
    screen: 'Booking/ConfirmSlotScreen',
    path: 'tee-times/:slotId',
    parse: PARTY,
    reason: 'to book a tee time',
  },
  { name: ROUTES.MY_BOOKINGS, screen: 'Booking/MyBookingsScreen', path: 'bookings', reason: 'to see your bookings' },
  { name: ROUTES.BOOKING, screen: 'Booking/BookingScreen', path: 'bookings/:bookingId', reason: 'to see your booking' },
];
