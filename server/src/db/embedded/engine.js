import { Worker } from 'node:worker_threads';

/**
 * PostgreSQL compiled to WebAssembly, on a thread of its own so that no query or fsync holds up the event loop. It has
 * one session, and speaks the wire protocol. If it dies, the next `session()` starts it again.
 */
export function createEngine(source) {
  let current = null;
  return {
    session: () => (current ??= startThread(source, () => (current = null))),
    close: async () => (await current)?.close(),
  };
}

async function startThread(workerData, onExit) {
  const worker = new Worker(new URL('engineThread.js', import.meta.url), { workerData, execArgv: [] });
  const waiting = [];
  let failure = null;

  worker.on('message', (answer) => waiting.shift().resolve(answer));
  worker.on('error', (error) => (failure = new Error(`The embedded database stopped: ${error.message}`)));
  worker.on('exit', () => {
    failure ??= new Error('The embedded database stopped.');
    onExit();
    for (const { reject } of waiting.splice(0)) reject(failure);
  });

  const nextAnswer = () =>
    new Promise((resolve, reject) => (failure ? reject(failure) : waiting.push({ resolve, reject })));
  function ask(request) {
    worker.postMessage(request);
    return nextAnswer();
  }

  return {
    greeting: asBuffer(await nextAnswer()),
    // Copied first: a small Buffer is a view on a shared pool, all of which would be sent.
    exchange: (messages) => ask(new Uint8Array(messages)).then(asBuffer),
    snapshot: () => ask('snapshot').then(Buffer.from),
    kill: () => worker.terminate(),
    close: () => ask('close').finally(() => worker.terminate()),
  };
}

const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
