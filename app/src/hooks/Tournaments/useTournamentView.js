import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { fetchTournamentView } from '../../services/Tournaments/tournaments.api';
import useLiveQuery from '../Common/useLiveQuery';

/** Polls a tournament's `event`, `leaderboard`, `review` or `prizes`. */
export default function useTournamentView(view, tournamentId) {
  return useLiveQuery({
    queryKey: TOURNAMENT_KEYS.view(view, tournamentId),
    fetchSince: (last) => fetchTournamentView(view, tournamentId, last),
  });
}
