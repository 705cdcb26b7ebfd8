// Golfers share the event loop, and on the embedded database one connection, with every long job. So a long job runs in
// short steps, and never inside a transaction: each step opens its own.
import { setImmediate as nextTurn, setTimeout as rest } from 'node:timers/promises';

const SHORTEST_STEP_MS = 3;
const REST_TO_WORK = 1.25;
const LONGEST_REST_MS = 250;
const IN_USE_MS = 1000;
const SLOWEST_ANSWER_MS = 10 * 60_000;

let lastRequestAt = -Infinity;
let restsUntil = 0;

export function noteRequests(app) {
  app.addHook('onRequest', (_request, _reply, done) => {
    lastRequestAt = performance.now();
    done();
  });
}

/** Work that gives way, or waits its turn, can take longer than a connection may otherwise stay silent. */
export function allowSlowAnswer({ socket }) {
  socket.setTimeout?.(SLOWEST_ANSWER_MS);
}

/** While the server is in use, rests for longer than a step worked. Rests add up, so many jobs take no more than one. */
export async function giveWay(workedMs) {
  await nextTurn();
  const now = performance.now();
  if (now - lastRequestAt > IN_USE_MS) return;
  restsUntil = Math.max(restsUntil, now) + Math.min(REST_TO_WORK * workedMs, LONGEST_REST_MS);
  await rest(restsUntil - now);
}

/** Maps items in turn, giving way between them. */
export async function mapPaced(items, work) {
  const results = [];
  let since = performance.now();
  for (const item of items) {
    const worked = performance.now() - since;
    if (worked >= SHORTEST_STEP_MS) {
      await giveWay(worked);
      since = performance.now();
    }
    results.push(await work(item, results.length));
  }
  return results;
}

/** Repeats a step until it answers that it found nothing to do. */
export async function repeatPaced(step) {
  for (let since = performance.now(); await step(); since = performance.now()) await giveWay(performance.now() - since);
}

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
