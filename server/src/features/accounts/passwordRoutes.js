import { passwordChangeSchema, passwordResetSchema, resetRequestSchema } from '@golf-community/rules/schemas/account';
import { conflict } from '../../http/refusals.js';
import { done } from '../../http/shapes.js';
import { changePassword } from './passwords.js';
import { issueResetCode, resetPassword } from './resetCodes.js';
import { mailResetCode } from './resetMail.js';
import { signIn } from './sessions.js';
import { signedIn } from './shapes.js';

const lockedOut = { guest: true, rateLimit: { max: 30 } };

export default async function passwordRoutes(app) {
  const { db, config } = app;

  async function sendCode(email) {
    const code = await issueResetCode(db, email);
    if (code) await mailResetCode(config, email, code);
  }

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
      await app.limitGuesses({ [`own password ${userId}`]: 10 }, () => changePassword(db, { userId, token, ...body }));
      return {};
    },
  );

  app.post(
    '/auth/reset-code',
    {
      config: lockedOut,
      schema: {
        summary: 'Mail a reset code, if the address has an account',
        body: resetRequestSchema,
        response: { 200: done },
      },
    },
    async ({ body, log }) => {
      if (!config.SMTP_URL) throw conflict('no_mail', 'This server sends no email. Ask whoever runs it for a code.');
      // Not awaited: neither the time taken nor a failure may tell whether the address has an account.
      sendCode(body.email).catch((error) => log.error({ err: error }, 'A reset code could not be mailed'));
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
