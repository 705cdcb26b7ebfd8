import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { useReviews } from '../../../hooks/Courses/useReviews';
import { ListRow, RowGroup, Section } from '../../Common';
import RatingHistogram from './RatingHistogram';
import ReviewPanel from './ReviewPanel';
import WriteReviewButton from './WriteReviewButton';

const SHOWN = 2;

export default function ReviewsPreview({ course }) {
  const navigation = useNavigation();
  const { items, summary } = useReviews(course.id);
  const open = (route) => () => navigation.navigate(route, { courseId: course.id });
  if (!course.reviewCount) {
    return (
      <RowGroup>
        <ListRow
          icon="star-outline"
          title="Be the first to review it"
          subtitle="Stars, a few words or a photo"
          onPress={open(ROUTES.WRITE_REVIEW)}
        />
      </RowGroup>
    );
  }
  return (
    <Section title="Reviews" action={{ label: 'All reviews', onPress: open(ROUTES.REVIEWS) }}>
      <RatingHistogram ratings={course} aspects={summary?.aspects} />
      {items.slice(0, SHOWN).map((review) => (
        <ReviewPanel key={review.id} review={review} brief />
      ))}
      <WriteReviewButton kind="secondary" courseId={course.id} mine={summary?.mine} />
    </Section>
  );
}
