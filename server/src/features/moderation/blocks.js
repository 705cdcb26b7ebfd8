import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { found, invalid } from '../../http/refusals.js';
import { lockPair } from '../friends/store.js';

const between = (one, other) => `(${one}, ${other}) in (($1::uuid, $2::uuid), ($2, $1))`;

/** What tied the two together goes for good. What each wrote is only hidden, and comes back with an unblock. */
const TIES = [
  `delete from friendships where ${between('from_id', 'to_id')}`,
  `delete from round_tags where ${between('user_id', 'tagger_id')}`,
  `delete from post_tags using posts where posts.id = post_id and ${between('user_id', 'author_id')}`,
  // The lock keeps a golfer who joins at this moment from being missed.
  'select from groups where owner_id in ($1, $2) order by id for no key update',
  `delete from group_members using groups where groups.id = group_id and ${between('user_id', 'owner_id')}`,
  `update group_admissions set waiting = null from groups where groups.id = group_id and ${between('user_id', 'owner_id')}`,
  `delete from notifications where ${between('user_id', 'actor_id')}`,
];

export async function block(tx, userId, blockedId) {
  if (blockedId === userId) throw invalid('You cannot block yourself.');
  const pair = [userId, blockedId];
  await lockPair(tx, ...pair);
  found(await tx.one('select from users where id = $1 and not deleted', [blockedId]), 'golfer');
  await tx.run('insert into blocks (blocker_id, blocked_id) values ($1, $2) on conflict do nothing', pair);
  for (const untie of TIES) await tx.run(untie, pair);
}

export const unblock = (db, userId, blockedId) =>
  db.run('delete from blocks where blocker_id = $1 and blocked_id = $2', [userId, blockedId]);

export async function listBlocked(db, userId, [afterName = '', afterId = null]) {
  const rows = await db.all(
    `select id, display_name, jsonb_build_array(folded(display_name), id) as page_key
     from (select id, coalesce(display_name, 'Golfer') as display_name from blocks join users on id = blocked_id
           where blocker_id = $1) blocked
     where (folded(display_name), id) > ($2, $3::uuid) order by folded(display_name), id limit $4`,
    [userId, afterName, afterId, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}
