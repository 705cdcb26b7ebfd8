import { useNavigation } from '@react-navigation/native';
import { dotted, formatJourney, placeOf } from '../../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/directory.styles';
import { Badge, Card, Row, SampleBadge, Stack, Text } from '../../Common';
import CourseEmblem from '../CourseEmblem';
import AverageRating from '../Reviews/AverageRating';

export default function CourseCard({ course, onOpen }) {
  const navigation = useNavigation();
  const [unit] = useLengthUnit();
  const facts = dotted([course.holes && `${course.holes} holes`, course.par && `Par ${course.par}`]);

  function open() {
    onOpen?.();
    navigation.navigate('Course', { courseId: course.id });
  }

  return (
    <Card onPress={open} style={styles.course}>
      <CourseEmblem courseId={course.id} />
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
          {course.sample && <SampleBadge />}
        </Row>
      </Stack>
    </Card>
  );
}
