// Forked by a test, since Jest cannot load the server. Starts today's server on an earlier release's data folder.
import { startServer } from '../../../e2e/support/server.js';
import { dataFolderOf } from '../../../server/tests/upgrade/releasedClub.js';

const server = await startServer({ DATA_DIR: await dataFolderOf(process.argv[2]) });
process.once('disconnect', server.close);
process.send({ origin: server.origin });
