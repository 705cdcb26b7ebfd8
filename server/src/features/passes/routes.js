import { passRole, passSecretSchema } from '@golf-community/rules/schemas/pass';
import { z } from 'zod';
import { found, noSession, Refusal } from '../../http/refusals.js';
import { done, idParams } from '../../http/shapes.js';
import { holdPass, isVisitorsToken, newVisitor } from './holders.js';
import { endPass, findPass, findPassBySecret } from './store.js';

const openedPass = z.object({
  token: z.string().describe("A visitor's bearer token. A caller who sent a live token gets that one back"),
  holderId: z.string().describe('The id of the visitor or account, as an author of scores'),
  pass: z.object({
    id: z.string(),
    role: passRole,
    subject: z.string().describe('The kind of thing shared, such as `tournament` or `round`'),
    subjectId: z.string(),
    title: z.string(),
    roundId: z.string().nullable().describe('With `card`, what a scoring pass scores'),
    card: z.int().nullable(),
  }),
});

export default async function passRoutes(app) {
  const { db, passSubjects } = app;

  app.post(
    '/auth/pass',
    {
      // A whole field shares the clubhouse's one address.
      config: { guest: true, pass: 'watch', rateLimit: { max: 600 } },
      schema: {
        summary: 'Open a pass, as a new visitor, or as the visitor or account whose token is sent',
        body: passSecretSchema,
        response: { 200: openedPass },
      },
    },
    async ({ body, userId, token }) => {
      // A golfer whose session has lapsed must not go on as a visitor unawares.
      if (token && !userId && !isVisitorsToken(token)) throw noSession();
      const pass = await findPassBySecret(db, body.secret);
      const title = pass && (await passSubjects.get(pass.subject).titleOf(db, pass));
      if (!title) throw new Refusal(404, 'missing', 'This link has ended. Ask whoever sent it for a new one.');
      const holder = userId ? { id: userId, token } : newVisitor();
      await holdPass(db, pass, holder);
      return { token: holder.token, holderId: holder.id, pass: { ...pass, title } };
    },
  );

  app.delete(
    '/passes/:id',
    { schema: { summary: 'End a pass, for everyone who has opened it', params: idParams, response: { 200: done } } },
    ({ params, userId }) =>
      db.transaction(async (tx) => {
        const pass = found(await findPass(tx, params.id), 'link');
        await passSubjects.get(pass.subject).lockAsHost(tx, pass.subjectId, userId);
        await endPass(tx, pass.id);
        return {};
      }),
  );
}
