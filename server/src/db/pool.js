import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { queriesOn } from './queries.js';

const CONNECTION_WAIT_MS = 30_000;
const ATTEMPTS = 5;
const LOST_A_RACE = ['40001', '40P01'];
// Connection, resources (a full disk), shutdown or timeout, input and output, and a read-only standby.
const OUTAGE = /^(08...|53...|57...|58...|25006)$/;
// How `pg` reports its `query_timeout`, which has no code.
const NO_ANSWER = 'Query read timeout';

/** The database cannot be reached or cannot write just now. The same request may well work later. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is not available: ${cause.message || cause.code}`, { cause });
  }
}

const broken = new WeakSet();

export function createPool(options) {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_WAIT_MS, ...options });
  // An unheard error event would end the process. The pool drops the connection, and its query fails by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  return pool;
}

export function databaseOn(pool, options) {
  async function withClient(work) {
    const client = await pool.connect().catch((error) => Promise.reject(new DatabaseUnavailable(error)));
    const send = (query) =>
      client.query(query).catch((error) => {
        if (OUTAGE.test(error.code) || error.message === NO_ANSWER) broken.add(client);
        throw broken.has(client) ? new DatabaseUnavailable(error) : error;
      });
    try {
      return await work(send);
    } finally {
      client.release(broken.has(client));
    }
  }

  async function retrying(work) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await withClient(work);
      } catch (error) {
        if (!LOST_A_RACE.includes(error.code)) throw error;
        if (attempt === ATTEMPTS) throw new DatabaseUnavailable(error);
        await delay(Math.random() * 10 * attempt);
      }
    }
  }

  /** Use only `tx` inside `work`, since the embedded pool has one connection. After a deadlock, `work` runs again. */
  const transaction = (work) =>
    retrying(async (send) => {
      await send('begin');
      try {
        const result = await work(queriesOn(send, options));
        const { command } = await send('commit');
        if (command !== 'COMMIT') throw new Error('A statement failed, so the transaction was rolled back.');
        return result;
      } catch (error) {
        // After an outage, or if this fails too, the connection is dropped, which also rolls back.
        if (!(error instanceof DatabaseUnavailable)) await send('rollback').catch(() => {});
        throw error;
      }
    });

  return { ...queriesOn((query) => retrying((send) => send(query)), options), transaction, close: () => pool.end() };
}

/** Answers `db` once `prepare` has run on it, and closes it if that fails. */
export async function prepared(db, prepare) {
  try {
    await prepare(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
