import { open } from 'node:fs/promises';

/** Waits until a file, or a folder's list of names, is on the disk itself. */
export async function syncPath(path) {
  const handle = await open(path);
  try {
    await handle.sync();
  } catch (error) {
    // Windows cannot flush a folder, or a file opened only to read.
    if (process.platform !== 'win32') throw error;
  } finally {
    await handle.close();
  }
}
