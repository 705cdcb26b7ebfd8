import { nineIdsOf, teesFromNines } from '@golf-community/rules/courses/nines';
import { isSameTee, withOwnTee } from '@golf-community/rules/courses/ownTees';
import { idFrom } from '../../db/idFrom.js';
import { scorecardColumns, listTeeSets, readTees, UNNAMED_TEE } from './teeSets.js';

const LEAST_SURE_FIRST = ['golfer', 'directory', 'editor'];

/** As SQL: the mapped lines of play of the `courses` row with this alias. A pairing's belong to its nines. */
export const routingOf = (c) =>
  `(select jsonb_agg(line_of_play order by holes.course_id = ${c}.back_nine_id, holes.number) from holes
    where holes.course_id = any (array[${c}.id, ${c}.front_nine_id, ${c}.back_nine_id]) and line_of_play is not null)`;

export async function findClub(db, clubId) {
  const club = await db.one(
    `select id, name, (
       select coalesce(json_agg(json_build_object('id', id, 'name', nine_name) order by club_position), '[]')
       from courses where club_id = $1 and listed and nine_name is not null
     ) as nines from clubs where id = $1`,
    [clubId],
  );
  const courses = await db.all(
    `select id, name, bookable, ${scorecardColumns('c')}, ${routingOf('c')} as routing,
       array(select nine_id::text from course_nines where course_id = c.id order by holes_before) as nine_ids
     from courses c where club_id = $1 and listed order by club_position, sort_name`,
    [clubId],
  );
  return { ...club, courses };
}

/** A course's tees as `teesFromNines` takes them. */
async function listPartTees(db, course) {
  const tees = await listTeeSets(db, course, null);
  if (tees.every(({ source }) => source !== 'golfer')) return tees;
  const shared = await db.all(
    `select tee_id as id, extract(epoch from (last_listing('tee', tee_id)).created_at)::float8 as pars_shared_at
     from tee_figures where tee_id = any ($1) and figure = 'pars' and source = 'golfer'`,
    [tees.map(({ id }) => id)],
  );
  return tees.map((tee) => ({ ...tee, ...shared.find(({ id }) => id === tee.id) }));
}

/**
 * A course's tees, then those that it lacks and the club's other cards have over its nines. Until a golfer shares figures
 * for one it is not stored, so it follows every change to the cards that it comes from.
 */
export async function listClubTees(db, course, viewerId) {
  const [nineIds, others] = [nineIdsOf(course), []];
  for (const other of course.club.courses) {
    if (other.id === course.id || !other.par || !other.nineIds.some((id) => nineIds.includes(id))) continue;
    others.push({ ...other, teeSets: await listPartTees(db, other) });
  }

  const { listed, added } = await readTees(db, course, viewerId);
  const joined = (others.length > 0 ? teesFromNines(nineIds, others) : [])
    .filter((tee) => !listed.some((other) => isSameTee(other, tee)))
    .filter(({ name }, _, all) => name !== UNNAMED_TEE || listed.length + all.length === 1)
    .map(({ madeFrom, ...tee }) => ({
      ...tee,
      id: idFrom(`${course.id} ${tee.name.toLowerCase()} ${tee.gender}`),
      source: LEAST_SURE_FIRST.find((source) => madeFrom.some((part) => part.source === source)),
      confirmations: Math.min(...madeFrom.map(({ confirmations }) => confirmations)),
      own: false,
      fromNines: true,
      partIds: madeFrom.map(({ id }) => id),
    }));
  return added.reduce(withOwnTee, [...listed, ...joined]);
}
