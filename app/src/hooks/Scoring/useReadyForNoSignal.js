import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { nextEvents } from '../../helpers/Tournaments/tournament.helper';
import { keepForFirstTee } from '../../services/Common/cache.service';
import { fetchTournamentView } from '../../services/Tournaments/tournaments.api';
import useSession from '../Account/useSession';
import { FRIEND_KEYS, useFriends } from '../Circle/useFriends';
import { keptCourseQuery, keptGuideQuery } from '../Courses/useNines';
import { ROUND_KEYS, useRoundHistory } from '../Rounds/useRounds';
import { TOURNAMENT_KEYS, useTournaments } from '../Tournaments/useTournaments';
import useScorekeeper from './useScorekeeper';

const FRESH_MS = 10 * 60 * 1000;
const LATEST_ROUNDS = 3;
const NEXT_EVENTS = 2;
const GUIDES = { courses: 2, freshMs: 24 * 60 * 60 * 1000 };
const LIST_KEYS = [FRIEND_KEYS.all, ROUND_KEYS.history, TOURNAMENT_KEYS.mine];

const eventQuery = ({ id }) => ({
  queryKey: TOURNAMENT_KEYS.view('event', id),
  queryFn: ({ client, queryKey }) => fetchTournamentView('event', id, client.getQueryData(queryKey)),
  staleTime: FRESH_MS,
});

/** Any change on the server reaches a kept round, so that a partner who has gone does not live on in it. */
function useLatestRoundsKept({ items, served, dataUpdatedAt }) {
  const keeper = useScorekeeper();
  const wanted = items.filter((item, at) => item.card || at < LATEST_ROUNDS);
  const etags = JSON.stringify(wanted.map(({ id }) => [id, served.find((row) => row.id === id)?.etag]));
  useEffect(() => {
    if (dataUpdatedAt) Promise.allSettled(JSON.parse(etags).map(([id, etag]) => keeper.catchUp(id, etag)));
  }, [keeper, etags, dataUpdatedAt]);
}

/** A guide is large, so few are kept ahead, and they are seldom fetched again. */
function useGuidesKept(courseIds) {
  const ids = [...new Set(courseIds)].filter(Boolean);
  useQueries({ queries: ids.map((id) => ({ ...keptGuideQuery(id), staleTime: GUIDES.freshMs })) });
}

/** Keeps what a first tee with no signal needs: friends, home and recent courses, next events and latest rounds. */
export default function useReadyForNoSignal() {
  const { homeCourseId } = useSession().user;
  const [friends, history, events] = [useFriends(), useRoundHistory(), useTournaments()];
  useLatestRoundsKept(history);

  const courseIds = new Set([homeCourseId, ...history.courses.map(({ id }) => id)].filter(Boolean));
  const queries = [...[...courseIds].map(keptCourseQuery), ...nextEvents(events.items, NEXT_EVENTS).map(eventQuery)];
  const answers = [friends, history, events, ...useQueries({ queries })];
  useGuidesKept([...[...courseIds].slice(0, GUIDES.courses), nextEvents(events.items, 1)[0]?.courseId]);

  const keys = JSON.stringify([...LIST_KEYS, ...queries.map(({ queryKey }) => queryKey)]);
  const answerTimes = answers.map(({ dataUpdatedAt }) => dataUpdatedAt).join();
  const { isSettled } = history;
  useEffect(() => {
    if (isSettled) keepForFirstTee(JSON.parse(keys));
  }, [isSettled, keys, answerTimes]);
}
