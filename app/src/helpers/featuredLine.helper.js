import { lineOf } from '@golf-community/rules/roundRights';

/** The line that a golfer opens a round to see: their own, else its owner's, else the first. */
export const featuredLine = (card, userId) => lineOf(card, userId) ?? lineOf(card, card.ownerId) ?? card.players[0];

export const cardMatesOf = (card, player) => card.players.filter((other) => other.card === player.card);
