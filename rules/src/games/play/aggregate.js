export default {
  name: 'Aggregate',
  rule: 'Everyone plays their own ball, and every score counts.',
  problem: ({ sizes }) => (new Set(sizes).size > 1 ? 'Aggregate needs the same number of players on each side.' : null),
  ballsCounted: (sideSize) => sideSize,
  allowance: () => 100,
};
