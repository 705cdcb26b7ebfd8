import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { unsentCourses } from '../../helpers/Courses/unsentCourses.helper';
import { fetchOwnCourses } from '../../services/Courses/courses.api';
import useSession from '../Account/useSession';
import useOutbox from '../Scoring/useOutbox';

/** The courses that this golfer added, with the unsent ones first. */
export default function useOwnCourses() {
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
