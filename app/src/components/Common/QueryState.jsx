import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import Failure from './Failure';
import Skeleton from './Skeleton';

/** Calls `children(data)` once there is any, however old. Until then it shows loading, offline or the error. */
export default function QueryState({ query, skeleton = <Skeleton />, children }) {
  useRefreshOnReturn(query);
  // Something deleted, or no longer ours to see, must not live on in the cache.
  const withdrawn = [403, 404].includes(query.error?.status);

  if (query.data !== undefined && !withdrawn) return children(query.data);
  if (query.isPaused) return <Failure />;
  if (query.isError) return <Failure error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
