import { WaitingPage } from '../../components/Common';
import Booklet from '../../components/Courses/Guide/Booklet';
import { useCourse } from '../../hooks/Courses/useCourse';

export default function HoleGuideScreen({ navigation, route }) {
  const { courseId, number, teeSetId } = route.params;
  const course = useCourse(courseId);
  if (!course.data) return <WaitingPage title="Hole guide" query={course} />;
  return (
    <Booklet
      course={course.data}
      asked={Math.trunc(number) || 1}
      teeSetId={teeSetId}
      onTurn={(hole) => navigation.setParams({ number: hole })}
    />
  );
}
