import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatJourney, placeOf } from '../../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/directory.styles';
import { Badge, Panel, Row, SampleBadge, Stack, Text } from '../../Common';
import CourseEmblem from '../CourseEmblem';
import AverageRating from '../Reviews/AverageRating';

export default function CoursePanel({ course, onOpen }) {
  const navigation = useNavigation();
  const [unit] = useLengthUnit();
  const facts = dotted([course.holes && `${course.holes} holes`, course.par && `Par ${course.par}`]);

  function open() {
    onOpen?.();
    navigation.navigate(ROUTES.COURSE, { courseId: course.id });
  }

  return (
    <Panel onPress={open} style={styles.course}>
      <CourseEmblem course={course} />
      <Stack gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {course.name}
        </Text>
        <Row>
          <Text variant="small" tone="third" numberOfLines={1} fill>
            {placeOf(course)}
          </Text>
          {course.distanceKm != null && (
            <Text variant="label" tone="accent" figures>
              {formatJourney(course.distanceKm, unit)}
            </Text>
          )}
        </Row>
        <Row wrap gap="none" style={styles.courseFacts}>
          <AverageRating course={course} />
          {facts ? (
            <Text variant="small" tone="second">
              {facts}
            </Text>
          ) : null}
          {course.bookable && <Badge label="Tee times" tint="accent" />}
          {(course.own ?? course.listed === false) && <Badge label="Yours" />}
          {course.unconfirmed && <Badge label="From a golfer" />}
          {course.sample && <SampleBadge />}
        </Row>
      </Stack>
    </Panel>
  );
}
