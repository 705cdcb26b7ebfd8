import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { firstThatFit } from '../../helpers/Common/storageBudget.helper';
import { showFailure } from '../../helpers/Common/toast.helper';
import {
  forgetOpenedCourses,
  isOpenedCourse,
  keepOpenedCourses,
  listOpenedCourses,
} from '../Courses/openedCourses.service';

// Raise this when a cached answer changes shape.
const CACHE_VERSION = 1;
// Android gives AsyncStorage 6 MB and reads at most 2 MB a row. Unsent scores must always find room.
const MAX_STORED_CHARACTERS = 600_000;
const DAY_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      const keptWaiting = error.kind === 'timeout' && query.isActive() && query.state.data === undefined;
      if (keptWaiting) showFailure(error, () => queryClient.refetchQueries({ type: 'active', stale: true }));
    },
  }),
  defaultOptions: {
    queries: { staleTime: 30_000, gcTime: DAY_MS, retry: false },
    // A write fails at once with no signal, rather than going out unannounced an hour later.
    mutations: { networkMode: 'always' },
  },
});

/** A long scroll through one list must not push out the course that the golfer is about to play. */
const firstPageOf = (data) =>
  data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** An answer as it was before any failed refresh. */
const asLastFetched = (query) => ({
  ...query,
  state: {
    ...query.state,
    data: firstPageOf(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

function newestThatFit(queries) {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return firstThatFit(newestFirst, MAX_STORED_CHARACTERS, (query) => JSON.stringify(query).length);
}

const persisterAt = (key, choose = (queries) => queries) =>
  createAsyncStoragePersister({
    storage: AsyncStorage,
    key,
    serialize: (cache) =>
      JSON.stringify({
        ...cache,
        clientState: { mutations: [], queries: choose(cache.clientState.queries.map(asLastFetched)) },
      }),
  });

const persister = persisterAt('browsing-cache', newestThatFit);
const firstTeePersister = persisterAt('first-tee');

const hasAnswer = ({ state }) => state.data !== undefined && state.status !== 'pending';

const storedFor = (accountId) => ({
  queryClient,
  persister,
  buster: `${CACHE_VERSION}:${accountId ?? 'guest'}`,
  maxAge: 30 * DAY_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => hasAnswer(query) && query.meta?.persist !== false && !isOpenedCourse(query),
  },
});

const firstTeeFor = (accountId, queryKeys = []) => ({
  ...storedFor(accountId),
  persister: firstTeePersister,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => hasAnswer(query) && queryKeys.some((key) => hashKey(key) === query.queryHash),
  },
});

let owner = null;
let stopStoring;

function storeFor(accountId) {
  stopStoring?.();
  owner = accountId;
  const stored = storedFor(accountId);
  const stops = [persistQueryClientSubscribe(stored), keepOpenedCourses(queryClient, stored.buster)];
  stopStoring = () => stops.forEach((stop) => stop());
}

/** Brings back what this account, or a guest (null), last saw. Anyone else's cache is thrown away unread. */
export async function restoreCache(accountId) {
  // An unreadable cache is removed by the library, and is only a cache.
  await Promise.allSettled([storedFor(accountId), firstTeeFor(accountId)].map(persistQueryClientRestore));
  // Storing lags by up to a second, so even a recent answer may be from before the last change.
  queryClient.invalidateQueries({ refetchType: 'none' });
  storeFor(accountId);
}

/** Stores just these answers apart from the rest, where neither other browsing nor a winter off can push them out. */
export const keepForFirstTee = (queryKeys) => persistQueryClientSave(firstTeeFor(owner, queryKeys));

export const readOpenedCourses = () => listOpenedCourses(storedFor(owner).buster);

/** Forgets everything that the last account saw, on screen and on disk. */
export function handCacheTo(accountId) {
  if (accountId === owner) return;
  stopStoring?.();
  queryClient.removeQueries({ type: 'inactive' });
  // What a guest was in the middle of, such as a quiz, stays on screen while it is fetched again.
  const stays = (query) => owner === null && query.meta?.outlastsSignIn === true;
  queryClient.invalidateQueries({ predicate: stays });
  queryClient.resetQueries({ predicate: (query) => !stays(query) });
  forgetOpenedCourses();
  storeFor(accountId);
  for (const stored of [storedFor(accountId), firstTeeFor(accountId)]) {
    stored.persister.removeClient();
    // Replaces a throttled write of the last account's answers, if one is waiting.
    persistQueryClientSave(stored);
  }
}
