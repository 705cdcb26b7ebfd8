import { Alert } from 'react-native';

/** Asks a yes-or-no question in the phone's own dialog, and resolves to the answer, or to `otherLabel` for a third. */
export function confirm({ title, message, confirmLabel, otherLabel, cancelLabel = 'Cancel', destructive = false }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      ...(otherLabel ? [{ text: otherLabel, onPress: () => resolve(otherLabel) }] : []),
      { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
