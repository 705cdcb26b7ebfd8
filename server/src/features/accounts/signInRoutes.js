import { credentialsSchema, termsAcceptance } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { accountFor, spendIdToken } from './identities.js';
import { checkPassword, createEmailAccount } from './passwords.js';
import { endSession, signIn } from './sessions.js';
import { providerProof, signedIn, signInMethods } from './shapes.js';

const entrance = { guest: true, rateLimit: { max: 600 } };

export default async function signInRoutes(app, { providers }) {
  const { db, config } = app;

  app.get(
    '/auth/methods',
    {
      config: entrance,
      schema: { summary: 'The sign-in providers, and how a password is reset', response: { 200: signInMethods } },
    },
    async () => ({ providers: await providers.offered(), passwordReset: config.SMTP_URL ? 'email' : 'operator' }),
  );

  app.post(
    '/auth/email',
    {
      config: entrance,
      schema: { summary: 'Sign in, or make an account', body: credentialsSchema, response: { 200: signedIn } },
    },
    async ({ body, ip }) => {
      const userId = await (body.create ? createEmailAccount(db, body) : checkPassword(app, body, ip));
      return signIn(db, userId);
    },
  );

  app.post(
    '/auth/social',
    {
      config: entrance,
      schema: {
        summary: "Sign in, or make an account, with an OpenID provider's ID token",
        body: providerProof.extend(termsAcceptance),
        response: { 200: signedIn },
      },
    },
    async ({ body }) => {
      const identity = await providers.verify(body);
      return db.transaction(async (tx) => {
        await spendIdToken(tx, body.idToken);
        return signIn(tx, await accountFor(tx, identity, body.acceptsTerms));
      });
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 200: done } } },
    async ({ token }) => {
      await endSession(db, token);
      return {};
    },
  );
}
