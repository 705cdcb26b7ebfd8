import { CANCEL_NOTICE_HOURS, isInTimeToCancel } from '@golf-community/rules/booking/booking';
import { deadlineText } from '../../helpers/Booking/teeTimeText.helper';
import { useCancellation } from '../../hooks/Booking/useMyBookings';
import { Button, Stack, Text } from '../Common';

export default function Cancellation({ booking }) {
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
