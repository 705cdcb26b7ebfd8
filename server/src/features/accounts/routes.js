import { profileSchema } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { sweepMedia } from '../media/sweep.js';
import { deleteAccount } from './deleteAccount.js';
import passwordRoutes from './passwordRoutes.js';
import { user } from './shapes.js';
import signInRoutes from './signInRoutes.js';
import { findUser, updateProfile } from './store.js';

export default async function accountRoutes(app) {
  const { db } = app;
  app.register(signInRoutes);
  app.register(passwordRoutes);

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
