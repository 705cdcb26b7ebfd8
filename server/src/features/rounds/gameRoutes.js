import { randomUUID } from 'node:crypto';
import { holeNumber } from '@golf-community/rules/schemas/course';
import { id } from '@golf-community/rules/schemas/fields';
import { callWriteSchema, gameChangeSchema, paymentSchema } from '@golf-community/rules/schemas/game';
import { z } from 'zod';
import { idParams } from '../../http/shapes.js';
import { cardSeenBy } from './audience.js';
import { actOnRound } from './saveRound.js';
import { card } from './shapes.js';

const gameParams = idParams.extend({ gameId: id });
const paymentParams = idParams.extend({ paymentId: id });

export default async function gameRoutes(app) {
  const { db, flightPlay } = app;
  const answersCard = (summary, schema) => ({ schema: { summary, ...schema, response: { 200: card } } });
  const cardAfter = ({ params, userId }, action) =>
    db.transaction(async (tx) => cardSeenBy(tx, await actOnRound(tx, params.id, action, userId), userId));

  app.put(
    '/rounds/:id/games/:gameId',
    answersCard("Add or change a side game, or under the round's id the main game's options and stake", {
      params: gameParams,
      body: gameChangeSchema,
    }),
    (request) => cardAfter(request, { type: 'putGame', gameId: request.params.gameId, terms: request.body }),
  );

  app.delete('/rounds/:id/games/:gameId', answersCard('Drop a side game', { params: gameParams }), (request) =>
    cardAfter(request, { type: 'dropGame', gameId: request.params.gameId }),
  );

  app.put(
    '/rounds/:id/games/:gameId/holes/:n',
    {
      config: { pass: 'score' },
      ...answersCard('Make a call on a hole, such as a press or a concession, or take it back', {
        params: gameParams.extend({ n: z.coerce.number('Give the hole as a number.').pipe(holeNumber) }),
        body: callWriteSchema,
      }),
    },
    ({ params: { id: roundId, gameId, n: number }, body, userId }) =>
      db.transaction(async (tx) => {
        const action = { type: 'call', gameId, number, writeId: randomUUID(), ...body };
        const elsewhere = await flightPlay.claimAcrossFlights(tx, roundId, action, userId);
        return cardSeenBy(tx, elsewhere ?? (await actOnRound(tx, roundId, action, userId)), userId);
      }),
  );

  app.put(
    '/rounds/:id/payments/:paymentId',
    answersCard('Mark a payment as made', { params: paymentParams, body: paymentSchema }),
    (request) => cardAfter(request, { type: 'pay', payment: { ...request.body, id: request.params.paymentId } }),
  );

  app.delete('/rounds/:id/payments/:paymentId', answersCard('Unmark a payment', { params: paymentParams }), (request) =>
    cardAfter(request, { type: 'unpay', paymentId: request.params.paymentId }),
  );
}
