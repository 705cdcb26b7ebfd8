import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { addSamplesOnFirstStart } from './samples/index.js';
import { keepSampleTeeTimesAhead } from './samples/kinds/2-teeTimes.js';

export async function serve(config) {
  const db = await openDatabase(config, { serving: true });
  await addSamplesOnFirstStart(db, config);
  const app = await buildApp({ config, db });
  app.addHook('onClose', db.close);
  await keepSampleTeeTimesAhead(app);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  const address = await app.listen({ port: config.PORT, host: config.HOST });
  console.log(`Golf Community is at ${address}`);
}
