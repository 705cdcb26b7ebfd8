import { divideRounded } from '../common/arithmetic.js';
import { SCORE_NAMES, scoreName } from '../round/stats.js';

/** With fewer, an average would tell what one golfer scored. */
const GOLFERS_FOR_FIGURES = 5;

const emptyTally = () => ({
  golfers: new Set(),
  played: 0,
  strokes: 0,
  overPar: 0,
  scores: Object.fromEntries(SCORE_NAMES.map((name) => [name, 0])),
});

const inHundredths = (total, count) => divideRounded(100 * total, count) / 100;

function tallyHoles(lines, holeOf) {
  const tallies = new Map();
  for (const line of lines) {
    line.strokes.forEach((strokes, at) => {
      // A nine played twice numbers its second loop 10 to 18.
      const number = holeOf(line, line.layout === 'twice' ? ((line.numbers[at] - 1) % 9) + 1 : line.numbers[at]);
      if (!number || strokes === null) return;
      if (!tallies.has(number)) tallies.set(number, emptyTally());
      const tally = tallies.get(number);
      const toPar = strokes - line.pars[at];
      tally.golfers.add(line.userId);
      tally.played += 1;
      tally.strokes += strokes;
      tally.overPar += toPar;
      tally.scores[scoreName(toPar)] += 1;
    });
  }
  return tallies;
}

/**
 * How each hole plays, hardest first, from finished lines' results with their `userId` and `layout`. Each score is set
 * against its own tee's par. `holeOf(line, number)` says which hole that is here, if any.
 */
export function holeFigures(lines, holeOf) {
  const holes = [...tallyHoles(lines, holeOf)]
    .filter(([, { golfers }]) => golfers.size >= GOLFERS_FOR_FIGURES)
    .map(([number, { played, strokes, overPar, scores }]) => ({
      number,
      played,
      average: inHundredths(strokes, played),
      toPar: inHundredths(overPar, played),
      scores,
    }))
    .sort((a, b) => b.toPar - a.toPar || a.number - b.number);
  return holes.map((hole) => ({ ...hole, rank: holes.findIndex(({ toPar }) => toPar === hole.toPar) + 1 }));
}
