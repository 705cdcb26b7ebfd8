import { resolve, sep } from 'node:path';
import { installWhatIsMissing } from './support/install.js';
import { ROOT } from './support/run.js';
import { buildWebAppIfStale } from './support/webBuild.js';

// npm runs this after every install in a checkout too, and those should stay quick.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isInstallingFromGit = !(resolve(process.env.INIT_CWD) + sep).startsWith(ROOT);

if (isPacking || isInstallingFromGit) {
  installWhatIsMissing();
  buildWebAppIfStale();
}
