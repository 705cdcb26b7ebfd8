import { setTimeout as rest } from 'node:timers/promises';

const STEP_MS = 3;

/** Maps items in turn, resting for a third of the time, so that golfers on the course wait for one item at most. */
export async function mapPaced(items, work) {
  const results = [];
  let since = performance.now();
  for (const item of items) {
    const worked = performance.now() - since;
    if (worked >= STEP_MS) {
      await rest(worked / 2);
      since = performance.now();
    }
    results.push(await work(item));
  }
  return results;
}

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
