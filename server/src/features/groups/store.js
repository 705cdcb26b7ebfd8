import { randomUUID } from 'node:crypto';
import { groupBoard } from '@golf-community/rules/groupBoard';
import { namedLike } from '../../db/namedLike.js';
import { PAGE_SIZE, pageOf, wholeList } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { golferJson, notHidden } from '../accounts/store.js';

const MAX_MEMBERS = 500;
const MAX_GROUPS_EACH = 50;

const JOINED = 'exists (select from group_members where group_id = g.id and user_id = $1) as joined';
const COLUMNS = `g.id, g.name, case when ${notHidden('g.owner_id')} then g.owner_id end as owner_id,
  (select count(*) from group_members where group_id = g.id and ${notHidden('user_id')}) as member_count,
  ${JOINED}`;

const MEMBERS = `select * from users
  where id = any(array(select user_id from group_members where group_id = $2)) and ${notHidden('id')}`;

/** Anyone signed in may know a group's name and size. Who is in it is for members. */
export async function readGroup(db, userId, groupId) {
  const group = await db.one(
    `select ${COLUMNS},
       array(select user_id from group_members where group_id = g.id and ${notHidden('user_id')}
             order by joined_at, user_id) as member_ids
     from groups g where id = $2`,
    [userId, groupId],
  );
  return found(group, 'group').joined ? group : { ...group, memberIds: [] };
}

export async function requireMember(db, userId, groupId) {
  const group = await db.one(`select ${JOINED} from groups g where id = $2`, [userId, groupId]);
  if (!found(group, 'group').joined) throw notAllowed('Join the group first.');
}

export const listOwnGroups = (db, userId) =>
  db.all(
    `select ${COLUMNS} from groups g where id = any(array(select group_id from group_members where user_id = $1))
     order by folded(name), id`,
    [userId],
  );

/** The closest page of names. With no words to match, it lists them all by name. */
export async function searchGroups(db, userId, words, [afterName = '', afterId = null]) {
  if (words) {
    return wholeList(
      await namedLike(db, userId, words, { table: 'groups', alias: 'g', column: 'name', columns: COLUMNS }),
    );
  }
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(folded(name), id) as page_key
     from (select * from groups where (folded(name), id) > ($2, $3::uuid) order by folded(name), id limit ${PAGE_SIZE + 1}) g
     order by folded(name), id`,
    [userId, afterName, afterId],
  );
  return pageOf(rows);
}

/** Answers the group's id. Sending the same id again changes nothing. */
export async function createGroup(tx, userId, { id = randomUUID(), name }) {
  await tx.run('insert into groups (id, name, owner_id) values ($1, $2, $3) on conflict do nothing', [
    id,
    name,
    userId,
  ]);
  const { ownerId } = await tx.one('select owner_id from groups where id = $1', [id]);
  if (ownerId !== userId) throw conflict('id_taken', 'That id belongs to another group.');
  await joinGroup(tx, userId, id);
  return id;
}

export async function joinGroup(tx, userId, groupId) {
  // The lock keeps the count true, and stops the last member closing the group meanwhile.
  found(await tx.one('select from groups where id = $1 for no key update', [groupId]), 'group');
  await tx.run('insert into group_members (user_id, group_id) values ($1, $2) on conflict do nothing', [
    userId,
    groupId,
  ]);
  const { memberships, members } = await tx.one(
    `select (select count(*) from group_members where user_id = $1) as memberships,
       (select count(*) from group_members where group_id = $2) as members`,
    [userId, groupId],
  );
  if (members > MAX_MEMBERS) throw conflict('group_full', `This group is full, with ${MAX_MEMBERS} members.`);
  if (memberships > MAX_GROUPS_EACH) {
    throw conflict('too_many_groups', `You can be in up to ${MAX_GROUPS_EACH} groups. Leave one first.`);
  }
}

export const leaveGroup = (db, userId, groupId) =>
  db.run('delete from group_members where user_id = $1 and group_id = $2', [userId, groupId]);

export async function listMembers(db, userId, groupId, [afterName = '', afterId = null]) {
  await requireMember(db, userId, groupId);
  const rows = await db.all(
    `select ${golferJson('u')} as golfer, jsonb_build_array(sort_name, id) as page_key
     from (select * from (select *, folded(coalesce(display_name, '')) as sort_name from (${MEMBERS}) members) named
           where (sort_name, id) > ($3, $4::uuid) order by sort_name, id limit ${PAGE_SIZE + 1}) u
     order by sort_name, id`,
    [userId, groupId, afterName, afterId],
  );
  return pageOf(rows.map(({ golfer, pageKey }) => ({ ...golfer, pageKey })));
}

/** A position depends on every member, so all are ranked. A page follows the last row seen, or its place if it has gone. */
export async function readGroupBoard(db, userId, groupId, { days, cursor: [afterId, afterPlace = 0] }) {
  await requireMember(db, userId, groupId);
  const members = await db.all(
    `select id, coalesce(display_name, 'Golfer') as name, (
       select coalesce(json_agg(tally), '[]') from (
         select thru, par, min(gross) as gross, count(*) as rounds, sum(to_par) as "toPar", min(to_par) as best
         from board_scores where user_id = members.id and started_at > now() - make_interval(days => $3)
         group by thru, par, gross is null) tally) as tallies
     from (${MEMBERS}) members order by id`,
    [userId, groupId, days],
  );
  const board = groupBoard(members);
  const start = board.findIndex(({ id }) => id === afterId) + 1 || Number(afterPlace);
  const rows = board.map((row, at) => ({ ...row, pageKey: [row.id, at] })).slice(start);
  return { ...pageOf(rows), mine: board.find(({ id }) => id === userId) ?? null };
}
