// Forked by a test, since only the editor sets up nines. Sends the address, a golfer and the club's first pairing.
import { listClubOfNines } from '../../../e2e/support/nines.js';
import { startServer } from '../../../e2e/support/server.js';

const server = await startServer();
process.once('disconnect', server.close);

const [courseId, golfer] = [await listClubOfNines(server), await server.makeGolfer()];
process.send({ origin: server.origin, golfer, courseId });
