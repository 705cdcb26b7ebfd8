import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { mergeHistory, recentCourses } from '../../helpers/Rounds/roundHistory.helper';
import { fetchCircleRounds, fetchLiveCard, fetchPlayingNow, fetchRoundHistory } from '../../services/Rounds/rounds.api';
import useSession from '../Account/useSession';
import useLiveQuery from '../Common/useLiveQuery';
import { usePagedQuery } from '../Common/usePagedQuery';
import { useKeptRounds } from '../Scoring/useKeptRounds';
import { useOutbox } from '../Scoring/useOutbox';

export const ROUND_KEYS = {
  history: ['rounds', 'history'],
  playingNow: ['rounds', 'playing-now'],
  partners: ['rounds', 'partners'],
  circle: ['rounds', 'circle'],
  newFlight: (roundId) => ['rounds', 'new-flight', roundId],
  live: (roundId) => ['rounds', 'live', roundId],
  nearbyCourses: (position) => ['rounds', 'nearby-courses', position],
};

const RECENT_COURSES = 5;
const PLAYING_NOW_POLL_MS = 30_000;

/** A paged query of the golfer's rounds, unsent ones included. `served` is just what the server listed. */
export function useRoundHistory() {
  const userId = useSession().user.id;
  const query = usePagedQuery({ queryKey: ROUND_KEYS.history, fetchPage: fetchRoundHistory });
  const { cards, isLoaded } = useKeptRounds();
  const { entries } = useOutbox();
  const { items: served, hasNextPage: hasMore } = query;

  const merged = useMemo(() => {
    const items = mergeHistory({ served, hasMore, cards, entries, userId });
    return { items, courses: recentCourses(items, RECENT_COURSES) };
  }, [served, hasMore, cards, entries, userId]);

  const isAwaitingFirstAnswer = query.isLoading && !query.isFetched && merged.items.length === 0;
  return { ...query, ...merged, served, isSettled: isLoaded && !isAwaitingFirstAnswer };
}

export function usePlayingNow() {
  return usePagedQuery({
    queryKey: ROUND_KEYS.playingNow,
    fetchPage: fetchPlayingNow,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: PLAYING_NOW_POLL_MS,
    meta: { persist: false },
  });
}

export function useCircleRounds() {
  return usePagedQuery({ queryKey: ROUND_KEYS.circle, fetchPage: fetchCircleRounds, meta: { persist: false } });
}

export function useLiveCard(roundId) {
  return useLiveQuery({
    queryKey: ROUND_KEYS.live(roundId),
    fetchSince: (last) => fetchLiveCard(roundId, last),
    meta: { persist: false },
  });
}
