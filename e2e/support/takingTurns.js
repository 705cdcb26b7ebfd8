import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { pipeline } from 'node:stream';

/** One loopback address in front of several server processes, which get its requests in turn. `stop` ends them all. */
export async function takingTurns(servers, port) {
  let turn = 0;
  const front = createServer((asked, answer) => {
    const { method, headers } = asked;
    const passed = request(servers[turn++ % servers.length].url + asked.url, { method, headers, agent: false });
    passed.on('response', (reply) => pipeline(reply, answer.writeHead(reply.statusCode, reply.headers), () => {}));
    passed.on('error', () => answer.destroy());
    answer.on('close', () => passed.destroy());
    asked.pipe(passed);
  });
  await once(front.listen(port, '127.0.0.1'), 'listening');

  async function stop() {
    front.close().closeAllConnections();
    await Promise.all(servers.map((server) => server.stop()));
  }
  return { url: `http://127.0.0.1:${front.address().port}`, stop };
}
