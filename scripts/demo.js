import { installWhatIsMissing } from './support/install.js';
import { buildWebAppIfStale } from './support/webBuild.js';

installWhatIsMissing();
buildWebAppIfStale();

console.log('Playing the sample rounds…');
await import('./demo/serve.js');
