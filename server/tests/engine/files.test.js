import { openFiles } from '../../src/storage/files.js';
import { checkFileStore } from '../support/fileStoreChecks.js';

checkFileStore(openFiles({ DATA_DIR: 'memory' }));
