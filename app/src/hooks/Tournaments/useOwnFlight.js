import { lineOf } from '@golf-community/rules/round/roundRights';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../Account/useSession';
import useKeptRounds from '../Scoring/useKeptRounds';

/**
 * Answers `ownFlightIn(event)`: the golfer's `entry`, their flight's `roundId`, and their `line` if that card is on the
 * phone. A flight begun here with no signal counts before the event knows of it.
 */
export default function useOwnFlight() {
  const userId = useSession().user.id;
  const { cards } = useKeptRounds();
  return function ownFlightIn(event) {
    const entry = entryOf(event, userId);
    const isOwn = (card) => card.tournamentId === event.id && lineOf(card, userId);
    const card = cards.find(entry?.roundId ? ({ id }) => id === entry.roundId : isOwn);
    return { entry, roundId: entry?.roundId ?? card?.id, line: card && lineOf(card, userId) };
  };
}
