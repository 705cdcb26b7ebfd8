import { memo } from 'react';
import { View } from 'react-native';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { pickUpsText, totalText } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Text } from '../../Common';

/** In Stableford the points lead, with the strokes beneath. Pick-ups, which the strokes leave out, take that line. */
export default memo(function RunningTotal({ name, game, pickUps, ...line }) {
  const strokes = totalText(line, 'stroke');
  const hasPoints = game === 'stableford' && line.thru > 0 && line.points !== null;
  const leftOut = pickUpsText(pickUps);
  const beneath = leftOut ?? (hasPoints && strokes);
  const spoken = `${name}’s total: ${dotted([totalText(line, game), leftOut])}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.total}>
      <Text variant="strong" figures testID="running-total">
        {hasPoints ? counted(line.points, 'pt') : strokes}
      </Text>
      {beneath && (
        <Text variant="caption" tone="second" figures>
          {beneath}
        </Text>
      )}
    </View>
  );
});
