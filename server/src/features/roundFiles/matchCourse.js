import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { found } from '../../http/refusals.js';
import { plainName, tellingWords } from '../../importers/directory/sameCourse.js';
import { mapPaced } from '../../longWork/pacing.js';
import { searchCourses } from '../courses/search.js';
import { findCourse } from '../courses/store.js';
import { spellingKey } from './cards.js';

const MOST_NAMES_SEARCHED = 500;
const MOST_WORDS_SEARCHED = 8;

export const asChoice = ({ id, name, town, region, country, known = false }) => ({
  id,
  name,
  town,
  region,
  country,
  known,
});

/** The golfer's home course, and those that they added or have played. */
const knownCourses = (db, userId) =>
  db.all(
    `select id, name, town, region, country, true as known from courses
     where (listed or owner_id = $1) and id in (
       select id from courses where owner_id = $1
       union select home_course_id from users where id = $1
       union select course_id from past_scores where user_id = $1
       union select course_id from rounds r join round_players p on p.round_id = r.id where p.user_id = $1)
     order by sort_name, town, id`,
    [userId],
  );

/** What the directory's search finds. "Fern Gully – North" may be listed as just its club, so last words are dropped. */
async function listedCourses(db, name) {
  const words = tellingWords(name).split(' ').slice(0, MOST_WORDS_SEARCHED);
  const shorter = [1, 2].map((dropped) => words.slice(0, -dropped)).filter((kept) => kept.length >= 2);
  for (const q of [words, ...shorter].map((kept) => kept.join(' ')).filter(Boolean)) {
    const { items } = await searchCourses(db, { q, cursor: [] });
    if (items.length > 0) return items;
  }
  return [];
}

/** As "Mt" does "Mount", and "St" does "Saint". */
const abbreviates = (short, word) =>
  /^[b-df-hj-np-tv-z]{2,3}$/.test(short) && short[0] === word[0] && short.at(-1) === word.at(-1);

function hasEveryWord(course, name) {
  const words = tellingWords(course.name).split(' ');
  const isThere = (typed) =>
    words.some((word) => word === typed || abbreviates(typed, word) || abbreviates(word, typed));
  return tellingWords(name).split(' ').every(isThere);
}

/**
 * The course that a name surely means. It is the golfer's own course of that whole name, or the only one with all the
 * name's words, or has that whole name and no namesake. A lone word must start the name: "Home" is not "Sweet Home".
 */
function sureCourse(choices, name) {
  const only = (courses) => (courses.length === 1 ? courses[0] : undefined);
  const typed = tellingWords(name);
  const isWholeName = (course) => plainName(course.name) === plainName(name);
  const holder = only(choices.filter((course) => hasEveryWord(course, name)));
  const alike = only(choices.filter((course) => tellingWords(course.name) === typed));
  return (
    only(choices.filter((course) => course.known && isWholeName(course))) ??
    (holder && (typed.includes(' ') || tellingWords(holder.name).startsWith(typed)) ? holder : undefined) ??
    (alike && isWholeName(alike) && plainName(name).includes(' ') ? alike : undefined)
  );
}

async function matchCourse(db, name, answer, { userId, country, known }) {
  const load = async (id) => (id ? found(await findCourse(db, id, userId), 'course') : null);
  const own = known.filter((course) => !name || hasEveryWord(course, name));
  const listed = (await listedCourses(db, name)).filter(({ id }) => !own.some((course) => course.id === id));
  const isAbroad = (course) => Number(course.country !== country);
  const choices = [...own, ...listed.sort((a, b) => isAbroad(a) - isAbroad(b))].map(asChoice);
  const course = await load(answer ? answer.courseId : name && sureCourse(choices, name)?.id);
  return { name, course, choices, answer };
}

/** Each course that the cards name as `{ name, course, choices, answer }`, under its `spellingKey`. No name is ''. */
export async function matchCourses(db, cards, { userId, country, courses: answers }) {
  const golfer = { userId, country, known: await knownCourses(db, userId) };
  const answered = new Map(answers.map((answer) => [spellingKey(answer.name), answer]));
  const mostPlayedFirst = [...groupedBy(cards, (card) => spellingKey(card.courseName))].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  return new Map(
    await mapPaced(mostPlayedFirst.slice(0, MOST_NAMES_SEARCHED), async ([key, [{ courseName = '' }]]) => [
      key,
      await matchCourse(db, courseName, answered.get(key), golfer),
    ]),
  );
}
