import { useCallback, useState } from 'react';
import { View } from 'react-native';
import styles from '../../../styles/Scoring/holeEntry.styles';
import NumberPad from './NumberPad';
import ScoreKey from './ScoreKey';

/** The likely values of one field, a tap each, and a last button that opens the rest and shows one if chosen. */
export default function NumberRow({ field, name, likely, value, pickedUp, kindOf, disabled, ...choices }) {
  const [isPadOpen, setPadOpen] = useState(false);
  const openPad = useCallback(() => setPadOpen(true), []);
  const isOther = Boolean(pickedUp) || (value !== null && !likely.includes(value));
  const other = isOther ? `: ${pickedUp ? 'picked up' : value}` : '';

  return (
    <View role="radiogroup" aria-label={`${name}’s ${field}`} style={styles.keys}>
      {likely.map((number, at) => (
        <ScoreKey
          key={at}
          value={number}
          label={`${name}, ${field} ${number}`}
          kind={kindOf(number)}
          chosen={number === value}
          disabled={disabled}
          onPress={choices.onChoose}
        />
      ))}
      <ScoreKey
        role="button"
        label={`${name}, other ${field}${other}`}
        text={value}
        icon={pickedUp ? 'close' : !isOther && 'dots-horizontal'}
        kind={kindOf(null)}
        chosen={isOther}
        disabled={disabled}
        onPress={openPad}
      />
      {isPadOpen && <NumberPad {...{ field, name, value }} {...choices} onClose={() => setPadOpen(false)} />}
    </View>
  );
}
