import { BrokenRule } from '../common/brokenRule.js';
import { lineOf } from './roundRights.js';

/** The guests' lines that a golfer could ask a casual round's owner for. In a tournament they ask for an entry. */
export const claimableLines = (round, userId) =>
  round.tournamentId || lineOf(round, userId) ? [] : round.players.filter((line) => !line.userId && !line.strokesOnly);

/** Only whose line it is changes. Its tee, handicap and scores stay, and so does every result. */
export function withLineClaimed(round, playerId, userId) {
  const claimed = claimableLines(round, userId).find((line) => line.id === playerId);
  if (!claimed) throw new BrokenRule('conflict', 'That line is taken, or that golfer is already on the card.', 'taken');
  return {
    ...round,
    players: round.players.map((line) => (line === claimed ? { ...line, userId, guestName: null } : line)),
  };
}
