import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Screens stay mounted under one another, so a query that went stale there is fetched again on coming back. */
export default function useRefreshOnReturn({ isStale, refetch }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isStale) return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}
