import { View } from 'react-native';
import styles from '../../../styles/Common/fields.styles';
import { Text } from '../index';

/** A label above a control, with its error or hint beneath. */
export default function Field({ label, hint, error, dark, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" tone={dark ? 'onDark' : 'ink'}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone={dark ? 'onDarkBad' : 'bad'}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone={dark ? 'onDarkSecond' : 'third'}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
