export const lineOf = (round, userId) => round.players.find((player) => player.userId === userId);

export const isOrganiser = (round, userId) => round.organiserId === userId;

const runsRound = (round, userId) => round.ownerId === userId || isOrganiser(round, userId);

/** True for those who may change a round, as against friends who only watch it. */
export const takesPart = (round, userId) => runsRound(round, userId) || lineOf(round, userId) !== undefined;

export const mayScoreFor = (round, player, userId) =>
  runsRound(round, userId) || lineOf(round, userId)?.card === player.card;
