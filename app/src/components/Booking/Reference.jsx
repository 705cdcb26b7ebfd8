import { View } from 'react-native';
import styles from '../../styles/Booking/teeTimes.styles';
import { Text } from '../Common';

export default function Reference({ code }) {
  return (
    <View style={styles.reference}>
      <Text variant="eyebrow" tone="third">
        Reference
      </Text>
      <Text selectable variant="heading" figures style={styles.referenceCode}>
        {code}
      </Text>
    </View>
  );
}
