import { signInRefused } from './openId.js';
import { digest } from './sessions.js';

/** Refuses a token seen before. It is remembered for far longer than a token is accepted. */
export async function spendIdToken(tx, idToken) {
  // One signature can be spelt in several ways, so a token is known by the part that is signed.
  const signedPart = idToken.slice(0, idToken.lastIndexOf('.'));
  await tx.run('delete from spent_id_tokens where expires_at < now()');
  const isNew = await tx.run(
    `insert into spent_id_tokens values ($1, now() + interval '1 hour') on conflict do nothing`,
    [digest(signedPart)],
  );
  if (!isNew) throw signInRefused();
}

export const findIdentity = (db, { issuer, subject }) =>
  db.one('select user_id from identities where issuer = $1 and subject = $2', [issuer, subject]);

/** The account of this person at this provider, made on their first visit. */
export async function accountFor(tx, { issuer, subject }, acceptsTerms) {
  await tx.run('select pg_advisory_xact_lock(hashtext($1), hashtext($2))', [issuer, subject]);
  const known = await findIdentity(tx, { issuer, subject });
  if (known) return known.userId;
  const { id } = await tx.one(
    'insert into users (terms_accepted_at) values (case when $1 then now() end) returning id',
    [acceptsTerms],
  );
  await tx.run('insert into identities (issuer, subject, user_id) values ($1, $2, $3)', [issuer, subject, id]);
  return id;
}
