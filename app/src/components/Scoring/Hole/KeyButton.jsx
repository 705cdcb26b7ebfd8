import { Text, View } from 'react-native';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Tappable } from '../../Common';

/** A target that fills its share of a row, around a box with this `look` that holds an `icon` or `text` in a `face`. */
export default function KeyButton({ look, face, icon, text, checked, ...props }) {
  return (
    <Tappable repeatable aria-checked={checked} style={styles.keyTarget} {...props}>
      <View style={look}>
        {icon || (
          <Text maxFontSizeMultiplier={1.3} style={face}>
            {text}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
