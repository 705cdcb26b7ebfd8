const PARTY = { players: Number, caddie: (text) => text === 'true', carts: Number };

export default [
  { name: 'Slots', path: 'courses/:courseId/tee-times', parse: PARTY, reason: 'to book a tee time' },
  { name: 'ConfirmSlot', path: 'tee-times/:slotId', parse: PARTY, reason: 'to book a tee time' },
  { name: 'MyBookings', path: 'bookings', reason: 'to see your bookings' },
  { name: 'Booking', path: 'bookings/:bookingId', reason: 'to see your booking' },
];
