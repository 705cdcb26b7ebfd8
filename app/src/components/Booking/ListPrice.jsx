import { formatMoney } from '@golf-community/rules/booking/money';
import styles from '../../styles/Booking/teeTimes.styles';
import { Text } from '../Common';

/** Struck through, and shown only where there is a discount. */
export default function ListPrice({ slot: { listPrice, discountPrice, currency }, tone = 'third' }) {
  if (listPrice === discountPrice) return null;
  const price = formatMoney(listPrice, currency);
  return (
    <Text variant="caption" tone={tone} figures aria-label={`usually ${price}`} style={styles.struck}>
      {price}
    </Text>
  );
}
