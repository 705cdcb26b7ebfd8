import { randomBytes, randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { batched } from '../../db/batched.js';
import { digest } from '../accounts/sessions.js';

// No session's token has a full stop, so each kind is looked up in its own table alone.
const VISITORS_PREFIX = 'pass.';

export const isVisitorsToken = (token) => token.startsWith(VISITORS_PREFIX);

export const newVisitor = () => ({
  id: randomUUID(),
  token: VISITORS_PREFIX + randomBytes(32).toString('base64url'),
});

/** Gives the pass's job to the account or visitor with this `id` and `token`, beside any that they have. */
export async function holdPass(db, pass, { id, token }) {
  const { count, isHeld } = await db.one(
    'select count(*), bool_or(holder_id = $2) as is_held from pass_holders where pass_id = $1',
    [pass.id, id],
  );
  if (isHeld) return;
  holdTo(pass.role === 'score' ? LIMITS.scoringPhones : LIMITS.watchingPhones, count + 1);
  await db.run(
    'insert into pass_holders (pass_id, holder_id, user_id, token_hash) values ($1, $2, $3, $4) on conflict do nothing',
    [pass.id, id, ...(isVisitorsToken(token) ? [null, digest(token)] : [id, null])],
  );
}

/** Answers `{ id, mayScore }` for a token that still has a pass. Like a session, it is asked afresh on every request. */
export function visitorFinder(db) {
  return batched(async (tokens) => {
    const hashes = tokens.map(digest);
    const rows = await db.all(
      `select token_hash, holder_id as id, bool_or(role = 'score') as may_score
       from pass_holders join passes p on p.id = pass_id where token_hash = any($1) group by token_hash, holder_id`,
      [hashes],
    );
    const visitors = new Map(rows.map((row) => [row.tokenHash, row]));
    return hashes.map((hash) => visitors.get(hash) ?? null);
  });
}
