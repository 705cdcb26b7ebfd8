import { GAMES } from '@golf-community/rules/games/games';
import { confirm } from '../../helpers/Device/confirm.helper';
import { termsOn } from '../../helpers/Games/terms.helper';
import { useRoundAction } from '../Scoring/useKeptRounds';

/** A Card as the `round` that a game's terms are set for, and how a game is added, changed or dropped during play. */
export default function useGamesInPlay(card) {
  const attempt = useRoundAction(card.id);
  const [main, ...sideGames] = termsOn(card);
  const holeNumbers = card.players[0].tee.holes.map((hole) => hole.number);

  async function drop({ id, game }) {
    const isSure = await confirm({
      title: `Drop ${GAMES[game].name}?`,
      message: 'Its result and stake go, for everyone. The scores stay.',
      confirmLabel: 'Drop game',
      destructive: true,
    });
    if (isSure) await attempt({ type: 'dropGame', gameId: id });
  }

  return {
    round: {
      main,
      sideGames,
      holeNumbers,
      players: card.players,
      currency: card.currency,
      hasPayments: card.payments.length > 0,
    },
    agree: ({ id, ...terms }, currency) =>
      attempt({ type: 'putGame', gameId: id, terms: terms.stake ? { ...terms, currency } : terms }),
    drop,
  };
}
