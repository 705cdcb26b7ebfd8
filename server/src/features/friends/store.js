import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { namedLike } from '../../db/namedLike.js';
import { conflict, found, invalid, notAllowed } from '../../http/refusals.js';
import { golferJson, notHidden } from '../accounts/store.js';
import { notify } from '../inbox/store.js';

const COLUMNS = 'id, from_id, to_id, status';
const PAIR =
  'least(from_id, to_id) = least($1::uuid, $2::uuid) and greatest(from_id, to_id) = greatest($1::uuid, $2::uuid)';
/** Enough to tell namesakes apart, and nothing of their play. A golfer's own course is not for strangers to know. */
const PROFILE = `${golferJson('u')} || jsonb_build_object(
  'joinedOn', (u.created_at at time zone 'UTC')::date,
  'homeCourse', (select jsonb_build_object('id', c.id, 'name', c.name) from courses c
                 where c.id = u.home_course_id and c.listed and u.shows_home_course)) as golfer`;
const FINDABLE = `not suspended and ${notHidden('id')}`;

/** Those of `userIds` who are the golfer's accepted friends. */
export async function friendsAmong(db, userId, userIds) {
  const rows = await db.all('select friend_id from friends where user_id = $1 and friend_id = any($2)', [
    userId,
    userIds,
  ]);
  return rows.map((row) => row.friendId);
}

/** Friends and open requests by name, in one list so that a phone can keep it for rounds without signal. */
export const listFriendships = (db, userId) =>
  db.all(
    `select f.id, from_id, to_id, status, ${golferJson('other')} as golfer,
       case when status = 'accepted' then other.handicap_index end as handicap_index,
       case when status = 'accepted' then other.playing_index end as playing_index
     from friendships f join users other on other.id = case when from_id = $1 then to_id else from_id end
     where (from_id = $1 or to_id = $1) and status <> 'declined'
     order by folded(other.display_name), f.id limit $2`,
    [userId, 2 * LIMITS.friends.most],
  );

export async function searchGolfers(db, userId, name) {
  const rows = await namedLike(db, userId, name, {
    table: 'users',
    alias: 'u',
    column: 'display_name',
    columns: PROFILE,
    allowed: `id <> $1 and ${FINDABLE}`,
  });
  return rows.map((row) => row.golfer);
}

export async function findProfile(db, userId, golferId) {
  const row = await db.one(`select ${PROFILE} from users u where id = $2 and ${FINDABLE}`, [userId, golferId]);
  return found(row, 'golfer').golfer;
}

/** Held until the transaction ends, so that a request made at the moment of a block cannot outlive it. */
export const lockPair = (tx, ...userIds) =>
  tx.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [userIds.sort().join()]);

/** Asking someone who has already asked you accepts them; asking twice changes nothing. */
export async function requestFriendship(tx, userId, toId) {
  if (toId === userId) throw invalid('You cannot add yourself as a friend.');
  await lockPair(tx, userId, toId);
  await findProfile(tx, userId, toId);

  const created = await tx.one(
    `insert into friendships (from_id, to_id) values ($1, $2)
     on conflict (least(from_id, to_id), greatest(from_id, to_id)) do update
       set from_id = $1, to_id = $2, status = 'requested' where friendships.status = 'declined'
     returning ${COLUMNS}`,
    [userId, toId],
  );
  if (created) {
    holdTo(LIMITS.friends, await circleSize(tx, userId));
    await notify(tx, [toId], { kind: 'friend_request', actorId: userId, subjectId: created.id });
    return created;
  }
  const existing = await tx.one(`select ${COLUMNS} from friendships where ${PAIR}`, [userId, toId]);
  return existing.toId === userId ? answerRequest(tx, userId, existing.id, 'accepted') : existing;
}

async function circleSize(tx, userId) {
  const { count } = await tx.one(
    `select count(*) from friendships where from_id = $1 and status <> 'declined' or to_id = $1 and status = 'accepted'`,
    [userId],
  );
  return count;
}

/** Otherwise each new request would add to those that can no longer be answered. */
const clearFromInboxes = (tx, { id, fromId, toId }) =>
  tx.run('delete from notifications where subject_id = $1 and user_id in ($2, $3)', [id, fromId, toId]);

export async function answerRequest(tx, userId, friendshipId, status) {
  const friendship = found(
    await tx.one(`select ${COLUMNS} from friendships where id = $1 and $2 in (from_id, to_id) for update`, [
      friendshipId,
      userId,
    ]),
    'friend request',
  );
  if (friendship.toId !== userId) throw notAllowed('Only the golfer who was asked can answer.');
  if (friendship.status === status) return friendship;
  if (friendship.status !== 'requested') throw conflict('already_answered', 'That request was already answered.');

  if (status === 'accepted') {
    holdTo(LIMITS.friends, (await circleSize(tx, userId)) + 1);
    await notify(tx, [friendship.fromId], { kind: 'friend_accepted', actorId: userId, subjectId: friendshipId });
  } else {
    await clearFromInboxes(tx, friendship);
  }
  return tx.one(`update friendships set status = $2 where id = $1 returning ${COLUMNS}`, [friendshipId, status]);
}

export async function endFriendship(tx, userId, friendshipId) {
  const ended = await tx.one(`delete from friendships where id = $1 and $2 in (from_id, to_id) returning ${COLUMNS}`, [
    friendshipId,
    userId,
  ]);
  await clearFromInboxes(tx, found(ended, 'friendship'));
}
