import { MAX_TAGS } from '@golf-community/rules/common/notifications';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { idParams, listOf } from '../../http/shapes.js';
import { cardPlayer, historyItem } from '../rounds/shapes.js';
import { listCircleRounds, listPlayingNow, tagFriends } from './store.js';

const running = cardPlayer
  .pick({ gross: true, toPar: true })
  .extend({ pickUps: z.int() })
  .optional()
  .describe('After a pick-up, over the holes that were holed out');

const friendsRound = historyItem
  .pick({ id: true, courseId: true, courseName: true, mode: true, game: true, startedAt: true, playerCount: true })
  .extend({
    players: z
      .array(
        cardPlayer
          .pick({ id: true, userId: true, name: true, thru: true, toPar: true, points: true })
          .extend({ running }),
      )
      .describe("Up to four of those shown to the caller, the round's owner first"),
  });

export default async function sharingRoutes(app) {
  const { db } = app;

  app.post(
    '/rounds/:id/share',
    {
      schema: {
        summary: 'Tag friends, who are told and can then open the round',
        params: idParams,
        body: z.object({ taggedUserIds: z.array(id).max(MAX_TAGS, `Tag up to ${MAX_TAGS} friends.`) }),
        response: { 200: z.object({ taggedUserIds: z.array(z.string()).describe('Those who are friends') }) },
      },
    },
    async ({ params, body, userId }) => ({
      taggedUserIds: await db.transaction((tx) => tagFriends(tx, params.id, userId, body.taggedUserIds)),
    }),
  );

  const listsRounds = (url, summary, list) =>
    app.get(
      url,
      { schema: { summary, querystring: z.object({ cursor }), response: { 200: listOf(friendsRound) } } },
      ({ userId, query }) => list(db, userId, query.cursor),
    );
  listsRounds('/playing-now', "Friends' rounds in play, newest first", listPlayingNow);
  listsRounds('/circle-rounds', "Friends' rounds, finished or in play, newest first", listCircleRounds);
}
