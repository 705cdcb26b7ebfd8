import { View } from 'react-native';
import { haptics } from '../../helpers/Device/touch.helper';
import styles from '../../styles/Common/controls.styles';
import Tappable from './Tappable';
import Text from './Text';

/** One of two to four short options, each `{ value, label, disabled? }`. */
export default function Segments({ label, options, value, onChange, disabled }) {
  function choose(option) {
    haptics.choose();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            disabled={disabled || option.disabled}
            onPress={() => choose(option)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, chosen && styles.chosenSegment]}>
              <Text variant="label" tone={chosen ? 'ink' : 'second'} centred maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
