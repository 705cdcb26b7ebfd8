import { Page, QueryState } from '../../components/Common';
import NewTeePage from '../../components/Courses/NewTeePage';
import useCourse from '../../hooks/useCourse';

export default function AddTeeScreen({ route }) {
  const query = useCourse(route.params.courseId);
  const page = { title: 'Add a tee', subtitle: query.data?.name, closes: true };

  if (query.data) return <NewTeePage course={query.data} page={page} />;
  return (
    <Page {...page}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
