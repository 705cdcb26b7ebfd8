import { memo } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { receivedText } from '../../../helpers/Scoring/cardText.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Text } from '../../Common';
import StrokeDots from '../../Courses/Scorecard/StrokeDots';

/** `facts` describe the hole from a player's own tee. */
export default memo(function PlayerName({ name, side, team, received, facts }) {
  const about = dotted([team ?? (side && `Side ${side}`), facts ?? receivedText(received)]);
  return (
    <View style={layout.fill}>
      <View
        accessible
        role="heading"
        aria-level={3}
        aria-label={dotted([name, receivedText(received)])}
        style={styles.playerName}
      >
        <Text variant="strong" numberOfLines={1} style={styles.shrinking}>
          {name}
        </Text>
        <StrokeDots strokes={received} across />
      </View>
      {about ? (
        <Text variant="caption" tone="second">
          {about}
        </Text>
      ) : null}
    </View>
  );
});
