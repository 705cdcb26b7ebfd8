import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { signUp } from '../../../scripts/support/httpCaller.js';
import { ROOT } from '../../../scripts/support/run.js';
import { environmentWith, startServerProcess } from '../../../scripts/support/serverProcess.js';
import { scratchFolder } from '../support/scratchFolder.js';

// As in an operator's shell, with nothing left by the npm script that runs this check.
const NO_CHECKOUT = { npm_config_local_prefix: undefined, INIT_CWD: undefined };
const env = { ...process.env, ...NO_CHECKOUT };
const inFolder = (cwd, program, ...args) => execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

async function installAndServe(t, source) {
  const club = scratchFolder();
  writeFileSync(join(club, 'package.json'), '{}');
  inFolder(club, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  assert.equal(existsSync(join(club, 'node_modules/expo')), false);

  const server = await startServerProcess(
    { DATA_DIR: join(club, 'data') },
    { command: [join(club, 'node_modules/.bin/golf-community')] },
  );
  t.after(() => server.stop());
  const golfer = await signUp(server.url, 'Sample Ann');
  assert.equal((await golfer.get('/me')).displayName, 'Sample Ann');

  const command = (folder, ...args) =>
    execFileSync('npx', ['--no', '--', 'golf-community', ...args], {
      cwd: club,
      env: { ...environmentWith({ DATA_DIR: folder }), ...NO_CHECKOUT },
      encoding: 'utf8',
    });
  command('data', 'backup', 'club.backup');
  command('restored', 'restore', 'club.backup');
  assert.equal(command('restored', 'console', '-XAtc', 'select display_name from users'), 'Sample Ann\n');

  const page = await (await fetch(server.url)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  assert.match((await fetch(server.url + script)).headers.get('content-type'), /javascript/);
  const assetsOf = (root) =>
    readdirSync(join(root, 'app/dist/assets'), { recursive: true }).filter((file) => file.endsWith('.woff2'));
  assert.equal(
    assetsOf(join(club, 'node_modules/golf-community')).length,
    assetsOf(ROOT).length,
    'every font is shipped',
  );
}

test("the server's libraries are declared at the root, where an install finds them", () => {
  assert.equal(JSON.parse(readFileSync(join(ROOT, 'server/package.json'))).dependencies, undefined);
});

test('installed from npm pack, it serves the API and the web app', async (t) => {
  const folder = scratchFolder();
  inFolder(ROOT, 'npm', 'pack', '--pack-destination', folder);
  await installAndServe(t, join(folder, readdirSync(folder)[0]));
});

test('installed from a git URL, it does the same', (t) =>
  installAndServe(t, `git+${pathToFileURL(ROOT.slice(0, -1))}`));
