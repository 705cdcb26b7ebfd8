import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import styles from '../../../styles/Courses/guide.styles';
import { size, space } from '../../../theme';
import { Tappable, Text } from '../../Common';

const PITCH = size.touch + space.xs;

export default function HoleNumbers({ count, number, onChange }) {
  const strip = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width > 0) strip.current.scrollTo({ x: Math.max(0, (number - 0.5) * PITCH - width / 2) });
  }, [number, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View role="radiogroup" aria-label="Hole" style={styles.holeNumbers}>
        {Array.from({ length: count }, (_, at) => at + 1).map((each) => (
          <Tappable
            key={each}
            role="radio"
            label={`Hole ${each}`}
            aria-checked={each === number}
            onPress={() => onChange(each)}
            style={[styles.holeNumber, each === number && styles.chosenNumber]}
          >
            <Text variant="strong" tone={each === number ? 'onDark' : 'second'} maxFontSizeMultiplier={1.5}>
              {each}
            </Text>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}
