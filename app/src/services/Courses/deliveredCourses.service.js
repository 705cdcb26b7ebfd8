import { withUnsentNote } from '../../helpers/Courses/unsentCourses.helper';
import { queryClient } from '../Common/cache.service';
import { COURSE_KEYS } from './courses.api';

/** Caches what the outbox has delivered for a course, so that it still shows if the signal goes again at once. */
export function cacheDelivered({ entry, answer }) {
  const { type, courseId } = entry;
  if (['addCourse', 'addTee', 'removeTee', 'confirmTee', 'answerProposal'].includes(type))
    queryClient.setQueryData(COURSE_KEYS.course(answer.id), answer);
  if (type === 'addCourse') {
    const others = (mine) => mine?.items.filter(({ id }) => id !== answer.id) ?? [];
    queryClient.setQueryData(COURSE_KEYS.mine, (mine) => ({ items: [answer, ...others(mine)] }));
  }
  if (type === 'markHole') {
    // A course with no card has pages only as far as its last marked hole.
    const marked = (holes) =>
      Array.from({ length: Math.max(holes.length, entry.number) }, (_, at) => ({
        ...(holes[at] ?? { number: at + 1 }),
        ...(at + 1 === entry.number && answer),
      }));
    queryClient.setQueryData(COURSE_KEYS.guide(courseId), (guide) => guide && { holes: marked(guide.holes) });
  }
  if (type === 'noteHole') {
    const noted = (page) => withUnsentNote(page, courseId, [entry]);
    queryClient.setQueryData(COURSE_KEYS.guide(courseId), (guide) => guide && { holes: guide.holes.map(noted) });
  }
}
