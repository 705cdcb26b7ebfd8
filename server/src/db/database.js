import pg from 'pg';
import { openEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { queriesOn } from './queries.js';

/** Opens PostgreSQL, or the embedded engine when no `DATABASE_URL` is set, and brings its tables up to date. */
export async function openDatabase(config) {
  const { pool, close } = config.DATABASE_URL ? openServer(config.DATABASE_URL) : await openEmbedded(config.DATA_DIR);

  // Never pool.query(): one SQL error through it breaks the embedded adapter for good.
  async function withClient(work) {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  /** Use only `tx` inside `work`: the embedded pool has one connection, and this holds it. */
  const transaction = (work) =>
    withClient(async (client) => {
      await client.query('begin');
      try {
        const result = await work(queriesOn((query) => client.query(query)));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback');
        throw error;
      }
    });

  await withClient(migrate);
  return { ...queriesOn((query) => withClient((client) => client.query(query))), transaction, close };
}

function openServer(connectionString) {
  const pool = new pg.Pool({ connectionString });
  return { pool, close: () => pool.end() };
}
