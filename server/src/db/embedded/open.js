import { Socket } from 'node:net';
import { resolve } from 'node:path';
import { migrate } from '../migrate.js';
import { createPool, databaseOn, prepared } from '../pool.js';
import { serveConsole } from './console.js';
import { consoleAddress } from './consoleAddress.js';
import { createEngine } from './engine.js';
import { EngineSocket } from './engineSocket.js';
import { claimDirectory } from './lock.js';
import { keepTidy } from './maintenance.js';
import { migratedTemplate } from './template.js';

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
  if (!listener) return visit(address.path, prepare);

  running = runEngine(createEngine({ folder: resolve(dataDir, 'database') }), prepare);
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

async function runEngine(engine, prepare) {
  await engine.session();
  const pool = createPool({
    stream: () => new EngineSocket(engine),
    ssl: false,
    user: 'postgres',
    max: 1,
    idleTimeoutMillis: 0,
  });
  const db = await prepared({ ...databaseOn(pool), close: () => pool.end().then(engine.close) }, prepare);
  const stopTidying = keepTidy(db);

  async function borrowSession() {
    const client = await pool.connect();
    // The pool's next connection starts by wiping the session, and prepares its statements afresh.
    return { session: client.connection.stream.session, giveBack: () => client.release(true) };
  }
  return { borrowSession, db: { ...db, close: () => stopTidying().then(db.close) } };
}

async function visit(path, prepare) {
  class ConsoleSocket extends Socket {
    connect = () => super.connect(path);
  }
  const pool = createPool({ stream: () => new ConsoleSocket(), ssl: false, user: 'postgres', max: 1 });
  // A visitor's session lasts one transaction, so a statement prepared by name would be gone by the next.
  return prepared(databaseOn(pool, { namedStatements: false }), prepare);
}
