import { useMemo } from 'react';
import { ROUND_KEYS } from '../../constants/rounds.constants';
import { mergeHistory, recentCourses } from '../../helpers/Rounds/roundHistory.helper';
import { fetchRoundHistory } from '../../services/Rounds/rounds.api';
import useSession from '../Account/useSession';
import usePagedQuery from '../Common/usePagedQuery';
import useKeptRounds from '../Scoring/useKeptRounds';
import useOutbox from '../Scoring/useOutbox';

const RECENT_COURSES = 5;

/** A paged query of the golfer's rounds, unsent ones included. `served` is just what the server listed. */
export default function useRoundHistory() {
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
