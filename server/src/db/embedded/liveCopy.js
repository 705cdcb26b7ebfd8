import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

const LOG = 'pg_wal';
const CONTROL_FILE = 'global/pg_control';
const ATTEMPTS = 3;

const unlessGone = (error) => (error.code === 'ENOENT' ? [] : Promise.reject(error));

async function copyFolder(from, to) {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true }).catch(unlessGone)) {
    const paths = [join(from, entry.name), join(to, entry.name)];
    if (entry.isFile()) await copyFile(...paths).catch(unlessGone);
    else if (entry.isDirectory() && entry.name !== LOG) await copyFolder(...paths);
  }
}

/**
 * Copies a running engine's files, and then its log, which holds every page changed since the last checkpoint. Opening
 * the copy replays that log, as after a crash, and so gives one instant. A checkpoint meanwhile may have dropped part of
 * the log, so the copy is made again. False if checkpoints keep coming.
 */
export async function copyLiveDatabase(from, to) {
  const lastCheckpoint = () => readFile(join(from, CONTROL_FILE));
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    await rm(to, { recursive: true, force: true });
    const before = await lastCheckpoint();
    await copyFolder(from, to);
    await copyFolder(join(from, LOG), join(to, LOG));
    if (before.equals(await lastCheckpoint())) return true;
  }
  return false;
}
