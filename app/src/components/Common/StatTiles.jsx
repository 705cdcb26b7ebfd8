import { View } from 'react-native';
import styles from '../../styles/Common/surfaces.styles';
import Panel from './Panel';
import Text from './Text';

/** Each stat is `{ label, value, hint? }`. */
export default function StatTiles({ stats, columns = 3 }) {
  const flexBasis = `${Math.floor(100 / (columns + 1)) + 1}%`;
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value, hint }) => (
        <Panel key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Text variant="heading" figures centred maxFontSizeMultiplier={1.4}>
            {value ?? '—'}
          </Text>
          <Text variant="tag" tone="second" centred maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" tone="third" centred>
              {hint}
            </Text>
          ) : null}
        </Panel>
      ))}
    </View>
  );
}
