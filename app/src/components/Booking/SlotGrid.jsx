import { useWindowDimensions, View } from 'react-native';
import styles from '../../styles/Booking/teeTimes.styles';
import { size, space } from '../../theme';

// Room for a price such as "THB 2,800.00".
const NARROWEST_CELL = 118;

/** Lays `items` out in as many equal columns as the screen and the text size allow. */
export default function SlotGrid({ items, children }) {
  const { width, fontScale } = useWindowDimensions();
  const usableWidth = Math.min(width, size.column) - 2 * space.lg + space.sm;
  const columns = Math.max(1, Math.floor(usableWidth / (NARROWEST_CELL * Math.max(1, fontScale))));
  const share = { width: `${Math.floor(1000 / columns) / 10}%` };
  return (
    <View style={styles.slotGrid}>
      {items.map((item) => (
        <View key={item.id} style={[styles.slotCell, share]}>
          {children(item)}
        </View>
      ))}
    </View>
  );
}
