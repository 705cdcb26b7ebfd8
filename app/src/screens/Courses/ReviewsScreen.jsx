import { useState } from 'react';
import { ChipChoice, Empty, Page, PagedList, Stack } from '../../components/Common';
import RatingHistogram from '../../components/Courses/Reviews/RatingHistogram';
import ReviewPanel from '../../components/Courses/Reviews/ReviewPanel';
import WriteReviewButton from '../../components/Courses/Reviews/WriteReviewButton';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useReviews } from '../../hooks/Courses/useReviews';

const REVIEW_SORTS = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
];

export default function ReviewsScreen({ route }) {
  const { courseId } = route.params;
  const [sort, setSort] = useState('newest');
  const course = useCourse(courseId).data;
  const reviews = useReviews(courseId, sort);
  const { summary } = reviews;

  const ratings = summary?.reviewCount ? (
    <Stack gap="sm">
      <RatingHistogram ratings={summary} aspects={summary.aspects} />
      <ChipChoice label="Sort by" options={REVIEW_SORTS} value={sort} onChange={setSort} />
    </Stack>
  ) : null;

  return (
    <Page
      title="Reviews"
      subtitle={course?.name}
      scroll={false}
      footer={summary && <WriteReviewButton courseId={courseId} mine={summary.mine} />}
    >
      <PagedList
        query={reviews}
        header={ratings}
        renderItem={(review) => <ReviewPanel review={review} />}
        whenEmpty={
          <Empty icon="star-outline" title="No reviews yet" message="Played it? Tell others what to expect." />
        }
      />
    </Page>
  );
}
