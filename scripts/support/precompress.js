import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** Puts a gzipped copy beside each script, style sheet and font, so that no visitor waits for one to be compressed. */
export function precompress(folder) {
  for (const file of readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(join(folder, `${file}.gz`), gzipSync(readFileSync(join(folder, file))));
  }
}
