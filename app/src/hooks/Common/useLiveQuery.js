import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import useOnline from './useOnline';

const POLL_MS = 5000;

const bodyOf = (answer) => answer.body;

/**
 * Polls a route that has an ETag while its screen is in view and the app is in front. `fetchSince(last)` calls
 * `fetchVersioned`. `staleSince` is when the data was last known to be right, or null while it is live.
 */
export default function useLiveQuery({ queryKey, fetchSince, ...options }) {
  const isFocused = useIsFocused();
  const online = useOnline();
  const query = useQuery({
    queryKey,
    queryFn: ({ client }) => fetchSince(client.getQueryData(queryKey)),
    select: bodyOf,
    staleTime: 0,
    refetchInterval: isFocused && POLL_MS,
    refetchOnWindowFocus: isFocused,
    ...options,
  });
  const isCutOff = query.data !== undefined && (!online || query.isError);
  return { ...query, staleSince: isCutOff ? query.dataUpdatedAt : null };
}
