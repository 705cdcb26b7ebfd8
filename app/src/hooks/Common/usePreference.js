import { useSyncExternalStore } from 'react';
import { preferenceKey, preferences, savePreference } from '../../services/Common/preferences.service';
import useSession from '../Account/useSession';

/** Like `useState`, but remembered on this phone for this account. */
export default function usePreference(name, fallback) {
  const key = preferenceKey(useSession().user?.id, name);
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get()[key]);
  return [value ?? fallback, (next) => savePreference(key, next)];
}
