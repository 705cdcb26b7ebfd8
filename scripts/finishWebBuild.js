import { join } from 'node:path';
import { readyToServe } from './support/readyToServe.js';
import { ROOT } from './support/run.js';

readyToServe(join(ROOT, 'app/dist'));
