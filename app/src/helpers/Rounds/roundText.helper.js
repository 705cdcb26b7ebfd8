import { GAMES } from '@golf-community/rules/games/games';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { MODES } from '../../constants/rounds.constants';
import { dotted } from '../Common/wording.helper';

/** "Four-ball · Match". An individual round goes by its game alone. */
export const formatOf = ({ mode, game }) => dotted([mode !== 'individual' && MODES[mode].label, GAMES[game].name]);

/** A round that others still need is left, and any other is deleted. */
export function leavingQuestion(card, userId) {
  const from = lineOf(card, userId)?.submitted ? 'your history and your handicap' : 'your history';
  const isShared = card.tournamentId || card.players.some((player) => player.userId && player.userId !== userId);
  if (!isShared && card.ownerId === userId) {
    return { title: 'Delete this round?', message: `It goes from ${from} for good.`, confirmLabel: 'Delete round' };
  }
  const stays = card.tournamentId ? 'Your tournament entry stands.' : 'The others keep the card, without your name.';
  return { title: 'Leave this round?', message: `It goes from ${from}. ${stays}`, confirmLabel: 'Leave round' };
}
