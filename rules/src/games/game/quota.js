import { sum } from '../../common/arithmetic.js';
import { counted, formatToPar } from '../../common/format.js';
import { POINTS_WORDING, pointsGame } from '../field.js';

const POINTS_FROM_ALBATROSS = [16, 8, 4, 2, 1];

export const quotaOf = (playingHandicap, holeCount, base) => Math.floor((base * holeCount) / 18) - playingHandicap;

/** How far short of its quota a line or a side is, over the holes played. Hundredths keep every eighteenth apart. */
function shortOfQuota(totals, { options }) {
  const lines = totals.lines ?? [totals];
  const holeCount = lines[0].tee.holes.length;
  const quota = sum(lines.map((line) => quotaOf(line.playingHandicap, holeCount, options?.base ?? BASE.usual)));
  return Math.round(100 * ((quota * totals.thru) / holeCount - totals.points)) / 100 + 0;
}

const BASE = {
  kind: 'choice',
  label: 'Points to make',
  usual: 39,
  choices: [39, 36].map((value) => ({ value, label: `${value} less your handicap` })),
};

const scoreText = ({ toPar }) => formatToPar(-toPar, Number.isInteger(toPar) ? 0 : 1);

export default pointsGame({
  name: 'Quota',
  rule: 'Gross points (bogey 1, par 2, birdie 4, eagle 8) against a target set by your handicap.',
  everyBall: true,
  worksWithoutStrokeIndexes: true,
  options: { base: BASE },
  points: {
    isGross: true,
    forBall: ({ strokes, par }) => POINTS_FROM_ALBATROSS[Math.max(0, strokes - par + 3)] ?? 0,
    forPickUp: () => 0,
    level: 0,
    ...POINTS_WORDING,
  },
  field: {
    ranking: 'Ranked on points over quota',
    whileInPlay: 'Each quota counts in proportion to the holes played.',
    toPar: shortOfQuota,
    score: (toPar) => 0 - toPar,
  },
  columns: [
    { heading: 'Pts', text: (row) => String(row.points), spoken: (row) => counted(row.points, 'point') },
    { heading: 'Quota', text: scoreText, spoken: (row) => `${scoreText(row)} on quota` },
  ],
  scoreText,
});
