import { formatToPar } from '../../common/format.js';
import { pointsGame } from '../field.js';
import { holesUpText } from '../matchPlay.js';

export default pointsGame({
  name: 'Par/bogey',
  rule: 'A match against the course: a net birdie wins the hole, and a net par halves it.',
  allowance: ({ play }) => (play ? 90 : 95),
  bestOfFour: [75, 80, 90, 100],
  points: {
    forBall: ({ net, par }) => Math.sign(par - net),
    forPickUp: () => -1,
    level: 0,
    name: 'Up/down',
    heading: '+/−',
    figure: (up) => (up === 0 ? '0' : formatToPar(up)),
    short: holesUpText,
    long: holesUpText,
  },
  field: { ranking: 'Ranked on holes up against par, off handicap' },
});
