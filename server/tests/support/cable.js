import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A way through to a loopback server at another `url`. While `silent`, it stays connected and carries nothing. */
export async function cableTo(serverUrl) {
  const relay = createServer((near) => {
    const far = connect(new URL(serverUrl).port, '127.0.0.1');
    carry(near, far);
    carry(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = Object.assign(new URL(serverUrl), { port: relay.address().port }).href;
  const cable = { url, silent: false, close: () => relay.close() };

  function carry(from, to) {
    from.on('data', (bytes) => cable.silent || to.write(bytes));
    from.on('error', () => {}).on('close', () => to.destroy());
  }
  return cable;
}
