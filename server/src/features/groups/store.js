import { groupBoard } from '@golf-community/rules/common/groupBoard';
import { namedLike } from '../../db/namedLike.js';
import { PAGE_SIZE, pageOf, wholeList } from '../../http/paging.js';
import { found, notAllowed } from '../../http/refusals.js';
import { golferJson, notHidden } from '../accounts/store.js';

const JOINED = 'exists (select from group_members where group_id = g.id and user_id = $1)';
// A suspended golfer owns a group only while it has no heir, and so nobody to let anyone in.
const KNOWN = `(${notHidden('g.owner_id')} and (select suspended from users where id = g.owner_id) is not true or ${JOINED})`;
// No block hides a member from the owner, who could not otherwise remove them.
const LISTED = `group_members where group_id = g.id and (g.owner_id = $1 or ${notHidden('user_id')})`;

const COLUMNS = `g.id, g.name, g.open, case when ${notHidden('g.owner_id')} then g.owner_id end as owner_id,
  (select count(*) from ${LISTED}) as member_count,
  (select count(*) from group_admissions where group_id = g.id and waiting = 'asked' and g.owner_id = $1) as request_count,
  ${JOINED} as joined,
  (select case when waiting = 'invited' then waiting when g.open and removed is not true then 'open'
     else coalesce(waiting, 'by_request') end
   from (select) caller left join group_admissions on group_id = g.id and user_id = $1
   where not ${JOINED}) as admission`;

const MEMBERS = `select * from users
  where id = any(array(select user_id from groups g, ${LISTED} and g.id = $2))`;

/** Anyone with no block between them and its owner may know a group's name and size. Who is in it is for members. */
export async function readGroup(db, userId, groupId) {
  const group = await db.one(
    `select ${COLUMNS},
       array(select user_id from ${LISTED} order by joined_at, user_id) as member_ids
     from groups g where id = $2 and ${KNOWN}`,
    [userId, groupId],
  );
  return found(group, 'group').joined ? group : { ...group, memberIds: [] };
}

export async function requireMember(db, userId, groupId) {
  const group = await db.one(`select ${JOINED} as joined from groups g where id = $2 and ${KNOWN}`, [userId, groupId]);
  if (!found(group, 'group').joined) throw notAllowed('Join the group first.');
}

export async function requireOwner(db, userId, groupId) {
  const group = await readGroup(db, userId, groupId);
  if (group.ownerId !== userId) throw notAllowed('Only the group’s owner can do that.');
  return group;
}

/** Taken before any change, so that a group's owner, size and settings hold until the transaction ends. */
export const lockGroup = (tx, groupId) => tx.run('select from groups where id = $1 for no key update', [groupId]);

export const listOwnGroups = (db, userId, { waiting }) =>
  db.all(
    `select ${COLUMNS} from groups g where id = any(array(
       select group_id from group_members where user_id = $1
       union all select group_id from group_admissions where user_id = $1 and waiting is not null and $2))
     order by folded(name), id`,
    [userId, waiting],
  );

/** The closest page of names. With no words to match, it lists them all by name. */
export async function searchGroups(db, userId, words, [afterName = '', afterId = null]) {
  if (words) {
    return wholeList(
      await namedLike(db, userId, words, {
        table: 'groups',
        alias: 'g',
        column: 'name',
        columns: COLUMNS,
        allowed: KNOWN,
      }),
    );
  }
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(folded(name), id) as page_key
     from (select * from groups g where (folded(name), id) > ($2, $3::uuid) and ${KNOWN}
           order by folded(name), id limit ${PAGE_SIZE + 1}) g
     order by folded(name), id`,
    [userId, afterName, afterId],
  );
  return pageOf(rows);
}

export async function changeGroup(tx, userId, groupId, { name, open }) {
  await lockGroup(tx, groupId);
  await requireOwner(tx, userId, groupId);
  await tx.run('update groups set name = coalesce($2, name), open = coalesce($3, open) where id = $1', [
    groupId,
    name,
    open,
  ]);
}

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
     from (${MEMBERS}) members where ${notHidden('id')} order by id`,
    [userId, groupId, days],
  );
  const board = groupBoard(members);
  const start = board.findIndex(({ id }) => id === afterId) + 1 || Number(afterPlace);
  const rows = board.map((row, at) => ({ ...row, pageKey: [row.id, at] })).slice(start);
  return { ...pageOf(rows), mine: board.find(({ id }) => id === userId) ?? null };
}
