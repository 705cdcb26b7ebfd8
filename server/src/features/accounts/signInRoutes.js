import { credentialsSchema } from '@golf-community/rules/schemas/account';
import { z } from 'zod';
import { done } from '../../http/shapes.js';
import { accountFor, spendIdToken } from './identities.js';
import { openIdProviders } from './openId.js';
import { checkPassword, createEmailAccount } from './passwords.js';
import { endSession, signIn } from './sessions.js';
import { signedIn, signInMethods } from './shapes.js';

const entrance = { guest: true, rateLimit: { max: 600 } };

export default async function signInRoutes(app) {
  const { db, config } = app;
  const providers = openIdProviders(app);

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
      // The tighter limit is per address, so that a stranger's guesses do not lock the owner out.
      const limits = { [`password ${body.email} ${ip}`]: 10, [`password ${body.email}`]: 100 };
      const userId = body.create
        ? await createEmailAccount(db, body)
        : await app.limitGuesses(limits, () => checkPassword(db, body));
      return signIn(db, userId);
    },
  );

  app.post(
    '/auth/social',
    {
      config: entrance,
      schema: {
        summary: "Sign in, or make an account, with an OpenID provider's ID token",
        body: z.object({ idToken: z.string().max(16_000), nonce: z.string().min(1).max(200) }),
        response: { 200: signedIn },
      },
    },
    async ({ body }) => {
      const identity = await providers.verify(body);
      return db.transaction(async (tx) => {
        await spendIdToken(tx, body.idToken);
        return signIn(tx, await accountFor(tx, identity));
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
