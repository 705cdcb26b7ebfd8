import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { invalid, Refusal } from '../http/refusals.js';

export const MAX_IMPORT_BYTES = 256 * 1024 * 1024;

/**
 * A kind of import exports two functions:
 * - `read(bytes, options)` understands one file, or refuses it by throwing.
 * - `plan(db, files, options)` takes `[{ path, content }]`, changes nothing, and answers `{ reports, write }`, with one
 *   report a file: `{ understood: [line], added, updated, unchanged, leftOut: [{ where, reason }] }`.
 * Every file is read and planned before anything is written, so a refusal or a dry run changes nothing.
 */
export async function runImport(db, kindName, paths, options = {}) {
  const kindFile = new URL(`kinds/${encodeURIComponent(kindName)}.js`, import.meta.url);
  if (!existsSync(kindFile)) throw invalid(`There is no import called "${kindName}". See import --help.`);
  const kind = await import(kindFile);

  const files = [];
  for (const path of paths) {
    options.progress?.(`Reading ${path}`);
    files.push({ path, content: await readOne(kind, path, options) });
  }
  const { reports, write } = await kind.plan(db, files, options);
  if (!options.dryRun) await write();

  reports.forEach((report, at) => options.print?.(describe(paths[at], report)));
  if (options.dryRun) options.print?.('Dry run: nothing was written.');
  return reports;
}

async function readOne(kind, path, options) {
  try {
    return await kind.read(await readFile(path), options);
  } catch (error) {
    if (!(error instanceof Refusal || error.syscall)) throw error;
    throw invalid(`${path} was refused, and nothing was changed.\n${error.message}`);
  }
}

const describe = (path, { understood, added, updated, unchanged, leftOut }) =>
  [
    `${path}: ${added} added, ${updated} updated, ${unchanged} unchanged, ${leftOut.length} left out`,
    ...understood,
    ...leftOut.map(({ where, reason }) => `${where}: ${reason}`),
  ].join('\n  ');
