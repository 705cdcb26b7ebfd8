import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { COURSE_KEYS } from '../constants/courses.constants';
import { isBehindServer } from '../helpers/roundHistory.helper';
import { fetchCourse } from '../services/courses.api';
import useFriends from './useFriends';
import useRoundHistory from './useRoundHistory';
import useScorekeeper from './useScorekeeper';
import useSession from './useSession';

const COURSE_FRESH_MS = 10 * 60 * 1000;
const LATEST_ROUNDS = 3;

/** Fetches what a first tee with no signal needs: friends, the home and recent courses, and the latest rounds. */
export default function useReadyForNoSignal() {
  const { user } = useSession();
  const keeper = useScorekeeper();
  const { items, served, courses, dataUpdatedAt } = useRoundHistory();
  useFriends();

  const courseIds = new Set([user.homeCourseId, ...courses.map(({ id }) => id)].filter(Boolean));
  useQueries({
    queries: [...courseIds].map((id) => ({
      queryKey: COURSE_KEYS.course(id),
      queryFn: () => fetchCourse(id),
      staleTime: COURSE_FRESH_MS,
    })),
  });

  const wanted = items.filter((item, at) => (item.card ? isBehindServer(item, served) : at < LATEST_ROUNDS));
  const wantedIds = wanted.map(({ id }) => id).join();
  useEffect(() => {
    if (wantedIds && dataUpdatedAt) Promise.allSettled(wantedIds.split(',').map(keeper.refresh));
  }, [keeper, wantedIds, dataUpdatedAt]);
}
