import { keepPreviousData } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { fetchReviews } from '../../services/Courses/reviews.api';
import usePagedQuery from '../Common/usePagedQuery';

/** `summary` holds the course's ratings, and the golfer's own review as `mine`. */
export default function useReviews(courseId, sort = 'newest') {
  const reviews = usePagedQuery({
    queryKey: COURSE_KEYS.reviews(courseId, sort),
    fetchPage: (cursor) => fetchReviews(courseId, sort, cursor),
    placeholderData: keepPreviousData,
  });
  return { ...reviews, summary: reviews.data?.pages[0] };
}
