import { keepPreviousData } from '@tanstack/react-query';
import { COURSE_CHOICE_KEYS } from '../constants/courseChoice.constants';
import { findCourses } from '../services/courseChoice.api';
import useDebounced from './useDebounced';
import usePagedQuery from './usePagedQuery';

export default function useCourseChoices(text) {
  const settled = useDebounced(text.trim());
  return usePagedQuery({
    queryKey: COURSE_CHOICE_KEYS.search(settled),
    fetchPage: (cursor) => findCourses(settled, cursor),
    placeholderData: keepPreviousData,
  });
}
