import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { showFailure } from '../helpers/toast.helper';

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

/** Keeps the newest answers that fit, each as it was before any failed refresh. */
function serialiseWithinCap(cache) {
  let room = MAX_STORED_CHARACTERS;
  const queries = [];
  for (const query of [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const kept = {
      ...query,
      state: {
        ...query.state,
        data: firstPageOf(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    };
    const { length } = JSON.stringify(kept);
    if (length > room) continue;
    room -= length;
    queries.push(kept);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'browsing-cache',
  serialize: serialiseWithinCap,
});

const storedFor = (accountId) => ({
  queryClient,
  persister,
  buster: `${CACHE_VERSION}:${accountId ?? 'guest'}`,
  maxAge: 30 * DAY_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && state.status !== 'pending' && meta?.persist !== false,
  },
});

let owner = null;
let stopStoring;

function storeFor(accountId) {
  stopStoring?.();
  owner = accountId;
  stopStoring = persistQueryClientSubscribe(storedFor(accountId));
}

/** Brings back what this account, or a guest (null), last saw. Anyone else's cache is thrown away unread. */
export async function restoreCache(accountId) {
  // An unreadable cache is removed by the library, and is only a cache.
  await persistQueryClientRestore(storedFor(accountId)).catch(() => {});
  storeFor(accountId);
}

/** Forgets everything that the last account saw, on screen and on disk. */
export function handCacheTo(accountId) {
  if (accountId === owner) return;
  stopStoring?.();
  queryClient.removeQueries({ type: 'inactive' });
  queryClient.resetQueries();
  storeFor(accountId);
  persister.removeClient();
  // Replaces a throttled write of the last account's answers, if one is waiting.
  persistQueryClientSave(storedFor(accountId));
}
