import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A real SMTP server on loopback, closed after the file's tests. `settings` point the API at it. */
export async function startMailServer() {
  const letters = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      letters.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      accept();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => new Promise((closed) => server.close(closed)));

  const lettersTo = (address) => letters.filter(({ to }) => to === address);

  /** Waits for the next unopened letter to this address, and answers the code in it. */
  const codeSentTo = (address) =>
    eventually(() => {
      const letter = lettersTo(address).find(({ opened }) => !opened);
      letter.opened = true;
      return /Your code is (\w+)/.exec(letter.source)[1];
    });

  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'club@example.com' },
    lettersTo,
    codeSentTo,
    async confirmAddressOf(golfer) {
      await golfer.post('/me/email/code');
      return golfer.post('/me/email/confirm', { code: await codeSentTo(golfer.email) });
    },
  };
}
