import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from '../../helpers/Common/store.helper';

const setting = createStore(false);
AccessibilityInfo.isReduceMotionEnabled().then(setting.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', setting.set);

export default function useReducedMotion() {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
