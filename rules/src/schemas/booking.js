import { z } from 'zod';
import { MAX_PARTY } from '../booking/booking.js';
import { id, wholeNumber } from './fields.js';

export const partySize = wholeNumber('Players', 1, MAX_PARTY);

export const newBookingSchema = z.object({
  id: id.optional(),
  slotId: id,
  players: partySize,
  caddie: z.boolean('Say whether you want a caddie.').default(false),
  carts: wholeNumber('Carts', 0, MAX_PARTY).default(0),
  quoted: z
    .object({ total: z.number(), currency: z.string().max(3) })
    .optional()
    .describe('What the golfer was shown. The booking is refused if the price has changed since'),
});
