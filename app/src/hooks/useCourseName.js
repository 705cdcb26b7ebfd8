import { useQuery } from '@tanstack/react-query';
import { COURSE_CHOICE_KEYS } from '../constants/courseChoice.constants';
import { fetchChosenCourse } from '../services/courseChoice.api';

export default function useCourseName(courseId) {
  return useQuery({
    queryKey: COURSE_CHOICE_KEYS.chosen(courseId),
    queryFn: async () => (await fetchChosenCourse(courseId)).name,
    enabled: Boolean(courseId),
  }).data;
}
