import { useNavigation } from '@react-navigation/native';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { useMyBookings } from '../../hooks/Booking/useMyBookings';
import useRefreshOnReturn from '../../hooks/Common/useRefreshOnReturn';
import { ListRow, RowGroup } from '../Common';

export default function MyBookingsLink() {
  const navigation = useNavigation();
  const upcoming = useMyBookings('upcoming');
  useRefreshOnReturn(upcoming);
  const next = upcoming.items.find(({ status }) => status === 'confirmed');
  return (
    <RowGroup>
      <ListRow
        icon="ticket-confirmation-outline"
        title="My bookings"
        subtitle={next ? `Next: ${whenText(next)}` : 'Upcoming and past'}
        onPress={() => navigation.navigate('MyBookings')}
      />
    </RowGroup>
  );
}
