import { ScrollView, View } from 'react-native';
import styles from '../../styles/Common/controls.styles';
import layout from '../../styles/Common/layout.styles';

/** Chips that wrap or, with `scroll`, run sideways out to the page's edges. */
export default function ChipRow({ scroll, ...props }) {
  if (!scroll) return <View style={[styles.chips, layout.wrap]} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipStrip}
      contentContainerStyle={styles.chipStripContent}
    >
      <View style={styles.chips} {...props} />
    </ScrollView>
  );
}
