import betterBall, { countOption } from './betterBall.js';

export default {
  name: 'Shamble',
  rule: 'Choose the best drive, then everyone plays their own ball from there.',
  sharesShots: true,
  mostOnSide: 4,
  options: (sideSize) => countOption(sideSize, 1),
  problem: betterBall.problem,
  ballsCounted: betterBall.ballsCounted,
  allowance: () => 75,
};
