/** An item as the paged lists under `queryKey` already hold it, so that its page opens at once, and with no signal. */
export const listedCopy = (queryClient, queryKey, itemId) =>
  queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === itemId);
