import { useQuery } from '@tanstack/react-query';
import { HANDICAP_KEYS } from '../../constants/handicap.constants';
import { fetchWorking } from '../../services/Handicap/handicap.api';

export default function useRoundWorking(roundId) {
  return useQuery({ queryKey: HANDICAP_KEYS.working(roundId), queryFn: () => fetchWorking(roundId) });
}
