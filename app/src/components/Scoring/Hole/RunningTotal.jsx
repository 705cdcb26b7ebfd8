import { memo } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { pickUpsText, pointsText, strokesText, totalText } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Text } from '../../Common';

/** A game's points lead, with the strokes beneath. Pick-ups, which the strokes leave out, take that line. */
export default memo(function RunningTotal({ name, game, pickUps, ...line }) {
  const strokes = strokesText(line);
  const points = line.thru > 0 && pointsText(line, game);
  const leftOut = pickUpsText(pickUps);
  const beneath = leftOut ?? (points && strokes);
  const spoken = `${name}’s total: ${dotted([totalText(line, game), leftOut])}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.total}>
      <Text variant="strong" figures testID="running-total">
        {points || strokes}
      </Text>
      {beneath && (
        <Text variant="caption" tone="second" figures>
          {beneath}
        </Text>
      )}
    </View>
  );
});
