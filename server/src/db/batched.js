import DataLoader from 'dataloader';

/**
 * Gathers into one query the calls that arrive while the last one runs, so that the busier the server is, the more
 * requests share each trip and each fsync. Nothing is remembered, so an answer is never older than its request.
 * `runAll` answers one result for each call, in order.
 */
export function batched(runAll) {
  let running = null;
  const loader = new DataLoader((calls) => (running = runAll(calls)), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: (dispatch) => Promise.allSettled([running]).then(() => setImmediate(dispatch)),
  });
  return (call) => loader.load(call);
}

/** A batch's list as a parameter. PostgreSQL plans a statement afresh on every run if it can see how short its list is. */
export const listOfAnyLength = (parameter, type) => `(select ${parameter}::${type}[])::${type}[]`;
