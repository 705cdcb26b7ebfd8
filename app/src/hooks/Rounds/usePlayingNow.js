import { useIsFocused } from '@react-navigation/native';
import { ROUND_KEYS } from '../../constants/rounds.constants';
import { fetchPlayingNow } from '../../services/Rounds/rounds.api';
import usePagedQuery from '../Common/usePagedQuery';

const POLL_MS = 30_000;

export default function usePlayingNow() {
  return usePagedQuery({
    queryKey: ROUND_KEYS.playingNow,
    fetchPage: fetchPlayingNow,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
    meta: { persist: false },
  });
}
