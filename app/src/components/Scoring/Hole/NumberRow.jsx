import { SCORE_RANGES } from '@golf-community/rules/round/holeScore';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Button, Row, Sheet } from '../../Common';
import ScoreKey from './ScoreKey';

/** Every value of `strokes`, `putts` or `penalties`, for the hole that the row's own buttons don't cover. */
function NumberPad({ field, name, value, onChoose, onPickUp, onClear, onClose }) {
  const [least, most] = SCORE_RANGES[field];
  const closing =
    (choose) =>
    (...choice) => {
      choose(...choice);
      onClose();
    };

  return (
    <Sheet title={`${name}’s ${field}`} onClose={onClose}>
      <View role="radiogroup" aria-label={field} style={styles.pad}>
        {Array.from({ length: most - least + 1 }, (_, at) => least + at).map((number) => (
          <View key={number} style={styles.padKey}>
            <ScoreKey value={number} label={String(number)} chosen={number === value} onPress={closing(onChoose)} />
          </View>
        ))}
      </View>
      <Row>
        <Button fill kind="secondary" label="Clear" onPress={closing(onClear)} />
        {onPickUp ? <Button fill label="Pick up" onPress={closing(onPickUp)} /> : null}
      </Row>
    </Sheet>
  );
}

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
