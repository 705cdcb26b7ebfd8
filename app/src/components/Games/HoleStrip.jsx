import { SIDES } from '@golf-community/rules/games/sides';
import { View } from 'react-native';
import { dotted } from '../../helpers/Common/wording.helper';
import { sideName } from '../../helpers/Games/standing.helper';
import styles from '../../styles/Games/results.styles';
import { Stack, Text } from '../Common';

function Hole({ card, sides, hole: { number, winnerIds } }) {
  const winner = SIDES[sides.findIndex((ids) => ids.includes(winnerIds[0]))];
  const spoken = `Hole ${number}: ${winner ? `won by ${sideName(card, winnerIds)}` : 'halved'}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.stripHole}>
      <Text variant="caption" tone="onDarkSecond" allowFontScaling={false}>
        {number}
      </Text>
      <View style={[styles.stripResult, winner && styles[`strip${winner}`]]}>
        <Text variant="tag" tone={winner ? 'ink' : 'onDark'} allowFontScaling={false}>
          {winner ?? '½'}
        </Text>
      </View>
    </View>
  );
}

/** Which of two sides won each hole, in the order played. */
export default function HoleStrip({ card, result: { sides, holes } }) {
  if (holes.length === 0) return null;
  return (
    <Stack gap="sm">
      <View style={styles.holeStrip}>
        {holes.map((hole) => (
          <Hole key={hole.number} card={card} sides={sides} hole={hole} />
        ))}
      </View>
      <Text variant="caption" tone="onDarkSecond">
        {dotted(sides.map((ids, at) => `${SIDES[at]}: ${sideName(card, ids)}`))}
      </Text>
    </Stack>
  );
}
