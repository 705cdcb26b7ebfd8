import { found } from '../../http/refusals.js';
import { findClub, listClubTees, routingOf } from './clubs.js';
import { listKnownHoles } from './knownHoles.js';
import { scorecardColumns, listTeeSets } from './teeSets.js';

/** What a list shows of the `courses` row with this alias: the `courseSummary` shape. */
export const courseColumns = (c) =>
  `${c}.id, ${c}.name, ${c}.address, ${c}.town, ${c}.region, ${c}.postcode, ${c}.country, ${c}.lat, ${c}.lng,
   ${c}.time_zone, ${c}.phone, ${c}.email, ${c}.website, ${c}.bookable, ${c}.sample, ${c}.listed, ${c}.avg_rating,
   ${c}.review_count, ${c}.from_golfer and is_unconfirmed(${c}.id, ${c}.shared_by) as unconfirmed, ${scorecardColumns(c)},
   ${routingOf(c)} as routing`;

/** The one rule for who sees a course, as SQL on the `courses` row with this alias. */
const courseSeenBy = (c, viewer) =>
  `(${c}.listed or ${c}.owner_id = ${viewer}
    or exists (select from rounds where course_id = ${c}.id and can_see_round(rounds.id, ${viewer}))
      and not exists (select from hidden_users where user_id = ${viewer} and hidden_id = ${c}.owner_id)
    or exists (select from tournaments where course_id = ${c}.id and tournament_audience(tournaments.id, ${viewer}) is not null))`;

/** Whether a course is listed, and its ratings. Refuses one that is not the viewer's to see. */
export const findSeenCourse = async (db, courseId, viewerId) =>
  found(
    await db.one(
      `select listed, avg_rating, review_count, star_counts from courses c where id = $1 and ${courseSeenBy('c', '$2')}`,
      [courseId, viewerId],
    ),
    'course',
  );

/** A course with its tees, or undefined when it is missing or not the viewer's to see. A guest's id is null. */
export async function findCourse(db, courseId, viewerId) {
  const row = await db.one(
    `select ${courseColumns('c')}, access, architect, year_built, description, credits, star_counts, club_id,
       coalesce(owner_id = $2 or shared_by = $2 and from_golfer and is_unconfirmed(id, $2), false) as own
     from courses c where id = $1 and ${courseSeenBy('c', '$2')}`,
    [courseId, viewerId],
  );
  if (!row) return undefined;
  const { clubId, ...course } = row;
  const club = clubId && (await findClub(db, clubId));
  const teeSets = await (club ? listClubTees(db, { ...course, club }, viewerId) : listTeeSets(db, course, viewerId));
  return { ...course, club, teeSets, knownHoles: teeSets.length ? [] : await listKnownHoles(db, course) };
}

/** The course as `findCourse` has it, or a 404. Golfers who change one course take turns. */
export async function lockCourse(tx, courseId, userId) {
  await tx.run('select from courses where id = $1 for no key update', [courseId]);
  return found(await findCourse(tx, courseId, userId), 'course');
}
