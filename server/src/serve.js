import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { addSamplesOnFirstStart } from './samples/index.js';
import { keepSampleTeeTimesAhead } from './samples/kinds/2-teeTimes.js';

/** The API on its database, ready to listen, and closed by Ctrl-C. */
export async function openServer(config) {
  const db = await openDatabase(config, { serving: true });
  await addSamplesOnFirstStart(db, config);
  const app = await buildApp({ config, db });
  app.addHook('onClose', db.close);
  await keepSampleTeeTimesAhead(app);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  return app;
}

export async function serve(config) {
  const app = await openServer(config);
  const address = await app.listen({ port: config.PORT, host: config.HOST });
  console.log(`Golf Community is at ${address}`);
}
