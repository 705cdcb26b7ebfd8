import { formatHandicap } from '@golf-community/rules/common/format';
import { Platform } from 'react-native';
import { TextField } from '../Common/Form';

// No decimal pad has the plus sign that a plus handicap needs.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

const typingOver = (ownIndex) => ({
  label: 'Handicap for this round',
  placeholder: formatHandicap(ownIndex),
  hint: 'Type another to use it for this round only. Everyone on the card sees it.',
});

/** Holds the text that `typedHandicap` reads. For a player with their `ownIndex`, that text takes its place. */
export default function HandicapField({ ownIndex, ...field }) {
  return (
    <TextField
      label="Handicap index"
      hint="Optional, such as 18.4 or +1.2"
      keyboardType={KEYBOARD}
      maxLength={6}
      {...(ownIndex != null && typingOver(ownIndex))}
      {...field}
    />
  );
}
