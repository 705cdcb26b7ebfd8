import { installWhatIsMissing } from './support/install.js';

installWhatIsMissing();

process.argv.splice(2, 0, 'import', 'open-data');
await import('../bin/golf-community.js');
