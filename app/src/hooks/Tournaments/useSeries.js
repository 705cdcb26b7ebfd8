import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../../helpers/Device/id.helper';
import {
  createSeries,
  fetchSeries,
  fetchSeriesList,
  fetchStandings,
  fetchStandingsCsv,
  SERIES_WRITES,
} from '../../services/Tournaments/series.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';
import useLiveQuery from '../Common/useLiveQuery';
import { usePagedQuery } from '../Common/usePagedQuery';
import { useRefreshOnReturn } from '../Common/useRefresh';
import { TOURNAMENT_KEYS, useResultsExport } from './useTournaments';

// Under the tournaments' key, so that a change to a round fetches its series again.
const keyOf = (...parts) => [...TOURNAMENT_KEYS.all, 'series', ...parts];
const invalidates = [TOURNAMENT_KEYS.all];

/** A group's series, or else the golfer's own. */
export function useSeriesList(groupId) {
  return usePagedQuery({
    queryKey: keyOf('list', groupId ?? 'mine'),
    fetchPage: (cursor) => fetchSeriesList(groupId, cursor),
    staleTime: 0,
  });
}

/** A query for the series, with `isOrganiser` and the golfer's `ownMember`. */
export function useSeries(seriesId) {
  const query = useQuery({ queryKey: keyOf('one', seriesId), queryFn: () => fetchSeries(seriesId), staleTime: 0 });
  const userId = useSession().user.id;
  useRefreshOnReturn(query);
  const ownMember = query.data?.members.find((member) => member.userId === userId);
  return { ...query, isOrganiser: isOrganiser(query.data ?? {}, userId), ownMember };
}

export const useStandings = (seriesId) =>
  useLiveQuery({ queryKey: keyOf('standings', seriesId), fetchSince: (last) => fetchStandings(seriesId, last) });

/** The id is made once, so that a retry makes one series. */
export function useCreateSeries() {
  const [id] = useState(newId);
  return useAction({ mutationFn: (details) => createSeries({ ...details, id }), invalidates, inlineRefusal: true });
}

/** One of `SERIES_WRITES`. */
export const useSeriesWrite = (write, seriesId, options) =>
  useAction({ mutationFn: (input) => SERIES_WRITES[write](seriesId, input), invalidates, ...options });

export const useStandingsExport = (series) => useResultsExport(series, fetchStandingsCsv);
