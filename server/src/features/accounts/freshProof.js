import { notAllowed, Refusal } from '../../http/refusals.js';
import { findIdentity, spendIdToken } from './identities.js';
import { signInRefused } from './openId.js';
import { checkOwnPassword } from './passwords.js';
import { isFreshSession } from './sessions.js';

const OLDEST_SIGN_IN_SECONDS = 10 * 60;

async function checkOwnIdentity(db, providers, userId, proof) {
  const identity = await providers.verify(proof);
  // A provider that says when it last checked who this is must have done so just now.
  if (Date.now() / 1000 - identity.authTime > OLDEST_SIGN_IN_SECONDS) throw signInRefused();
  const known = await findIdentity(db, identity);
  if (known?.userId !== userId) throw notAllowed('That sign-in is not the one that this account uses.');
  await spendIdToken(db, proof.idToken);
}

/** A session lasts a year, so after its first day it does not show who is holding the phone. */
export async function requireFreshProof(app, providers, { userId, token, body: proof }) {
  if (proof?.password) return checkOwnPassword(app, userId, proof.password);
  if (proof?.idToken && proof.nonce) {
    return checkOwnIdentity(app.db, providers, userId, proof).catch((error) => {
      // A 401 would sign the phone out.
      throw error.statusCode === 401 ? notAllowed(error.message) : error;
    });
  }
  if (!(await isFreshSession(app.db, token))) {
    throw new Refusal(403, 'proof_needed', 'To show that it is you, enter your password or sign in again.');
  }
}
