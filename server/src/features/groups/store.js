import { randomUUID } from 'node:crypto';
import { groupBoard } from '@golf-community/rules/groupBoard';
import { namedLike } from '../../db/namedLike.js';
import { PAGE_SIZE, pageOf, wholeList } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { golferJson, notHidden } from '../accounts/store.js';

const MAX_MEMBERS = 500;
const MAX_GROUPS_EACH = 50;

const COLUMNS = `g.id, g.name, case when ${notHidden('g.owner_id')} then g.owner_id end as owner_id,
  (select count(*) from group_members where group_id = g.id and ${notHidden('user_id')}) as member_count,
  exists (select from group_members where group_id = g.id and user_id = $1) as joined`;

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
  if (!(await readGroup(db, userId, groupId)).joined) throw notAllowed('Join the group first.');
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

export async function listMembers(db, userId, groupId) {
  await requireMember(db, userId, groupId);
  const rows = await db.all(
    `select ${golferJson('u')} as golfer from users u
     where id = any(array(select user_id from group_members where group_id = $2)) and ${notHidden('u.id')}
     order by folded(display_name), id`,
    [userId, groupId],
  );
  return rows.map((row) => row.golfer);
}

export async function readGroupBoard(db, userId, groupId, days) {
  const members = await listMembers(db, userId, groupId);
  const played = await db.all(
    `select array(
       select to_jsonb(totals) from round_players line,
         lateral (select from rounds where id = round_id and visibility = 'circle'
                    and started_at > now() - make_interval(days => $2) limit 1) shared,
         jsonb_to_record(result) as totals (thru int, par int, gross int, "toPar" int)
       where line.user_id = member and finished) as lines
     from unnest($1::uuid[]) with ordinality as given (member, place) order by place`,
    [members.map(({ id }) => id), days],
  );
  return groupBoard(members.map(({ id, displayName }, i) => ({ id, name: displayName, lines: played[i].lines })));
}
