import { claimableEntries } from '@golf-community/rules/tournaments/tournament';
import { useQueryClient } from '@tanstack/react-query';
import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { confirmListedName } from '../../helpers/Tournaments/listedName.helper';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import { fetchTournamentView, joinTournament, TOURNAMENT_WRITES } from '../../services/Tournaments/tournaments.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';

/** Answers the event. The code of one that the golfer is already in works with no signal. */
export default function useJoinTournament() {
  const queryClient = useQueryClient();
  const userId = useSession().user.id;

  const keptEvent = (joinCode) =>
    queryClient
      .getQueriesData({ queryKey: TOURNAMENT_KEYS.events })
      .map(([, answer]) => answer?.body)
      .find((event) => event?.joinCode === joinCode && entryOf(event, userId));

  async function fetchEvent(tournamentId) {
    const answer = await fetchTournamentView('event', tournamentId);
    queryClient.setQueryData(TOURNAMENT_KEYS.view('event', tournamentId), answer);
    return answer.body;
  }

  /** The organiser may have listed and drawn this golfer already, who would otherwise be in twice. */
  async function withOwnNameTaken(event) {
    for (const listed of event.status === 'finished' ? [] : claimableEntries(event.entries, entryOf(event, userId))) {
      if (!(await confirmListedName(event, listed))) continue;
      await TOURNAMENT_WRITES.claimEntry(event.id, listed.id);
      return fetchEvent(event.id);
    }
    return event;
  }

  async function join(entry) {
    try {
      return await fetchEvent((await joinTournament(entry)).tournamentId);
    } catch (error) {
      const kept = error.kind !== 'refused' && keptEvent(entry.joinCode);
      if (!kept) throw error;
      return kept;
    }
  }

  return useAction({
    mutationFn: (entry) => join(entry).then(withOwnNameTaken),
    invalidates: [TOURNAMENT_KEYS.mine],
    inlineRefusal: true,
  });
}
