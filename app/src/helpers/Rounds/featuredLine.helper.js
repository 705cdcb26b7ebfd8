import { lineOf } from '@golf-community/rules/round/roundRights';

/** The line that a golfer opens a round to see: their own, else its owner's, else the first that is shown to them. */
export function featuredLine(card, userId) {
  const players = card.players.filter((player) => !player.strokesOnly);
  return lineOf(card, userId) ?? lineOf({ players }, card.ownerId) ?? players[0] ?? card.players[0];
}

export const cardMatesOf = (card, player) => card.players.filter((other) => other.card === player.card);
