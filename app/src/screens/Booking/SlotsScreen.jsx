import SlotsPage from '../../components/Booking/SlotsPage';
import WaitingPage from '../../components/Common/WaitingPage';
import { useOpenDays } from '../../hooks/Booking/useSlots';
import useRefreshOnReturn from '../../hooks/Common/useRefreshOnReturn';
import useCourse from '../../hooks/Courses/useCourse';

export default function SlotsScreen({ route }) {
  const { courseId, ...search } = route.params;
  const heading = { title: 'Tee times', subtitle: useCourse(courseId).data?.name };
  const calendar = useOpenDays(courseId);
  useRefreshOnReturn(calendar);

  if (!calendar.data) return <WaitingPage {...heading} query={calendar} />;
  return <SlotsPage key={courseId} heading={heading} courseId={courseId} calendar={calendar.data} search={search} />;
}
