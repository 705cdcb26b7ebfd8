import WaitingPage from '../../components/Common/WaitingPage';
import ReviewEditor from '../../components/Courses/Reviews/ReviewEditor';
import useCourse from '../../hooks/Courses/useCourse';
import useReviews from '../../hooks/Courses/useReviews';

export default function WriteReviewScreen({ route }) {
  const { courseId } = route.params;
  const reviews = useReviews(courseId);
  const page = { title: 'Your review', subtitle: useCourse(courseId).data?.name, closes: true };

  if (reviews.summary) return <ReviewEditor courseId={courseId} mine={reviews.summary.mine} page={page} />;
  return <WaitingPage {...page} query={reviews} />;
}
