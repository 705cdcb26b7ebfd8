import SlotsPage from '../../components/Book/SlotsPage';
import WaitingPage from '../../components/Courses/WaitingPage';
import useCourse from '../../hooks/useCourse';
import useRefreshOnReturn from '../../hooks/useRefreshOnReturn';
import { useOpenDays } from '../../hooks/useSlots';

export default function SlotsScreen({ route }) {
  const { courseId, ...search } = route.params;
  const heading = { title: 'Tee times', subtitle: useCourse(courseId).data?.name };
  const calendar = useOpenDays(courseId);
  useRefreshOnReturn(calendar);

  if (!calendar.data) return <WaitingPage {...heading} query={calendar} />;
  return <SlotsPage key={courseId} heading={heading} courseId={courseId} calendar={calendar.data} search={search} />;
}
