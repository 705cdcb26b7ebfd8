import { hash } from '@node-rs/argon2';
import { mailResetCode } from './codeMail.js';
import { oneTimeCodes } from './oneTimeCodes.js';
import { setPassword } from './passwords.js';

const codes = oneTimeCodes('password_resets');

export const issueResetCode = codes.issue;

/** An address that was never confirmed may be a stranger's, so it is sent nothing. */
export async function sendResetCode({ db, config }, email) {
  const isConfirmed = await db.one('select from users where email = $1 and email_confirmed', [email]);
  const code = isConfirmed && (await codes.issue(db, email));
  if (code) await mailResetCode(config, email, code);
}

/** Sets the password and answers whose it is. */
export async function resetPassword(db, { email, code, password }) {
  const reset = await codes.check(db, { email, code });
  const passwordHash = await hash(password);
  await db.transaction(async (tx) => {
    await codes.spend(tx, reset);
    await setPassword(tx, reset.userId, passwordHash);
  });
  return reset.userId;
}
