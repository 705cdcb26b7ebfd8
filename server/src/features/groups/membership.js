import { randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, invalid } from '../../http/refusals.js';
import { golferJson } from '../accounts/store.js';
import { friendsAmong } from '../friends/store.js';
import { notify } from '../inbox/store.js';
import { lockGroup, readGroup, requireOwner } from './store.js';

const tell = (tx, userId, kind, actorId, group) =>
  notify(tx, [userId], { kind, actorId, subjectId: group.id, detail: group.name });

/** Answers whether that is news. */
const startWaiting = (tx, userId, groupId, waiting) =>
  tx.run(
    `insert into group_admissions as earlier (user_id, group_id, waiting) values ($1, $2, $3)
     on conflict (group_id, user_id) do update set waiting = $3 where earlier.waiting is null`,
    [userId, groupId, waiting],
  );

/** Ends a membership, request or invitation. Answers whether the golfer was a member. */
async function partFrom(tx, userId, groupId) {
  const pair = [userId, groupId];
  await tx.run('update group_admissions set waiting = null where user_id = $1 and group_id = $2', pair);
  return tx.run('delete from group_members where user_id = $1 and group_id = $2', pair);
}

async function addMember(tx, userId, groupId) {
  const pair = [userId, groupId];
  await tx.run('delete from group_admissions where user_id = $1 and group_id = $2', pair);
  await tx.run('insert into group_members (user_id, group_id) values ($1, $2) on conflict do nothing', pair);
}

/** Requests count too, so that no approval takes a golfer past the limit. */
async function refuseTooManyGroups(tx, userId) {
  const { count } = await tx.one(
    `select (select count(*) from group_members where user_id = $1)
       + (select count(*) from group_admissions where user_id = $1 and waiting = 'asked') as count`,
    [userId],
  );
  holdTo(LIMITS.groups, count);
}

/** Answers the group's id. Sending the same id again changes nothing. */
export async function createGroup(tx, userId, { id = randomUUID(), name, open = false }) {
  await tx.run('insert into groups (id, name, open, owner_id) values ($1, $2, $3, $4) on conflict do nothing', [
    id,
    name,
    open,
    userId,
  ]);
  const { ownerId } = await tx.one('select owner_id from groups where id = $1', [id]);
  if (ownerId !== userId) throw conflict('id_taken', 'That id belongs to another group.');
  await addMember(tx, userId, id);
  await refuseTooManyGroups(tx, userId);
  return id;
}

export async function joinOrAsk(tx, userId, groupId) {
  await lockGroup(tx, groupId);
  const group = await readGroup(tx, userId, groupId);
  if (['open', 'invited'].includes(group.admission)) await addMember(tx, userId, groupId);
  if (group.admission === 'by_request') {
    await startWaiting(tx, userId, groupId, 'asked');
    await tell(tx, group.ownerId, 'group_request', userId, group);
  }
  await refuseTooManyGroups(tx, userId);
}

export async function leaveGroup(tx, userId, groupId) {
  await lockGroup(tx, groupId);
  await partFrom(tx, userId, groupId);
}

/** Joining shares a golfer's totals, so one who has not asked is only invited. */
export async function approveOrInvite(tx, ownerId, groupId, userId) {
  await lockGroup(tx, groupId);
  const group = await requireOwner(tx, ownerId, groupId);
  if (group.memberIds.includes(userId)) return;

  const admission = await tx.one('select waiting from group_admissions where user_id = $1 and group_id = $2', [
    userId,
    groupId,
  ]);
  if (admission?.waiting === 'asked') {
    await addMember(tx, userId, groupId);
    await tell(tx, userId, 'group_approval', ownerId, group);
    return;
  }

  const [friend] = await friendsAmong(tx, ownerId, [userId]);
  if (!friend) throw conflict('not_asking', 'That golfer is not asking to join, and you can invite only your friends.');
  if (await startWaiting(tx, userId, groupId, 'invited')) await tell(tx, userId, 'group_invitation', ownerId, group);
}

/** Removes a member, declines a request or takes back an invitation. */
export async function turnAway(tx, ownerId, groupId, userId) {
  await lockGroup(tx, groupId);
  await requireOwner(tx, ownerId, groupId);
  if (userId === ownerId) throw invalid('You cannot remove yourself. Leave the group instead.');
  if (await partFrom(tx, userId, groupId)) {
    await tx.run('insert into group_admissions (user_id, group_id, removed) values ($1, $2, true)', [userId, groupId]);
  }
}

/** Requests come before invitations. */
export async function listAdmissions(db, ownerId, groupId, [afterWaiting = '', afterId = null]) {
  await requireOwner(db, ownerId, groupId);
  const rows = await db.all(
    `select ${golferJson('u')} as golfer, waiting, jsonb_build_array(waiting, user_id) as page_key
     from group_admissions join users u on u.id = user_id
     where group_id = $1 and (waiting, user_id) > ($2, $3::uuid) order by waiting, user_id limit ${PAGE_SIZE + 1}`,
    [groupId, afterWaiting, afterId],
  );
  return pageOf(rows.map(({ golfer, waiting, pageKey }) => ({ ...golfer, admission: waiting, pageKey })));
}
