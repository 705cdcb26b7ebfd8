import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { installWhatIsMissing } from './support/install.js';
import { ROOT } from './support/run.js';
import { startServerProcess } from './support/serverProcess.js';

installWhatIsMissing();

const onLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = process.env.HOST ?? onLocalNetwork?.address;
if (!host) throw new Error('Join the network that the phone is on, or set HOST to this computer’s address.');

const api = await startServerProcess(
  {
    PORT: '4000',
    DATA_DIR: './data',
    RATE_LIMITS: 'on',
    ...process.env,
    HOST: host,
  },
  { onLog: console.log },
);
console.log(`The API is at ${api.url}`);

const app = join(ROOT, 'app');
const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
  cwd: app,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: api.url },
}).on('exit', () => api.stop());
