import { NOTIFICATION_KINDS } from '@golf-community/rules/notifications';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, instant, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { markRead, readInbox } from './store.js';

const notification = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS)),
  text: z.string(),
  actor: golfer,
  subjectId: z.string(),
  read: z.boolean(),
  createdAt: instant,
});

export default async function inboxRoutes(app) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: z.object({ cursor }),
        response: { 200: listOf(notification).extend({ unread: z.int() }) },
      },
    },
    ({ userId, query }) => readInbox(app.db, userId, query.cursor),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark the inbox read, up to the newest notification seen',
        body: z.object({ upToId: z.string().regex(/^\d{1,15}$/) }),
        response: { 200: done },
      },
    },
    async ({ userId, body }) => {
      await markRead(app.db, userId, body.upToId);
      return {};
    },
  );
}
