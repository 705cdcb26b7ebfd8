import { ACCOUNT_KEYS } from '../../constants/account.constants';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { ROUND_KEYS } from '../../constants/rounds.constants';
import { patchOwnCourse, removeOwnCourse } from '../../services/Courses/courses.api';
import useAction from '../Common/useAction';
import useOutbox from '../Scoring/useOutbox';

/** These go straight to the server, so they must not overtake what the outbox `hasUnsent` for the course. */
export default function useOwnCourseActions(courseId) {
  return {
    hasUnsent: useOutbox().entries.some((entry) => (entry.course?.id ?? entry.courseId) === courseId),
    change: useAction({ mutationFn: (details) => patchOwnCourse(courseId, details), invalidates: [COURSE_KEYS.all] }),
    remove: useAction({
      mutationFn: () => removeOwnCourse(courseId),
      invalidates: [COURSE_KEYS.all, ROUND_KEYS.history, ACCOUNT_KEYS.me],
    }),
  };
}
