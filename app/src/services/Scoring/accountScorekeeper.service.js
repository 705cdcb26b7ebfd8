import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../helpers/Device/id.helper';
import { http } from '../Common/http.service';
import { createScorekeeper } from './scorekeeper.service';
import { scoringStateFor } from './scoringState.service';
import { saveStrandedTaps } from './strandedTaps.service';

function openScorekeeper(userId) {
  const beforeChange = (card, round) =>
    saveStrandedTaps({ keeper, scoringState: scoringStateFor(userId), userId }, card, round);
  const keeper = createScorekeeper({ userId, storage: AsyncStorage, http, newId, beforeChange });
  return keeper;
}

const scorekeepers = new Map();

/** One for each account, so that a second golfer on this phone neither sees nor sends the first one's scores. */
export function scorekeeperFor(userId) {
  if (!scorekeepers.has(userId)) scorekeepers.set(userId, openScorekeeper(userId));
  return scorekeepers.get(userId);
}
