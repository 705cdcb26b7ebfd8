import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { fetchCorrections } from '../../services/Tournaments/tournaments.api';
import usePagedQuery from '../Common/usePagedQuery';

export default function useCorrections(tournamentId) {
  return usePagedQuery({
    queryKey: TOURNAMENT_KEYS.view('corrections', tournamentId),
    fetchPage: (cursor) => fetchCorrections(tournamentId, cursor),
    staleTime: 0,
  });
}
