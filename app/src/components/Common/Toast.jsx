import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { hideToast, toastStore } from '../../helpers/Common/toast.helper';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Common/overlays.styles';
import Tappable from './Tappable';
import Text from './Text';

/** Pages and sheets each draw the toast, so that it clears their own bottom bar and the keyboard. */
export default function Toast() {
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.get);
  if (!toast) return null;
  const { message, action } = toast;

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toastDock}>
      <View role="status" style={[layout.column, layout.row, styles.toast, !action && styles.passiveToast]}>
        <Text variant="small" tone="onDark" style={styles.toastText}>
          {message}
        </Text>
        {action ? (
          <Tappable label={action.label} onPress={act} style={styles.toastAction}>
            <Text variant="label" tone="sky">
              {action.label}
            </Text>
          </Tappable>
        ) : null}
      </View>
    </View>
  );
}
