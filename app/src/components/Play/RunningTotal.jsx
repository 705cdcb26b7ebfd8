import { memo } from 'react';
import { View } from 'react-native';
import { counted, totalText } from '../../helpers/cardText.helper';
import styles from '../../styles/holeEntry.styles';
import { Text } from '../Common';

/** In Stableford the points lead, with the strokes beneath. */
export default memo(function RunningTotal({ name, game, ...line }) {
  const strokes = totalText(line, 'stroke');
  const hasPoints = game === 'stableford' && line.thru > 0 && line.points !== null;
  return (
    <View accessible role="img" aria-label={`${name}’s total: ${totalText(line, game)}`} style={styles.total}>
      <Text variant="strong" figures testID="running-total">
        {hasPoints ? counted(line.points, 'pt') : strokes}
      </Text>
      {hasPoints && (
        <Text variant="caption" tone="second" figures>
          {strokes}
        </Text>
      )}
    </View>
  );
});
