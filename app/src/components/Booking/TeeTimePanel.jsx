import { STATUS_BADGES } from '../../constants/teeTimes.constants';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { placeOf } from '../../helpers/Courses/courseText.helper';
import { Badge, Panel, Row, SampleBadge, Stack, Text } from '../Common';
import CourseEmblem from '../Courses/CourseEmblem';

/** When and where a slot or a booking is. */
export default function TeeTimePanel({ teeTime, status, onPress }) {
  const { course } = teeTime;
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        <CourseEmblem course={course} />
        <Stack gap="none" fill>
          <Text variant="subheading" figures>
            {whenText(teeTime)}
          </Text>
          <Text variant="label">{course.name}</Text>
          <Text variant="small" tone="third">
            {placeOf(course)}
          </Text>
        </Stack>
      </Row>
      {(status || course.sample) && (
        <Row wrap>
          {status ? <Badge {...STATUS_BADGES[status]} /> : null}
          {course.sample && <SampleBadge />}
        </Row>
      )}
    </Panel>
  );
}
