import { startServer } from '../../../e2e/support/server.js';

export default async function () {
  globalThis.testServer = await startServer({ DATA_DIR: 'memory' });
  process.env.EXPO_PUBLIC_API_URL = globalThis.testServer.origin;
}
