import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { fetchTournaments } from '../../services/Tournaments/tournaments.api';
import usePagedQuery from '../Common/usePagedQuery';

export default function useTournaments() {
  return usePagedQuery({ queryKey: TOURNAMENT_KEYS.mine, fetchPage: fetchTournaments });
}
