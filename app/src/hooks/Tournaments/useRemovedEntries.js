import { useQuery } from '@tanstack/react-query';
import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { fetchRemoved } from '../../services/Tournaments/tournaments.api';

/** The players whom the organiser has removed, which only the organiser may ask. */
export default function useRemovedEntries(tournamentId) {
  const queryKey = TOURNAMENT_KEYS.view('removed', tournamentId);
  return useQuery({ queryKey, queryFn: () => fetchRemoved(tournamentId), staleTime: 0 }).data?.items ?? [];
}
