import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import jestConfig from '../../jest.config.js';
import { compiledFolder } from './compiler.js';

const JEST = createRequire(import.meta.url).resolve('jest/bin/jest');

/**
 * With an empty cache, loads the whole app once in a Jest of its own. Otherwise every worker would compile the same
 * files, and a screen would be compiled while a test waited for it.
 */
export async function compileAhead({ cacheDirectory, rootDir }) {
  const done = join(compiledFolder({ cacheDirectory, rootDir }), 'whole-app');
  if (existsSync(done)) return;

  const config = { ...jestConfig.projects[0], cacheDirectory, rootDir, testMatch: ['**/support/loadWholeApp.js'] };
  await promisify(execFile)(process.execPath, [JEST, '--config', JSON.stringify(config)]).then(
    () => writeFileSync(done, ''),
    // A file that does not load should fail its own tests, and not the whole run.
    ({ stderr }) => console.warn(stderr),
  );
}
