import { setTimeout as delay } from 'node:timers/promises';
import { findSlot } from '../../server/src/features/bookings/slots.js';
import { slotJustFilled } from '../../server/src/features/bookings/store.js';
import { SAMPLE_COURSES } from '../../server/src/samples/kinds/1-courses.js';

export const FULL_AT = '08:00';
export const SLOW_AT = '08:30';
// Longer than the app's ten seconds of patience.
const DELAY_MS = 12_000;

const isAt = (time, teeTime) => teeTime.courseId === SAMPLE_COURSES.gannetPoint.id && teeTime.time === time;
const isBooking = ({ method, routeOptions }) => method === 'POST' && routeOptions.url === '/bookings';

/** One tee time a day always refuses. Another is booked, but holds back its first answer. */
export function addTroublesomeSlots(app) {
  const alreadyDelayed = new Set();

  app.addHook('preHandler', async (request) => {
    if (isBooking(request) && isAt(FULL_AT, await findSlot(app.db, request.body.slotId))) throw slotJustFilled();
  });

  app.addHook('preSerialization', async (request, _reply, answer) => {
    if (isBooking(request) && isAt(SLOW_AT, answer) && !alreadyDelayed.has(answer.id)) {
      alreadyDelayed.add(answer.id);
      await delay(DELAY_MS);
    }
    return answer;
  });
}
