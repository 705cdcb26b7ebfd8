import { keepPreviousData } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../services/Courses/courses.api';
import { fetchReviews, putReview, removeReview } from '../../services/Courses/reviews.api';
import useAction from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';

/** `summary` holds the course's ratings, and the golfer's own review as `mine`. */
export function useReviews(courseId, sort = 'newest', options = {}) {
  const reviews = usePagedQuery({
    queryKey: COURSE_KEYS.reviews(courseId, sort),
    fetchPage: (cursor) => fetchReviews(courseId, sort, cursor),
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...reviews, summary: reviews.data?.pages[0] };
}

export function useReviewActions(courseId) {
  const invalidates = [COURSE_KEYS.all];
  return {
    save: useAction({ mutationFn: (review) => putReview(courseId, review), invalidates, inlineRefusal: true }),
    remove: useAction({ mutationFn: () => removeReview(courseId), invalidates }),
  };
}
