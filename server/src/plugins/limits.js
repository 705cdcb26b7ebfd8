import rateLimit from '@fastify/rate-limit';
import { guessLimiter } from '../features/accounts/guesses.js';
import { tooFast } from '../http/refusals.js';

const REQUESTS_A_MINUTE_PER_GOLFER = 3000;
// A whole field shares the clubhouse's one address.
const REQUESTS_A_MINUTE_PER_ADDRESS = 12000;

export async function limits(app) {
  const enabled = app.config.RATE_LIMITS === 'on';
  app.decorate('limitGuesses', enabled ? guessLimiter(app.db) : (_limits, guess) => guess());
  if (!enabled) return;

  await app.register(rateLimit, {
    timeWindow: '1 minute',
    max: (request) => (request.userId ? REQUESTS_A_MINUTE_PER_GOLFER : REQUESTS_A_MINUTE_PER_ADDRESS),
    keyGenerator: (request) => request.userId ?? request.ip,
    errorResponseBuilder: (_request, { after }) => tooFast(`Too many requests. Try again in ${after}.`),
  });
}
