import { lineOf, markersLine } from '@golf-community/rules/round/roundRights';
import { ballLines } from '../Scoring/cardText.helper';

/** The line that a golfer opens a round to see: their own, else its owner's, else the first that is shown to them. */
export function featuredLine(card, userId) {
  const players = card.players.filter((player) => !player.strokesOnly);
  return (
    lineOf(card, userId) ??
    markersLine(card, userId) ??
    lineOf({ players }, card.ownerId) ??
    players[0] ??
    card.players[0]
  );
}

/** A player's own line, or their side's where it played one ball. */
export const ballOf = (card, player) => ballLines(card).find((line) => line.memberIds?.includes(player.id)) ?? player;

export const cardMatesOf = (card, player) => ballLines(card).filter((other) => other.card === player.card);
