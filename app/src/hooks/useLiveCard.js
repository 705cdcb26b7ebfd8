import { ROUND_KEYS } from '../constants/rounds.constants';
import { fetchLiveCard } from '../services/rounds.api';
import useLiveQuery from './useLiveQuery';

export default function useLiveCard(roundId) {
  return useLiveQuery({
    queryKey: ROUND_KEYS.live(roundId),
    fetchSince: (last) => fetchLiveCard(roundId, last),
    meta: { persist: false },
  });
}
