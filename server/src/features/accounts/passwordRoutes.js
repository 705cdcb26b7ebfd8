import { passwordChangeSchema, passwordResetSchema, resetRequestSchema } from '@golf-community/rules/schemas/account';
import { done } from '../../http/shapes.js';
import { requireMail } from './codeMail.js';
import { limitCodes } from './guesses.js';
import { changePassword } from './passwords.js';
import { resetPassword, sendResetCode } from './resetCodes.js';
import { signIn } from './sessions.js';
import { signedIn } from './shapes.js';

const lockedOut = { guest: true, rateLimit: { max: 30 } };

export default async function passwordRoutes(app) {
  const { db, config } = app;

  app.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and end every other session',
        body: passwordChangeSchema,
        response: { 200: done },
      },
    },
    async ({ userId, token, body }) => {
      await changePassword(app, { userId, token, ...body });
      return {};
    },
  );

  app.post(
    '/auth/reset-code',
    {
      config: lockedOut,
      schema: {
        summary: 'Mail a reset code, if an account has confirmed the address',
        body: resetRequestSchema,
        response: { 200: done },
      },
    },
    async ({ body, log }) => {
      requireMail(config);
      await limitCodes(db, `reset ${body.email}`);
      // Not awaited: neither the time taken nor a failure may tell whether the address has an account.
      sendResetCode(app, body.email).catch((error) => log.error({ err: error }, 'A reset code could not be mailed'));
      return {};
    },
  );

  app.post(
    '/auth/reset',
    {
      config: lockedOut,
      schema: {
        summary: 'Choose a new password with a reset code, end every session and sign in',
        body: passwordResetSchema,
        response: { 200: signedIn },
      },
    },
    async ({ body }) => signIn(db, await resetPassword(db, body)),
  );
}
