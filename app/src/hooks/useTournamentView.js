import { TOURNAMENT_KEYS } from '../constants/tournaments.constants';
import { fetchTournamentView } from '../services/tournaments.api';
import useLiveQuery from './useLiveQuery';

/** Polls a tournament's `event`, `leaderboard`, `review` or `prizes`. */
export default function useTournamentView(view, tournamentId) {
  return useLiveQuery({
    queryKey: TOURNAMENT_KEYS.view(view, tournamentId),
    fetchSince: (last) => fetchTournamentView(view, tournamentId, last),
  });
}
