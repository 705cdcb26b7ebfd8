import { newPassSchema } from '@golf-community/rules/schemas/pass';
import { cardNumber } from '@golf-community/rules/schemas/round';
import { z } from 'zod';
import { invalid } from '../../http/refusals.js';
import { done, idParams } from '../../http/shapes.js';
import { endPasses, makePasses } from './store.js';

const madePass = z.object({ id: z.string(), secret: z.string(), url: z.string() });
const whichPasses = newPassSchema.extend({ card: z.coerce.number().pipe(cardNumber) }).partial();

/**
 * Adds the routes that make and end passes for one kind of `subject`, under its `url`.
 * - `lockAsHost(tx, id, userId)` locks and answers the subject, or throws unless this golfer runs it.
 * - `titleOf(db, pass)` names it for a visitor, or answers nothing if the pass no longer leads anywhere.
 * - `cardToScore(tx, locked, { flightId, card })` answers `{ roundId, card }`. Leave it out for one that is only watched.
 */
export function offerPasses(app, { subject, url, lockAsHost, titleOf, cardToScore }) {
  app.passSubjects.set(subject, { lockAsHost, titleOf });

  const asHost = (work) => (request) =>
    app.db.transaction(async (tx) => {
      const locked = await lockAsHost(tx, request.params.id, request.userId);
      async function scoring(asked) {
        if (!cardToScore) throw invalid(`A ${subject} can only be watched.`);
        return { role: 'score', ...(await cardToScore(tx, locked, asked)) };
      }
      return work(tx, request, { subject, subjectId: request.params.id }, scoring);
    });

  app.post(
    `${url}/passes`,
    {
      schema: {
        summary: `Make a link to the ${subject} that needs no account`,
        params: idParams,
        body: newPassSchema,
        response: { 200: madePass },
      },
    },
    asHost(async (tx, request, shared, scoring) => {
      const job = request.body.role === 'score' ? await scoring(request.body) : { role: 'watch' };
      return (await makePasses(tx, request, shared, [job]))[0];
    }),
  );

  app.delete(
    `${url}/passes`,
    {
      schema: {
        summary: `End all of the ${subject}'s passes, or those of one role, flight or card`,
        params: idParams,
        querystring: whichPasses,
        response: { 200: done },
      },
    },
    asHost(async (tx, { query }, shared, scoring) => {
      await endPasses(tx, shared, query.flightId || query.card ? await scoring(query) : { role: query.role });
      return {};
    }),
  );
}
