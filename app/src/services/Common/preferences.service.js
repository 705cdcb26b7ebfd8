import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../helpers/Common/store.helper';
import { watchOtherTabs } from '../../helpers/Device/tabs.helper';

const PREFIX = 'preference:';

/** Every account's preferences, by `preferenceKey`. They are read before the first screen, so none flashes its default. */
export const preferences = createStore({});

export const preferenceKey = (accountId, name) => `${PREFIX}${accountId ?? 'guest'}:${name}`;

export async function restorePreferences() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const rows = await AsyncStorage.multiGet(keys);
  preferences.set(Object.fromEntries(rows.map(([key, json]) => [key, JSON.parse(json)])));
}

watchOtherTabs(PREFIX, restorePreferences);

export function savePreference(key, value = null) {
  preferences.set({ ...preferences.get(), [key]: value });
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function forgetPreferences(accountId) {
  const isOthers = ([key]) => !key.startsWith(preferenceKey(accountId, ''));
  preferences.set(Object.fromEntries(Object.entries(preferences.get()).filter(isOthers)));
}
