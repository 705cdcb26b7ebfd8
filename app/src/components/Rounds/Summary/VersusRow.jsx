import { View } from 'react-native';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Row, Text } from '../../Common';

function Side({ own, other }) {
  const isBetter = own.merit != null && other.merit != null && own.merit > other.merit;
  return (
    <View style={styles.versusSide}>
      <View style={[styles.versusFigure, isBetter && styles.better]}>
        <Text
          variant={isBetter ? 'strong' : 'body'}
          tone={isBetter ? 'good' : 'ink'}
          figures
          maxFontSizeMultiplier={1.4}
        >
          {own.value ?? '—'}
        </Text>
      </View>
    </View>
  );
}

/** Each side is `{ value, merit }`, and the one of higher merit is marked. */
export default function VersusRow({ label, left, right }) {
  const spoken = `${label}: ${left.value ?? 'none'} against ${right.value ?? 'none'}`;
  return (
    <Row accessible role="group" aria-label={spoken} style={styles.versus}>
      <Side own={left} other={right} />
      <Text variant="small" tone="second" centred maxFontSizeMultiplier={1.4} style={styles.versusLabel}>
        {label}
      </Text>
      <Side own={right} other={left} />
    </Row>
  );
}
