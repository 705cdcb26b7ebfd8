// Puts a gzipped copy beside each script, style sheet and font, so that no visitor waits for one to be compressed.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT } from './support/run.js';

const build = join(ROOT, 'app/dist');
for (const file of readdirSync(build, { recursive: true }).filter((name) => /\.(js|css|ttf)$/.test(name))) {
  writeFileSync(join(build, `${file}.gz`), gzipSync(readFileSync(join(build, file))));
}
