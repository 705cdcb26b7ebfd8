import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH, RESET_CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { hash } from '@node-rs/argon2';
import { notAllowed } from '../../http/refusals.js';
import { matches, setPassword } from './passwords.js';

// Nothing that reads as another character, and no vowels to spell words with.
const ALPHABET = 'BCDFGHJKMNPQRSTVWXZ23456789';
const GUESSES_A_CODE = 5;
const CODES_IN_A_ROW = 3;

const wrongCode = () => notAllowed('That code is wrong or has expired. Check the address, or ask for a new code.');

/** Replaces the account's code. Answers null if there is no such account, or it has just been sent too many. */
export async function issueResetCode(db, email) {
  const code = Array.from({ length: RESET_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const issued = await db.run(
    `insert into password_resets as earlier (user_id, code_hash, expires_at)
     select id, $2, now() + make_interval(mins => $3) from users where email = $1
     on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at, guesses = 0,
       codes_issued = case when earlier.expires_at < now() then 1 else earlier.codes_issued + 1 end
     where earlier.expires_at < now() or earlier.codes_issued < $4`,
    [email, await hash(code), RESET_CODE_MINUTES, CODES_IN_A_ROW],
  );
  return issued ? code : null;
}

export const withdrawResetCode = (db, email) =>
  db.run('delete from password_resets using users where users.id = user_id and email = $1', [email]);

/** Sets the password and answers whose it is. A guess is counted before it is checked, so a burst gains nothing. */
export async function resetPassword(db, { email, code, password }) {
  const reset = await db.one(
    `update password_resets set guesses = guesses + 1 from users
     where users.id = user_id and email = $1 and expires_at > now() and guesses < $2 returning user_id, code_hash`,
    [email, GUESSES_A_CODE],
  );
  if (!(await matches(reset?.codeHash, code))) throw wrongCode();

  const passwordHash = await hash(password);
  await db.transaction(async (tx) => {
    const wasUnspent = await tx.run('delete from password_resets where user_id = $1 and code_hash = $2', [
      reset.userId,
      reset.codeHash,
    ]);
    if (!wasUnspent) throw wrongCode();
    await setPassword(tx, reset.userId, passwordHash);
  });
  return reset.userId;
}
