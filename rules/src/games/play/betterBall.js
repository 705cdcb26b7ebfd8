export default {
  name: 'Better ball',
  rule: 'Everyone plays their own ball, and the side’s best counts.',
  ballsCounted: () => 1,
  allowed: (courseHandicaps, { allowance }) => courseHandicaps.map((handicap) => handicap * allowance),
};
