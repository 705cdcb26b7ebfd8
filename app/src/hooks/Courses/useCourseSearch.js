import { onlineManager, usePrefetchInfiniteQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { searchDirectory } from '../../services/Courses/courses.api';
import usePagedQuery, { pagedOptions } from '../Common/usePagedQuery';

export default function useCourseSearch(filters) {
  const search = {
    queryKey: COURSE_KEYS.search(filters),
    fetchPage: (cursor) => searchDirectory(filters, cursor),
    // With no signal the last results would pass for the answer to a new search.
    placeholderData: (previous) => (onlineManager.isOnline() ? previous : undefined),
    // A search is asked once, and would crowd out answers that are wanted again.
    meta: { persist: !filters.q },
  };
  // The app opens on this list, so it is asked for while the screen is drawn rather than afterwards.
  usePrefetchInfiniteQuery(pagedOptions(search));
  return usePagedQuery(search);
}
