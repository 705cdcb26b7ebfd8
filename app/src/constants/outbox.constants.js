export const KEPT_ROUND_KEYS = {
  all: ['kept-round'],
  one: (roundId) => ['kept-round', roundId],
};
