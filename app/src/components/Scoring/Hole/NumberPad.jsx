import { SCORE_RANGES } from '@golf-community/rules/round/holeScore';
import { View } from 'react-native';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Button, Row, Sheet } from '../../Common';
import ScoreKey from './ScoreKey';

/** Every value of `strokes`, `putts` or `penalties`, for the hole that the row's own buttons don't cover. */
export default function NumberPad({ field, name, value, onChoose, onPickUp, onClear, onClose }) {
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
