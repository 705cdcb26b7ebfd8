import { hash, verify } from '@node-rs/argon2';
import { conflict, noSession } from '../../http/refusals.js';

export async function createEmailAccount(db, { email, password }) {
  const created = await db.one(
    'insert into users (email, password_hash) values ($1, $2) on conflict (email) do nothing returning id',
    [email, await hash(password)],
  );
  if (!created) throw conflict('email_taken', 'That email already has an account. Sign in instead.');
  return created.id;
}

export async function checkPassword(db, { email, password }) {
  const account = await db.one('select id, password_hash from users where email = $1', [email]);
  if (!account?.passwordHash || !(await verify(account.passwordHash, password))) {
    throw noSession('That email and password do not match.');
  }
  return account.id;
}
