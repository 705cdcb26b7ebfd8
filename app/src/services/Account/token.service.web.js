import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOtherTabs } from '../../helpers/Device/tabs.helper';

const KEY = 'session-token';

let inUse = localStorage.getItem(KEY);

export const readToken = () => AsyncStorage.getItem(KEY);

export function writeToken(token) {
  inUse = token;
  return AsyncStorage.setItem(KEY, token);
}

export function eraseToken() {
  inUse = null;
  return AsyncStorage.removeItem(KEY);
}

/** Calls `onLost` when another tab signs out or in. After a sign-in this tab starts again, as that golfer. */
export const watchToken = (onLost) =>
  watchOtherTabs(KEY, () => {
    const token = localStorage.getItem(KEY);
    if (token === inUse) return;
    inUse = token;
    onLost();
    if (token) location.reload();
  });
