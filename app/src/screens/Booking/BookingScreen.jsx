import Bill from '../../components/Booking/Bill';
import BookedTick from '../../components/Booking/BookedTick';
import Cancellation from '../../components/Booking/Cancellation';
import Reference from '../../components/Booking/Reference';
import TeeTimeCard from '../../components/Booking/TeeTimePanel';
import { Button, Page, QueryState } from '../../components/Common';
import ContactButtons from '../../components/Courses/ContactButtons';
import { useMyBooking } from '../../hooks/Booking/useMyBookings';

export default function BookingScreen({ navigation, route }) {
  const { bookingId, justBooked } = route.params;
  const query = useMyBooking(bookingId);
  const isConfirmed = query.data?.status === 'confirmed';
  const done = justBooked && <Button label="Done" onPress={() => navigation.goBack()} />;

  return (
    <Page title="Booking" closes={justBooked} footer={done} refresh={query}>
      <QueryState query={query}>
        {(booking) => (
          <>
            {justBooked && isConfirmed && <BookedTick />}
            <Reference code={booking.reference} />
            <TeeTimeCard
              teeTime={booking}
              status={booking.status}
              onPress={() => navigation.navigate('Course', { courseId: booking.courseId })}
            />
            <Bill prices={booking} party={booking} note={isConfirmed && 'You pay at the course.'} />
            <ContactButtons course={booking.course} />
            {isConfirmed && <Cancellation booking={booking} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
