import { isSharp } from '@golf-community/rules/geometry/marks';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import * as Location from 'expo-location';
import { createStore } from '../../helpers/Common/store.helper';
import { watchPosition } from '../../helpers/Device/position.helper';

const STILL = { metres: 5, ms: 30_000 };
const LOCATING = { status: 'locating' };

const state = createStore(LOCATING);
let followers = 0;
let stopFollowing;

/** Watches, if `permission` resolves to granted, and eases off while the golfer stands still. Answers how to stop. */
function follow(permission) {
  let isCurrent = true;
  let pace, watcher, stood, restTimer;
  const report = (news) => void (isCurrent && state.set(news));
  const lost = () => report({ status: 'unavailable' });
  const unwatch = () => watcher?.then((subscription) => subscription?.remove());

  function watch(wanted) {
    if (!isCurrent || wanted === pace) return;
    unwatch();
    pace = wanted;
    watcher = watchPosition(pace, found, lost).catch(lost);
  }

  function found({ latitude, longitude, accuracy }) {
    if (!isCurrent) return;
    const fix = { lat: latitude, lng: longitude, accuracy: accuracy ?? Infinity };
    report({ status: 'found', fix });
    if (stood && metresBetween(stood, fix) < STILL.metres && isSharp(fix) === isSharp(stood)) return;
    stood = fix;
    watch('walking');
    clearTimeout(restTimer);
    restTimer = setTimeout(() => watch('resting'), STILL.ms);
  }

  permission.then(({ granted }) => (granted ? watch('walking') : report({ status: 'off' })), lost);
  return () => {
    isCurrent = false;
    clearTimeout(restTimer);
    unwatch();
    // A distance from where the golfer last stood would be a wrong one.
    state.set(LOCATING);
  };
}

/** One watch on the phone's position, which runs while anything subscribes, and never asks for permission itself. */
export const livePosition = {
  get: state.get,
  subscribe(listener) {
    const unsubscribe = state.subscribe(listener);
    if (++followers === 1) stopFollowing = follow(Location.getForegroundPermissionsAsync());
    return () => {
      unsubscribe();
      if (--followers === 0) stopFollowing();
    };
  },
};

/** Resolves to whether the golfer allows it. */
export async function askToFollow() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (followers > 0) {
    stopFollowing();
    stopFollowing = follow(Promise.resolve({ granted }));
  }
  return granted;
}
