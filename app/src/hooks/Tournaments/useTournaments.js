import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { claimableEntries } from '@golf-community/rules/tournaments/tournament';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { WHOLE_FIELD } from '../../constants/tournaments.constants';
import { sharedEvent } from '../../helpers/Account/pass.helper';
import { shareFile } from '../../helpers/Device/files.helper';
import { newId } from '../../helpers/Device/id.helper';
import { confirmListedName } from '../../helpers/Tournaments/listedName.helper';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import { claimLine } from '../../services/Account/passes.api';
import {
  createTournament,
  fetchCorrections,
  fetchGroupPlayers,
  fetchRemoved,
  fetchResultsCsv,
  fetchTournaments,
  fetchTournamentView,
  joinTournament,
  TOURNAMENT_WRITES,
} from '../../services/Tournaments/tournaments.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';
import useLiveQuery from '../Common/useLiveQuery';
import { usePagedQuery } from '../Common/usePagedQuery';
import { KEPT_ROUND_KEYS } from '../Scoring/useKeptRounds';
import useScorekeeper from '../Scoring/useScorekeeper';

export const TOURNAMENT_KEYS = {
  all: ['tournaments'],
  mine: ['tournaments', 'mine'],
  events: ['tournaments', 'event'],
  view: (view, tournamentId) => ['tournaments', view, tournamentId],
};

export function useTournaments() {
  return usePagedQuery({ queryKey: TOURNAMENT_KEYS.mine, fetchPage: fetchTournaments });
}

/** Polls a tournament's `event`, `leaderboard`, `review` or `prizes`. */
export function useTournamentView(view, tournamentId) {
  return useLiveQuery({
    queryKey: TOURNAMENT_KEYS.view(view, tournamentId),
    fetchSince: (last) => fetchTournamentView(view, tournamentId, last),
  });
}

/** A query for the event, with `isOrganiser`. It keeps the golfer's own flight on the phone, to score with no signal. */
export function useTournament(tournamentId) {
  const query = useTournamentView('event', tournamentId);
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const ownFlightId = query.data && entryOf(query.data, userId)?.roundId;

  // A fetch that fails is made again with the next poll.
  useEffect(() => {
    if (ownFlightId) keeper.refresh(ownFlightId).catch(() => {});
  }, [keeper, ownFlightId, query.dataUpdatedAt]);

  return { ...query, isOrganiser: isOrganiser(query.data ?? {}, userId) };
}

/** The `prizes` of the chosen `view`: gross or net, overall or in a division. */
export function usePrizeList(tournamentId) {
  const query = useTournamentView('prizes', tournamentId);
  const [view, setView] = useState(WHOLE_FIELD);
  const list = query.data?.lists.find(({ net, division }) => net === view.net && division === view.division);
  return { query, view, setView, prizes: list?.prizes ?? [] };
}

export function useCorrections(tournamentId) {
  return usePagedQuery({
    queryKey: TOURNAMENT_KEYS.view('corrections', tournamentId),
    fetchPage: (cursor) => fetchCorrections(tournamentId, cursor),
    staleTime: 0,
  });
}

/** The players whom the organiser has removed, which only the organiser may ask. */
export function useRemovedEntries(tournamentId) {
  const queryKey = TOURNAMENT_KEYS.view('removed', tournamentId);
  return useQuery({ queryKey, queryFn: () => fetchRemoved(tournamentId), staleTime: 0 }).data?.items ?? [];
}

export const useGroupPlayers = (tournamentId, onSuccess) =>
  useAction({ mutationFn: (groupId) => fetchGroupPlayers(tournamentId, groupId), onSuccess });

/** A course or tee just added is sent first. The id is made once, so that a retry makes one tournament. */
export function useCreateTournament() {
  const [id] = useState(newId);
  const { outbox } = useScorekeeper();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return useAction({
    mutationFn: (details) => outbox.flush().then(() => createTournament({ ...details, id, timeZone })),
    invalidates: [TOURNAMENT_KEYS.mine],
    inlineRefusal: true,
  });
}

/** Answers the event. The code of one that the golfer is already in works with no signal. */
export function useJoinTournament() {
  const queryClient = useQueryClient();
  const userId = useSession().user.id;

  const keptEvent = (joinCode) =>
    queryClient
      .getQueriesData({ queryKey: TOURNAMENT_KEYS.events })
      .map(([, answer]) => answer?.body)
      .find((event) => event?.joinCode === joinCode && entryOf(event, userId));

  async function fetchEvent(tournamentId) {
    const answer = await fetchTournamentView('event', tournamentId);
    queryClient.setQueryData(TOURNAMENT_KEYS.view('event', tournamentId), answer);
    return answer.body;
  }

  /** The organiser may have listed and drawn this golfer already, who would otherwise be in twice. */
  async function withOwnNameTaken(event) {
    for (const listed of event.status === 'finished' ? [] : claimableEntries(event.entries, entryOf(event, userId))) {
      if (!(await confirmListedName(event, listed))) continue;
      await claimLine(sharedEvent(event.id), listed.id);
      return fetchEvent(event.id);
    }
    return event;
  }

  async function join(entry) {
    try {
      return await fetchEvent((await joinTournament(entry)).tournamentId);
    } catch (error) {
      const kept = error.kind !== 'refused' && keptEvent(entry.joinCode);
      if (!kept) throw error;
      return kept;
    }
  }

  return useAction({
    mutationFn: (entry) => join(entry).then(withOwnNameTaken),
    invalidates: [TOURNAMENT_KEYS.mine],
    inlineRefusal: true,
  });
}

/** One of `TOURNAMENT_WRITES`. Scores waiting on this phone go first, so that a finish does not lock them out. */
export function useTournamentWrite(write, tournamentId, options) {
  const { outbox } = useScorekeeper();
  return useAction({
    mutationFn: (input) => outbox.flush().then(() => TOURNAMENT_WRITES[write](tournamentId, input)),
    invalidates: [TOURNAMENT_KEYS.all, KEPT_ROUND_KEYS.all],
    ...options,
  });
}

export function useResultsExport({ id, name }, fetchCsv = fetchResultsCsv) {
  return useAction({
    // Decoding the answer drops the byte order mark that Excel needs.
    mutationFn: async () =>
      shareFile({ name: `${name}.csv`, content: `\uFEFF${await fetchCsv(id)}`, mimeType: 'text/csv' }),
  });
}
