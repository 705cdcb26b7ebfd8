import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showFailure, showToast } from '../../helpers/Common/toast.helper';
import useOnline from './useOnline';

/** Props for a `RefreshControl` that spins only for a real pull. */
export function usePullToRefresh(query) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function onRefresh() {
    if (!online) return showToast('You’re offline. This will refresh when you’re back.');
    setPulled(true);
    const { error } = await query.refetch();
    setPulled(false);
    if (error) showFailure(error, onRefresh);
  }

  return { refreshing: pulled && online, onRefresh };
}

/** Screens stay mounted under one another, so a query that went stale there is fetched again on coming back. */
export function useRefreshOnReturn({ isStale, isPending, refetch }) {
  const navigation = useNavigation();
  // A query also counts as stale while its first answer is on the way.
  const isOld = isStale && !isPending;
  useEffect(() => {
    if (isOld) return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isOld, refetch]);
}
