import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../helpers/id.helper';
import { http } from './http.service';
import { createScorekeeper } from './scorekeeper.service';

// The screen shows a save before any work goes into sending it.
const SEND_AFTER_MS = 100;
const defer = (send) => setTimeout(send, SEND_AFTER_MS);

const scorekeepers = new Map();

/** One for each account, so that a second golfer on this phone neither sees nor sends the first one's scores. */
export function scorekeeperFor(userId) {
  if (!scorekeepers.has(userId))
    scorekeepers.set(userId, createScorekeeper({ userId, storage: AsyncStorage, http, newId, defer }));
  return scorekeepers.get(userId);
}
