import { NOTIFICATION_KINDS } from '@golf-community/rules/common/notifications';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { golferJson } from '../accounts/store.js';

const CAN_OPEN = {
  round: 'can_see_round(n.subject_id, $1)',
  tournament: 'tournament_audience(n.subject_id, $1) is not null',
  post: 'can_see_post(n.subject_id, $1)',
  thread: `exists (select from forum_replies r
    where r.thread_id = n.subject_id and r.author_id = n.actor_id and r.created_at >= n.created_at)`,
  group: `exists (select from group_members where group_id = n.subject_id and user_id = $1
    union all select from group_admissions where group_id = n.subject_id and user_id = $1 and waiting = 'invited')`,
};

const checksByKind = Object.entries(NOTIFICATION_KINDS)
  .filter(([, { subject }]) => CAN_OPEN[subject])
  .map(([kind, { subject }]) => `when '${kind}' then ${CAN_OPEN[subject]}`);

// Asked on reading, so that no way of losing a round, event, post or group leaves a notification that leads nowhere.
const LEADS_SOMEWHERE = `case n.kind ${checksByKind.join(' ')} else true end`;

/**
 * Tells each golfer once: never the actor, someone who muted the topic or blocked them, or has the same note unread. A
 * note from a visitor has no actor.
 */
export function notify(db, userIds, { kind, actorId, subjectId, detail = null }) {
  return db.run(
    `insert into notifications (user_id, kind, actor_id, subject_id, detail)
     select id, $2, (select id from users where id = $3), $4, $5 from users
     where id = any($1) and id is distinct from $3 and not $6 = any(muted_notifications)
       and not exists (select from hidden_users where user_id = users.id and hidden_id = $3)
       and not exists (
         select from notifications where user_id = users.id and not read and kind = $2 and actor_id is not distinct from $3
           and subject_id = $4 and detail is not distinct from $5)`,
    [userIds, kind, actorId, subjectId, detail, NOTIFICATION_KINDS[kind].topic],
  );
}

/** Once a page of them is known to lead somewhere, the rest are counted without asking. */
async function countUnread(db, userId) {
  const unread = 'from notifications n where user_id = $1 and not read';
  const { count } = await db.one(
    `select case when count(*) < $2 then count(*) else (select count(*) ${unread}) end as count
     from (select ${unread} and ${LEADS_SOMEWHERE} limit $2) checked`,
    [userId, PAGE_SIZE],
  );
  return count;
}

export async function readInbox(db, userId, [beforeId = Number.MAX_SAFE_INTEGER]) {
  const rows = await db.all(
    `select n.id::text, kind, subject_id, detail, read, n.created_at,
       (select ${golferJson('u')} from users u where u.id = actor_id) as actor,
       jsonb_build_array(n.id) as page_key
     from notifications n where n.user_id = $1 and n.id < $2 and ${LEADS_SOMEWHERE} order by n.id desc limit $3`,
    [userId, beforeId, PAGE_SIZE + 1],
  );
  const worded = rows.map(({ detail, ...note }) => ({
    ...note,
    text: NOTIFICATION_KINDS[note.kind].says(note.actor?.displayName, detail),
  }));
  return { ...pageOf(worded), unread: await countUnread(db, userId) };
}

export const markRead = (db, userId, upToId) =>
  db.run('update notifications set read = true where user_id = $1 and not read and id <= $2', [userId, upToId]);

export const dropUnread = (db, userIds, { kind, subjectId }) =>
  db.run('delete from notifications where user_id = any($1) and not read and kind = $2 and subject_id = $3', [
    userIds,
    kind,
    subjectId,
  ]);

/** Keeps the news that others still need from a golfer whose account is about to go. */
export const unsignNotices = (tx, userId) =>
  tx.run('update notifications set actor_id = null where actor_id = $1 and kind = any($2)', [
    userId,
    Object.keys(NOTIFICATION_KINDS).filter((kind) => NOTIFICATION_KINDS[kind].outlivesSender),
  ]);

export const readMutedTopics = (db, userId) =>
  db.one('select muted_notifications as muted from users where id = $1', [userId]);

export const setTopic = (db, userId, topic, enabled) =>
  db.one(
    `update users set muted_notifications = array_remove(muted_notifications, $2) || $3::text[]
     where id = $1 returning muted_notifications as muted`,
    [userId, topic, enabled ? [] : [topic]],
  );
