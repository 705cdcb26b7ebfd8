import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { batched } from '../../db/batched.js';
import { cursor, wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { idParams, instant, listOf } from '../../http/shapes.js';
import { versionedReplies } from '../../http/versionedReplies.js';
import { cardFor, roundFor, versionFor } from './audience.js';
import { listHistory } from './history.js';
import { listPartners } from './partners.js';
import { card, historyItem, round } from './shapes.js';
import { checkPolls, loadRounds } from './store.js';

const partner = z.object({ guestName: z.string(), declaredIndex: z.number().nullable(), lastPlayedAt: instant });

export default async function readRoutes(app) {
  const { db, flightPlay } = app;
  const checkPoll = batched((polls) => checkPolls(db, polls));
  const findRound = batched(async (roundIds) => {
    const rounds = new Map((await loadRounds(db, roundIds)).map(({ round }) => [round.id, round]));
    return roundIds.map((roundId) => rounds.get(roundId));
  });
  const sendVersioned = versionedReplies();
  app.decorateRequest('poll', null);

  async function findSession(token, request) {
    // The address has not met its schema yet, and one bad id would fail everyone's statement.
    const roundId = id.safeParse(request.params.id).data;
    request.poll = await checkPoll({ roundId, token });
    return request.poll.userId;
  }

  const polled = (view, present) => async (request, reply) => {
    const roundId = request.params.id;
    const { version, audience } = request.poll ?? (await checkPoll({ roundId, visitorId: request.userId }));
    found(audience, 'round');
    const render = async () => present(found(await findRound(roundId), 'round'), audience);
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
    '/me/partners',
    { schema: { summary: "The guests in the caller's recent rounds", response: { 200: listOf(partner) } } },
    async ({ userId }) => wholeList(await listPartners(db, userId)),
  );

  app.get(
    '/rounds/:id',
    {
      config: { pass: 'watch', findSession },
      schema: { summary: 'The round with its score log, and an ETag', params: idParams, response: { 200: round } },
    },
    polled('log', roundFor),
  );

  app.get(
    '/rounds/:id/live',
    {
      config: { pass: 'watch', findSession },
      schema: { summary: 'The card as it stands, with an ETag', params: idParams, response: { 200: card } },
    },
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
