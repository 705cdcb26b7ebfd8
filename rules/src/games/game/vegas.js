import { scoreOn } from '../../round/cardProgress.js';
import { holePointsGame, scoredResult } from '../holePoints.js';

const FOR_A_PICK_UP = 10;

/** The low score goes first, unless the pair is flipped or has one in double figures. */
export function vegasNumber(scores, isFlipped = false) {
  const [low, high = FOR_A_PICK_UP] = [...scores].sort((a, b) => a - b);
  return Number(isFlipped || high >= 10 ? `${high}${low}` : `${low}${high}`);
}

function figuresOn({ sides, options }, number) {
  const balls = sides.map((side) => side.map((player) => scoreOn(player, number)));
  const hasBirdie = balls.map((side) => side.some((ball) => ball?.strokes != null && ball.strokes < ball.par));
  return balls.map((side, i) => {
    // A side with a substitute has three lines, and the one who was not on the hole has no ball to count.
    const [first, second, ...others] = side.filter(Boolean);
    const scores = [first, second, ...others].map((ball) => Math.max(1, ball?.net ?? FOR_A_PICK_UP));
    return vegasNumber(scores, options.flip && hasBirdie[1 - i] && !hasBirdie[i]);
  });
}

export default holePointsGame({
  name: 'Vegas',
  rule: 'A pair’s scores make one number, so 4 and 6 is 46. The lower number wins the difference.',
  twoSides: true,
  pairs: true,
  everyBall: true,
  players: [4, 4],
  options: {
    flip: { kind: 'switch', label: 'A birdie flips the other pair’s number', usual: true },
    net: { kind: 'switch', label: 'Use net scores', usual: false },
  },
  isGross: ({ net }) => !net,
  figuresOn,
  result: scoredResult((contest, number) => {
    const [a, b] = figuresOn(contest, number);
    return [Math.max(0, b - a), Math.max(0, a - b)];
  }),
});
