import { ROUND_KEYS } from '../constants/rounds.constants';
import { fetchCircleRounds } from '../services/rounds.api';
import usePagedQuery from './usePagedQuery';

export default function useCircleRounds() {
  return usePagedQuery({ queryKey: ROUND_KEYS.circle, fetchPage: fetchCircleRounds, meta: { persist: false } });
}
