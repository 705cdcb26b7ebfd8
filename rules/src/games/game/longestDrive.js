import { claimGame } from '../claims.js';

export default claimGame({
  name: 'Longest drive',
  rule: 'The longest tee shot that stays on the fairway wins the hole’s prize.',
  measure: 'long',
  better: Math.max,
  usualText: 'The first par 5',
  usualHoles: (holes) => [holes.reduce((a, b) => (b.par > a.par ? b : a)).number],
});
