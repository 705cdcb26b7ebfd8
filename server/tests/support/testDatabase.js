import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '../../src/db/database.js';

/** An empty, migrated database: in memory, or a new one on the PostgreSQL server at `TEST_DATABASE_URL`. */
export async function openTestDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openDatabase({ DATA_DIR: 'memory' });

  const { url, drop } = await createDatabase(serverUrl);
  const db = await openDatabase({ DATABASE_URL: url });
  return { ...db, close: () => db.close().then(drop) };
}

/** Makes a database with no tables on a PostgreSQL server. */
export async function createDatabase(serverUrl, options = '') {
  const name = `golf_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name} ${options}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runOn(serverUrl, `drop database ${name} with (force)`) };
}

async function runOn(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}
