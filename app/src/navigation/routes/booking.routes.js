import { ROUTES } from '../../constants/routes.constants.js';

const PARTY = { players: Number, caddie: (text) => text === 'true', carts: Number };

export default [
  { name: ROUTES.SLOTS, path: 'courses/:courseId/tee-times', parse: PARTY, reason: 'to book a tee time' },
  { name: ROUTES.CONFIRM_SLOT, path: 'tee-times/:slotId', parse: PARTY, reason: 'to book a tee time' },
  { name: ROUTES.MY_BOOKINGS, path: 'bookings', reason: 'to see your bookings' },
  { name: ROUTES.BOOKING, path: 'bookings/:bookingId', reason: 'to see your booking' },
];
