import { TOURNAMENT_KEYS } from '../constants/tournaments.constants';
import { fetchTournaments } from '../services/tournaments.api';
import usePagedQuery from './usePagedQuery';

export default function useTournaments() {
  return usePagedQuery({ queryKey: TOURNAMENT_KEYS.mine, fetchPage: fetchTournaments });
}
