import { z } from 'zod';
import { batched } from '../../db/batched.js';
import { cursor } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { idParams, listOf } from '../../http/shapes.js';
import { versionedReplies } from '../../http/versionedReplies.js';
import { cardFor, roundFor, versionFor } from './audience.js';
import { listHistory } from './history.js';
import { card, historyItem, round } from './shapes.js';
import { loadRound, visibleVersions } from './store.js';

export default async function readRoutes(app) {
  const { db, flightPlay } = app;
  const visibleVersion = batched((views) => visibleVersions(db, views));
  const sendVersioned = versionedReplies();

  const polled = (view, present) => async (request, reply) => {
    const roundId = request.params.id;
    const { version, audience } = found(await visibleVersion({ roundId, userId: request.userId }), 'round');
    const render = async () => present(found(await loadRound(db, roundId), 'round').round, audience);
    return sendVersioned(request, reply, { key: `${view} ${roundId}`, version: versionFor(version, audience), render });
  };

  app.get(
    '/rounds',
    {
      schema: {
        summary: "The caller's rounds, newest first",
        querystring: z.object({ cursor }),
        response: { 200: listOf(historyItem) },
      },
    },
    ({ userId, query }) => listHistory(db, userId, query.cursor),
  );

  app.get(
    '/rounds/:id',
    { schema: { summary: 'The round with its score log, and an ETag', params: idParams, response: { 200: round } } },
    polled('log', roundFor),
  );

  app.get(
    '/rounds/:id/live',
    { schema: { summary: 'The card as it stands, with an ETag', params: idParams, response: { 200: card } } },
    polled('card', cardFor),
  );

  app.get(
    '/rounds/:id/new-flight',
    {
      schema: {
        summary: 'The card that the caller is on now, if they were moved from this tournament flight',
        params: idParams,
        response: { 200: z.object({ roundId: z.string() }) },
      },
    },
    async ({ params, userId }) => ({
      roundId: found(await flightPlay.flightAfterMove(db, params.id, userId), 'flight').roundId,
    }),
  );
}
