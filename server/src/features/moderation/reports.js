import { found, invalid } from '../../http/refusals.js';

/** Reporting the same thing again before the editor has looked only changes the reason. */
export async function fileReport(db, userId, { kind, subjectId, reason }) {
  const subject = await db.one(
    'select author_id from reportable where kind = $2 and id = $3 and (post_id is null or can_see_post(post_id, $1))',
    [userId, kind, subjectId],
  );
  if (found(subject, kind).authorId === userId) throw invalid(`You cannot report your own ${kind}.`);
  await db.run(
    `insert into reports (reporter_id, kind, subject_id, author_id, reason) values ($1, $2, $3, $4, $5)
     on conflict (subject_id, kind, reporter_id) where closed_at is null do update set reason = $5`,
    [userId, kind, subjectId, subject.authorId, reason],
  );
}
