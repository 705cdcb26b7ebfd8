import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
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

    /** Resolves to the tee as saved. A change to a listed tee that is not `shared` becomes the golfer's own copy. */
    async saveTee(course, tee) {
      const isOwn = course.teeSets.some(({ id, own }) => own && id === tee.id);
      const listed = course.teeSets.find((other) => tee.shared && isSameTee(other, tee));
      const saved = { ...tee, id: isOwn ? tee.id : (listed?.id ?? newId()) };
      await keeper.addTee(course, saved);
      return saved;
    },

    removeTee: keeper.removeTee,
    noteHole: keeper.noteHole,
  };
}

/** A golfer's word on figures that others gave, which also waits for signal. A guest is asked to sign in first. */
export function useTeeChecks(course, tee) {
  const keeper = useScorekeeper();
  const { user } = useSession();
  const navigation = useNavigation();
  const thankFor = (storing) =>
    storing.then(
      () => showToast('Thank you. That helps the next golfer.'),
      ({ message }) => showToast(message),
    );
  return {
    confirm: () => (user ? thankFor(keeper.confirmTee(course, tee)) : navigation.navigate(ROUTES.SIGN_IN)),
    answer: ({ id }, agrees) => thankFor(keeper.answerProposal(course, { tee, proposalId: id, agrees })),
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
