import { CANCEL_NOTICE_HOURS, isInTimeToCancel } from '@golf-community/rules/booking/booking';
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import Bill from '../../components/Booking/Bill';
import TeeTimePanel from '../../components/Booking/TeeTimePanel';
import { Button, Icon, Page, QueryState, Stack, Text } from '../../components/Common';
import ContactButtons from '../../components/Courses/ContactButtons';
import { ROUTES } from '../../constants/routes.constants';
import { deadlineText } from '../../helpers/Booking/teeTimeText.helper';
import { useCancellation, useMyBooking } from '../../hooks/Booking/useMyBookings';
import useReducedMotion from '../../hooks/Common/useReducedMotion';
import styles from '../../styles/Booking/teeTimes.styles';

function BookedTick() {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0.4));

  useEffect(() => {
    Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [scale]);

  return (
    <Stack gap="md" style={styles.success}>
      <Animated.View style={[styles.tick, { transform: [{ scale }] }]}>
        <Icon name="check" size={56} tone="onDark" />
      </Animated.View>
      <Text role="heading" aria-level={2} variant="title" centred>
        You’re booked
      </Text>
    </Stack>
  );
}

function Reference({ code }) {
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

function Cancellation({ booking }) {
  const cancellation = useCancellation(booking);
  const isInTime = isInTimeToCancel(booking, new Date());
  return (
    <Stack gap="sm">
      <Button kind="danger" label="Cancel booking" disabled={!isInTime} {...cancellation} />
      <Text variant="small" tone="third" centred>
        {isInTime
          ? `You can cancel until ${deadlineText(booking)}, course time.`
          : `Cancelling closes ${CANCEL_NOTICE_HOURS} hours before the tee time. If you can’t play, tell the course.`}
      </Text>
    </Stack>
  );
}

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
            <TeeTimePanel
              teeTime={booking}
              status={booking.status}
              onPress={() => navigation.navigate(ROUTES.COURSE, { courseId: booking.courseId })}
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
