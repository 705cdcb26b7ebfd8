import { useState } from 'react';
import { showFailure, showToast } from '../../helpers/Common/toast.helper';
import useOnline from './useOnline';

/** Props for a `RefreshControl` that spins only for a real pull. */
export default function usePullToRefresh(query) {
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
