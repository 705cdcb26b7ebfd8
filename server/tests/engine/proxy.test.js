import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';

async function addressSeen(env, remoteAddress) {
  const app = await buildApp({ db: {}, config: readConfig({ DATA_DIR: 'memory', LOG_LEVEL: 'error', ...env }) });
  app.get('/address', { config: { guest: true } }, (request) => request.ip);
  const headers = { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' };
  return (await app.inject({ url: '/address', remoteAddress, headers }).finally(() => app.close())).body;
}

test('a forwarded address is believed only from a proxy named in TRUST_PROXY', async () => {
  assert.equal(await addressSeen({}, '127.0.0.1'), '127.0.0.1');
  assert.equal(await addressSeen({ TRUST_PROXY: 'loopback' }, '127.0.0.1'), '192.0.2.2');
  assert.equal(await addressSeen({ TRUST_PROXY: 'loopback' }, '192.0.2.9'), '192.0.2.9');
});
