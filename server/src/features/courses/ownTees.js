import { randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { conflict, notAllowed } from '../../http/refusals.js';
import { offerFigures, recordNewTee, recordTeeChange } from './sharedTees.js';
import { findCourse, lockCourse } from './store.js';
import { readTees, saveTeeSets } from './teeSets.js';

const deleteTee = (tx, { id }) => tx.run('delete from tee_sets where id = $1', [id]);

async function store(tx, { courseId }, tee, ownerId, source = 'golfer') {
  const { position } = await tx.one(
    `select coalesce(max(position) filter (where id = $2), max(position) + 1, 0) as position
     from tee_sets where course_id = $1 and (owner_id is null or owner_id = $3)`,
    [courseId, tee.id, ownerId],
  );
  const saved = await saveTeeSets(tx, [{ ...tee, courseId, position, ownerId, source }]);
  if (!saved) throw notAllowed('That tee is not yours to change. Save it as a tee of your own.');
}

function refuseTakenName(tees, tee) {
  const kept = tees.find(({ id }) => id === tee.id);
  if (kept && !isSameTee(kept, tee) && tees.some((other) => isSameTee(other, tee))) {
    throw conflict('tee_exists', `This course already has a ${tee.name} tee.`);
  }
}

/**
 * Removes the golfer's own tees, and withdraws what each proposed, unless it is `stillFor` that tee. The one with
 * `keptId` stays to be changed in place, which no limit refuses.
 */
async function drop(tx, by, tees, { keptId, stillFor } = {}) {
  for (const tee of tees) {
    if (tee.id !== keptId) await deleteTee(tx, tee);
    if (tee.proposedFor && tee.proposedFor !== stillFor) await recordTeeChange(tx, by, tee.proposedFor, 'withdrew');
  }
}

async function unlist(tx, by, tee) {
  await deleteTee(tx, tee);
  await recordTeeChange(tx, by, tee.id, 'removed');
}

/** A tee under a new id takes the place of the golfer's earlier one of that name. */
function earlierVersions(tees, tee) {
  const byId = tees.filter(({ id }) => id === tee.id);
  return byId.length > 0 ? byId : tees.filter((other) => isSameTee(other, tee)).slice(0, 1);
}

const FORMER_IDS_KEPT = 10;

/** A round may yet be started on the id of a tee that is not stored, or of a copy that goes once others agree with it. */
const noteFormerId = (tx, { userId }, listed, { id }) =>
  tx.run(
    `insert into former_tee_ids as kept values ($1, $2, array[$3::uuid])
     on conflict (tee_id, user_id) do update set ids = (excluded.ids || array_remove(kept.ids, $3))[:${FORMER_IDS_KEPT}]`,
    [listed.id, userId, id],
  );

/** A tee made from a club's other cards is stored first, so that a golfer's is weighed against it and cannot take its id. */
async function storeTeesFromNines(tx, by, { teeSets }, tee, shared) {
  const isMeant = (made) => made.fromNines && (made.id === tee.id || (shared && isSameTee(made, tee)));
  const onCard = teeSets.map((shown) => shown.listedTee ?? shown).filter((shown) => !shown.private);
  for (const made of onCard.filter(isMeant)) {
    holdTo(LIMITS.teesOfACourse, onCard.filter(({ fromNines }) => !fromNines).length + 1);
    await store(tx, by, made, null, made.source);
    await tx.run('select open_history_from_nines(t, $2) from tee_sets t where id = $1', [made.id, made.partIds]);
  }
}

async function share(tx, by, { listed, added }, tee) {
  const addressed = listed.find(({ id }) => id === tee.id);
  if (addressed?.own) refuseTakenName(listed, tee);
  const twin = addressed?.own ? addressed : listed.find((other) => isSameTee(other, tee));
  const earlier = earlierVersions(added, tee);
  const apart = { ...tee, id: addressed ? (earlier[0]?.id ?? randomUUID()) : tee.id };
  await drop(tx, by, earlier, twin && { keptId: apart.id, stillFor: twin.id });

  if (!twin) {
    await store(tx, by, apart, null);
    return recordNewTee(tx, by, apart);
  }
  const isShown = await offerFigures(tx, by, twin, tee);
  if (isShown) for (const copy of earlier) await deleteTee(tx, copy);
  else await store(tx, by, apart, by.userId);
  if (!isShown || !addressed) await noteFormerId(tx, by, twin, apart);
}

async function keepPrivate(tx, by, ownTees, tee, ownerId) {
  refuseTakenName(ownTees, tee);
  const earlier = earlierVersions(ownTees, tee);
  if (earlier.length === 0) holdTo(LIMITS.teesOfACourse, ownTees.length + 1);
  await drop(tx, by, earlier, { keptId: tee.id });
  await store(tx, by, tee, ownerId);
}

/** Unless `shared`, the tee is the golfer's alone. On their own course it joins the card, which only they change. */
export async function saveGolfersTee(tx, by, { shared, ...tee }) {
  const course = await lockCourse(tx, by.courseId, by.userId);
  if (course.listed) await storeTeesFromNines(tx, by, course, tee, shared);
  const tees = await readTees(tx, course, by.userId);
  if (course.own && !course.listed) {
    await keepPrivate(tx, by, tees.listed, tee, null);
  } else if (shared && course.listed) {
    await share(tx, by, tees, tee);
  } else {
    if (tees.listed.some(({ id, own }) => own && id === tee.id)) await unlist(tx, by, tee);
    await keepPrivate(tx, by, tees.added, tee, by.userId);
  }
  return findCourse(tx, by.courseId, by.userId);
}

/** Rounds keep their own copy of a tee, so none of them changes. */
export async function removeOwnTee(tx, by, teeId) {
  const course = await lockCourse(tx, by.courseId, by.userId);
  const { listed, added } = await readTees(tx, course, by.userId);
  const tee = [...listed, ...added].find(({ id }) => id === teeId);
  if (!tee) return course;
  if (!tee.own) throw notAllowed('That tee is not yours to remove.');
  await (course.listed && listed.includes(tee) ? unlist(tx, by, tee) : drop(tx, by, [tee]));
  return findCourse(tx, by.courseId, by.userId);
}
