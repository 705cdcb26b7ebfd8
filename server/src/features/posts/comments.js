import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { golferJson, noBlockBetween, notHidden } from '../accounts/store.js';
import { notify } from '../inbox/store.js';
import { CAN_DELETE, findVisiblePost } from './store.js';

const COLUMNS = `c.id, post_id, author_id, text, c.created_at,
  (select ${golferJson('u')} from users u where u.id = author_id) as author`;

/** Newest first, so that a comment just made is on the first page. */
export async function listComments(db, userId, postId, [before = 'infinity', beforeId = null]) {
  const post = await findVisiblePost(db, userId, postId);
  const rows = await db.all(
    `select ${COLUMNS}, author_id = $1 or $7 as can_delete, jsonb_build_array(created_at, id) as page_key from comments c
     where post_id = $2 and (created_at, id) < ($3::timestamptz, $4::uuid) and ${notHidden('author_id')}
       and ${noBlockBetween('$6', 'author_id')}
     order by created_at desc, id desc limit $5`,
    [userId, postId, before, beforeId, PAGE_SIZE + 1, post.authorId, post.canDelete],
  );
  return pageOf(rows);
}

export async function addComment(tx, userId, postId, { id = randomUUID(), text }) {
  const post = await findVisiblePost(tx, userId, postId);
  const isNew = await tx.run(
    'insert into comments (id, post_id, author_id, text) values ($1, $2, $3, $4) on conflict do nothing',
    [id, postId, userId, text],
  );
  if (isNew) await notify(tx, [post.authorId], { kind: 'post_comment', actorId: userId, subjectId: postId });

  const comment = await tx.one(`select ${COLUMNS} from comments c where id = $1`, [id]);
  if (comment.authorId !== userId || comment.postId !== postId) {
    throw conflict('id_taken', 'That id belongs to another comment.');
  }
  return { ...comment, canDelete: true };
}

export async function deleteComment(db, userId, commentId) {
  const deleted = await db.run(
    `delete from comments c using posts p where c.id = $2 and p.id = c.post_id and (c.author_id = $1 or ${CAN_DELETE})`,
    [userId, commentId],
  );
  if (deleted) return;
  const seen = await db.one(
    `select from comments where id = $2 and can_see_post(post_id, $1) and ${notHidden('author_id')}`,
    [userId, commentId],
  );
  found(seen, 'comment');
  throw notAllowed('You can delete only your own comments, and those on your posts or in a group that you own.');
}
