import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../constants/courses.constants';
import { fetchGuide } from '../services/courses.api';

export default function useGuide(courseId) {
  return useQuery({ queryKey: COURSE_KEYS.guide(courseId), queryFn: () => fetchGuide(courseId) });
}
