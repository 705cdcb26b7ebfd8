import { splitPointsGame } from '../holePoints.js';

export default splitPointsGame({
  name: 'Split sixes',
  rule: 'Each hole gives 4, 2 and 0 points, lowest net first. Ties share them.',
  table: [4, 2, 0],
});
