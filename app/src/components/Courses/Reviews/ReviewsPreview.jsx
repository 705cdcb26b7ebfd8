import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { useReviews } from '../../../hooks/Courses/useReviews';
import { Section } from '../../Common';
import RatingHistogram from './RatingHistogram';
import ReviewPanel from './ReviewPanel';
import WriteReviewButton from './WriteReviewButton';

const SHOWN = 2;

export default function ReviewsPreview({ course }) {
  const navigation = useNavigation();
  const { items, summary } = useReviews(course.id);
  const seeAll = { label: 'All reviews', onPress: () => navigation.navigate(ROUTES.REVIEWS, { courseId: course.id }) };
  return (
    <Section title="Reviews" action={seeAll}>
      <RatingHistogram ratings={course} aspects={summary?.aspects} />
      {items.slice(0, SHOWN).map((review) => (
        <ReviewPanel key={review.id} review={review} brief />
      ))}
      <WriteReviewButton kind="secondary" courseId={course.id} mine={summary?.mine} />
    </Section>
  );
}
