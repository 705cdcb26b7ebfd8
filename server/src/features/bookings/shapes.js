import { z } from 'zod';
import { instant, listOf } from '../../http/shapes.js';
import { courseSummary } from '../courses/shapes.js';

const onCourseClock = z.string().describe("On the course's clock");

const teeTime = z.object({
  id: z.string(),
  courseId: z.string(),
  startAt: instant,
  date: onCourseClock,
  time: onCourseClock,
  startHole: z.int().nullable().describe('Null where the tee sheet does not say'),
  cancelByDate: onCourseClock,
  cancelByTime: onCourseClock,
  discountPrice: z.number(),
  caddieFee: z.number(),
  cartFee: z.number(),
  currency: z.string(),
});

const venue = courseSummary.pick({
  id: true,
  name: true,
  town: true,
  region: true,
  country: true,
  lat: true,
  lng: true,
  phone: true,
  sample: true,
  routing: true,
});

export const teeSlot = teeTime.extend({
  capacity: z.number(),
  booked: z.number(),
  listPrice: z.number(),
  offersCaddie: z.boolean(),
  offersCarts: z.boolean(),
});

export const teeSlotAtCourse = teeSlot.extend({ course: venue });

export const openDays = z.object({
  today: onCourseClock,
  days: z.array(onCourseClock).describe('The next 60 dates that have a place free'),
});

export const offers = listOf(
  courseSummary.extend({
    distanceKm: z.number().nullable(),
    offer: teeSlot
      .pick({ listPrice: true, discountPrice: true, currency: true })
      .extend({ slotCount: z.number(), firstTime: onCourseClock, lastTime: onCourseClock })
      .describe('The lowest price among the slots that fit the search'),
  }),
);

export const booking = teeTime.extend({
  userId: z.string(),
  slotId: z.string(),
  reference: z.string(),
  players: z.number(),
  caddie: z.boolean(),
  carts: z.number(),
  total: z.number(),
  status: z.enum(['confirmed', 'cancelled', 'completed', 'no_show']),
  createdAt: instant,
  course: venue,
});
