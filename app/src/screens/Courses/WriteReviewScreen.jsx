import ReviewEditor from '../../components/Courses/ReviewEditor';
import WaitingPage from '../../components/Courses/WaitingPage';
import useCourse from '../../hooks/useCourse';
import useReviews from '../../hooks/useReviews';

export default function WriteReviewScreen({ route }) {
  const { courseId } = route.params;
  const reviews = useReviews(courseId);
  const page = { title: 'Your review', subtitle: useCourse(courseId).data?.name, closes: true };

  if (reviews.summary) return <ReviewEditor courseId={courseId} mine={reviews.summary.mine} page={page} />;
  return <WaitingPage {...page} query={reviews} />;
}
