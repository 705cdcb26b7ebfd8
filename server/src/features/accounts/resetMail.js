import { RESET_CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { isLoopback } from '../../config.js';

const letter = (code) =>
  [
    `Your code is ${code}`,
    `Enter it in Golf Community to choose a new password. It works once, within ${RESET_CODE_MINUTES} minutes.`,
    'If you did not ask for it, do nothing: your password has not changed.',
  ].join('\n\n');

export async function mailResetCode({ SMTP_URL, MAIL_FROM }, email, code) {
  const { createTransport } = await import('nodemailer');
  const server = new URL(SMTP_URL);
  // Left to itself, nodemailer sends the code and the server's password in the clear when it is offered no TLS.
  if (!isLoopback(server) && !server.searchParams.has('requireTLS')) server.searchParams.set('requireTLS', 'true');
  await createTransport(server.href).sendMail({
    from: MAIL_FROM,
    to: { address: email },
    subject: 'Reset your Golf Community password',
    text: letter(code),
  });
}
