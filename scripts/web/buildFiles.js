import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { ROOT } from '../support/run.js';

export const BUILD = join(ROOT, 'app/dist');
const CACHE = join(ROOT, 'node_modules/.cache/web-build');
const usedNow = new Set();

export const fromApp = createRequire(join(ROOT, 'app/package.json'));

const hashOf = (...parts) =>
  parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 32);

function write(path, content) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.part`, content);
  renameSync(`${path}.part`, path);
}

export const readBuilt = (name) => readFileSync(join(BUILD, name));
export const writeBuilt = (name, content) => write(join(BUILD, name), content);

/** Writes a file that browsers may keep for ever, as its name holds its hash. Answers its address. */
export function writeAsset(name, content) {
  const path = `assets/${name.replace('.', `.${hashOf(content)}.`)}`;
  writeBuilt(path, content);
  return `/app/${path}`;
}

/** The bytes that `make` gives, which is called only if the last build had other `inputs` or another `make`. */
export async function cached(inputs, make) {
  const name = hashOf(String(make), ...inputs);
  usedNow.add(name);
  if (!existsSync(join(CACHE, name))) write(join(CACHE, name), await make());
  return readFileSync(join(CACHE, name));
}

export function pruneCache() {
  for (const name of readdirSync(CACHE)) if (!usedNow.has(name)) rmSync(join(CACHE, name));
}
