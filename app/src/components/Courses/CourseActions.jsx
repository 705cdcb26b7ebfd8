import { useNavigation } from '@react-navigation/native';
import { courseLinks } from '../../helpers/Courses/courseLinks.helper';
import { Button, Row } from '../Common';

export default function CourseActions({ course }) {
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route, { courseId: course.id });
  const { call } = courseLinks(course);
  return (
    <Row>
      {course.bookable && <Button fill kind="secondary" label="Book" onPress={open('Slots')} />}
      {!course.bookable && call && <Button fill kind="secondary" label="Call to book" onPress={call} />}
      <Button fill label="Start a round" onPress={open('NewRound')} />
    </Row>
  );
}
