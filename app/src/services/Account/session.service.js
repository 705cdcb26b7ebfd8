import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearPhotoCache } from '../../helpers/Device/photoCache.helper';
import { forgetPreferences } from '../Common/preferences.service';
import { scorekeeperFor } from '../Scoring/accountScorekeeper.service';
import { scoringStateFor } from '../Scoring/scoringState.service';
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

/** The rounds and photos that the server has too, which a phone may keep only while its session lasts. */
export const eraseCopies = (userId) => Promise.all([scorekeeperFor(userId).forgetSent(), clearPhotoCache()]);

/** Every row kept for an account is named `kind:account:…`. */
async function eraseRows(userId, sparedKinds = []) {
  const isErased = (key) => key.includes(`:${userId}:`) && !sparedKinds.includes(key.split(':')[0]);
  await Promise.all((await AsyncStorage.getAllKeys()).filter(isErased).map((key) => AsyncStorage.removeItem(key)));
}

/** Leaves only the outbox and the rounds that it stands on. */
export async function eraseAllButUnsent(userId) {
  const scoringState = scoringStateFor(userId);
  await Promise.all([eraseCopies(userId), scoringState.loading]);
  await scoringState.erase(Object.keys(scoringState.notes.get()));
  forgetPreferences(userId);
  await eraseRows(userId, ['outbox', 'round']);
}

export async function eraseAccountData(userId) {
  await scorekeeperFor(userId).forgetAll();
  await eraseAllButUnsent(userId);
  // What a newer release left in the outbox, which the scorekeeper does not touch.
  await eraseRows(userId);
}
