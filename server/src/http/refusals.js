/** A request turned down, with a message fit to show a golfer. `details` join the `{ code, message }` body. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export const invalid = (message) => new Refusal(400, 'invalid', message);
export const noSession = (message = 'Sign in to continue.') => new Refusal(401, 'no_session', message);
export const notAllowed = (message) => new Refusal(403, 'not_allowed', message);
export const missing = (thing) => new Refusal(404, 'missing', `We could not find that ${thing}.`);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooFast = (message) => new Refusal(429, 'too_fast', message);

/** Passes a row through, or answers 404 for one that is absent or not the caller's to see. */
export function found(row, thing) {
  if (!row) throw missing(thing);
  return row;
}
