import { randomUUID } from 'node:crypto';
import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { isRated, teeAsPlayed } from '@golf-community/rules/tees';
import { invalid } from '../../http/refusals.js';
import { headingKey } from '../../tables/cells.js';
import { findCourse } from '../courses/store.js';
import { teeCopy } from '../rounds/startRound.js';

const LEADING_THE = /^the /i;

/**
 * The one course that a name means, or undefined. "Pebble Beach" finds "Pebble Beach Golf Links". Among several, the
 * whole name wins, then a course that the golfer added or has played; a tie matches nothing.
 */
export async function matchCourse(db, name, userId) {
  const [best, second] = await db.all(
    `with named as (
       select id, sort_name, false as own from courses
       where listed and sort_name >= sort_words($1) and sort_name < sort_words($1) || '!'
       union all
       select id, sort_name, true from courses
       where owner_id = $2 and starts_with(sort_name || ' ', sort_words($1) || ' '))
     select id, 2 * (sort_name = sort_words($1))::int
       + (own or exists (select from rounds where course_id = named.id and owner_id = $2))::int as fit
     from named order by fit desc limit 2`,
    [name, userId],
  );
  if (!best && LEADING_THE.test(name)) return matchCourse(db, name.replace(LEADING_THE, ''), userId);
  return best && best.fit !== second?.fit ? findCourse(db, best.id, userId) : undefined;
}

const teeKey = (name = '') => headingKey(name).replace(/tees?$/, '');
const allSame = (items, describe) => new Set(items.map(describe)).size <= 1;
const printedCard = (tee) => tee.holes.map(({ par, strokeIndex }) => [par, strokeIndex]).join();

const over18Holes = (tee) => teeAsPlayed(tee, tee.holes.length === 9 ? 'twice' : 'all');
const narrowed = (tees, fits) => (tees.some(fits) ? tees.filter(fits) : tees);

/** The course's tee that a card was played from, or undefined. It is never a guess between tees that differ. */
function listedTee(card, course) {
  if (!course?.teeSets.length || card.holes.length !== 18) return undefined;
  const isNamed = (tee) => !card.teeName || teeKey(tee.name) === teeKey(card.teeName);
  const isRatedAlike = (tee) => tee.courseRating === card.courseRating && tee.slope === card.slope;
  const likely = narrowed(narrowed(course.teeSets.map(over18Holes), isNamed), isRatedAlike);
  const [tee] = likely;

  if (likely.length === 1 && isNamed(tee)) return tee;
  const sharesOneCard = card.courseRating !== null && allSame(likely, printedCard);
  const holes = tee.holes.map(({ par, strokeIndex }) => ({ par, strokeIndex }));
  return sharesOneCard ? { holes } : undefined;
}

/** Eighteen scores beside the rating of the course's nine are that nine played twice. */
function ratedAsPlayed(card, course) {
  const isItsNine = (tee) => tee.holes.length === 9 && isRated(tee) && tee.courseRating === card.courseRating;
  const isTwice = card.holes.length === 18 && course?.teeSets.some(isItsNine);
  return isTwice ? { ...card, courseRating: card.courseRating * 2 } : card;
}

function whyNoPars({ courseName = '' }, course) {
  if (!course) return `No one course matches "${courseName}". Use its name in the app, or add Par and SI columns.`;
  if (course.teeSets.length === 0) return `${course.name} has no scorecard yet. Add one, or add Par and SI columns.`;
  const names = [...new Set(course.teeSets.map((tee) => tee.name))].join(', ');
  return `Which tee of ${course.name} was it? Give its name (${names}) with its rating and slope.`;
}

/** The round's own copy of its tee: what the row says, with the course's card filling what it leaves out. */
export function teeFor(row, course) {
  const card = ratedAsPlayed(row, course);
  const listed = listedTee(card, course);
  if (!listed && card.holes.some((hole) => hole.par === null)) throw invalid(whyNoPars(card, course));
  const givesRating = card.courseRating !== null || card.slope !== null;
  const { courseRating, slope } = givesRating || !listed ? card : listed;
  const { data, error } = teeSetSchema.safeParse({
    id: listed?.id ?? randomUUID(),
    name: card.teeName ?? listed?.name ?? 'Tee',
    gender: listed?.gender,
    // Half an eighteen's rating can have a second decimal.
    courseRating: card.holes.length === 9 && courseRating ? Math.round(courseRating * 10) / 10 : courseRating,
    slope,
    holes: card.holes.map(({ number, par, strokeIndex }, at) => {
      const hole = listed?.holes[at];
      return { ...hole, number, par: par ?? hole.par, strokeIndex: strokeIndex ?? hole?.strokeIndex };
    }),
  });
  if (error) throw invalid(error.issues[0].message);
  return teeCopy(data);
}
