import WaitingPage from '../../components/Common/WaitingPage';
import NewTeePage from '../../components/Courses/Scorecard/NewTeePage';
import useCourse from '../../hooks/Courses/useCourse';

export default function AddTeeScreen({ route }) {
  const query = useCourse(route.params.courseId);
  const page = { title: 'Add a tee', subtitle: query.data?.name, closes: true };

  if (query.data) return <NewTeePage course={query.data} page={page} />;
  return <WaitingPage {...page} query={query} />;
}
