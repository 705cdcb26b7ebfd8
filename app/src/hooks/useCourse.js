import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../constants/courses.constants';
import { fetchCourse } from '../services/courses.api';

export default function useCourse(courseId) {
  return useQuery({
    queryKey: COURSE_KEYS.course(courseId),
    queryFn: () => fetchCourse(courseId),
    enabled: Boolean(courseId),
  });
}
