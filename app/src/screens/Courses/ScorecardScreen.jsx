import { Page, QueryState } from '../../components/Common';
import CourseScorecard from '../../components/Courses/Scorecard/CourseScorecard';
import NoScorecardYet from '../../components/Courses/Scorecard/NoScorecardYet';
import { useCourse } from '../../hooks/Courses/useCourse';

export default function ScorecardScreen({ route }) {
  const { courseId, teeSetId } = route.params;
  const query = useCourse(courseId);
  return (
    <Page title="Scorecard" subtitle={query.data?.name}>
      <QueryState query={query}>
        {(course) =>
          course.teeSets.length > 0 ? (
            <CourseScorecard course={course} teeSetId={teeSetId} />
          ) : (
            <NoScorecardYet courseId={courseId} />
          )
        }
      </QueryState>
    </Page>
  );
}
