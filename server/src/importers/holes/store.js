import { saveTeeSets, UNNAMED_TEE } from '../../features/courses/teeSets.js';
import { addCredit } from '../credits.js';
import { directoryTeeId } from '../directory/store.js';

/** The pins of the listed courses in a box, and of a club's hidden ones, which must not come back as new. */
export const listPins = (db, [west, south, east, north]) =>
  db.all(
    `select id, name, lat, lng, array(select facts ->> 'osmId' from course_sources where course_id = c.id) as osm_ids
     from courses c where (listed or club_id is not null) and not sample
       and lng between $1 and $3 and lat between $2 and $4`,
    [west, south, east, north],
  );

/** These courses and their clubs' nines, with what tells one from another: their `tees` and the holes `drawn` so far. */
export const loadMapped = (db, courseIds) =>
  db.all(
    `select id, name, club_id, from_golfer, nine_name is not null as is_nine, front_nine_id is not null as is_pairing,
       (select name from clubs where id = club_id) as club_name,
       array(select facts ->> 'osmId' from course_sources where course_id = c.id) as osm_ids,
       coalesce((select max(cardinality(pars)) from tee_sets where course_id = c.id and owner_id is null), hole_count)
         as hole_count,
       (select coalesce(json_agg(json_build_object('id', id, 'pars', pars, 'strokeIndexes', stroke_indexes,
          'isEdited', source <> 'directory' or confirmations > 0)), '[]')
        from tee_sets where course_id = c.id and owner_id is null) as tees,
       (select coalesce(json_agg(json_build_object('number', number, 'name', name, 'par', mapped_par,
          'strokeIndex', mapped_stroke_index, 'shapes', shapes) order by number), '[]')
        from holes where course_id = c.id and shapes is not null) as drawn
     from courses c where id = any ($1::uuid[] || array(
       select nine.id from courses given join courses nine using (club_id)
       where given.id = any ($1) and nine.nine_name is not null
     )) order by club_position, id`,
    [courseIds],
  );

/** The editor's image, notes and name for a hole stay as they are. */
async function saveGuide(tx, courseId, { changedHoles, scorecard, holeCount }, credit) {
  await tx.run(
    `insert into holes as kept (course_id, number, name, mapped_par, mapped_stroke_index, shapes)
     select $1, * from jsonb_to_recordset($2) as given (number int, name text, par int, "strokeIndex" int, shapes jsonb)
     on conflict (course_id, number) do update set (name, mapped_par, mapped_stroke_index, shapes) =
       (coalesce(kept.name, excluded.name), excluded.mapped_par, excluded.mapped_stroke_index, excluded.shapes)`,
    [courseId, changedHoles],
  );
  if (scorecard)
    await saveTeeSets(tx, [
      { id: directoryTeeId(courseId), courseId, name: UNNAMED_TEE, source: 'directory', holes: scorecard },
    ]);
  if (holeCount)
    await tx.run('update courses set hole_count = $2 where id = $1 and hole_count is null', [courseId, holeCount]);
  await addCredit(tx, courseId, credit);
}

async function saveNines(tx, courseId, { nines, pair }, credit) {
  await addCredit(tx, courseId, credit);
  const { ids } = await tx.one('select set_up_nines($1, $2, $3, $4)::text[] as ids', [
    courseId,
    nines.map(({ label }) => label),
    ...pair,
  ]);
  await tx.run('update holes set shapes = null where course_id = $1', [courseId]);
  for (const [at, nine] of nines.entries()) await saveGuide(tx, ids[at], nine, credit);
}

async function addBeside(tx, besideId, { name, place }) {
  const { id } = await tx.one('select add_club_course($1, $2) as id', [besideId, name]);
  await tx.run('update courses set lat = $2, lng = $3 where id = $1', [id, place.lat, place.lng]);
  return id;
}

/** Saves one site's courses, each `{ id?, name, place, isRenamed }` with a `guide` or its `nines`, and their `club`. */
export async function saveSite(tx, { club, courses }, credit) {
  if (club) {
    const { id } = await tx.one('select club_of($1, $2) as id', [club.courseId, club.name]);
    await tx.run('update courses set club_id = $1 where id = any ($2) and club_id is null', [
      id,
      courses.map((course) => course.id),
    ]);
  }
  for (const course of courses) {
    const id = course.id ?? (await addBeside(tx, club.courseId, course));
    if (course.isRenamed) await tx.run('update courses set name = left($2, 200) where id = $1', [id, course.name]);
    await (course.nines ? saveNines(tx, id, course, credit) : saveGuide(tx, id, course.guide, credit));
  }
}
