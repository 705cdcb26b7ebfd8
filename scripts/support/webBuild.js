import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const NOT_SOURCE = /^(\.|node_modules$|dist$|tests$|android$|ios$)/;

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function lastChangeUnder(folder) {
  const times = readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .map((entry) => (entry.isDirectory() ? lastChangeUnder : changedAt)(join(folder, entry.name)));
  return Math.max(0, ...times);
}

export function buildWebAppIfStale() {
  const sources = ['app', 'rules', 'scripts'].map((folder) => lastChangeUnder(join(ROOT, folder)));
  if (
    changedAt(join(ROOT, 'app/dist/service-worker.js')) >
    Math.max(...sources, changedAt(join(ROOT, 'package-lock.json')))
  )
    return;
  console.log('Building the web app…');
  run('npm', ['run', 'build:web', '-w', 'app'], { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
}
