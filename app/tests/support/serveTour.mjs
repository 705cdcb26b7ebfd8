// Forked by a test, since Jest cannot load the server. Sends the demo's address, its golfer and a link to every screen.
import { startServer } from '../../../e2e/support/server.js';
import { DEMO, demoGolfer, tourOf } from '../../../e2e/support/tour.js';

const server = await startServer({}, DEMO);
process.once('disconnect', server.close);

const golfer = await demoGolfer(server).catch(giveUp);
process.send({ origin: server.origin, golfer, stops: await tourOf(golfer).catch(giveUp) });

async function giveUp(error) {
  await server.close();
  throw error;
}
