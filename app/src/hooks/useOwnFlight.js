import { lineOf } from '@golf-community/rules/roundRights';
import { entryOf } from '../helpers/tournament.helper';
import useKeptRounds from './useKeptRounds';
import useSession from './useSession';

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
