import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { tooLarge } from '../http/refusals.js';
import { oneAtATime } from './oneAtATime.js';

const MEMORY_MB = 256;
const JOB_MS = 30_000;
const IDLE_MS = 120_000;

/**
 * Answers `ask(prepare)`, which sends what `prepare()` gives to the thread that runs `file`, and resolves to its answer.
 * Jobs take turns, and one is prepared only on its turn. A job past `mostWaiting` is refused with the words `whenBusy`,
 * and one that runs out of time or memory with `whenTooMuch`.
 */
export function threadQueue(file, { mostWaiting, whenBusy, whenTooMuch }) {
  let thread = null;
  let idleTimer;
  const inTurn = oneAtATime({ mostWaiting, whenBusy });

  function stopThread() {
    thread?.terminate();
    thread = null;
  }

  async function askThread(request) {
    clearTimeout(idleTimer);
    thread ??= new Worker(file, { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB } });
    try {
      thread.ref();
      thread.postMessage(request);
      const [answer] = await once(thread, 'message', { signal: AbortSignal.timeout(JOB_MS) });
      thread.unref();
      idleTimer = setTimeout(stopThread, IDLE_MS).unref();
      return answer;
    } catch (error) {
      stopThread();
      throw ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code) ? tooLarge(whenTooMuch) : error;
    }
  }

  return (prepare) => inTurn(async () => askThread(await prepare()));
}
