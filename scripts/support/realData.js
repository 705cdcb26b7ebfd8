import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** Real course data is under its own licence, so it lives beside the project and is read in place. */
export const realData = (...path) => join(ROOT, '../shared/data', ...path);

/** Every directory file, with each source's oldest release first. */
export const directoryFiles = () =>
  readdirSync(realData('directory'))
    .sort()
    .map((file) => realData('directory', file));
