import { splitPointsGame } from '../holePoints.js';

export default splitPointsGame({
  name: 'Nine-point',
  rule: 'Each hole gives 5, 3 and 1 points, lowest net first. Ties share them.',
  isUsual: () => true,
  table: [5, 3, 1],
});
