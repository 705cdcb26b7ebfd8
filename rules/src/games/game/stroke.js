import { sum } from '../../common/arithmetic.js';
import { formatToPar } from '../../common/format.js';
import { fieldResult, TO_PAR_COLUMN } from '../field.js';
import { NET_POT, PAID_PLACES, POT_BY_PLACE } from '../stakes.js';

/**
 * Net play takes off that share of the handicap, so the figure is multiplied by the number of holes to keep it whole.
 * A side that counts several balls has had its strokes on each hole already.
 */
function countback({ holes, playingHandicap, ballsCounted }, count, { net }) {
  if (ballsCounted) return sum(holes.slice(-count).map((hole) => (net ? hole.netToPar : hole.toPar)));
  const toPar = sum(holes.slice(-count).map((hole) => hole.strokes - hole.par));
  return holes.length * toPar - (net ? count * playingHandicap : 0);
}

export default {
  name: 'Stroke play',
  rule: 'Fewest strokes wins.',
  isUsual: ({ onTheSide }) => !onTheSide,
  allowance: ({ play }) => (play ? 85 : 95),
  worksWithoutStrokeIndexes: true,
  grossAndNet: true,
  options: { netPot: NET_POT, paidPlaces: PAID_PLACES },
  stakes: () => POT_BY_PLACE,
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
