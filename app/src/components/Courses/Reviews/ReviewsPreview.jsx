import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { useReviews } from '../../../hooks/Courses/useReviews';
import { Section, Text } from '../../Common';
import RatingHistogram from './RatingHistogram';
import ReviewPanel from './ReviewPanel';
import WriteReviewButton from './WriteReviewButton';

const SHOWN = 2;

export default function ReviewsPreview({ course }) {
  const navigation = useNavigation();
  const { items, summary } = useReviews(course.id);
  const reviewed = course.reviewCount > 0;
  const seeAll = { label: 'All reviews', onPress: () => navigation.navigate(ROUTES.REVIEWS, { courseId: course.id }) };
  return (
    <Section title="Reviews" action={reviewed && seeAll}>
      {reviewed ? (
        <RatingHistogram ratings={course} />
      ) : (
        <Text tone="third">No reviews yet. Played it? Tell others what to expect.</Text>
      )}
      {items.slice(0, SHOWN).map((review) => (
        <ReviewPanel key={review.id} review={review} numberOfLines={4} />
      ))}
      <WriteReviewButton kind="secondary" courseId={course.id} mine={summary?.mine} />
    </Section>
  );
}
