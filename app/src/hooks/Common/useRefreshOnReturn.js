import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Screens stay mounted under one another, so a query that went stale there is fetched again on coming back. */
export default function useRefreshOnReturn({ isStale, isPending, refetch }) {
  const navigation = useNavigation();
  // A query also counts as stale while its first answer is on the way.
  const isOld = isStale && !isPending;
  useEffect(() => {
    if (isOld) return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isOld, refetch]);
}
