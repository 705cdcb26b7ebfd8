export default {
  name: 'Foursomes',
  rule: 'Partners play one ball, with alternate strokes and alternate tees.',
  sharesShots: true,
  oneBall: true,
  mostOnSide: 2,
  problem: ({ sizes }) => (sizes.every((size) => size === 2) ? null : 'Alternate strokes need two players a side.'),
  ballsCounted: () => 1,
  allowance: () => 50,
  handicapRule: 'The partners’ course handicaps added together',
  allowed: ([lower, higher = lower], { allowance }) => (lower + higher) * allowance,
};
