import { FURTHEST_MARK_METRES, isAtCourse } from '@golf-community/rules/geometry/marks';
import { invalid } from '../../http/refusals.js';
import { recordChange } from './history.js';

// Enough to outvote any stray, and few enough that a green which is rebuilt elsewhere follows in time.
const LATEST_MARKS = 25;

/**
 * Each account's standing mark of each tee and green, oldest first, wherever the hole is played. A deleted account is
 * told from the others by its voice.
 */
export const listMarks = (db, courseId, viewerId) =>
  db.all(
    `with same as materialized (select * from same_holes($1)),
       latest as (
         select distinct on (same.number, subject, coalesce(user_id, voice))
           h.id, same.number, split_part(subject, ' ', 1) as spot, subject_id, action, figures, user_id = $2 as own
         from standing_changes h
           join same on same.course_id = h.course_id and to_jsonb(course_number) = figures -> 'number'
         where h.course_id = any (array(select distinct course_id from same)) and subject in ('tee mark', 'green mark')
         order by same.number, subject, coalesce(user_id, voice), h.id desc
       )
     select number, spot, subject_id, own, figures -> 'lat' as lat, figures -> 'lng' as lng
     from (select *, rank() over (partition by number, spot order by id desc) from latest where action = 'gave') given
     where rank <= ${LATEST_MARKS} order by id`,
    [courseId, viewerId],
  );

/** A null `mark` takes the golfer's back. The same change twice running is recorded once, so a retry is harmless. */
export async function saveMark(tx, userId, course, { number, spot, mark }) {
  if (mark && !isAtCourse(mark, course))
    throw invalid(
      `That is over ${FURTHEST_MARK_METRES / 1000} km from the course. Mark a ${spot} while you stand on it.`,
    );
  const own = (await listMarks(tx, course.id, userId)).find(
    (each) => each.own && each.number === number && each.spot === spot,
  );
  if (own?.lat === mark?.lat && own?.lng === mark?.lng) return;
  await recordChange(tx, {
    userId,
    courseId: course.id,
    subject: `${spot} mark`,
    // A mark keeps its voice when its course joins a club or is merged.
    subjectId: own?.subjectId ?? course.club?.id ?? course.id,
    action: mark ? 'gave' : 'withdrew',
    figures: { number, ...mark },
  });
}
