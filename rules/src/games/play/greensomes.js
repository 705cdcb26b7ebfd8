import foursomes from './foursomes.js';

export default {
  ...foursomes,
  name: 'Greensomes',
  rule: 'Both partners drive, choose one ball, then play alternate strokes.',
  allowance: () => 100,
  handicapRule: '60% of the lower course handicap and 40% of the higher',
  allowed: ([lower, higher = lower], { allowance }) => ((60 * lower + 40 * higher) * allowance) / 100,
};
