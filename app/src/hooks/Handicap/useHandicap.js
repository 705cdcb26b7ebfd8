import { useQuery } from '@tanstack/react-query';
import { HANDICAP_KEYS } from '../../constants/handicap.constants';
import { fetchHandicap } from '../../services/Handicap/handicap.api';

export default function useHandicap() {
  return useQuery({ queryKey: HANDICAP_KEYS.record, queryFn: fetchHandicap });
}
