import { Page, QueryState, Text } from '../../components/Common';
import ContactButtons from '../../components/Courses/ContactButtons';
import CourseActions from '../../components/Courses/CourseActions';
import CourseDetails from '../../components/Courses/CourseDetails';
import CourseHero from '../../components/Courses/CourseHero';
import GuidePreview from '../../components/Courses/Guide/GuidePreview';
import OwnCourseUpkeep from '../../components/Courses/OwnCourseActions';
import ReviewsPreview from '../../components/Courses/Reviews/ReviewsPreview';
import TeeList from '../../components/Courses/Scorecard/TeeList';
import useCourse from '../../hooks/Courses/useCourse';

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
            {course.own && <OwnCourseUpkeep course={course} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
