import Bill from '../../components/Book/Bill';
import BookedTick from '../../components/Book/BookedTick';
import Cancellation from '../../components/Book/Cancellation';
import Reference from '../../components/Book/Reference';
import TeeTimeCard from '../../components/Book/TeeTimeCard';
import { Button, Page, QueryState } from '../../components/Common';
import ContactButtons from '../../components/Courses/ContactButtons';
import { useMyBooking } from '../../hooks/useMyBookings';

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
