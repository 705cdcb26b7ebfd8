import { credentialsSchema, profileSchema } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { sweepMedia } from '../media/sweep.js';
import { deleteAccount } from './deleteAccount.js';
import { checkPassword, createEmailAccount } from './passwords.js';
import { endSession, startSession } from './sessions.js';
import { signedIn, user } from './shapes.js';
import { findUser, updateProfile } from './store.js';

export default async function accountRoutes(app) {
  const { db } = app;

  app.post(
    '/auth/email',
    {
      config: { guest: true, rateLimit: { max: 600 } },
      schema: { summary: 'Sign in, or make an account', body: credentialsSchema, response: { 200: signedIn } },
    },
    async ({ body, ip }) => {
      // The tighter limit is per address, so that a stranger's guesses do not lock the owner out.
      const limits = { [`password ${body.email} ${ip}`]: 10, [`password ${body.email}`]: 100 };
      const userId = body.create
        ? await createEmailAccount(db, body)
        : await app.limitGuesses(limits, () => checkPassword(db, body));
      return { token: await startSession(db, userId), user: await findUser(db, userId) };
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

  app.get('/me', { schema: { summary: 'The signed-in golfer', response: { 200: user } } }, ({ userId }) =>
    findUser(db, userId),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Edit the profile', body: profileSchema.partial(), response: { 200: user } } },
    async ({ userId, body }) => {
      await updateProfile(db, userId, body);
      return findUser(db, userId);
    },
  );

  app.delete('/me', { schema: { summary: 'Delete the account', response: { 200: done } } }, async ({ userId }) => {
    await db.transaction((tx) => deleteAccount(tx, userId));
    await sweepMedia(app);
    return {};
  });
}
