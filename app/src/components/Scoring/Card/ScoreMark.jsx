import { scoreName } from '@golf-community/rules/round/stats';
import { View } from 'react-native';
import styles, { scoreMarks } from '../../../styles/Scoring/scoreGrid.styles';
import { Text } from '../../Common';
import StrokeDots from '../../Courses/Scorecard/StrokeDots';

const RING_GAP = 4;

/** Circles under par and squares over it, doubled at two or more, with a dot beneath for each stroke received. */
export default function ScoreMark({ score, received, size = 24 }) {
  const toPar = score?.strokes ? score.strokes - score.par : 0;
  const { shape, ground, tone, isDoubled } = scoreMarks[scoreName(toPar)];
  const ring = (width) => [styles.ring, { width, height: width }];

  return (
    <View style={styles.score}>
      <View style={[ring(size), shape, score?.clash && styles.clash, !isDoubled && ground]}>
        <View style={[ring(size - RING_GAP), isDoubled && [shape, ground]]}>
          <Text variant={size > 30 ? 'strong' : 'tag'} tone={tone} allowFontScaling={false}>
            {score?.pickedUp ? '✕' : score?.strokes}
          </Text>
        </View>
        {score?.clash ? (
          <View style={styles.clashMark}>
            <Text variant="tag" tone="onDark" allowFontScaling={false}>
              !
            </Text>
          </View>
        ) : null}
      </View>
      <View style={styles.marks}>
        <StrokeDots strokes={received} across />
      </View>
    </View>
  );
}
