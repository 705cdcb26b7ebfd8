import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { ROOT } from '../../scripts/support/run.js';
import { environmentWith } from '../../scripts/support/serverProcess.js';

test('`npm run phone` serves the API and the app on the network that Expo would choose, not the first listed', () => {
  const standIn = new URL('twoNetworks.js', import.meta.url).href;
  const printed = execFileSync(process.execPath, ['--import', standIn, 'scripts/phone.js'], {
    cwd: ROOT,
    env: environmentWith({ HOST: undefined, REACT_NATIVE_PACKAGER_HOSTNAME: undefined }),
    encoding: 'utf8',
  });
  assert.match(printed, /^The API is at http:\/\/127\.0\.0\.1:\d+$/m);
  assert.match(printed, /^EXPO_PUBLIC_DEV_API_URL=http:\/\/127\.0\.0\.1:\d+$/m);
  assert.match(printed, /^REACT_NATIVE_PACKAGER_HOSTNAME=127\.0\.0\.1$/m);
});
