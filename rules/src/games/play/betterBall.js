const BEST_OF_THREE = [70, 85, 100];
const BEST_OF_FOUR = [75, 85, 100, 100];

export const countOption = (sideSize, usual) => ({
  count: { kind: 'number', label: 'Scores that count', usual, min: 1, max: sideSize || 4, when: () => sideSize > 2 },
});

export default {
  name: 'Better ball',
  rule: 'Everyone plays their own ball, and the side’s best counts.',
  nameFor: (sideSize, { count }) => (count > 1 || sideSize > 3 ? `Best ${count} of ${sideSize}` : null),
  options: (sideSize) => countOption(sideSize, sideSize > 2 ? 2 : 1),
  problem: ({ sizes, options: { count } }) =>
    sizes.some((size) => size < count) ? `Each side needs ${count} players, as ${count} scores count.` : null,
  ballsCounted: (_sideSize, { count = 1 }) => count,
  allowance({ game, sideSize, options: { count = 1 } }) {
    if (game.everyBall) return null;
    if (sideSize <= 2) return count > 1 ? 100 : null;
    return (sideSize === 3 ? BEST_OF_THREE : (game.bestOfFour ?? BEST_OF_FOUR))[count - 1];
  },
};
