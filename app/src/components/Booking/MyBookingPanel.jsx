import { formatMoney } from '@golf-community/rules/booking/money';
import { useNavigation } from '@react-navigation/native';
import { STATUS_BADGES } from '../../constants/teeTimes.constants';
import { partyText } from '../../helpers/Booking/teeTimeText.helper';
import { formatDay } from '../../helpers/Common/calendar.helper';
import styles from '../../styles/Booking/teeTimes.styles';
import { Badge, Card, Icon, Row, Stack, Text } from '../Common';

export default function MyBookingCard({ booking }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Row>
        <Stack gap="none" style={styles.bookingTime}>
          <Text variant="subheading" tone="accent" figures>
            {booking.time}
          </Text>
          <Text variant="caption" tone="second">
            {formatDay(booking.date)}
          </Text>
        </Stack>
        <Stack gap="xs" fill>
          <Text variant="strong" numberOfLines={2}>
            {booking.course.name}
          </Text>
          <Text variant="small" tone="third">
            {partyText(booking)}
          </Text>
          <Row wrap>
            <Badge {...STATUS_BADGES[booking.status]} />
            <Text variant="label" tone="second" figures>
              {formatMoney(booking.total, booking.currency)}
            </Text>
          </Row>
        </Stack>
        <Icon name="chevron-right" tone="edge" />
      </Row>
    </Card>
  );
}
