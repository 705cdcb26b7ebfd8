import { tipSchema } from '@golf-community/rules/schemas/course';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { holeParams } from '../courses/guideRoutes.js';
import { sweepMedia } from '../media/sweep.js';
import { tip } from './shapes.js';
import { deleteTip, listTips, saveTip, voteOnTip } from './store.js';

const TIPS_A_MINUTE = 20;

export default async function tipRoutes(app) {
  const { db } = app;

  app.get(
    '/courses/:id/holes/:number/tips',
    {
      config: { guest: true },
      schema: {
        summary: "Golfers' tips on a hole, the most helpful first",
        params: holeParams,
        querystring: z.object({ cursor }),
        response: { 200: listOf(tip) },
      },
    },
    ({ userId, params, query }) => listTips(db, userId, params.id, params.number, query.cursor),
  );

  app.post(
    '/courses/:id/holes/:number/tips',
    {
      config: { rateLimit: { max: TIPS_A_MINUTE } },
      schema: {
        summary: 'Share a tip or photos of a hole',
        params: holeParams,
        body: tipSchema,
        response: { 200: tip },
      },
    },
    ({ userId, params, body }) => db.transaction((tx) => saveTip(tx, userId, params.id, params.number, body)),
  );

  app.delete(
    '/tips/:id',
    { schema: { summary: 'Delete your tip', params: idParams, response: { 200: done } } },
    async ({ userId, params }) => {
      await deleteTip(db, userId, params.id);
      await sweepMedia(app);
      return {};
    },
  );

  app.put(
    '/tips/:id/helpful',
    { schema: { summary: 'Vote a tip helpful', params: idParams, response: { 200: tip } } },
    ({ userId, params }) => voteOnTip(db, userId, params.id, true),
  );

  app.delete(
    '/tips/:id/helpful',
    { schema: { summary: 'Take back your vote', params: idParams, response: { 200: tip } } },
    ({ userId, params }) => voteOnTip(db, userId, params.id, false),
  );
}
