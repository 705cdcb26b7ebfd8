import { COURSE_REPORT_REASONS, REPORT_KINDS, REPORT_REASONS } from '@golf-community/rules/common/reports';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { block, listBlocked, unblock } from './blocks.js';
import { fileReport } from './reports.js';

const report = z.object({
  kind: z.enum(REPORT_KINDS, 'That cannot be reported.'),
  subjectId: id,
  reason: z.enum(Object.keys({ ...REPORT_REASONS, ...COURSE_REPORT_REASONS }), 'Choose a reason.'),
});

export default async function moderationRoutes(app) {
  const { db } = app;

  app.post(
    '/reports',
    {
      config: { rateLimit: { max: 30 } },
      schema: { summary: 'Report something to the editor', body: report, response: { 200: done } },
    },
    async ({ userId, body }) => {
      await fileReport(db, userId, body);
      return {};
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The golfers whom the caller has blocked, by name',
        querystring: z.object({ cursor }),
        response: { 200: listOf(golfer.pick({ id: true, displayName: true })) },
      },
    },
    ({ userId, query }) => listBlocked(db, userId, query.cursor),
  );

  for (const [verb, change, summary] of [
    ['put', block, 'Block a golfer, which hides each from the other and ends the friendship'],
    ['delete', unblock, 'Unblock a golfer'],
  ]) {
    app[verb]('/blocks/:id', { schema: { summary, params: idParams, response: { 200: done } } }, async (request) => {
      await db.transaction((tx) => change(tx, request.userId, request.params.id));
      return {};
    });
  }
}
