import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { writeWhole } from './writeWhole.js';

const nullIfAbsent = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

export function diskStore(root) {
  async function* keysUnder(folder) {
    for await (const entry of (await opendir(folder).catch(nullIfAbsent)) ?? []) {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) yield* keysUnder(path);
      else if (!entry.name.startsWith('.')) yield relative(root, path).replaceAll(sep, '/');
    }
  }

  return {
    async put(key, content) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeWhole(path, content instanceof Blob ? content.stream() : content);
    },
    get: (key, range) => open(join(root, key)).then((file) => file.createReadStream(range), nullIfAbsent),
    size: (key) => stat(join(root, key)).then(({ size }) => size, nullIfAbsent),
    delete: (key) => rm(join(root, key), { force: true }),
    list: () => keysUnder(root),
  };
}
