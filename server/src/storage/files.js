import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { diskStore } from './disk.js';
import { s3Store } from './s3.js';

const KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/**
 * Where photos and videos are kept, each under a key such as `ab/photo.jpg`.
 * - `put(key, bufferOrBlob)` resolves once the file is durable.
 * - `get(key, { start, end }?)` answers a stream, with `end` included, and `size(key)` its bytes. Both are null if absent.
 * - `delete(key)` is content with an absent file, and `list()` yields every key.
 */
export function openFiles(config) {
  const store = config.S3_URL ? s3Store(config) : diskStore(mediaFolder(config.DATA_DIR));
  const checked =
    (method) =>
    async (key, ...rest) => {
      if (!KEY.test(key)) throw new Error(`"${key}" cannot name a stored file.`);
      return method(key, ...rest);
    };

  return {
    put: checked(store.put),
    get: checked(store.get),
    size: checked(store.size),
    delete: checked(store.delete),
    async *list() {
      for await (const key of store.list()) if (KEY.test(key)) yield key;
    },
  };
}

function mediaFolder(dataDir) {
  if (dataDir !== 'memory') return join(dataDir, 'media');
  const folder = join(tmpdir(), `golf-media-${randomUUID()}`);
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
