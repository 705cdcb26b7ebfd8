import { randomUUID } from 'node:crypto';
import { IMAGES_OR_VIDEO } from '@golf-community/rules/schemas/circle';
import { conflict, found, invalid, notAllowed } from '../../http/refusals.js';
import { friendsAmong } from '../friends/store.js';
import { requireMember } from '../groups/store.js';
import { listAchievements } from '../handicap/achievements.js';
import { notify } from '../inbox/store.js';
import { attachMedia } from '../media/store.js';

/** Whether the caller, `$1`, may delete the post `p` and any comment on it: they wrote it, or own its group. */
export const CAN_DELETE = '(p.author_id = $1 or exists (select from groups where id = p.group_id and owner_id = $1))';

export async function findVisiblePost(db, userId, postId) {
  const post = await db.one(
    `select author_id, ${CAN_DELETE} as can_delete from posts p where id = $2 and can_see_post(id, $1)`,
    [userId, postId],
  );
  return found(post, 'post');
}

/** Answers the post's id. Sending the same id again changes nothing. */
export async function createPost(tx, userId, { id = randomUUID(), groupId, text, ...extras }) {
  if (groupId) await requireMember(tx, userId, groupId);
  const isNew = await tx.run(
    'insert into posts (id, author_id, group_id, text) values ($1, $2, $3, $4) on conflict do nothing',
    [id, userId, groupId, text],
  );
  if (!isNew) {
    const { authorId } = await tx.one('select author_id from posts where id = $1', [id]);
    if (authorId !== userId) throw conflict('id_taken', 'That id belongs to another post.');
    return id;
  }

  const kinds = await attachMedia(tx, userId, id, extras.mediaUrls);
  if (kinds.includes('video') && kinds.length > 1) throw invalid(IMAGES_OR_VIDEO);
  if (extras.roundId) await attachRound(tx, userId, id, extras.roundId);
  if (extras.achievementKey) await attachAchievement(tx, userId, id, extras.achievementKey);
  await tagInPost(tx, userId, id, [...new Set(extras.taggedUserIds)]);
  return id;
}

async function attachRound(tx, userId, postId, roundId) {
  const attached = await tx.run(
    `update posts set round_id = $3
     where id = $2 and exists (select from round_players where round_id = $3 and user_id = $1 and finished)`,
    [userId, postId, roundId],
  );
  if (!attached) throw invalid('Attach a round that you have finished and that your phone has sent.');
}

async function attachAchievement(tx, userId, postId, key) {
  const earned = (await listAchievements(tx, userId)).find((achievement) => achievement.key === key);
  if (!earned) throw invalid('That achievement is not among yours.');
  const { title, detail, courseName } = earned;
  await tx.run('update posts set achievement = $2 where id = $1', [postId, { key, title, detail, courseName }]);
}

async function tagInPost(tx, userId, postId, userIds) {
  const friendIds = await friendsAmong(tx, userId, userIds);
  if (friendIds.length < userIds.length) throw invalid('You can tag only your friends.');
  const tagged = await tx.run(
    `insert into post_tags (post_id, user_id)
     select $1, friend from unnest($2::uuid[]) friend where can_see_post($1, friend)`,
    [postId, friendIds],
  );
  if (tagged < friendIds.length) throw invalid('In a group, you can tag only friends who are in it.');
  await notify(tx, friendIds, { kind: 'post_tag', actorId: userId, subjectId: postId });
}

/** Its files are left for the sweep. */
export async function deletePost(tx, userId, postId) {
  if (await tx.run(`delete from posts p where id = $2 and ${CAN_DELETE}`, [userId, postId])) return;
  await findVisiblePost(tx, userId, postId);
  throw notAllowed('You can delete only your own posts, and those in a group that you own.');
}

export async function setLike(db, userId, postId, liked) {
  await findVisiblePost(db, userId, postId);
  await db.run(
    liked
      ? 'insert into post_likes (post_id, user_id) values ($1, $2) on conflict do nothing'
      : 'delete from post_likes where post_id = $1 and user_id = $2',
    [postId, userId],
  );
}
