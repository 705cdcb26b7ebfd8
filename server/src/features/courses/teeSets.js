import { randomUUID } from 'node:crypto';
import { inBothUnits, toMetres } from '@golf-community/rules/courses/lengths';
import { withOwnTee } from '@golf-community/rules/courses/ownTees';

/** The one tee of a card that gives pars and no tees. */
export const UNNAMED_TEE = 'Standard';

/** The course's tees, with those that this viewer added. */
export async function listTeeSets(db, course, viewerId) {
  const rows = await db.all(
    `select id, owner_id, name, gender, course_rating, slope, pars, stroke_indexes, lengths, length_unit,
       front_rating, front_slope, back_rating, back_slope
     from tee_sets
     where course_id = $1 and (owner_id is null or owner_id = $2)
     order by owner_id nulls first, position, created_at, id`,
    [course.id, viewerId],
  );
  const tees = rows.map(({ ownerId, pars, strokeIndexes, lengths, ...tee }) => ({
    ...tee,
    own: course.own || ownerId !== null,
    par: pars.reduce((sum, par) => sum + par, 0),
    holes: pars.map((par, at) => ({
      number: at + 1,
      par,
      strokeIndex: strokeIndexes?.[at] ?? null,
      ...inBothUnits(lengths?.[at], tee.lengthUnit),
    })),
  }));
  const listed = tees.filter(({ own }) => !own);
  return tees.filter(({ own }) => own).reduce(withOwnTee, listed);
}

/** A tee that comes back with both lengths was measured in the unit that the other converts from. */
function lengthUnitOf(holes) {
  const convertsFromYards = ({ yards, metres }) => metres == null || (yards != null && toMetres(yards) === metres);
  return holes.every(convertsFromYards) ? 'yards' : 'metres';
}

function rowOf({
  id = randomUUID(),
  courseId,
  ownerId,
  name,
  gender,
  courseRating,
  slope,
  position = 0,
  holes,
  ...tee
}) {
  const unit = lengthUnitOf(holes);
  const lengthOf = (hole) => hole[unit] ?? inBothUnits(hole.yards, 'yards')[unit];
  const column = (values) => (values.some(Boolean) ? values : null);
  return {
    id,
    course_id: courseId,
    owner_id: ownerId,
    name,
    gender,
    course_rating: courseRating,
    slope,
    front_rating: tee.frontRating,
    front_slope: tee.frontSlope,
    back_rating: tee.backRating,
    back_slope: tee.backSlope,
    position,
    pars: holes.map((hole) => hole.par),
    stroke_indexes: column(holes.map((hole) => hole.strokeIndex)),
    lengths: column(holes.map(lengthOf)),
    length_unit: unit,
  };
}

const FIGURES = `name, gender, course_rating, slope, front_rating, front_slope, back_rating, back_slope, position, pars,
  stroke_indexes, lengths, length_unit`;

/**
 * Adds or replaces tees, each a `teeSetSchema` value with its `courseId`, and perhaps `ownerId` and `position`.
 * Answers how many were saved: an id that belongs to another course or owner is left alone.
 */
export const saveTeeSets = (db, teeSets) =>
  db.run(
    `insert into tee_sets as kept (id, course_id, owner_id, ${FIGURES})
     select id, course_id, owner_id, ${FIGURES} from jsonb_populate_recordset(null::tee_sets, $1)
     on conflict (id) do update set (${FIGURES}) = (${FIGURES.replace(/\w+/g, 'excluded.$&')})
     where kept.course_id = excluded.course_id and kept.owner_id is not distinct from excluded.owner_id`,
    [JSON.stringify(teeSets.map(rowOf))],
  );
