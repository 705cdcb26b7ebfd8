import { rm, statfs } from 'node:fs/promises';
import { Socket } from 'node:net';
import { resolve } from 'node:path';
import { giveWay } from '../../longWork/pacing.js';
import { migrate } from '../migrate.js';
import { createPool, databaseOn, prepared } from '../pool.js';
import { serveConsole } from './console.js';
import { consoleAddress } from './consoleAddress.js';
import { createEngine } from './engine.js';
import { EngineSocket } from './engineSocket.js';
import { copyLiveDatabase } from './liveCopy.js';
import { claimDirectory } from './lock.js';
import { keepTidy } from './maintenance.js';
import { migratedTemplate } from './template.js';

// Nobody is on the line to a command, and its own work, such as a restore, may hold the one connection for minutes.
const NO_HURRY = { connectionTimeoutMillis: 0 };

export async function openInMemory({ prepare }) {
  const template = await migratedTemplate();
  const engine = createEngine({ snapshot: template.snapshot });
  const { db } = await runEngine(engine, async (fresh) => {
    if (!template.snapshot) {
      await fresh.transaction(migrate);
      await template.save(await (await engine.session()).snapshot());
    }
    await prepare(fresh);
  });
  return db;
}

/** The first process on a directory runs the engine. Commands that come later reach it through its socket. */
export async function openOnDisk(dataDir, { serving, prepare, consoleLimits }) {
  const address = consoleAddress(dataDir);
  const visitors = new Set();
  let running;

  const listener = await claimDirectory(address, (socket) => {
    visitors.add(socket.on('error', () => socket.destroy()).on('close', () => visitors.delete(socket)));
    serveConsole(socket, async () => (await running).borrowSession(), consoleLimits);
  });
  if (!listener && serving) {
    throw new Error(`Another process is using ${resolve(dataDir)}. Stop it first, or choose another DATA_DIR.`);
  }
  if (!listener) {
    const live = await visit(address.path, prepare);
    return { ...live, readAside: (work) => readFromCopy(live, dataDir, work) };
  }

  const engine = createEngine({ folder: resolve(dataDir, 'database') });
  // Migrations leave hundreds of files to flush, which is best done before any golfer is waiting.
  const prepareToServe = (db) => prepare(db).then(() => db.script('checkpoint'));
  running = serving ? runEngine(engine, prepareToServe) : runEngine(engine, prepare, NO_HURRY);
  const { db } = await running.catch((error) => {
    listener.close();
    throw error;
  });

  async function close() {
    // A command lets others finish. The socket goes last, since it is the lock.
    for (const socket of visitors)
      await new Promise((closed) => (serving ? socket.destroy() : socket).on('close', closed));
    await db.close().finally(() => listener.close());
  }
  return { ...db, close };
}

const poolOn = (engine, limits) =>
  createPool({
    stream: () => new EngineSocket(engine),
    ssl: false,
    user: 'postgres',
    max: 1,
    idleTimeoutMillis: 0,
    ...limits,
  });

async function runEngine(engine, prepare, limits) {
  await engine.session();
  const pool = poolOn(engine, limits);
  const db = await prepared({ ...databaseOn(pool), close: () => pool.end().then(engine.close) }, prepare);
  const stopTidying = keepTidy(db);

  let resting;
  async function borrowSession() {
    await resting;
    const client = await pool.connect();
    const since = performance.now();
    function giveBack() {
      // The pool's next connection starts by wiping the session, and prepares its statements afresh.
      client.release(true);
      resting = giveWay(performance.now() - since);
    }
    return { session: client.connection.stream.session, giveBack };
  }
  return { borrowSession, db: { ...db, close: () => stopTidying().then(db.close) } };
}

async function hasRoomForCopy(db, dataDir) {
  const { bytes } = await db.one(
    'select pg_database_size(current_database()) + sum(size) as bytes from pg_ls_waldir()',
  );
  const { bavail, bsize } = await statfs(dataDir);
  return bavail * bsize > 2 * bytes;
}

/**
 * Runs a long transaction that only reads on a copy of the database, so that the server keeps its one session. Where no
 * copy can be had, it runs on the `live` database, and golfers wait.
 */
async function readFromCopy(live, dataDir, work) {
  const folder = resolve(dataDir, 'copy', 'database');
  const lock = await claimDirectory(consoleAddress(resolve(dataDir, 'copy')), (socket) => socket.destroy());
  if (!lock) return live.transaction(work);
  const engine = createEngine({ folder });
  const copy = databaseOn(poolOn(engine, NO_HURRY));
  try {
    const isCopied =
      (await hasRoomForCopy(live, dataDir)) && (await copyLiveDatabase(resolve(dataDir, 'database'), folder));
    return await (isCopied ? copy : live).transaction(work);
  } finally {
    await Promise.allSettled([copy.close().then(engine.close)]);
    await rm(folder, { recursive: true, force: true }).finally(() => lock.close());
  }
}

async function visit(path, prepare) {
  class ConsoleSocket extends Socket {
    connect = () => super.connect(path);
  }
  const pool = createPool({ stream: () => new ConsoleSocket(), ssl: false, user: 'postgres', max: 1 });
  // A visitor's session lasts one transaction, so a statement prepared by name would be gone by the next.
  return prepared(databaseOn(pool, { namedStatements: false }), prepare);
}
