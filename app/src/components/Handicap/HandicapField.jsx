import { Platform } from 'react-native';
import { TextField } from '../Common/Form';

// No decimal pad has the plus sign that a plus handicap needs.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

/** Holds the text that `typedHandicap` reads. */
export default function HandicapField(field) {
  return (
    <TextField
      label="Handicap index"
      hint="Optional, such as 18.4 or +1.2"
      keyboardType={KEYBOARD}
      maxLength={6}
      {...field}
    />
  );
}
