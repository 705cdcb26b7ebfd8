import { CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { isLoopback } from '../../config.js';
import { conflict } from '../../http/refusals.js';

export function requireMail({ SMTP_URL }) {
  if (!SMTP_URL) throw conflict('no_mail', 'This server sends no email. Ask whoever runs it for a code.');
}

async function mailCode({ SMTP_URL, MAIL_FROM }, email, code, { subject, purpose, otherwise }) {
  const { createTransport } = await import('nodemailer');
  const server = new URL(SMTP_URL);
  // Left to itself, nodemailer sends the code and the server's password in the clear when it is offered no TLS.
  if (!isLoopback(server) && !server.searchParams.has('requireTLS')) server.searchParams.set('requireTLS', 'true');
  await createTransport(server.href).sendMail({
    from: MAIL_FROM,
    to: { address: email },
    subject,
    text: [
      `Your code is ${code}`,
      `Enter it in Golf Community to ${purpose}. It works once, within ${CODE_MINUTES} minutes.`,
      `If you did not ask for it, do nothing: ${otherwise}.`,
    ].join('\n\n'),
  });
}

export const mailResetCode = (config, email, code) =>
  mailCode(config, email, code, {
    subject: 'Reset your Golf Community password',
    purpose: 'choose a new password',
    otherwise: 'your password has not changed',
  });

export const mailConfirmationCode = (config, email, code) =>
  mailCode(config, email, code, {
    subject: 'Confirm your address for Golf Community',
    purpose: 'confirm that this address is yours',
    otherwise: 'someone may have mistyped their own address',
  });
