import { sum } from '@golf-community/rules/common/arithmetic';
import { faultyIndexAt, settleStrokeIndexes } from '@golf-community/rules/courses/strokeIndexes';

const asPar = (figure) => (figure >= 3 && figure <= 5 ? figure : null);

function holesOf(facts, holeCount) {
  const pars = facts.pars.slice(0, holeCount);
  const leftOver = pars.filter((par) => par === null).length === 1 ? facts.par - sum(pars) : null;
  const indexes = settleStrokeIndexes(facts.strokeIndexes.slice(0, holeCount));
  const areSound = faultyIndexAt(indexes.filter((index) => index !== null)) < 0;
  return pars.map((par, at) => ({
    number: at + 1,
    par: asPar(par ?? leftOver),
    strokeIndex: areSound ? indexes[at] : null,
  }));
}

const parCount = (holes) => holes.filter(({ par }) => par).length;

/** What the fullest directory source, or the map, has of a course with no card. A single missing par is what the total leaves over. */
export async function listKnownHoles(db, course) {
  const sources = await db.all(
    `(select facts from course_sources where course_id = $1 order by key)
     union all
     select jsonb_build_object('pars', array_agg(par order by n), 'strokeIndexes', array_agg(stroke_index order by n))
     from (
       select same.number as n, max(mapped_par) as par, max(mapped_stroke_index) as stroke_index
       from same_holes($1) same left join holes on holes.course_id = same.course_id and holes.number = course_number
       group by n
     ) mapped`,
    [course.id],
  );
  const cards = sources.map(({ facts }) => holesOf(facts, course.holes ?? 18)).filter(parCount);
  return cards.sort((a, b) => parCount(b) - parCount(a))[0] ?? [];
}
