import { randomBytes, randomUUID } from 'node:crypto';
import { passLink } from '@golf-community/rules/common/passes';
import { digest } from '../accounts/sessions.js';

// In hexadecimal, since chat apps trim or format the dashes and underscores of base64url.
const newSecret = () => randomBytes(16).toString('hex');

/**
 * Makes a pass for each job of a locked subject: `{ role: 'watch' }` or `{ role: 'score', roundId, card }`. Answers the
 * `{ id, secret, url }` of each, on the address that `request` came to. Only a hash of the secret is kept.
 */
export async function makePasses(tx, request, { subject, subjectId }, jobs) {
  const passes = jobs.map((job) => ({ ...job, id: randomUUID(), secret: newSecret() }));
  await tx.run(
    `insert into passes (subject, subject_id, id, secret_hash, role, round_id, card)
     select $1, $2, * from jsonb_to_recordset($3) as given (id uuid, hash text, role text, "roundId" uuid, card int)`,
    [subject, subjectId, JSON.stringify(passes.map(({ secret, ...pass }) => ({ ...pass, hash: digest(secret) })))],
  );
  return passes.map(({ id, secret }) => ({
    id,
    secret,
    url: passLink(`${request.protocol}://${request.host}`, secret),
  }));
}

const PASS = 'id, role, subject, subject_id, round_id, card';

export const findPass = (db, passId) => db.one(`select ${PASS} from passes where id = $1`, [passId]);

export const findPassBySecret = (db, secret) =>
  db.one(`select ${PASS} from passes where secret_hash = $1`, [digest(secret)]);

export const endPass = (tx, passId) => tx.run('delete from passes where id = $1', [passId]);

/** Ends all of a subject's passes that match as much of a job as is given. */
export const endPasses = (tx, { subject, subjectId }, { role, roundId, card }) =>
  tx.run(
    `delete from passes where subject = $1 and subject_id = $2 and ($3::text is null or role = $3)
       and ($4::uuid is null or (round_id, card) = ($4, $5::int))`,
    [subject, subjectId, role, roundId, card],
  );
