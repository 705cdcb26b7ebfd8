import { View } from 'react-native';
import { sideName } from '../../helpers/Scoring/cardText.helper';
import styles from '../../styles/Scoring/scoreGrid.styles';
import { Stack, Text } from '../Common';

/** Who won each hole of a match, in the order played. */
export default function MatchHoles({ card }) {
  if (card.matchHoles.length === 0) return null;
  return (
    <Stack gap="sm">
      <View style={styles.holeStrip}>
        {card.matchHoles.map(({ number, winner }) => (
          <View
            key={number}
            accessible
            role="img"
            aria-label={`Hole ${number}: ${winner ? `won by ${sideName(card, winner)}` : 'halved'}`}
            style={styles.stripHole}
          >
            <Text variant="caption" tone="onDarkSecond" allowFontScaling={false}>
              {number}
            </Text>
            <View style={[styles.stripResult, winner && styles[`strip${winner}`]]}>
              <Text variant="tag" tone={winner ? 'ink' : 'onDark'} allowFontScaling={false}>
                {winner ?? '½'}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="onDarkSecond">
        A: {sideName(card, 'A')} · B: {sideName(card, 'B')}
      </Text>
    </Stack>
  );
}
