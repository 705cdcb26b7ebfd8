import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { unsentCourses, withUnsentNote } from '../../helpers/Courses/unsentCourses.helper';
import { fetchGuide } from '../../services/Courses/courses.api';
import useOutbox from '../Scoring/useOutbox';

/** A query for a course's guide. `pageOf(number)` always gives a page, blank until the guide has come. */
export default function useGuide(courseId) {
  const { entries } = useOutbox();
  const isUnsent = unsentCourses(entries).some(({ id }) => id === courseId);
  const query = useQuery({
    queryKey: COURSE_KEYS.guide(courseId),
    queryFn: () => fetchGuide(courseId),
    enabled: Boolean(courseId) && !isUnsent,
  });
  const pages = query.data?.holes ?? [];
  return {
    ...query,
    data: isUnsent ? { holes: [] } : query.data,
    /** The guide can have pages for a course that has no card, and the card for one that has no guide. */
    holeCountWith: (tee) => Math.max(pages.length, tee?.holes.length ?? 0),
    pageOf: (number) => withUnsentNote(pages[number - 1] ?? { number }, courseId, entries),
  };
}
