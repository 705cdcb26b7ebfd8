import DataLoader from 'dataloader';

/**
 * Gathers the calls of one event-loop turn into one query. Nothing is remembered between turns, so an answer is never
 * older than its request. `runAll` answers one result for each call, in order.
 */
export function batched(runAll) {
  const loader = new DataLoader(runAll, { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate });
  return (call) => loader.load(call);
}
