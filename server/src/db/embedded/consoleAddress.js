import { createHash } from 'node:crypto';
import { chmodSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The name that psql looks for in the folder given as its host.
const SOCKET_NAME = '.s.PGSQL.5432';
// macOS allows the fewest, and a longer path is cut short without a word.
const MAX_SOCKET_PATH_BYTES = 103;

/** Where the data directory's socket is: in a folder that only its owner can enter. */
export function consoleAddress(dataDir) {
  const folder = join(dataDir, 'console');
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    chmodSync(folder, 0o700);
  } catch (cause) {
    throw new Error(`DATA_DIR must be a folder of this user's own (${cause.message}).`, { cause });
  }
  const realFolder = realpathSync(folder);

  if (process.platform === 'win32') {
    const name = createHash('sha256').update(realFolder).digest('hex');
    return { folder, path: `\\\\.\\pipe\\golf-community-${name}` };
  }
  const fits = Buffer.byteLength(join(realFolder, SOCKET_NAME)) <= MAX_SOCKET_PATH_BYTES;
  const reachable = fits ? realFolder : shortcutTo(realFolder);
  return { folder: reachable, path: join(reachable, SOCKET_NAME) };
}

function shortcutTo(folder) {
  const parent = mkdtempSync(join(tmpdir(), 'golf-'));
  process.once('exit', () => rmSync(parent, { recursive: true, force: true }));
  symlinkSync(folder, join(parent, 'console'));
  return join(parent, 'console');
}
