import { randomUUID } from 'node:crypto';
import { sum } from '@golf-community/rules/common/arithmetic';
import { inBothUnits, toMetres } from '@golf-community/rules/courses/lengths';
import { isSameTee, withOwnTee } from '@golf-community/rules/courses/ownTees';
import { teeDifferences } from '@golf-community/rules/courses/teeDifferences';
import { camelCase } from '../../db/queries.js';

/** Of the course's longest card. One golfer's later tee does not turn a nine into eighteen until it is confirmed. */
const ofMainTee = (c, figure) =>
  `(select ${figure} from tee_sets where course_id = ${c}.id and owner_id is null
    order by source = 'golfer' and confirmations = 0 and position > 0 and ${c}.listed, cardinality(pars) desc, position
    limit 1)`;

/** The `holes` and `par` of the `courses` row with this alias. */
export const scorecardColumns = (c) =>
  `coalesce(${ofMainTee(c, 'cardinality(pars)')}, ${c}.hole_count) as holes,
   ${ofMainTee(c, '(select sum(par) from unnest(pars) par)')} as par`;

/** The one tee of a card that gives pars and no tees. */
export const UNNAMED_TEE = 'Standard';

const COLUMNS = `name, gender, course_rating, slope, front_rating, front_slope, back_rating, back_slope, pars,
  stroke_indexes, lengths, length_unit, source`;

const teeOf = ({ pars, strokeIndexes, lengths, formerIds, ...tee }) => ({
  ...tee,
  ...(formerIds && { formerIds }),
  par: sum(pars),
  holes: pars.map((par, at) => ({
    number: at + 1,
    par,
    strokeIndex: strokeIndexes?.[at] ?? null,
    ...inBothUnits(lengths?.[at], tee.lengthUnit),
  })),
});

function proposalFor(row, { id, columns }) {
  const changes = Object.fromEntries(Object.entries(columns).map(([column, value]) => [camelCase(column), value]));
  return { id, differences: teeDifferences(teeOf(row), teeOf({ ...row, ...changes })) };
}

/** The tees `listed` on a course's card, and those that this viewer `added` for themselves. */
export async function readTees(db, course, viewerId) {
  const rows = await db.all(
    `select id, owner_id, ${COLUMNS}, confirmations,
       (select ids from former_tee_ids where tee_id = id and user_id = $2) as former_ids,
       case when $3 and owner_id is null and revision > 0 then tee_standing(id, $2) end as standing
     from tee_sets where course_id = $1 and (owner_id is null or owner_id = $2)
     order by position, created_at, id`,
    [course.id, viewerId, Boolean(course.listed && viewerId)],
  );
  const onCard = rows.filter(({ ownerId }) => !ownerId);
  const listed = onCard.map(({ ownerId, standing, ...row }) => ({
    ...teeOf(row),
    own: course.listed ? Boolean(standing?.isAuthor) : course.own,
    private: course.listed === false,
    checked: Boolean(standing?.checked),
    proposals: standing?.asked.map((proposal) => proposalFor(row, proposal)) ?? [],
  }));
  const added = rows
    .filter(({ ownerId }) => ownerId)
    .map(({ ownerId, standing, ...row }) => {
      const disputed = onCard.find((other) => other.standing?.proposes && isSameTee(other, row));
      return { ...teeOf(row), own: true, private: !disputed, ...(disputed && { proposedFor: disputed.id }) };
    });
  return { listed, added };
}

/** The course's tees as this viewer has them. */
export async function listTeeSets(db, course, viewerId) {
  const { listed, added } = await readTees(db, course, viewerId);
  return added.reduce(withOwnTee, listed);
}

/** A tee that comes back with both lengths was measured in the unit that the other converts from. */
function lengthUnitOf(holes) {
  const convertsFromYards = ({ yards, metres }) => metres == null || (yards != null && toMetres(yards) === metres);
  return holes.every(convertsFromYards) ? 'yards' : 'metres';
}

export function rowOf({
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
  const unit = tee.lengthUnit ?? lengthUnitOf(holes);
  const lengthOf = (hole) => hole[unit] ?? inBothUnits(hole.yards, 'yards')[unit];
  const column = (values) => (values.some(Boolean) ? values : null);
  return {
    id,
    course_id: courseId,
    owner_id: ownerId,
    source: tee.source ?? 'editor',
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

/**
 * Adds or replaces tees, each a `teeSetSchema` value with its `courseId`, and perhaps `ownerId`, `position` and a `source`
 * other than the editor. Answers how many were saved: an id that belongs to another course or owner is left alone, and the
 * directory replaces only its own.
 */
export const saveTeeSets = (db, teeSets) =>
  db.run(
    `insert into tee_sets as kept (id, course_id, owner_id, position, ${COLUMNS})
     select id, course_id, owner_id, position, ${COLUMNS} from jsonb_populate_recordset(null::tee_sets, $1)
     on conflict (id) do update set (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')}),
       position = excluded.position, revision = kept.revision + (excluded.source = 'directory')::int
     where kept.course_id = excluded.course_id and kept.owner_id is not distinct from excluded.owner_id
       and (excluded.source <> 'directory' or kept.source = 'directory')`,
    [JSON.stringify(teeSets.map(rowOf))],
  );
