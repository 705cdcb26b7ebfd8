import { useEffect } from 'react';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../Account/useSession';
import useScorekeeper from '../Scoring/useScorekeeper';
import useTournamentView from './useTournamentView';

/** A query for the event, with `isOrganiser`. It keeps the golfer's own flight on the phone, to score with no signal. */
export default function useTournament(tournamentId) {
  const query = useTournamentView('event', tournamentId);
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const ownFlightId = query.data && entryOf(query.data, userId)?.roundId;

  // A fetch that fails is made again with the next poll.
  useEffect(() => {
    if (ownFlightId) keeper.refresh(ownFlightId).catch(() => {});
  }, [keeper, ownFlightId, query.dataUpdatedAt]);

  return { ...query, isOrganiser: query.data?.organiserId === userId };
}
