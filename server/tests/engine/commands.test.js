import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { startServerProcess } from '../../../scripts/support/serverProcess.js';

test(
  'a taken port is named, and a connection that says nothing does not hold up Ctrl-C',
  { timeout: 55_000 },
  async () => {
    const server = await startServerProcess();
    const { port } = new URL(server.url);
    const silent = connect(port, '127.0.0.1').on('error', () => {});
    try {
      await once(silent, 'connect');
      await assert.rejects(startServerProcess({ PORT: port }), /is in use.*another PORT/);
    } finally {
      await server.stop('SIGINT');
    }
    assert.equal(server.log(), '');
  },
);
