import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { COURSE_KEYS } from '../../services/Courses/courses.api';
import { fetchReviews, giveStars, putReview, removeReview } from '../../services/Courses/reviews.api';
import useAction from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';
import usePreference from '../Common/usePreference';
import { useFormPhotos } from '../Common/useUpload';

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

const invalidates = [COURSE_KEYS.all];

export function useReviewActions(courseId, form) {
  const { sendWithPhotos, progress } = useFormPhotos(form);
  const send = ({ photos, ...review }) => sendWithPhotos((mediaUrls) => putReview(courseId, { ...review, mediaUrls }));
  return {
    save: useAction({ mutationFn: send, invalidates, inlineRefusal: true }),
    remove: useAction({ mutationFn: () => removeReview(courseId), invalidates }),
    progress,
  };
}

/** A golfer who has not reviewed a course is asked for stars after one round there, and not after later ones. */
export function useStarsQuestion(courseId, roundId) {
  const [askedAfter, setAskedAfter] = usePreference(`starsAsked:${courseId}`, null);
  const isThisRounds = (askedAfter ?? roundId) === roundId;
  const { summary, isFetching } = useReviews(courseId, 'newest', { enabled: isThisRounds });
  const rating = useAction({ mutationFn: (stars) => giveStars(courseId, stars), scope: { id: courseId }, invalidates });
  const isAsked = isThisRounds && Boolean(summary?.takesReviews) && (!summary.mine || !rating.isIdle);
  useEffect(() => {
    if (isAsked && !askedAfter) setAskedAfter(roundId);
  }, [isAsked, askedAfter, setAskedAfter, roundId]);

  const isOnItsWay = rating.isPending || (rating.isSuccess && (isFetching || !summary?.mine));
  return {
    isAsked,
    stars: isOnItsWay ? rating.variables : summary?.mine?.stars,
    isSaved: rating.isSuccess,
    give: rating.mutate,
  };
}
