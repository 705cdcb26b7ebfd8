import { test } from 'node:test';
import { startServerProcess } from '../../../scripts/support/serverProcess.js';
import { startScoring } from '../support/scoringField.js';
import { scratchFolder } from '../support/scratchFolder.js';

test('no acknowledged hole is lost over twenty kill -9 under load', async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  let server = await startServerProcess(settings);
  const field = await startScoring(server.url);
  t.after(() => field.stop().then(() => server.stop()));

  for (let kill = 0; kill < 20; kill++) {
    await field.untilSaved(100);
    await server.stop('SIGKILL');
    server = await startServerProcess(settings);
    field.moveTo(server.url);
  }
  t.diagnostic(`${await field.assertNoneLost(settings)} acknowledged writes`);
});
