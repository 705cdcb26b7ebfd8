import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseToken, readToken, writeToken } from './token.service';

const USER_KEY = 'session-user';

export const saveUser = (user) => AsyncStorage.setItem(USER_KEY, JSON.stringify(user));

export const saveSession = ({ token, user }) => Promise.all([writeToken(token), saveUser(user)]);

/** Leaves everything else on the phone alone, so that unsent scores wait for their golfer to sign in again. */
export const eraseSession = () => Promise.all([eraseToken(), AsyncStorage.removeItem(USER_KEY)]);

export async function readSession() {
  try {
    const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
    return token && user ? { token, user: JSON.parse(user) } : null;
  } catch {
    // Android cannot decrypt a token restored from another phone's backup.
    return null;
  }
}

/** Every row that the phone keeps for an account is named `kind:account:…`. */
export async function eraseAccountData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.includes(`:${userId}:`)).map((key) => AsyncStorage.removeItem(key)));
}
