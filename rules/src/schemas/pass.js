import { z } from 'zod';
import { id } from './fields.js';
import { cardNumber } from './round.js';

export const passRole = z.enum(['watch', 'score'], 'A pass is to watch or to score.');

export const newPassSchema = z.object({
  role: passRole,
  flightId: id.optional().describe("For scoring, one of a tournament's flights"),
  card: cardNumber.optional().describe("For scoring, one of a group round's cards"),
});

const INCOMPLETE = 'This link is incomplete. Open it again from the message, or scan the code.';

export const passSecretSchema = z.object({
  secret: z.string(INCOMPLETE).trim().toLowerCase().min(1, INCOMPLETE).max(200, INCOMPLETE),
});
