import { hash, verify } from '@node-rs/argon2';
import { conflict, noSession, notAllowed } from '../../http/refusals.js';
import { endSessionsOf } from './sessions.js';

/** Takes as long with no hash to check, so that the wait does not tell whether an address has an account. */
export const matches = (stored, secret) => (stored ? verify(stored, secret) : hash(secret).then(() => false));

export async function createEmailAccount(db, { email, password, acceptsTerms }) {
  const created = await db.one(
    `insert into users (email, password_hash, terms_accepted_at) values ($1, $2, case when $3 then now() end)
     on conflict (email) do nothing returning id`,
    [email, await hash(password), acceptsTerms],
  );
  if (!created) throw conflict('email_taken', 'That email already has an account. Sign in instead.');
  return created.id;
}

/** Wrong tries are counted against the stored password, so a new one lifts a lock-out. */
export async function checkPassword({ db, limitGuesses }, { email, password }, ip) {
  const account = await db.one('select id, password_hash from users where email = $1', [email]);
  const target = `password ${email} ${account?.passwordHash}`;
  // The tighter limit is per address, so that a stranger's guesses do not lock the owner out.
  await limitGuesses({ [`${target} ${ip}`]: 10, [target]: 100 }, async () => {
    if (!(await matches(account?.passwordHash, password))) throw noSession('That email and password do not match.');
  });
  return account.id;
}

export async function checkOwnPassword({ db, limitGuesses }, userId, password) {
  const account = await db.one('select password_hash from users where id = $1', [userId]);
  await limitGuesses({ [`own password ${userId} ${account?.passwordHash}`]: 10 }, async () => {
    // Not a 401, which would sign the phone out.
    if (!(await matches(account?.passwordHash, password))) throw notAllowed('That is not your current password.');
  });
}

/** Whoever knew the old password, or holds a reset code, is shut out. */
export async function setPassword(tx, userId, passwordHash, keptToken) {
  await tx.run('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
  await tx.run('delete from password_resets where user_id = $1', [userId]);
  await endSessionsOf(tx, userId, keptToken);
}

export async function changePassword(app, { userId, token, currentPassword, password }) {
  await checkOwnPassword(app, userId, currentPassword);
  const passwordHash = await hash(password);
  await app.db.transaction((tx) => setPassword(tx, userId, passwordHash, token));
}
