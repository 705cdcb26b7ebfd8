import { openDatabase } from '../../src/db/database.js';

export function openTestDatabase() {
  return openDatabase({ DATA_DIR: 'memory' });
}
