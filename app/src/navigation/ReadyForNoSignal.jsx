import { useQueries } from '@tanstack/react-query';
import { memo, useEffect } from 'react';
import { nextEvents } from '../helpers/Tournaments/tournament.helper';
import useSession from '../hooks/Account/useSession';
import { FRIEND_KEYS, useFriends } from '../hooks/Circle/useFriends';
import { keptCourseQuery, keptGuideQuery } from '../hooks/Courses/useNines';
import { ROUND_KEYS, useRoundHistory } from '../hooks/Rounds/useRounds';
import useScorekeeper from '../hooks/Scoring/useScorekeeper';
import { TOURNAMENT_KEYS, useTournaments } from '../hooks/Tournaments/useTournaments';
import { keepForFirstTee } from '../services/Common/cache.service';
import { fetchTournamentView } from '../services/Tournaments/tournaments.api';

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

/** The history changes with every hole saved. This takes only plain values from it, so a save runs none of its queries. */
const KeptForFirstTee = memo(function KeptForFirstTee({ recentCourseIds, historyTime, isSettled }) {
  const { homeCourseId } = useSession().user;
  const [friends, events] = [useFriends(), useTournaments()];

  const courseIds = new Set([homeCourseId, ...recentCourseIds.split(',')].filter(Boolean));
  const queries = [...[...courseIds].map(keptCourseQuery), ...nextEvents(events.items, NEXT_EVENTS).map(eventQuery)];
  const answers = [friends, events, ...useQueries({ queries })];
  useGuidesKept([...[...courseIds].slice(0, GUIDES.courses), nextEvents(events.items, 1)[0]?.courseId]);

  const keys = JSON.stringify([...LIST_KEYS, ...queries.map(({ queryKey }) => queryKey)]);
  const answerTimes = answers.map(({ dataUpdatedAt }) => dataUpdatedAt).join();
  useEffect(() => {
    if (isSettled) keepForFirstTee(JSON.parse(keys));
  }, [isSettled, keys, answerTimes, historyTime]);
  return null;
});

/** Keeps what a first tee with no signal needs: friends, home and recent courses, next events and latest rounds. */
export default function ReadyForNoSignal() {
  const history = useRoundHistory();
  useLatestRoundsKept(history);
  return (
    <KeptForFirstTee
      recentCourseIds={history.courses.map(({ id }) => id).join()}
      historyTime={history.dataUpdatedAt}
      isSettled={history.isSettled}
    />
  );
}
