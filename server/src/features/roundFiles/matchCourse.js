import { randomUUID } from 'node:crypto';
import { isRated, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { found, invalid } from '../../http/refusals.js';
import { headingKey } from '../../tables/cells.js';
import { findCourse } from '../courses/store.js';
import { teeCopy } from '../rounds/startRound.js';
import { nameKey } from './readCard.js';

const LEADING_THE = /^the /i;
const MOST_CHOICES = 100;
// No nine is rated this high, and no eighteen this low.
const RATING_DIVIDE = 45;

/** The courses whose names begin with these words, likeliest first. One is `known` if the golfer added or has played it. */
async function coursesNamed(db, name, userId) {
  const courses = await db.all(
    `with named as (
       select * from courses where listed and sort_name >= sort_words($1) and sort_name < sort_words($1) || '!'
       union all
       select * from courses where owner_id = $2 and starts_with(sort_name || ' ', sort_words($1) || ' '))
     select id, name, town, region, country, sort_name = sort_words($1) as whole_name,
       not listed or exists (
         select from rounds r join round_players p on p.round_id = r.id where course_id = named.id and p.user_id = $2
       ) as known
     from named
     order by known desc, country = (select country from users where id = $2) desc, sort_name, town, id
     limit ${MOST_CHOICES}`,
    [name, userId],
  );
  if (courses.length === 0 && LEADING_THE.test(name)) return coursesNamed(db, name.replace(LEADING_THE, ''), userId);
  return courses;
}

/**
 * What a name means: `{ course }`, `{ choices }` when the golfer must say, or neither. "Pebble Beach" finds "Pebble
 * Beach Golf Links". Among several, only the whole name of a course that the golfer knows is sure.
 */
async function matchCourse(db, name, userId, answer) {
  const load = async (id) => ({ course: found(await findCourse(db, id, userId), 'course') });
  if (answer) return answer.courseId ? load(answer.courseId) : {};
  const choices = await coursesNamed(db, name, userId);
  if (choices.length === 0) return {};
  const sure = choices.length === 1 ? choices : choices.filter(({ wholeName, known }) => wholeName && known);
  return sure.length === 1 ? load(sure[0].id) : { choices: choices.map(({ wholeName, ...choice }) => choice) };
}

/** Each course that the cards name as `{ name, rounds, course?, choices? }`, under its `nameKey`. */
export async function matchCourses(db, cards, userId, answers) {
  const matches = new Map();
  for (const { courseName: name } of cards.filter((card) => card.courseName)) {
    const key = nameKey(name);
    if (!matches.has(key)) {
      const answer = answers.find((given) => nameKey(given.name) === key);
      matches.set(key, { name, rounds: 0, ...(await matchCourse(db, name, userId, answer)) });
    }
    matches.get(key).rounds += 1;
  }
  return matches;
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

/**
 * The card with a rating for all of its holes. A nine can come with its own rating or the eighteen's, and eighteen
 * scores beside the rating of the course's nine are that nine played twice.
 */
function ratedAsPlayed(card, course) {
  const { courseRating, holes, layout } = card;
  if (!courseRating) return card;
  const isForNine = courseRating < RATING_DIVIDE;
  // Half an eighteen's rating can have a second decimal.
  const times = (factor) => ({ ...card, courseRating: Math.round(courseRating * factor * 10) / 10 });
  if (holes.length === 9) return times(isForNine ? 1 : 0.5);
  const isItsNine = (tee) => tee.holes.length === 9 && isRated(tee) && tee.courseRating === courseRating;
  return (layout === 'all' ? course?.teeSets.some(isItsNine) : isForNine) ? times(2) : card;
}

function whyNoPars({ courseName = '' }, course) {
  if (!course) return `No one course matches "${courseName}". Use its name in the app, or add Par and SI columns.`;
  if (course.teeSets.length === 0) return `${course.name} has no scorecard yet. Add one, or add Par and SI columns.`;
  const names = [...new Set(course.teeSets.map((tee) => tee.name))].join(', ');
  return `Which tee of ${course.name} was it? Give its name (${names}) with its rating and slope.`;
}

export const lacksPars = (card) => card.holes.some((hole) => hole.par === null);

/** The round's own copy of its tee: what the row says, with the course's card filling what it leaves out. */
export function teeFor(row, course) {
  const card = ratedAsPlayed(row, course);
  const listed = listedTee(card, course);
  if (!listed && lacksPars(card)) throw invalid(whyNoPars(card, course));
  const givesRating = card.courseRating !== null || card.slope !== null;
  const { courseRating, slope } = givesRating || !listed ? card : listed;
  const { data, error } = teeSetSchema.safeParse({
    id: listed?.id ?? randomUUID(),
    name: card.teeName ?? listed?.name ?? 'Tee',
    gender: listed?.gender,
    courseRating,
    slope,
    holes: card.holes.map(({ number, par, strokeIndex }, at) => {
      const hole = listed?.holes[at];
      return { ...hole, number, par: par ?? hole.par, strokeIndex: strokeIndex ?? hole?.strokeIndex };
    }),
  });
  if (error) throw invalid(error.issues[0].message);
  return teeCopy(data);
}
