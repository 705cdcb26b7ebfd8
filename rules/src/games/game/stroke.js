import { sum } from '../../common/arithmetic.js';
import { formatToPar } from '../../common/format.js';
import { fieldResult, TO_PAR_COLUMN } from '../field.js';

/** Net play takes off that share of the handicap, so the figure is multiplied by the number of holes to keep it whole. */
function countback({ holes, playingHandicap }, count, { net }) {
  const toPar = sum(holes.slice(-count).map((hole) => hole.strokes - hole.par));
  return holes.length * toPar - (net ? count * playingHandicap : 0);
}

export default {
  name: 'Stroke play',
  rule: 'Fewest strokes wins.',
  allowance: ({ play }) => (play ? 85 : 95),
  worksWithoutStrokeIndexes: true,
  grossAndNet: true,
  field: {
    ranking: 'Ranked on gross, with a net board beside it',
    toPar: (totals, { net }) => (net ? totals.netToPar : totals.toPar),
    withHolesMissed: () => null,
    countback,
  },
  columns: [TO_PAR_COLUMN],
  scoreText: (row) => formatToPar(row.toPar),
  result: fieldResult,
};
