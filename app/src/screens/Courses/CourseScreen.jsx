import { courseToBook } from '@golf-community/rules/courses/nines';
import { useNavigation } from '@react-navigation/native';
import { Button, Page, QueryState, Row, RowGroup, Text } from '../../components/Common';
import PlayedHere from '../../components/Courses/Activity/PlayedHere';
import ClubCourses from '../../components/Courses/ClubCourses';
import ContactButtons from '../../components/Courses/ContactButtons';
import CourseDetails from '../../components/Courses/CourseDetails';
import CourseHero from '../../components/Courses/CourseHero';
import GuidePreview from '../../components/Courses/Guide/GuidePreview';
import NinesChoice from '../../components/Courses/NinesChoice';
import OwnCourseActions from '../../components/Courses/OwnCourseActions';
import ReportRow from '../../components/Courses/ReportRow';
import TeeList from '../../components/Courses/Scorecard/TeeList';
import { ROUTES } from '../../constants/routes.constants';
import { courseLinks } from '../../helpers/Courses/courseLinks.helper';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import { useActivity } from '../../hooks/Courses/useActivity';
import { useCourse } from '../../hooks/Courses/useCourse';

function CourseActions({ course }) {
  const navigation = useNavigation();
  const open =
    (route, { id }) =>
    () =>
      navigation.navigate(route, { courseId: id });
  const bookable = courseToBook(course);
  const { call } = courseLinks(course);
  return (
    <Row>
      {bookable && <Button fill kind="secondary" label="Book" onPress={open(ROUTES.SLOTS, bookable)} />}
      {!bookable && call && <Button fill kind="secondary" label="Call to book" onPress={call} />}
      <Button fill label="Start a round" onPress={open(ROUTES.NEW_ROUND, course)} />
    </Row>
  );
}

export default function CourseScreen({ route, navigation }) {
  const query = useCourse(route.params.courseId);
  const activity = useActivity(route.params.courseId);
  useRefreshOnReturn(activity);

  function refetch() {
    activity.refetch();
    return query.refetch();
  }

  return (
    <Page title="Course" refresh={{ refetch }} footer={query.data && <CourseActions course={query.data} />}>
      <QueryState query={query}>
        {(course) => (
          <>
            <CourseHero course={course} />
            <NinesChoice course={course} onChange={({ id }) => navigation.setParams({ courseId: id })} />
            <ContactButtons course={course} />
            {course.description ? <Text tone="second">{course.description}</Text> : null}
            <GuidePreview course={course} />
            <TeeList course={course} />
            <PlayedHere course={course} activity={activity.data} />
            <ClubCourses course={course} />
            <CourseDetails course={course} />
            {course.own && <OwnCourseActions course={course} />}
            {course.listed && !course.own && (
              <RowGroup>
                <ReportRow kind="course" id={course.id} />
              </RowGroup>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
