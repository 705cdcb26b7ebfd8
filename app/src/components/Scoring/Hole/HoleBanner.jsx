import { holeOn } from '@golf-community/rules/round/cardProgress';
import { useWindowDimensions, View } from 'react-native';
import { holeFacts } from '../../../helpers/Scoring/cardText.helper';
import useHole from '../../../hooks/Scoring/useHole';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { IconButton, Text } from '../../Common';
import { HoleDistances, useGround } from './HoleDistances';

const NARROW_SCREEN = 360;

export default function HoleBanner({ entry, unit }) {
  const { place, lead } = useHole();
  const hole = holeOn(lead, place.number);
  const ground = useGround();
  const variant = useWindowDimensions().width < NARROW_SCREEN ? 'heading' : 'title';
  return (
    <View style={styles.hole}>
      <IconButton
        icon="chevron-left"
        tone="onDark"
        label="Previous hole"
        disabled={!place.previous}
        onPress={entry.toPrevious}
      />
      <View aria-live="polite" style={styles.holeFacts}>
        <Text role="heading" aria-level={2} variant={variant} tone="onDark" maxFontSizeMultiplier={1.3}>
          {`Hole ${hole.number}`}
        </Text>
        <Text variant="label" tone="sky" maxFontSizeMultiplier={1.3}>
          {holeFacts(hole, ground.distances ? undefined : unit)}
        </Text>
      </View>
      <HoleDistances ground={ground} unit={unit} />
      <IconButton icon="chevron-right" tone="onDark" label="Next hole" disabled={!place.next} onPress={entry.toNext} />
    </View>
  );
}
