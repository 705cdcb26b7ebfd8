import { isDeepStrictEqual } from 'node:util';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { hasSameLengths } from '@golf-community/rules/courses/teeDifferences';
import { found } from '../../http/refusals.js';
import { recordChange } from './history.js';
import { findCourse, lockCourse } from './store.js';
import { rowOf } from './teeSets.js';

export const recordTeeChange = (tx, { userId, courseId }, teeId, action, figures) =>
  recordChange(tx, { userId, courseId, subject: 'tee', subjectId: teeId, action, ...figures });

const only = (figures, isKept) => Object.fromEntries(Object.entries(figures).filter(([figure]) => isKept(figure)));
const isEmpty = (figures) => Object.keys(figures).length === 0;
const alikeIn = (a, b) => (figure) => isDeepStrictEqual(a[figure] ?? null, b[figure] ?? null);

/** A listed tee's figures as `shown` to everyone, and those that this golfer has `backed` or may mend. */
async function readFigures(tx, userId, teeId) {
  await tx.run('select open_tee_history(t) from tee_sets t where id = $1', [teeId]);
  return tx.one(
    `select figures_showing($1) as shown,
       (select coalesce(jsonb_object_agg(figure, value), '{}') from tee_votes where tee_id = $1 and voice = own) as backed,
       array(select figure from tee_figures where tee_id = $1 and mendable and author = own) as mendable
     from voice_of($2, $1) own`,
    [teeId, userId],
  );
}

async function figuresOf(tx, tee) {
  const { figures } = await tx.one('select figures_of(jsonb_populate_record(null::tee_sets, $1)) as figures', [
    JSON.stringify(rowOf(tee)),
  ]);
  return figures;
}

/** Starts the history of a tee that a golfer has just put before everyone. */
export async function recordNewTee(tx, by, tee) {
  await recordTeeChange(tx, by, tee.id, 'listed', { figures: await figuresOf(tx, tee) });
  const { listed, own } = await tx.one(
    `select count(*) as listed, count(*) filter (where (last_listing('tee', id)).user_id = $2) as own
     from tee_sets where course_id = $1 and owner_id is null`,
    [by.courseId, by.userId],
  );
  holdTo(LIMITS.teesOfACourse, listed);
  holdTo(LIMITS.sharedTeesOfACourse, own);
}

/** Backs, fills in or disputes each figure of the `listed` tee. Answers whether everyone now sees all of `tee`. */
export async function offerFigures(tx, by, listed, tee) {
  const { shown, backed, mendable } = await readFigures(tx, by.userId, listed.id);
  const takenOut = tee.id === listed.id ? mendable : [];
  const given = {
    ...Object.fromEntries(takenOut.map((figure) => [figure, null])),
    ...(await figuresOf(tx, tee)),
    ...(!listed.own && { name: shown.name }),
    ...(hasSameLengths(listed, tee) && { lengths: shown.lengths }),
  };
  const agreed = only(given, alikeIn(given, shown));
  const figures = only(given, (figure) => !(figure in agreed));
  // A rating arrives with the rest of its tee, which the golfer has not necessarily looked at.
  const onlyFills = !isEmpty(figures) && Object.keys(figures).every((figure) => !shown[figure]);
  const isRepeat = Object.keys(given).every(alikeIn(given, backed)) || (isEmpty(figures) && mendable.length > 0);
  if (!isRepeat) {
    const action = isEmpty(figures) ? 'confirmed' : 'gave';
    await recordTeeChange(tx, by, listed.id, action, { figures, agreed: onlyFills ? {} : agreed });
  }
  const after = await readFigures(tx, by.userId, listed.id);
  return Object.keys(figures).every(alikeIn(given, after.shown));
}

async function lockListedTee(tx, { userId, courseId }, teeId) {
  const { listed } = await lockCourse(tx, courseId, userId);
  const where = 'id = $1 and course_id = $2 and owner_id is null';
  found(listed && (await tx.run(`select from tee_sets where ${where}`, [teeId, courseId])), 'tee');
}

/** With the tee as it was `seen`, a confirmation that arrives late vouches for no figure that has changed since. */
export async function confirmTee(tx, by, teeId, seen) {
  await lockListedTee(tx, by, teeId);
  const { shown, backed } = await readFigures(tx, by.userId, teeId);
  const agreed = seen ? only(shown, alikeIn(shown, await figuresOf(tx, seen))) : shown;
  if (!Object.keys(agreed).every(alikeIn(agreed, backed))) {
    await recordTeeChange(tx, by, teeId, 'confirmed', { agreed });
  }
  return findCourse(tx, by.courseId, by.userId);
}

/** An answer to a proposal that has been settled meanwhile, or that the golfer has answered, changes nothing. */
export async function answerProposal(tx, by, teeId, proposalId, agrees) {
  await lockListedTee(tx, by, teeId);
  const proposal = await tx.one(
    `select figure, value, shown from tee_proposals p where tee_id = $1 and id = $2 and not exists (
       select from tee_votes where (tee_id, figure, voice) = ($1, p.figure, voice_of($3, $1)) and change_id >= p.change_id)`,
    [teeId, proposalId, by.userId],
  );
  if (proposal) {
    const { figure, value, shown } = proposal;
    if (agrees) await recordTeeChange(tx, by, teeId, 'gave', { figures: { [figure]: value } });
    else await recordTeeChange(tx, by, teeId, 'confirmed', { agreed: { [figure]: shown } });
  }
  return findCourse(tx, by.courseId, by.userId);
}
