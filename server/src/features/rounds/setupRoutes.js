import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { id } from '@golf-community/rules/schemas/fields';
import {
  layout,
  newRoundSchema,
  playerChangesSchema,
  roundPlayerSchema,
  visibility,
} from '@golf-community/rules/schemas/round';
import { z } from 'zod';
import { found } from '../../http/refusals.js';
import { idParams } from '../../http/shapes.js';
import { findCourse } from '../courses/store.js';
import { cardSeenBy } from './audience.js';
import { cardFromScore } from './cardFromScore.js';
import { actOnRound } from './saveRound.js';
import { card } from './shapes.js';
import { completePlayers, startRound, teeCopy } from './startRound.js';
import { lockVisibleRound } from './store.js';

export default async function setupRoutes(app) {
  const { db, flightPlay } = app;
  const answersCard = (schema) => ({ schema: { params: idParams, ...schema, response: { 200: card } } });
  const cardAfter = ({ params, userId }, action) =>
    db.transaction(async (tx) => cardSeenBy(tx, await actOnRound(tx, params.id, action, userId), userId));

  app.post(
    '/rounds',
    { schema: { summary: 'Start a round', body: newRoundSchema, response: { 200: card } } },
    ({ body, userId }) =>
      db.transaction(async (tx) => cardSeenBy(tx, await startRound(tx, body, userId, flightPlay), userId)),
  );

  app.post(
    '/me/scores/:id/card',
    answersCard({
      summary: "Make a past score's strokes a round of the same id, from a tee of its course",
      body: z.object({ teeSetId: id, layout: layout.optional(), startedAt: newRoundSchema.shape.startedAt }),
    }),
    ({ params, body, userId }) =>
      db.transaction(async (tx) => cardSeenBy(tx, await cardFromScore(tx, params.id, body, userId), userId)),
  );

  app.patch('/rounds/:id', answersCard({ summary: 'Choose who sees it', body: z.object({ visibility }) }), (request) =>
    cardAfter(request, { type: 'changeVisibility', ...request.body }),
  );

  app.put(
    '/rounds/:id/shown',
    answersCard({
      summary: "Show the caller's own line to their friends, or hide it",
      body: z.object({ shown: z.boolean() }),
    }),
    (request) => cardAfter(request, { type: 'showLine', ...request.body }),
  );

  app.put(
    '/rounds/:id/nine',
    answersCard({
      summary: "Count the caller's nine for their WHS estimate, or leave it out",
      body: z.object({ counts: z.boolean() }),
    }),
    (request) => cardAfter(request, { type: 'countNine', ...request.body }),
  );

  app.post(
    '/rounds/:id/players',
    answersCard({ summary: 'Add a player, before or during play', body: roundPlayerSchema }),
    ({ params, body, userId }) =>
      db.transaction(async (tx) => {
        const round = found(await lockVisibleRound(tx, params.id, userId), 'round');
        const course = round.courseId && (await findCourse(tx, round.courseId, userId));
        const teeSets = [...round.players.map((line) => line.tee), ...(course?.teeSets ?? [])];
        const [player] = await completePlayers(tx, [body], { ...round, teeSets }, userId);
        return cardSeenBy(tx, await actOnRound(tx, round.id, { type: 'addPlayer', player }, userId), userId);
      }),
  );

  app.patch(
    '/rounds/:id/players/:playerId',
    answersCard({
      summary: 'Change a player, or mark that they left',
      params: idParams.extend({ playerId: id }),
      body: playerChangesSchema,
    }),
    (request) => {
      const { tee, ...changes } = request.body;
      if (tee) changes.tee = teeCopy(tee);
      return cardAfter(request, { type: 'changePlayer', playerId: request.params.playerId, changes });
    },
  );

  app.post(
    '/rounds/:id/players/merge',
    answersCard({
      summary: 'Make one line of two for the same guest, keeping the scores of both',
      body: z.object({ playerIds: z.array(id).length(2, 'Give the two lines to merge.') }),
    }),
    (request) => cardAfter(request, { type: 'mergeGuests', ...request.body }),
  );

  app.put(
    '/rounds/:id/tees/:teeSetId',
    answersCard({
      summary: "Correct this round's copy of a tee",
      params: idParams.extend({ teeSetId: id }),
      body: teeSetSchema,
    }),
    (request) =>
      cardAfter(request, { type: 'changeTee', tee: teeCopy({ ...request.body, id: request.params.teeSetId }) }),
  );
}
