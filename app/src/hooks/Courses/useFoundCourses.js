import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { matchingCourses } from '../../helpers/Courses/courseMatch.helper';
import { readOpenedCourses } from '../../services/Common/cache.service';
import useOwnCourses from './useOwnCourses';

/**
 * A `useCourseSearch`'s `items` after the golfer's own matches, which the directory never lists. While it `isUnanswered`,
 * the courses stored on the phone are searched instead.
 */
export default function useFoundCourses(search, filters) {
  const isUnanswered = search.data === undefined && (search.isPaused || search.isError);
  const own = useOwnCourses();
  const { data: opened = [] } = useQuery({
    queryKey: COURSE_KEYS.onPhone,
    queryFn: readOpenedCourses,
    enabled: isUnanswered,
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  if (!filters.q && !isUnanswered) return { items: search.items, isUnanswered };

  const stored = isUnanswered ? opened : [];
  const found = [...matchingCourses([...own, ...stored], filters), ...search.items];
  return { items: [...new Map(found.map((course) => [course.id, course])).values()], isUnanswered };
}
