import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { golferJson, noBlockBetween, notHidden } from '../accounts/store.js';
import { notify } from '../inbox/store.js';

const BYLINE = `id, author_id, created_at, (select ${golferJson('u')} from users u where u.id = author_id) as author`;
const REPLY_COUNT = `(select count(*) from forum_replies r where r.thread_id = forum_threads.id
  and ${notHidden('r.author_id')} and ${noBlockBetween('forum_threads.author_id', 'r.author_id')}) as reply_count`;
const THREADS = { table: 'forum_threads', columns: `${BYLINE}, title, ${REPLY_COUNT}`, noun: 'thread' };
const REPLIES = { table: 'forum_replies', columns: `${BYLINE}, thread_id, text`, noun: 'reply' };

async function findVisible({ table, columns, noun }, db, userId, id) {
  const row = await db.one(`select ${columns} from ${table} where id = $2 and ${notHidden('author_id')}`, [userId, id]);
  return found(row, noun);
}

async function deleteOwn(kind, db, userId, id) {
  const { authorId } = await findVisible(kind, db, userId, id);
  if (authorId !== userId) throw notAllowed(`Only its author can delete a ${kind.noun}.`);
  await db.run(`delete from ${kind.table} where id = $1`, [id]);
  return {};
}

const findUncounted = (db, userId, id) => findVisible({ ...THREADS, columns: 'author_id, title' }, db, userId, id);

export const findThread = (db, userId, id) => findVisible(THREADS, db, userId, id);
export const deleteThread = (db, userId, id) => deleteOwn(THREADS, db, userId, id);
export const deleteReply = (db, userId, id) => deleteOwn(REPLIES, db, userId, id);

export async function listThreads(db, userId, [before = 'infinity', beforeId = null]) {
  const rows = await db.all(
    `select ${THREADS.columns}, jsonb_build_array(created_at, id) as page_key from forum_threads
     where (created_at, id) < ($2::timestamptz, $3::uuid) and ${notHidden('author_id')}
     order by created_at desc, id desc limit $4`,
    [userId, before, beforeId, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}

/** Newest first, so that a reply just made is on the first page. */
export async function listReplies(db, userId, threadId, [before = 'infinity', beforeId = null]) {
  const thread = await findUncounted(db, userId, threadId);
  const rows = await db.all(
    `select ${REPLIES.columns}, jsonb_build_array(created_at, id) as page_key from forum_replies
     where thread_id = $2 and (created_at, id) < ($3::timestamptz, $4::uuid) and ${notHidden('author_id')}
       and ${noBlockBetween('$6', 'author_id')}
     order by created_at desc, id desc limit $5`,
    [userId, threadId, before, beforeId, PAGE_SIZE + 1, thread.authorId],
  );
  return pageOf(rows);
}

export async function startThread(db, userId, { id = randomUUID(), title }) {
  await db.run('insert into forum_threads (id, author_id, title) values ($1, $2, $3) on conflict do nothing', [
    id,
    userId,
    title,
  ]);
  const thread = await findThread(db, userId, id);
  if (thread.authorId !== userId) throw conflict('id_taken', 'That id belongs to another thread.');
  return thread;
}

export async function addReply(tx, userId, threadId, { id = randomUUID(), text }) {
  const thread = await findUncounted(tx, userId, threadId);
  const isNew = await tx.run(
    'insert into forum_replies (id, thread_id, author_id, text) values ($1, $2, $3, $4) on conflict do nothing',
    [id, threadId, userId, text],
  );
  if (isNew) {
    await notify(tx, [thread.authorId], {
      kind: 'thread_reply',
      actorId: userId,
      subjectId: threadId,
      detail: thread.title,
    });
  }
  const reply = await findVisible(REPLIES, tx, userId, id);
  if (reply.authorId !== userId || reply.threadId !== threadId) {
    throw conflict('id_taken', 'That id belongs to another reply.');
  }
  return reply;
}
