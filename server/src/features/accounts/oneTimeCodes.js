import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { hash } from '@node-rs/argon2';
import { notAllowed } from '../../http/refusals.js';
import { matches } from './passwords.js';

// Nothing that reads as another character, and no vowels to spell words with.
const ALPHABET = 'BCDFGHJKMNPQRSTVWXZ23456789';
const GUESSES_A_CODE = 5;

const wrongCode = () => notAllowed('That code is wrong or has expired. Check the address, or ask for a new code.');

// Hashed with its address, a code is worthless once the account has another.
const secretOf = ({ email, code }) => `${code} ${email}`;

/** The codes kept in `table`, one for each account. */
export const oneTimeCodes = (table) => ({
  /** Replaces the account's code. Answers null if the address has no account. */
  async issue(db, email) {
    const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    const issued = await db.run(
      `insert into ${table} (user_id, code_hash, expires_at)
       select id, $2, now() + make_interval(mins => $3) from users where email = $1
       on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at, guesses = 0`,
      [email, await hash(secretOf({ email, code })), CODE_MINUTES],
    );
    return issued ? code : null;
  },

  /** Answers the row to spend. A guess is counted before it is checked, so a burst gains nothing. */
  async check(db, typed) {
    const stored = await db.one(
      `update ${table} set guesses = guesses + 1 from users
       where users.id = user_id and email = $1 and expires_at > now() and guesses < $2 returning user_id, code_hash`,
      [typed.email, GUESSES_A_CODE],
    );
    if (!(await matches(stored?.codeHash, secretOf(typed)))) throw wrongCode();
    return stored;
  },

  async spend(tx, { userId, codeHash }) {
    const wasUnspent = await tx.run(`delete from ${table} where user_id = $1 and code_hash = $2`, [userId, codeHash]);
    if (!wasUnspent) throw wrongCode();
  },
});
