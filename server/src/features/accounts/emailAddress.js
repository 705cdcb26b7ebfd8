import { conflict, notAllowed } from '../../http/refusals.js';
import { mailConfirmationCode, requireMail } from './codeMail.js';
import { limitCodes } from './guesses.js';
import { oneTimeCodes } from './oneTimeCodes.js';
import { checkOwnPassword } from './passwords.js';
import { findUser } from './store.js';

const UNIQUE_VIOLATION = '23505';

export const confirmationCodes = oneTimeCodes('email_confirmations');

export async function changeAddress(app, userId, { email, password }) {
  await checkOwnPassword(app, userId, password);
  try {
    await app.db.run('update users set email = $2, email_confirmed = false where id = $1 and email <> $2', [
      userId,
      email,
    ]);
  } catch (error) {
    throw error.code === UNIQUE_VIOLATION ? conflict('email_taken', 'That address belongs to another account.') : error;
  }
}

export async function sendConfirmationCode({ db, config, log }, userId) {
  requireMail(config);
  const { email } = await findUser(db, userId);
  if (!email) throw notAllowed('This account signs in through a provider, and has no address.');
  await limitCodes(db, `confirm ${email}`);
  await mailConfirmationCode(config, email, await confirmationCodes.issue(db, email)).catch((error) => {
    log.error({ err: error }, 'A confirmation code could not be mailed');
    throw conflict('not_mailed', 'The email could not be sent. Check the address, or try again later.');
  });
}

export async function confirmAddress(db, userId, code) {
  const { email, emailConfirmed } = await findUser(db, userId);
  if (emailConfirmed) return;
  const confirmation = await confirmationCodes.check(db, { email, code });
  await db.transaction(async (tx) => {
    await confirmationCodes.spend(tx, confirmation);
    await tx.run('update users set email_confirmed = true where id = $1 and email = $2', [userId, email]);
  });
}
