import { useQuery } from '@tanstack/react-query';
import { unsentCourses } from '../../helpers/Courses/unsentCourses.helper';
import { newId } from '../../helpers/Device/id.helper';
import { ACCOUNT_KEYS } from '../../services/Account/account.api';
import { COURSE_KEYS, fetchOwnCourses, patchOwnCourse, removeOwnCourse } from '../../services/Courses/courses.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';
import { ROUND_KEYS } from '../Rounds/useRounds';
import { useOutbox } from '../Scoring/useOutbox';
import useScorekeeper from '../Scoring/useScorekeeper';

/** The courses that this golfer added, with the unsent ones first. */
export function useOwnCourses() {
  const { user } = useSession();
  const unsent = unsentCourses(useOutbox().entries);
  // Never fresh: an app closed just after sending a course has stored the list from before it.
  const { data } = useQuery({
    queryKey: COURSE_KEYS.mine,
    queryFn: fetchOwnCourses,
    enabled: Boolean(user),
    staleTime: 0,
  });
  const sent = data?.items.filter((course) => !unsent.some(({ id }) => id === course.id));
  return [...unsent, ...(sent ?? [])];
}

/** Writes to the golfer's own courses, tees and notes. Each resolves once it is stored on the phone, signal or none. */
export function useOwnScorecards() {
  const keeper = useScorekeeper();
  return {
    /** Resolves to the new course's id. */
    async addCourse(details, tee) {
      const course = { ...details, id: newId(), teeSets: [{ ...tee, id: newId() }] };
      await keeper.addCourse(course);
      return course.id;
    },

    /** Resolves to the tee as saved. A listed tee is everyone's, so a change to one is saved as the golfer's own copy. */
    async saveTee(course, tee) {
      const isOwn = course.teeSets.some(({ id, own }) => own && id === tee.id);
      const saved = { ...tee, id: isOwn ? tee.id : newId() };
      await keeper.addTee(course, saved);
      return saved;
    },

    removeTee: keeper.removeTee,
    noteHole: keeper.noteHole,
  };
}

/** These go straight to the server, so they must not overtake what the outbox `hasUnsent` for the course. */
export function useOwnCourseActions(courseId) {
  return {
    hasUnsent: useOutbox().entries.some((entry) => (entry.course?.id ?? entry.courseId) === courseId),
    change: useAction({ mutationFn: (details) => patchOwnCourse(courseId, details), invalidates: [COURSE_KEYS.all] }),
    remove: useAction({
      mutationFn: () => removeOwnCourse(courseId),
      invalidates: [COURSE_KEYS.all, ROUND_KEYS.history, ACCOUNT_KEYS.me],
    }),
  };
}
