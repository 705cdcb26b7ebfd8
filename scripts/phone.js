import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { installWhatIsMissing } from './support/install.js';
import { ROOT } from './support/run.js';
import { startServerProcess } from './support/serverProcess.js';

const require = createRequire(import.meta.url);

installWhatIsMissing();

/** Chosen as Expo chooses its own, since the first network listed may be a VPN's or a container's. */
async function addressForPhones() {
  const given = [process.env.HOST, process.env.REACT_NATIVE_PACKAGER_HOSTNAME];
  const named = given.find((host) => host && !['0.0.0.0', '::'].includes(host));
  if (named) return named;

  const network = await require('lan-network').lanNetwork();
  if (network.internal)
    throw new Error('Join the network that the phone is on, or set HOST to this computer’s address.');
  return network.address;
}

const address = await addressForPhones();
const api = await startServerProcess(
  {
    PORT: '4000',
    DATA_DIR: './data',
    RATE_LIMITS: 'on',
    HOST: address,
    ...process.env,
  },
  { onLog: console.log },
);
const { origin } = Object.assign(new URL(api.url), { hostname: address });
console.log(`The API is at ${origin}`);

const app = join(ROOT, 'app');
const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
  cwd: app,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_DEV_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: address },
}).on('exit', () => api.stop());
