import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { hasOnlySamples } from './features/courses/search.js';
import { settleInterruptedImports } from './features/roundFiles/importRounds.js';
import { finishInterruptedDraws } from './features/tournaments/drawing.js';
import { dropAbandonedCopies } from './features/tournaments/regulars.js';
import { addSamplesOnFirstStart } from './samples/index.js';
import { keepSampleTeeTimesAhead } from './samples/kinds/2-teeTimes.js';

const FINISH_REQUESTS_MS = 3000;

/** The API on its database, ready to listen, and closed by Ctrl-C. */
export async function openServer(config) {
  const db = await openDatabase(config, { serving: true });
  await addSamplesOnFirstStart(db, config);
  await settleInterruptedImports(db);
  await dropAbandonedCopies(db);
  const app = await buildApp({ config, db });
  app.addHook('onClose', db.close);
  await finishInterruptedDraws(app);
  await keepSampleTeeTimesAhead(app);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app));
  return app;
}

/** A browser's spare connection or a slow download would otherwise hold the server open for minutes. */
function stop(app) {
  setTimeout(() => app.server.closeAllConnections(), FINISH_REQUESTS_MS).unref();
  return app.close();
}

function whyNotListening(error, { HOST, PORT }) {
  if (error.code === 'EADDRINUSE')
    return `Port ${PORT} is in use. Stop the program that has it, or choose another PORT.`;
  if (error.code === 'EACCES') return `This user may not listen on port ${PORT}. Choose a PORT from 1024 up.`;
  if (error.code === 'EADDRNOTAVAIL' || error.syscall === 'getaddrinfo') {
    return `HOST must be a name or address of this machine, and ${HOST} is not. 0.0.0.0 means all of them.`;
  }
  return error.message;
}

/** Answers the address that it listens on. */
export const listen = (app) =>
  app.listen({ port: app.config.PORT, host: app.config.HOST }).catch(async (cause) => {
    await app.close();
    throw new Error(whyNotListening(cause, app.config), { cause });
  });

export async function serve(config) {
  const app = await openServer(config);
  const needsCourses = await hasOnlySamples(app.db);
  console.log(`Golf Community is at ${await listen(app)}`);
  if (needsCourses) {
    console.log('It has no real courses yet. To add 20,000, run "npm run courses" (golf-community import open-data).');
  }
}
