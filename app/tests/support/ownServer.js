import { fork } from 'node:child_process';
import { once } from 'node:events';
import { http } from '../../src/services/Common/http.service';

/** Points the app, for one test file, at the server that a script starts. The answer is filled with what it sends. */
export function withOwnServer(script, ...args) {
  const sent = {};
  let server;

  beforeAll(async () => {
    server = fork(script, args, { execArgv: [] });
    const message = await new Promise((resolve, reject) =>
      server.once('message', resolve).once('exit', () => reject(new Error('The server did not start.'))),
    );
    http.defaults.baseURL = Object.assign(sent, message).origin;
  });

  afterAll(() => {
    server.disconnect();
    return once(server, 'exit');
  });

  return sent;
}
