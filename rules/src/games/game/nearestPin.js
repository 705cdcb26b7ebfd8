import { claimGame } from '../claims.js';

export default claimGame({
  name: 'Nearest the pin',
  rule: 'The tee shot that stops nearest the pin, on the green, wins the hole’s prize.',
  isUsual: ({ onTheSide }) => onTheSide,
  measure: 'short',
  better: Math.min,
  usualText: 'Every par 3',
  usualHoles: (holes) => holes.filter((hole) => hole.par === 3).map((hole) => hole.number),
});
