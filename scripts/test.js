import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import '../server/tests/support/quickEngine.js';
import { scratchFolder } from '../server/tests/support/scratchFolder.js';
import { installWhatIsMissing } from './support/install.js';
import { exportPhoneBundles } from './support/phoneBundles.js';
import { startPostgres } from './support/postgres.js';
import { ROOT, run } from './support/run.js';
import { buildWebAppIfStale } from './support/webBuild.js';

// They share one server, and each takes about a gigabyte.
const MAX_JEST_WORKERS = 6;
// The same on every machine, so that a file has the same company wherever it runs. Fewer would each take more memory.
const SHARED_PROCESSES = 6;
// These start servers, kill engines and mock Node's own modules.
const RUNS_ALONE = /tests.(engine|upgrade)\b/;
const TOGETHER = new URL('../server/tests/support/together.js', import.meta.url);

const [suiteName = 'everyday', ...rest] = process.argv.slice(2);
const flags = rest.filter((argument) => argument.startsWith('--'));
const given = rest.filter((argument) => !flags.includes(argument));

const filesIn = (folder, ending) =>
  (existsSync(join(ROOT, folder)) ? readdirSync(join(ROOT, folder), { recursive: true }) : [])
    .filter((file) => file.endsWith(ending))
    .map((file) => join(folder, file));

/** Deals test files into a few that each run many, since starting a process costs more than many files' tests. */
function inSharedProcesses(files) {
  const sharing = files.filter((file) => !RUNS_ALONE.test(file)).sort();
  const folder = scratchFolder();
  const entries = Array.from({ length: SHARED_PROCESSES }, (_, turn) => {
    const entry = join(folder, `together-${turn}.mjs`);
    const share = sharing.filter((_, at) => at % SHARED_PROCESSES === turn);
    writeFileSync(entry, `await (await import(${JSON.stringify(TOGETHER)})).runTogether(${JSON.stringify(share)});`);
    return entry;
  });
  return [...entries, ...files.filter((file) => RUNS_ALONE.test(file))];
}

/** Runs the files named on the command line, or else all with this ending. Flags go to Node's test runner. */
function runTests(folders, ending, { env, atOnce = availableParallelism() } = {}) {
  const files =
    given.length > 0 ? given.map((file) => resolve(file)) : folders.flatMap((folder) => filesIn(folder, ending));
  if (files.length === 0) throw new Error(`There is no *${ending} under ${folders.join(' or ')}.`);
  const entries = ending === '.test.js' && rest.length === 0 ? inSharedProcesses(files) : files;
  run(process.execPath, ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...flags, ...entries], env);
}

const runJourneys = (env) => runTests(['e2e'], '.journey.js', { env, atOnce: Math.ceil(availableParallelism() / 2) });

const runJest = (APP_TESTS) =>
  run('npm', ['test', '-w', 'app', '--', `--maxWorkers=${Math.min(availableParallelism(), MAX_JEST_WORKERS)}`], {
    APP_TESTS,
    // Rendering and compiling make much short-lived garbage.
    NODE_OPTIONS: `${process.env.NODE_OPTIONS} --max-semi-space-size=64`,
  });

/** Runs two suites at once, so that one has the cores while the other waits. The second's report is held until last. */
async function runSideBySide(first, second) {
  const start = (suite, stdio) => spawn(process.execPath, [import.meta.filename, suite, ...rest], { stdio });
  const [shown, held] = [start(first, 'inherit'), start(second, 'pipe')];
  const reports = Promise.all([held.stdout, held.stderr].map((output) => text(output)));
  const exits = await Promise.all([shown, held].map((suite) => once(suite, 'close')));
  console.log(...(await reports));

  const failed = [first, second].filter((_, at) => exits[at][0] !== 0);
  if (failed.length === 0) return;
  console.error(`Failed: ${failed.join(' and ')}.`);
  process.exitCode = 1;
}

const suites = {
  everyday: () => runSideBySide('rules+server', 'app'),
  'rules+server': () =>
    runTests(['rules/tests', 'server/tests'], '.test.js', { atOnce: Math.max(1, availableParallelism() - 1) }),
  app: () => runJest('everyday'),
  android: () => runJest('restOfAndroid'),
  rules: () => runTests(['rules/tests'], '.test.js'),
  server: () => runTests(['server/tests'], '.test.js'),
  async postgres() {
    const postgres = await startPostgres({ durable: false });
    runTests(['server/tests'], '.test.js', { env: { TEST_DATABASE_URL: postgres.url } });
    postgres.close();
  },
  real() {
    if (given.length === 0 || given.some((file) => file.includes('e2e'))) buildWebAppIfStale();
    runTests(['rules/tests/real', 'server/tests/real', 'e2e/real'], '.real.js');
  },
  browser() {
    buildWebAppIfStale();
    runJourneys();
  },
  async several() {
    buildWebAppIfStale();
    const { startSeaweed } = await import('../server/tests/support/seaweed.js');
    const [postgres, bucket] = await Promise.all([startPostgres({ durable: false }), startSeaweed()]);
    runJourneys({ TEST_SHARED_STORES: JSON.stringify({ DATABASE_URL: postgres.url, ...bucket }) });
    postgres.close();
  },
  faults: () => runTests(['server/tests/faults'], '.fault.js'),
  s3: () => runTests(['server/tests/s3'], '.check.js'),
  native() {
    exportPhoneBundles();
    runTests(['e2e/native'], '.check.js');
    if (rest.length === 0)
      run('npm', ['test', '-w', 'app', '--', '--selectProjects=ios', '--testMatch=**/*.check.jsx']);
  },
  package: () => runTests(['server/tests/package'], '.check.js'),
};

installWhatIsMissing();
await suites[suiteName]();
