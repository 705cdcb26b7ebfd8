import { COURSE_KEYS } from '../../constants/courses.constants';
import { putReview, removeReview } from '../../services/Courses/reviews.api';
import useAction from '../Common/useAction';

export default function useReviewActions(courseId) {
  const invalidates = [COURSE_KEYS.all];
  return {
    save: useAction({ mutationFn: (review) => putReview(courseId, review), invalidates, inlineRefusal: true }),
    remove: useAction({ mutationFn: () => removeReview(courseId), invalidates }),
  };
}
