import { accountChangesSchema, passwordProofSchema } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { chooseIndex } from '../handicap/record.js';
import { accountDeleter } from './deleteAccount.js';
import emailRoutes from './emailRoutes.js';
import { requireFreshProof } from './freshProof.js';
import { openIdProviders } from './openId.js';
import passwordRoutes from './passwordRoutes.js';
import { providerProof, user } from './shapes.js';
import signInRoutes from './signInRoutes.js';
import { findUser, updateProfile } from './store.js';

export default async function accountRoutes(app) {
  const { db } = app;
  const providers = openIdProviders(app);
  const deleteAccount = accountDeleter(app);
  app.register(signInRoutes, { providers });
  app.register(emailRoutes);
  app.register(passwordRoutes);

  app.get('/me', { schema: { summary: 'The signed-in golfer', response: { 200: user } } }, ({ userId }) =>
    findUser(db, userId),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Edit the profile', body: accountChangesSchema, response: { 200: user } } },
    async ({ userId, body }) => {
      await db.transaction(async (tx) => {
        await updateProfile(tx, userId, body);
        await chooseIndex(tx, userId, body);
      });
      return findUser(db, userId);
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: "Delete the account. A session over a day old must send the password, or its provider's new ID token",
        body: passwordProofSchema.extend(providerProof.shape).partial().nullish(),
        response: { 200: done },
      },
    },
    async (request) => {
      await requireFreshProof(app, providers, request);
      await deleteAccount(request.userId);
      return {};
    },
  );
}
