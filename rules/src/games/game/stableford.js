import { stablefordPoints } from '../../handicap/strokes.js';
import { POINTS_WORDING, pointsGame } from '../field.js';

export default pointsGame({
  name: 'Stableford',
  rule: 'Two points for a net par, one more for each stroke better.',
  isUsual: ({ onTheSide }) => !onTheSide,
  allowance: ({ play }) => (play ? 85 : 95),
  points: {
    forBall: ({ net, par }) => stablefordPoints(net - par),
    forPickUp: () => stablefordPoints(null),
    level: 2,
    ...POINTS_WORDING,
  },
  field: {
    ranking: 'Ranked on points, off handicap',
    whileInPlay: 'Ranked against two points a hole, so −1 is a point ahead of that.',
  },
});
