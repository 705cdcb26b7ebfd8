import { emailChangeSchema, emailConfirmationSchema } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { changeAddress, confirmAddress, sendConfirmationCode } from './emailAddress.js';
import { user } from './shapes.js';
import { findUser } from './store.js';

export default async function emailRoutes(app) {
  const { db } = app;

  app.put(
    '/me/email',
    {
      schema: {
        summary: 'Change the address, which is then unconfirmed',
        body: emailChangeSchema,
        response: { 200: user },
      },
    },
    async ({ userId, body }) => {
      await changeAddress(app, userId, body);
      return findUser(db, userId);
    },
  );

  app.post(
    '/me/email/code',
    {
      // Or one account could mail a new stranger after each change of address.
      config: { rateLimit: { max: 10, timeWindow: '1 hour' } },
      schema: { summary: 'Mail a code that confirms the address', response: { 200: done } },
    },
    async ({ userId }) => {
      await sendConfirmationCode(app, userId);
      return {};
    },
  );

  app.post(
    '/me/email/confirm',
    {
      schema: {
        summary: 'Confirm the address with the mailed code',
        body: emailConfirmationSchema,
        response: { 200: user },
      },
    },
    async ({ userId, body }) => {
      await confirmAddress(db, userId, body.code);
      return findUser(db, userId);
    },
  );
}
