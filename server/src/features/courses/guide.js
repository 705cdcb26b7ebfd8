import { placeHole } from '@golf-community/rules/geometry/marks';
import { found, invalid } from '../../http/refusals.js';
import { listMarks, saveMark } from './marks.js';
import { holePlaces } from './shapes.js';
import { findCourse } from './store.js';

// A nine played twice numbers its second loop 10 to 18. A hole that was picked up has no strokes to count.
const RECORDS = `select same.number as hole,
    jsonb_build_object('played', count(*), 'average', round(avg(strokes::int), 1), 'best', min(strokes::int)) as record
  from round_players line join rounds on rounds.id = line.round_id,
    rows from (jsonb_array_elements_text(result -> 'numbers'), jsonb_array_elements_text(result -> 'strokes'))
      as played (number, strokes),
    same
  where line.user_id = $2 and line.finished and strokes is not null
    and rounds.course_id = any (array(select distinct course_id from same)) and same.course_id = rounds.course_id
    and course_number = case when layout = 'twice' then (played.number::int - 1) % 9 + 1 else played.number::int end
  group by hole`;

// What a course has of a hole itself comes before what it shares with the club's other pairings.
const PAGE_COLUMNS = ['name', 'guide_image_url', 'guide_notes', 'shapes'].map(
  (column) => `(select ${column} from pages where hole = n and ${column} is not null
    order by course_id <> $1, course_id limit 1) as ${column}`,
);

const holeCountOf = (course) => Math.max(course.holes ?? 0, ...course.teeSets.map((tee) => tee.holes.length));

/** A page for every hole of the card, or of the guide where that has more. A guest has no notes and no record. */
export async function findGuide(db, courseId, viewerId) {
  const course = found(await findCourse(db, courseId, viewerId), 'course');
  const marks = await listMarks(db, courseId, viewerId);
  const holes = await db.all(
    `with same as materialized (select * from same_holes($1)),
       pages as materialized (
         select same.number as hole, holes.* from same
           join holes on holes.course_id = same.course_id and holes.number = course_number
         where holes.course_id = any (array(select distinct course_id from same))
       )
     select n as number, ${PAGE_COLUMNS}, record,
       (select text from same join hole_notes note using (course_id)
        where same.number = n and note.user_id = $2 and note.number = course_number limit 1) as note
     from generate_series(1, greatest($3, (select max(hole) from pages),
       (select max(number) from hole_notes where user_id = $2 and course_id = $1))) n
       left join (${RECORDS}) records on records.hole = n
     order by n`,
    [courseId, viewerId, holeCountOf(course) || Math.max(0, ...marks.map(({ number }) => number))],
  );
  const marksOn = (hole) => marks.filter(({ number }) => number === hole.number);
  return { holes: holes.map((hole) => ({ ...hole, ...placeHole(hole.shapes, marksOn(hole)) })) };
}

/** The course, unless it is known to have no such hole. */
export async function findCourseWithHole(db, courseId, viewerId, number) {
  const course = found(await findCourse(db, courseId, viewerId), 'course');
  const isPastCard = number > (holeCountOf(course) || number);
  if (isPastCard && number > (await findGuide(db, courseId, viewerId)).holes.length)
    throw invalid(`This course has no hole ${number}.`);
  return course;
}

/** Answers where the hole's tee and green now are. */
export async function markHole(tx, userId, courseId, change) {
  await saveMark(tx, userId, await findCourseWithHole(tx, courseId, userId, change.number), change);
  const page = (await findGuide(tx, courseId, userId)).holes[change.number - 1];
  return holePlaces.parse(page ?? placeHole(null, []));
}

/** An empty note removes it. */
export async function saveHoleNote(db, userId, courseId, number, text) {
  await findCourseWithHole(db, courseId, userId, number);
  const key = [userId, courseId, number];
  await db.run(
    `delete from hole_notes where user_id = $1
       and (course_id, number) in (select course_id, course_number from same_holes($2) where number = $3)
       and not ($4 and (course_id, number) = ($2, $3))`,
    [...key, Boolean(text)],
  );
  if (!text) return;
  await db.run(
    `insert into hole_notes (user_id, course_id, number, text) values ($1, $2, $3, $4)
     on conflict (user_id, course_id, number) do update set text = $4`,
    [...key, text],
  );
}

/** Stores `[{ number, shapes }]`, leaving the editor's image and notes as they are. */
export const saveHoleShapes = (db, courseId, holes) =>
  db.run(
    `insert into holes (course_id, number, shapes)
     select $1, number, shapes from jsonb_to_recordset($2) as given (number int, shapes jsonb)
     on conflict (course_id, number) do update set shapes = excluded.shapes`,
    [courseId, JSON.stringify(holes)],
  );
