import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import useSession from './useSession';

/** Like `useState`, but remembered on this phone for this account: `[value, setValue, isLoaded]`. */
export default function usePreference(name, fallback) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const key = `preference:${user?.id ?? 'guest'}:${name}`;
  const { data, isPending } = useQuery({
    queryKey: [key],
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(key)),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { persist: false },
  });

  function setValue(value) {
    queryClient.cancelQueries({ queryKey: [key] });
    queryClient.setQueryData([key], value);
    return AsyncStorage.setItem(key, JSON.stringify(value));
  }

  return [data ?? fallback, setValue, !isPending];
}
