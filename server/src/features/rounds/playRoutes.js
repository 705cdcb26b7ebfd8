import { applyAction } from '@golf-community/rules/round/roundActions';
import { holeNumber } from '@golf-community/rules/schemas/course';
import { cardNumber, holeScoresSchema } from '@golf-community/rules/schemas/round';
import { z } from 'zod';
import { found } from '../../http/refusals.js';
import { idParams } from '../../http/shapes.js';
import { refuseSessionFirst } from '../../plugins/session.js';
import { readScoringRecord, storedIndex } from '../handicap/record.js';
import { cardSeenBy } from './audience.js';
import { holeSaver } from './holeSaver.js';
import { actOnRound, saveRound } from './saveRound.js';
import { card, newIndex, submitted } from './shapes.js';
import { lockVisibleRound } from './store.js';

export default async function playRoutes(app) {
  const { db, flightPlay } = app;
  const saveHole = holeSaver(db, flightPlay);

  const indexAfter = (type) => (request) =>
    db.transaction(async (tx) => {
      await actOnRound(tx, request.params.id, { type }, request.userId);
      return { handicapIndex: await storedIndex(tx, request.userId) };
    });

  app.put(
    '/rounds/:id/holes/:n',
    {
      config: { pass: 'score', presumesSession: true },
      errorHandler: refuseSessionFirst,
      schema: {
        summary: "Save a hole's scores",
        params: idParams.extend({ n: z.coerce.number('Give the hole as a number.').pipe(holeNumber) }),
        body: holeScoresSchema,
        response: { 200: z.object({ held: z.array(z.string()).describe('Players whose score met a lock') }) },
      },
    },
    (request) => saveHole(request.params.id, request.params.n, request.body.scores, request),
  );

  app.post(
    '/rounds/:id/finish',
    {
      config: { pass: 'score' },
      schema: {
        summary: "Finish the round, one card of a group round, or just the caller's line",
        params: idParams,
        body: z.object({ card: cardNumber.nullish(), justMe: z.boolean().optional() }).nullish(),
        response: { 200: card },
      },
    },
    ({ params, body, userId }) =>
      db.transaction(async (tx) => {
        const moved = await flightPlay.flightAfterMove(tx, params.id, userId);
        const { roundId, playerIds } = moved && !moved.stillRun ? moved : { roundId: params.id };
        await flightPlay.refuseEarlyPlay(tx, { roundId }, userId);
        return cardSeenBy(tx, await actOnRound(tx, roundId, { type: 'finish', ...body, playerIds }, userId), userId);
      }),
  );

  app.post(
    '/rounds/:id/submit',
    { schema: { summary: "Submit the caller's line for handicap", params: idParams, response: { 200: submitted } } },
    ({ params, userId }) =>
      db.transaction(async (tx) => {
        const moved = await flightPlay.flightAfterMove(tx, params.id, userId);
        const round = found(await lockVisibleRound(tx, moved?.roundId ?? params.id, userId), 'round');
        const records = await saveRound(tx, round, applyAction(round, { type: 'submit' }, userId), userId);
        const { index, rounds } = records.get(userId) ?? (await readScoringRecord(tx, userId));
        const { adjustedGross, differential } = rounds.find(({ roundId }) => roundId === round.id);
        return { adjustedGross, differential, handicapIndex: index };
      }),
  );

  app.post(
    '/rounds/:id/withdraw',
    {
      schema: {
        summary: "Take the caller's line out of their handicap",
        params: idParams,
        response: { 200: newIndex },
      },
    },
    indexAfter('withdraw'),
  );

  app.delete(
    '/rounds/:id',
    {
      schema: { summary: "Take the round out of the caller's history", params: idParams, response: { 200: newIndex } },
    },
    indexAfter('leave'),
  );
}
