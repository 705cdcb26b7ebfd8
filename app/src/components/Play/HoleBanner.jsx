import { View } from 'react-native';
import { holeFacts } from '../../helpers/cardText.helper';
import styles from '../../styles/holeEntry.styles';
import { IconButton, Row, Text } from '../Common';

export default function HoleBanner({ hole, unit, onPrevious, onNext }) {
  return (
    <Row gap="none" style={styles.hole}>
      <IconButton icon="chevron-left" tone="onDark" label="Previous hole" disabled={!onPrevious} onPress={onPrevious} />
      <View aria-live="polite" style={styles.holeFacts}>
        <Text role="heading" aria-level={2} variant="title" tone="onDark" maxFontSizeMultiplier={1.3}>
          Hole {hole.number}
        </Text>
        <Text variant="strong" tone="sky" centred maxFontSizeMultiplier={1.3}>
          {holeFacts(hole, unit)}
        </Text>
      </View>
      <IconButton icon="chevron-right" tone="onDark" label="Next hole" disabled={!onNext} onPress={onNext} />
    </Row>
  );
}
