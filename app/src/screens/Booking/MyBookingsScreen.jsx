import { formatMoney } from '@golf-community/rules/booking/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, Empty, Icon, Page, PagedList, Panel, Row, Segments, Stack, Text } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { STATUS_BADGES } from '../../constants/teeTimes.constants';
import { partyText } from '../../helpers/Booking/teeTimeText.helper';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { useMyBookings } from '../../hooks/Booking/useMyBookings';
import styles from '../../styles/Booking/teeTimes.styles';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function MyBookingPanel({ booking }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate(ROUTES.BOOKING, { bookingId: booking.id })}>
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
    </Panel>
  );
}

export default function MyBookingsScreen({ navigation }) {
  const [when, setWhen] = useState('upcoming');
  const bookings = useMyBookings(when);
  const none = (
    <Empty
      icon="ticket-confirmation-outline"
      title={`No ${when} bookings`}
      message="Tee times that you book are kept here."
      action={{ label: 'Find a tee time', onPress: () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.BOOK }) }}
    />
  );

  return (
    <Page
      title="My bookings"
      scroll={false}
      pinned={<Segments label="Bookings" options={LISTS} value={when} onChange={setWhen} />}
    >
      <PagedList
        key={when}
        query={bookings}
        renderItem={(booking) => <MyBookingPanel booking={booking} />}
        whenEmpty={none}
      />
    </Page>
  );
}
