import { GAMES, PLAYS, usualPlay } from '@golf-community/rules/games/games';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { ALLOWANCES, MODES } from '../../constants/rounds.constants';
import { dotted } from '../Common/wording.helper';

/** "Four-ball · Match". An individual round goes by its game alone, and a scramble or the like by that for its mode. */
export function formatOf({ mode, game, play }) {
  const kind = play && play !== usualPlay(mode, game) ? PLAYS[play].name : mode !== 'individual' && MODES[mode].label;
  return dotted([kind, GAMES[game].name]);
}

export const allowanceOptions = (usual, chosen) =>
  [...new Set([...ALLOWANCES, usual, chosen])]
    .sort((a, b) => b - a)
    .map((value) => ({
      value,
      label: `${value}%`,
      hint: { 0: 'Everyone plays off scratch', [usual]: 'Usual for this game' }[value],
    }));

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
