import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { KEPT_ROUND_KEYS } from '../../constants/outbox.constants';
import useKeptCard from './useKeptCard';
import useScorekeeper from './useScorekeeper';

const POLL_MS = 5000;
const DELETED = { kind: 'refused', status: 404, message: 'This round has been deleted.', isFinal: true };

/** Reads like a query whose `data` is the Card, but never waits on the network for a round that is on the phone. */
export default function useRound(roundId) {
  const keeper = useScorekeeper();
  const isFocused = useIsFocused();
  const card = useKeptCard(roundId);
  const isLoaded = useSyncExternalStore(keeper.subscribe, keeper.isLoaded);
  const act = useCallback((action) => keeper.act(roundId, action), [keeper, roundId]);

  const poll = useQuery({
    queryKey: KEPT_ROUND_KEYS.one(roundId),
    queryFn: () => keeper.refresh(roundId).then(() => true),
    refetchInterval: isFocused && POLL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  const wasDeletedHere = isLoaded && poll.isSuccess;
  const error = card ? null : (poll.error ?? (wasDeletedHere ? DELETED : null));
  return {
    data: card ?? undefined,
    error,
    isError: error !== null,
    isPaused: !card && isLoaded && poll.isPaused,
    refetch: poll.refetch,
    act,
  };
}
