import { startServer } from '../../../e2e/support/server.js';
import { startOpenIdProvider } from '../../../server/tests/support/openIdProvider.js';
import '../../../server/tests/support/quickEngine.js';
import { compileAhead } from './compileAhead.mjs';

export default async function (_globalConfig, projectConfig) {
  await compileAhead(projectConfig);
  globalThis.testProvider = await startOpenIdProvider();
  const OPENID_PROVIDERS = JSON.stringify([globalThis.testProvider.setting]);
  globalThis.testServer = await startServer({ DATA_DIR: 'memory', OPENID_PROVIDERS });
  process.env.EXPO_PUBLIC_API_URL = globalThis.testServer.origin;
}
