import { useQuery } from '@tanstack/react-query';
import { HANDICAP_KEYS } from '../../constants/handicap.constants';
import { fetchProgress } from '../../services/Handicap/handicap.api';

export default function useProgress() {
  return useQuery({ queryKey: HANDICAP_KEYS.progress, queryFn: fetchProgress });
}
