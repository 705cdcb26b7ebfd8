import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal, tooFast, tooLarge } from '../../../http/refusals.js';
import { mapPaced } from '../pacing.js';

const MOST_WAITING = 16;
const MEMORY_MB = 256;
const READING_MS = 30_000;
const IDLE_MS = 120_000;

let thread = null;
let idleTimer;
let lastInLine = Promise.resolve();
let waiting = 0;

function stopThread() {
  thread?.terminate();
  thread = null;
}

async function askThread(request) {
  clearTimeout(idleTimer);
  thread ??= new Worker(new URL('readerThread.js', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB },
  });
  try {
    thread.ref();
    thread.postMessage(request);
    const [answer] = await once(thread, 'message', { signal: AbortSignal.timeout(READING_MS) });
    thread.unref();
    idleTimer = setTimeout(stopThread, IDLE_MS).unref();
    return answer;
  } catch (error) {
    stopThread();
    const isTooMuch = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
    throw isTooMuch ? tooLarge('That file is too much to read at once. Split it and import each part.') : error;
  }
}

/** `readRoundFile` on a thread of its own, one file at a time, as a workbook can take seconds that cannot be split. */
export async function readAside(bytes, options) {
  if (waiting >= MOST_WAITING) throw tooFast('Many files are being read just now. Try again in a minute.');
  waiting += 1;
  const turn = lastInLine.then(() => askThread({ bytes, options })).finally(() => (waiting -= 1));
  lastInLine = Promise.allSettled([turn]).then(() => {});
  const { file, rows, refusal } = await turn;
  if (refusal) throw new Refusal(...refusal);
  return { ...file, rows: await mapPaced(rows, (row) => JSON.parse(row)) };
}
