import { installWhatIsMissing } from './support/install.js';
import { buildWebAppIfStale } from './support/webBuild.js';

installWhatIsMissing();
buildWebAppIfStale();

process.argv.splice(2, 0, 'serve');
await import('../bin/golf-community.js');
