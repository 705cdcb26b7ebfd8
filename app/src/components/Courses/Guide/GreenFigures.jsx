import { measuredIn } from '@golf-community/rules/courses/lengths';
import { counted } from '../../../helpers/Common/wording.helper';
import styles from '../../../styles/Courses/guide.styles';
import { Row, Stack, Text } from '../../Common';

const PARTS = { front: 'Front', middle: 'Middle', back: 'Back' };

/** Front, middle and back on charcoal. A green that golfers marked has only a middle, and says how many did. */
export default function GreenFigures({ distances, markedBy, unit, large }) {
  const [main, side] = large ? ['display', 'title'] : ['title', 'subheading'];
  const source = markedBy > 0 ? `Marked by ${counted(markedBy, 'golfer')}` : null;
  const text = { centred: true, maxFontSizeMultiplier: 1.2 };
  return (
    <Row style={styles.greenFigures}>
      {Object.entries(distances).map(([part, metres]) => {
        const figure = metres === null ? '—' : measuredIn(unit, metres);
        const label = [`${PARTS[part]} ${figure} ${unit}`, source].filter(Boolean).join('. ');
        const isMiddle = part === 'middle';
        return (
          <Stack key={part} gap="none" fill={large} accessible role="img" aria-label={label}>
            <Text variant={isMiddle ? main : side} tone={isMiddle ? 'sky' : 'onDark'} figures {...text}>
              {figure}
              {source && (
                <Text variant="caption" tone="onDark" {...text}>
                  {' to middle'}
                </Text>
              )}
            </Text>
            <Text variant="caption" tone="onDarkSecond" {...text}>
              {source ?? PARTS[part]}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}
