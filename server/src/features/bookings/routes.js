import { newBookingSchema, partySize } from '@golf-community/rules/schemas/booking';
import { calendarDate, clockTime } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { idParams, listOf, unlessBlank } from '../../http/shapes.js';
import { directoryQuery } from '../courses/directoryRoutes.js';
import { booking, offers, openDays, teeSlot, teeSlotAtCourse } from './shapes.js';
import { findSlot, listOpenDays, listSlots, searchOffers } from './slots.js';
import { book, cancel, findBooking, listBookings } from './store.js';

const offersQuery = directoryQuery.safeExtend({
  date: calendarDate,
  players: z.coerce.number().pipe(partySize).default(1),
  from: unlessBlank(clockTime),
  before: unlessBlank(clockTime),
});

export default async function bookingRoutes(app) {
  const { db } = app;

  app.get(
    '/tee-times',
    {
      schema: {
        summary: 'Courses with a tee time free',
        description: "Nearest first with lat and lng, else by name. The date and times are each course's own.",
        querystring: offersQuery,
        response: { 200: offers },
      },
    },
    ({ query }) => searchOffers(db, query),
  );

  app.get(
    '/courses/:id/slots',
    {
      schema: {
        summary: "A course's tee times on one of its dates, today by default",
        params: idParams,
        querystring: z.object({ date: unlessBlank(calendarDate) }),
        response: { 200: listOf(teeSlot) },
      },
    },
    ({ params, query }) => listSlots(db, params.id, query.date),
  );

  app.get(
    '/courses/:id/open-days',
    { schema: { summary: 'The dates on which a course has room', params: idParams, response: { 200: openDays } } },
    ({ params }) => listOpenDays(db, params.id),
  );

  app.get(
    '/slots/:id',
    { schema: { summary: 'One tee time', params: idParams, response: { 200: teeSlotAtCourse } } },
    ({ params }) => findSlot(db, params.id),
  );

  app.post(
    '/bookings',
    {
      schema: {
        summary: 'Book a tee time',
        description:
          'Answers 409 when the party no longer fits, the time has passed, a caddie or cart is not offered or the quoted price has changed.',
        body: newBookingSchema,
        response: { 200: booking },
      },
    },
    ({ userId, body }) => book(db, userId, body),
  );

  app.get(
    '/bookings',
    {
      schema: {
        summary: 'Your bookings',
        description: 'Upcoming ones come soonest first, and the other lists latest first.',
        querystring: z.object({ when: z.enum(['all', 'upcoming', 'past']).default('all'), cursor }),
        response: { 200: listOf(booking) },
      },
    },
    ({ userId, query }) => listBookings(db, userId, query),
  );

  app.get(
    '/bookings/:id',
    { schema: { summary: 'One of your bookings', params: idParams, response: { 200: booking } } },
    ({ userId, params }) => findBooking(db, userId, params.id),
  );

  app.post(
    '/bookings/:id/cancel',
    { schema: { summary: 'Cancel, until 24 hours before', params: idParams, response: { 200: booking } } },
    ({ userId, params }) => cancel(db, userId, params.id),
  );
}
