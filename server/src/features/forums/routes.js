import { replySchema, threadSchema } from '@golf-community/rules/schemas/forum';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, instant, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { addReply, deleteReply, deleteThread, findThread, listReplies, listThreads, startThread } from './store.js';

const byline = z.object({ id: z.string(), authorId: z.string(), author: golfer, createdAt: instant });
const thread = byline.extend({ title: z.string(), replyCount: z.int() });
const reply = byline.extend({ threadId: z.string(), text: z.string() });
const querystring = z.object({ cursor });

export default async function forumRoutes(app) {
  const { db } = app;
  const config = { guest: true };

  app.get(
    '/forum/threads',
    { config, schema: { summary: 'Threads, newest first', querystring, response: { 200: listOf(thread) } } },
    ({ userId, query }) => listThreads(db, userId, query.cursor),
  );

  app.post(
    '/forum/threads',
    { schema: { summary: 'Start a thread', body: threadSchema, response: { 200: thread } } },
    ({ userId, body }) => startThread(db, userId, body),
  );

  app.get(
    '/forum/threads/:id',
    { config, schema: { summary: 'One thread', params: idParams, response: { 200: thread } } },
    ({ userId, params }) => findThread(db, userId, params.id),
  );

  app.delete(
    '/forum/threads/:id',
    { schema: { summary: 'Delete your thread and its replies', params: idParams, response: { 200: done } } },
    ({ userId, params }) => deleteThread(db, userId, params.id),
  );

  app.get(
    '/forum/threads/:id/replies',
    {
      config,
      schema: { summary: 'Replies, newest first', params: idParams, querystring, response: { 200: listOf(reply) } },
    },
    ({ userId, params, query }) => listReplies(db, userId, params.id, query.cursor),
  );

  app.post(
    '/forum/threads/:id/replies',
    { schema: { summary: 'Reply to a thread', params: idParams, body: replySchema, response: { 200: reply } } },
    ({ userId, params, body }) => db.transaction((tx) => addReply(tx, userId, params.id, body)),
  );

  app.delete(
    '/forum/replies/:id',
    { schema: { summary: 'Delete your reply', params: idParams, response: { 200: done } } },
    ({ userId, params }) => deleteReply(db, userId, params.id),
  );
}
