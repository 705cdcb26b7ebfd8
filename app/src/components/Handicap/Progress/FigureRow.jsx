import { FIGURES } from '../../../constants/progress.constants';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Handicap/handicap.styles';
import { ListRow, Stack, Text } from '../../Common';

export default function FigureRow({ name, now, before }) {
  const { label, decimals, unit, higherIsBetter } = FIGURES[name];
  const shown = (value) => value.toFixed(decimals);
  const change = before?.value == null ? null : shown(now.value) - shown(before.value);
  const isBetter = change > 0 === higherIsBetter;
  const earlier = change === null ? '' : ` · was ${shown(before.value)}${unit} over ${before.holes}`;
  return (
    <ListRow
      accessible
      title={label}
      subtitle={`${counted(now.holes, 'hole')}${earlier}`}
      trailing={
        <Stack gap="none" style={styles.rightAligned}>
          <Text variant="heading" figures>
            {shown(now.value) + unit}
          </Text>
          {change ? (
            <Text variant="tag" tone={isBetter ? 'good' : 'bad'}>
              {shown(Math.abs(change))}
              {unit && ' pts'} {isBetter ? 'better' : 'worse'}
            </Text>
          ) : null}
        </Stack>
      }
    />
  );
}
