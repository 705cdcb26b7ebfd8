import { useQueryClient } from '@tanstack/react-query';
import { TOURNAMENT_KEYS } from '../constants/tournaments.constants';
import { entryOf } from '../helpers/tournament.helper';
import { fetchTournamentView, joinTournament } from '../services/tournaments.api';
import useAction from './useAction';
import useSession from './useSession';

/** Answers the event. The code of one that the golfer is already in works with no signal. */
export default function useJoinTournament() {
  const queryClient = useQueryClient();
  const userId = useSession().user.id;

  const keptEvent = (joinCode) =>
    queryClient
      .getQueriesData({ queryKey: TOURNAMENT_KEYS.events })
      .map(([, answer]) => answer?.body)
      .find((event) => event?.joinCode === joinCode && entryOf(event, userId));

  async function join(entry) {
    try {
      const { tournamentId } = await joinTournament(entry);
      const answer = await fetchTournamentView('event', tournamentId);
      queryClient.setQueryData(TOURNAMENT_KEYS.view('event', tournamentId), answer);
      return answer.body;
    } catch (error) {
      const kept = error.kind !== 'refused' && keptEvent(entry.joinCode);
      if (!kept) throw error;
      return kept;
    }
  }

  return useAction({ mutationFn: join, invalidates: [TOURNAMENT_KEYS.mine], inlineRefusal: true });
}
