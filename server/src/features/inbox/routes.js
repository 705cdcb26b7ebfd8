import { NOTIFICATION_KINDS, NOTIFICATION_TOPICS } from '@golf-community/rules/common/notifications';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, instant, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { markRead, readInbox, readMutedTopics, setTopic } from './store.js';

const notification = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS)),
  text: z.string(),
  actor: golfer.nullable().describe('Null when it comes from a course'),
  subjectId: z.string(),
  read: z.boolean(),
  createdAt: instant,
});

const topic = z.enum(Object.keys(NOTIFICATION_TOPICS));
const settings = z.object({ muted: z.array(topic) });

export default async function inboxRoutes(app) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: z.object({ cursor }),
        response: {
          200: listOf(notification).extend({
            unread: z.int().describe('Past a page, it may count some whose subject has gone'),
          }),
        },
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

  app.get(
    '/me/notifications',
    { schema: { summary: 'The notification topics that are turned off', response: { 200: settings } } },
    ({ userId }) => readMutedTopics(app.db, userId),
  );

  app.put(
    '/me/notifications',
    {
      schema: {
        summary: 'Turn one notification topic on or off',
        body: z.object({ topic, enabled: z.boolean() }),
        response: { 200: settings },
      },
    },
    ({ userId, body }) => setTopic(app.db, userId, body.topic, body.enabled),
  );
}
