import { hash, randomBytes } from 'node:crypto';
import { batched, listOfAnyLength } from '../../db/batched.js';
import { notAllowed } from '../../http/refusals.js';
import { findUser } from './store.js';

export const digest = (secret) => hash('sha256', secret, 'base64url');

export async function startSession(db, userId) {
  const token = randomBytes(32).toString('base64url');
  // The lock makes a suspension at the same moment wait, and then end this session too.
  const started = await db.run(
    'insert into sessions (token_hash, user_id) select $1, id from users where id = $2 and not suspended for share',
    [digest(token), userId],
  );
  if (!started) throw notAllowed('This account has been suspended.');
  return token;
}

export const signIn = async (db, userId) => ({
  token: await startSession(db, userId),
  user: await findUser(db, userId),
});

export const isFreshSession = (db, token) =>
  db.run(`select from sessions where token_hash = $1 and created_at > now() - interval '1 day'`, [digest(token)]);

export const endSession = (db, token) => db.run('delete from sessions where token_hash = $1', [digest(token)]);

export const endSessionsOf = (db, userId, keptToken = '') =>
  db.run('delete from sessions where user_id = $1 and token_hash <> $2', [userId, digest(keptToken)]);

/** SQL for the golfer whose token has this digest, or null. */
export const ownerOfSession = (tokenHash) =>
  `(select user_id from sessions where token_hash = ${tokenHash} and expires_at > now())`;

/** Asks the database on every request, so a revoked session stops at once in every process. */
export function sessionFinder(db) {
  return batched(async (tokens) => {
    const rows = await db.all(
      `select ${ownerOfSession('asked.hash')}
       from unnest(${listOfAnyLength('$1', 'text')}) with ordinality as asked (hash, position) order by position`,
      [tokens.map(digest)],
    );
    return rows.map((row) => row.userId);
  });
}

export const isOfDeletedAccount = async (db, token) =>
  (await db.run('select from deleted_sessions where token_hash = $1', [digest(token)])) > 0;
