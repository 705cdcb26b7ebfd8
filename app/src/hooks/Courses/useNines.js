import { nineIdsOf } from '@golf-community/rules/courses/nines';
import { useQueries, useQuery } from '@tanstack/react-query';
import { COURSE_KEYS, fetchCourse, fetchGuide } from '../../services/Courses/courses.api';

const KEPT = { staleTime: 10 * 60 * 1000 };

export const keptCourseQuery = (id) => ({
  ...KEPT,
  queryKey: COURSE_KEYS.course(id),
  queryFn: () => fetchCourse(id),
  meta: { outlastsSignIn: true },
});

export const keptGuideQuery = (id) => ({ ...KEPT, queryKey: COURSE_KEYS.guide(id), queryFn: () => fetchGuide(id) });

/** Fetches each nine's guide and every pairing, which keeps them for when there is no signal. Answers those courses. */
export function useNinesKept({ nines, courses }) {
  useQueries({ queries: nines.map(({ id }) => keptGuideQuery(id)) });
  const queries = courses.filter(({ nineIds }) => nineIds.length > 0).map(({ id }) => keptCourseQuery(id));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}

/** A pairing's guide as the phone can put it together from those of its nines, or undefined. It fetches nothing. */
export function useGuideFromNines(courseId) {
  const { data: course } = useQuery({ ...keptCourseQuery(courseId), enabled: false });
  const queries = (course ? nineIdsOf(course) : []).map((id) => ({ ...keptGuideQuery(id), enabled: false }));
  const holes = useQueries({ queries }).flatMap(({ data }) => data?.holes ?? []);
  return holes.length === 18 ? { holes: holes.map((hole, at) => ({ ...hole, number: at + 1 })) } : undefined;
}
