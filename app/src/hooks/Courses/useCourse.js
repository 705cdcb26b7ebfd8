import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { unsentCourses, withUnsentTees } from '../../helpers/Courses/unsentCourses.helper';
import { fetchCourse } from '../../services/Courses/courses.api';
import useOutbox from '../Scoring/useOutbox';

/** A query for a course, with the golfer's unsent tees laid over it. A course that is itself unsent needs no server. */
export default function useCourse(courseId) {
  const { entries } = useOutbox();
  const unsent = useMemo(() => unsentCourses(entries).find(({ id }) => id === courseId), [entries, courseId]);
  const query = useQuery({
    queryKey: COURSE_KEYS.course(courseId),
    queryFn: () => fetchCourse(courseId),
    enabled: Boolean(courseId) && !unsent,
    meta: { outlastsSignIn: true },
  });
  const course = unsent ?? query.data;
  const data = useMemo(() => course && withUnsentTees(course, entries), [course, entries]);
  return { ...query, data, error: unsent ? null : query.error };
}
