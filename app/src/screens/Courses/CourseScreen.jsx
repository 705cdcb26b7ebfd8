import { useNavigation } from '@react-navigation/native';
import { Button, Page, QueryState, Row, Text } from '../../components/Common';
import ContactButtons from '../../components/Courses/ContactButtons';
import CourseDetails from '../../components/Courses/CourseDetails';
import CourseHero from '../../components/Courses/CourseHero';
import GuidePreview from '../../components/Courses/Guide/GuidePreview';
import OwnCourseActions from '../../components/Courses/OwnCourseActions';
import ReviewsPreview from '../../components/Courses/Reviews/ReviewsPreview';
import TeeList from '../../components/Courses/Scorecard/TeeList';
import { ROUTES } from '../../constants/routes.constants';
import { courseLinks } from '../../helpers/Courses/courseLinks.helper';
import { useCourse } from '../../hooks/Courses/useCourse';

function CourseActions({ course }) {
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route, { courseId: course.id });
  const { call } = courseLinks(course);
  return (
    <Row>
      {course.bookable && <Button fill kind="secondary" label="Book" onPress={open(ROUTES.SLOTS)} />}
      {!course.bookable && call && <Button fill kind="secondary" label="Call to book" onPress={call} />}
      <Button fill label="Start a round" onPress={open(ROUTES.NEW_ROUND)} />
    </Row>
  );
}

export default function CourseScreen({ route }) {
  const query = useCourse(route.params.courseId);
  return (
    <Page title="Course" refresh={query} footer={query.data && <CourseActions course={query.data} />}>
      <QueryState query={query}>
        {(course) => (
          <>
            <CourseHero course={course} />
            <ContactButtons course={course} />
            {course.description ? <Text tone="second">{course.description}</Text> : null}
            <GuidePreview course={course} />
            <TeeList course={course} />
            {course.listed && <ReviewsPreview course={course} />}
            <CourseDetails course={course} />
            {course.own && <OwnCourseActions course={course} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
