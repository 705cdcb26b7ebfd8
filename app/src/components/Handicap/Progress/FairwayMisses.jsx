import { View } from 'react-native';
import styles from '../../../styles/Handicap/handicap.styles';
import { Panel, Row, Section, Text } from '../../Common';

export default function FairwayMisses({ left = 0, right = 0 }) {
  if (left + right === 0) return null;
  const leftShare = Math.round((100 * left) / (left + right));
  return (
    <Section title="Where you miss fairways">
      <Panel accessible>
        <Row wrap spread>
          <Text variant="strong" figures>{`Left ${leftShare}%`}</Text>
          <Text variant="strong" figures>{`Right ${100 - leftShare}%`}</Text>
        </Row>
        <Row gap="xs">
          {left > 0 && <View style={[styles.bar, left < right && styles.lesserBar, { flex: left }]} />}
          {right > 0 && <View style={[styles.bar, right < left && styles.lesserBar, { flex: right }]} />}
        </Row>
        <Text variant="caption" tone="third">
          {`${left} left and ${right} right, of the misses that you gave a side.`}
        </Text>
      </Panel>
    </Section>
  );
}
