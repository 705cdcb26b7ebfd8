import { tooFast } from '../http/refusals.js';

/** Answers `inTurn(job)`, which runs jobs in the order given. One past `mostWaiting` is refused with the words `whenBusy`. */
export function oneAtATime({ mostWaiting, whenBusy }) {
  let lastInLine = Promise.resolve();
  let waiting = 0;

  return async function inTurn(job) {
    if (waiting >= mostWaiting) throw tooFast(whenBusy);
    waiting += 1;
    const turn = lastInLine.then(job).finally(() => (waiting -= 1));
    lastInLine = Promise.allSettled([turn]).then(() => {});
    return turn;
  };
}
