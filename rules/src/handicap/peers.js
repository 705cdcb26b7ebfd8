import { sum } from '../common/arithmetic.js';
import { MAX_INDEX } from './handicap.js';
import { summary } from './progress.js';

/** With fewer, an average would say too much about each of them. */
export const FEWEST_PEERS = 10;
const STROKES_EITHER_SIDE = 3;

/** The handicaps that count as near an index. */
export function peerRange(index) {
  const middle = Math.round(index);
  return { middle, from: middle - STROKES_EITHER_SIDE, to: Math.min(MAX_INDEX, middle + STROKES_EITHER_SIDE) };
}

/** Progress's figures from a list of lines for each golfer, who all count equally. One that too few record is null. */
export function peerFigures(linesByGolfer) {
  const golfers = linesByGolfer.map((lines) => summary(lines).figures);
  const averageOf = (name) => {
    const values = golfers.flatMap((figures) => figures[name].value ?? []);
    return values.length < FEWEST_PEERS ? null : Number((sum(values) / values.length).toFixed(2));
  };
  return Object.fromEntries(Object.keys(summary([]).figures).map((name) => [name, averageOf(name)]));
}
