import { golferOn } from '@golf-community/rules/geometry/yardageBook';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { createStore } from '../../helpers/Common/store.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { openSettings } from '../../helpers/Device/phoneSettings.helper';
import { askToFollow, livePosition } from '../../services/Courses/livePosition.service';
import usePreference from '../Common/usePreference';

const SWITCHED_OFF = createStore({ status: 'off' });
const PAUSED = createStore({ status: 'locating' });

/** `[isOn, setOn]`. It starts on, so a phone that already allows location needs no tap. Switching it on asks. */
export function useDistancesSwitch() {
  const [isOn, remember] = usePreference('measure-to-green', true);

  async function setOn(wanted) {
    remember(wanted);
    if (wanted && !(await askToFollow()))
      showToast('Location is off, so there are no distances.', { label: 'Open settings', onPress: openSettings });
  }
  return [isOn, setOn];
}

/**
 * Follows the golfer while the screen and the app are in front. `status` is off, locating, found or unavailable, and
 * `fix` is `{ lat, lng, accuracy }`, in metres.
 */
export function useLivePosition() {
  const [isOn] = useDistancesSwitch();
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const whileOn = useIsFocused() && isAppInFront ? livePosition : PAUSED;
  const source = isOn ? whileOn : SWITCHED_OFF;
  return useSyncExternalStore(source.subscribe, source.get);
}

export function useGolferOn(plan) {
  const { fix } = useLivePosition();
  return useMemo(() => golferOn(plan, fix), [plan, fix]);
}
