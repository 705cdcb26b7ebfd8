import { scoreOn } from '../../round/cardProgress.js';
import { holePointsGame, scoredResult } from '../holePoints.js';

/** Each pair's low net and high net. */
const netsOn = ({ sides }, number) =>
  sides.map((side) => {
    const nets = side.flatMap((player) => scoreOn(player, number)?.net ?? []);
    const [low = Infinity, high = Infinity] = nets.sort((a, b) => a - b);
    return [low, high];
  });

export default holePointsGame({
  name: 'High-low',
  rule: 'Two points a hole: one for the better of the pairs’ low nets, and one for the better of their high nets.',
  twoSides: true,
  pairs: true,
  everyBall: true,
  players: [4, 4],
  figuresOn: (contest, number) =>
    netsOn(contest, number).map((nets) => nets.map((net) => (net === Infinity ? '–' : net)).join(', ')),
  result: scoredResult((contest, number) => {
    const pairs = netsOn(contest, number);
    return pairs.map((nets, i) => nets.filter((net, ball) => net < pairs[1 - i][ball]).length);
  }),
});
