import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export const pagedOptions = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  ...options,
});

/** A query over a `{ items, nextCursor }` route. `items` holds every page loaded so far. */
export function usePagedQuery(options) {
  const query = useInfiniteQuery(pagedOptions(options));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** An item as the paged lists under `queryKey` already hold it, so that its page opens at once, and with no signal. */
export const listedCopy = (queryClient, queryKey, itemId) =>
  queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === itemId);
