import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';

export async function serve(config) {
  const db = await openDatabase(config, { serving: true });
  const app = await buildApp({ config, db });
  app.addHook('onClose', db.close);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  const address = await app.listen({ port: config.PORT, host: config.HOST });
  console.log(`Golf Community is at ${address}`);
}
