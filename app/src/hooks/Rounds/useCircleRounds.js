import { ROUND_KEYS } from '../../constants/rounds.constants';
import { fetchCircleRounds } from '../../services/Rounds/rounds.api';
import usePagedQuery from '../Common/usePagedQuery';

export default function useCircleRounds() {
  return usePagedQuery({ queryKey: ROUND_KEYS.circle, fetchPage: fetchCircleRounds, meta: { persist: false } });
}
