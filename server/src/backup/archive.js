// A backup is gzipped JSON, one record a line: a header, batches of rows, then pieces of media files.
import { createReadStream, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { writeWhole } from '../storage/writeWhole.js';

export const FORMAT = 'golf-community-backup-1';

const isFolder = (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory();

/** Hands `produce` a function that writes one record. The file appears only if everything was written. */
export async function writeArchive(path, produce) {
  if (isFolder(path)) throw new Error(`${path} is a folder. Name a file, such as club.backup.`);
  if (!isFolder(dirname(path))) throw new Error(`There is no folder ${dirname(path)} to put the backup in.`);
  const gzip = createGzip({ level: constants.Z_BEST_SPEED }).on('error', () => {});
  const saving = writeWhole(path, gzip);
  saving.catch(() => {});
  const write = promisify(gzip.write).bind(gzip);
  try {
    const result = await produce((record) => Promise.race([saving, write(`${JSON.stringify(record)}\n`)]));
    gzip.end();
    return result;
  } catch (error) {
    gzip.destroy(error);
    throw error;
  } finally {
    await saving;
  }
}

/** Yields the records. Gzip's checksum makes it throw on a file that was cut short or changed. */
export async function* readArchive(path) {
  const input = pipeline(createReadStream(path), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) yield JSON.parse(line);
  } catch (cause) {
    throw new Error(`${path} cannot be read as a whole backup (${cause.message}).`, { cause });
  } finally {
    input.destroy();
  }
}

/** The checksum comes last, so only reading to the end shows that the earlier records are sound. */
export async function checkArchive(path) {
  const records = readArchive(path);
  while (!(await records.next()).done);
}
