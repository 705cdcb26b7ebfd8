import { tooFast } from '../../http/refusals.js';
import { digest } from './sessions.js';

const WINDOW_MINUTES = 15;
const CODES_IN_A_WINDOW = 3;

/** Counts one more under this key, and answers how many there have been in its window. */
async function tally(db, key) {
  await db.run('delete from guesses where resets_at < now()');
  const { count } = await db.one(
    `insert into guesses values ($1, 1, now() + make_interval(mins => $2))
     on conflict (key_hash) do update set count = guesses.count + 1 returning count`,
    [digest(key), WINDOW_MINUTES],
  );
  return count;
}

/** Each code brings a letter and fresh guesses, so this limit holds even with rate limits off. */
export async function limitCodes(db, key) {
  if ((await tally(db, key)) > CODES_IN_A_WINDOW) {
    throw tooFast(`No more codes can be sent just now. Use the newest, or ask again in ${WINDOW_MINUTES} minutes.`);
  }
}

/**
 * `limitGuesses({ [key]: max }, guess)` runs `guess`, which throws when the password or code is wrong. Each guess is
 * counted before it runs, so a burst cannot slip past the limit, and a right one is given back.
 */
export function guessLimiter(db) {
  return async function limitGuesses(limits, guess) {
    for (const [key, max] of Object.entries(limits)) {
      const count = await tally(db, key);
      if (count > max) throw tooFast(`Too many wrong tries. Wait ${WINDOW_MINUTES} minutes, then try again.`);
    }
    const result = await guess();
    await db.run('update guesses set count = count - 1 where key_hash = any($1)', [Object.keys(limits).map(digest)]);
    return result;
  };
}
