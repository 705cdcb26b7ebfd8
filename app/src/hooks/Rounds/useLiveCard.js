import { ROUND_KEYS } from '../../constants/rounds.constants';
import { fetchLiveCard } from '../../services/Rounds/rounds.api';
import useLiveQuery from '../Common/useLiveQuery';

export default function useLiveCard(roundId) {
  return useLiveQuery({
    queryKey: ROUND_KEYS.live(roundId),
    fetchSince: (last) => fetchLiveCard(roundId, last),
    meta: { persist: false },
  });
}
