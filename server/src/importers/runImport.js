import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { invalid, Refusal } from '../http/refusals.js';

export const MAX_IMPORT_BYTES = 256 * 1024 * 1024;

/**
 * A kind of import exports two functions:
 * - `read(bytes, options)` understands one file, or refuses it by throwing. `readPath(path)` takes its place for
 *   files too large to hold.
 * - `plan(db, files, options)` takes `[{ path, content }]`, changes nothing, and answers `{ reports, write }`, with one
 *   report a file: `{ understood: [line], added, updated, unchanged, leftOut: [{ where, reason }] }`.
 * A kind that is given no files also exports `getFiles(options)`, which answers `[{ path, bytes, credit }]`.
 * Every file is read and planned before anything is written, so a refusal or a dry run changes nothing.
 */
export async function runImport(db, kindName, paths, options = {}) {
  const kindFile = new URL(`kinds/${encodeURIComponent(kindName)}.js`, import.meta.url);
  if (!existsSync(kindFile)) throw invalid(`There is no import called "${kindName}". See import --help.`);
  const kind = await import(kindFile);

  if (kind.getFiles && paths.length) throw invalid(`"${kindName}" takes no files. Give their folder with --from.`);
  if (!kind.getFiles && !paths.length) throw invalid('Name the file to import.');

  const files = [];
  for (const file of kind.getFiles ? await kind.getFiles(options) : paths.map((path) => ({ path }))) {
    options.progress?.(`Reading ${file.path}`);
    files.push({ ...file, content: await readOne(kind, file, options) });
  }
  const { reports, write } = await kind.plan(db, files, options);
  if (!options.dryRun) await write();

  reports.forEach((report, at) => options.print?.(describe(files[at], report)));
  if (options.dryRun) options.print?.('Dry run: nothing was written.');
  return reports;
}

async function readOne(kind, { path, bytes }, options) {
  try {
    if (kind.readPath) return await kind.readPath(path);
    return await kind.read(bytes ?? (await readFile(path)), options);
  } catch (error) {
    if (!(error instanceof Refusal || error.syscall)) throw error;
    throw invalid(`${path} was refused, and nothing was changed.\n${error.message}`);
  }
}

/** Nobody can mend the rows of a downloaded file, so each kind of fault takes one line. */
function byReason(leftOut) {
  const groups = groupedBy(leftOut, ({ reason }) => reason.split(':')[0]);
  return [...groups.values()].map(([{ where, reason }, ...others]) => ({
    where,
    reason: others.length ? `${reason} ${others.length} more like it.` : reason,
  }));
}

const describe = ({ path, bytes }, { understood, added, updated, unchanged, leftOut }) =>
  [
    `${path}: ${added} added, ${updated} updated, ${unchanged} unchanged, ${leftOut.length} left out`,
    ...understood,
    ...(bytes ? byReason(leftOut) : leftOut).map(({ where, reason }) => `${where}: ${reason}`),
  ].join('\n  ');
