import { useState } from 'react';
import MyBookingCard from '../../components/Booking/MyBookingPanel';
import { Empty, Page, PagedList, Segments } from '../../components/Common';
import { useMyBookings } from '../../hooks/Booking/useMyBookings';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function MyBookingsScreen({ navigation }) {
  const [when, setWhen] = useState('upcoming');
  const bookings = useMyBookings(when);
  const none = (
    <Empty
      icon="ticket-confirmation-outline"
      title={`No ${when} bookings`}
      message="Tee times that you book are kept here."
      action={{ label: 'Find a tee time', onPress: () => navigation.popTo('Tabs', { screen: 'Book' }) }}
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
        renderItem={(booking) => <MyBookingCard booking={booking} />}
        whenEmpty={none}
      />
    </Page>
  );
}
