import { pageOf, PAGE_SIZE } from '../../http/paging.js';
import { courseColumns } from './store.js';

// The SQL pieces below take the alias of a `courses` row and placeholders such as '$1', never values.

/** Listed courses whose name or place matches what was typed. */
export const matchesText = (c, text) => `(${c}.listed and ${c}.search @@ (select course_query(${text})))`;

/** Sorts nearest first, on the index. Courses with no coordinates come last. */
const nearness = (c, lat, lng) => `(${c}.point <-> globe_point(${lat}, ${lng}))`;

const EARTH_DIAMETER_KM = 12742;

/** The great-circle distance to a tenth of a kilometre, or null when either place is unknown. */
const distanceKm = (c, lat, lng) =>
  `case when ${c}.lat is not null and ${lat}::float8 is not null
     then round((${EARTH_DIAMETER_KM} * asin(least(1, ${nearness(c, lat, lng)} / 2)))::numeric, 1) end`;

/** Collects a statement's values while its text is built: `bind(value)` answers that value's placeholder. */
export function placeholders() {
  const values = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}

/** Each filter adds its own clause, since a plan shared with "or is null" would use no index. */
export const directoryFilter = (c, { q, country }, bind) =>
  [q ? matchesText(c, bind(q)) : `${c}.listed`, `${c}.searchable`, country && `${c}.country = ${bind(country)}`]
    .filter(Boolean)
    .join(' and ');

// Ranking costs time for each course that matches, and comparing letters costs most.
const MOST_TO_RANK = 1500;
const FEW_MATCHES = 200;
const LAST_CHARACTER = 'chr(1114111)';

/** What was typed as `terms` for the search column, as the `words` that names sort by, and how many courses match. */
const readTyped = (db, q) =>
  db.one(
    `with typed as materialized (select course_query($1) as terms)
     select terms::text, sort_words($1) as words, count_course_matches(terms, ${MOST_TO_RANK + 1}) as matches from typed`,
    [q],
  );

const isBroad = (typed) => typed.matches > MOST_TO_RANK;

/** "Is true" keeps a text such as "golf" off the search index: walking the order's own index fills a page sooner. */
const matchesTyped = (typed, bind) => `(c.search @@ ${bind(typed.terms)}::tsquery)${isBroad(typed) ? ' is true' : ''}`;

/**
 * Each order as runs that follow one another, a run being `{ key, where? }`. A key comes before the id, and all of it
 * ascends, so that one row comparison continues a page.
 */
const ORDERS = {
  name: () => [{ key: ['c.sort_name'] }],
  rating: () => [{ key: ['-coalesce(c.avg_rating, 0)', '-c.review_count', 'c.sort_name'] }],
  // "+ 0" sorts a few matches directly, as they may all lie beyond thousands of nearer courses.
  distance: ({ lat, lng, typed }, bind) => [
    { key: [`${nearness('c', bind(lat), bind(lng))}${typed && !isBroad(typed) ? ' + 0' : ''}`] },
  ],
  match({ q, typed, viewerId }, bind) {
    const words = `${bind(typed.words)}::text`;
    const startsAlike = `c.sort_name >= ${words} and c.sort_name < ${words} || ${LAST_CHARACTER}`;
    if (isBroad(typed)) return [startsAlike, `not (${startsAlike})`].map((where) => ({ where, key: ['c.sort_name'] }));

    // A golfer in Britain who types "St Andrews" does not mean the club in Florida.
    const isAbroad = `(c.country <> (select country from users where id = ${bind(viewerId)})) is true`;
    const closeness = `2 * (${isAbroad})::int + case when c.sort_name = ${words} then 0 when ${startsAlike} then 1
      when c.search @@ (select plainto_tsquery('simple', search_words(${bind(q)}))) then 4 else 7 end`;
    // Among many matches, only a text as long as a whole name can single one out.
    const isWorthComparing = q.length >= (typed.matches <= FEW_MATCHES ? 7 : 15);
    const likeness = isWorthComparing ? `c.sort_name <-> ${words}` : `(${startsAlike})::int * length(c.sort_name)`;
    return [{ key: [closeness, `(${likeness})::float8`, 'c.sort_name'] }];
  },
};

function orderFor({ sort, q, lat }) {
  const possible = [lat !== undefined && 'distance', q && 'match', 'name', 'rating'].filter(Boolean);
  return ORDERS[possible.includes(sort) ? sort : sort ? 'name' : possible[0]];
}

/** A page and one row more from the run at `runAt`, or none when the order has no such run. */
function rowsOfRun(db, query, narrowing, runAt, lastKey) {
  const { values, bind } = placeholders();
  const runs = orderFor(query)(query, bind);
  if (!runs[runAt]) return [];
  const { key, where } = runs[runAt];
  const fullKey = [...key, 'c.id'];
  const conditions = [
    directoryFilter('c', { country: query.country }, bind),
    query.typed && matchesTyped(query.typed, bind),
    narrowing?.('c', bind),
    where,
    lastKey.length && `(${fullKey}) > (${fullKey.map((_, at) => bind(lastKey[at]))})`,
  ];
  // "With ties" lets the nearest-first index stop early, which it cannot when the id joins its order.
  return db.all(
    `select ${courseColumns('c')}, ${distanceKm('c', bind(query.lat), bind(query.lng))} as distance_km,
       jsonb_build_array(${runAt}, ${fullKey}) as page_key
     from courses c where id = any (array(
       select id from courses c where ${conditions.filter(Boolean).join(' and ')}
       order by ${key} fetch first ${PAGE_SIZE + 1} rows with ties
     ))
     order by ${fullKey} limit ${PAGE_SIZE + 1}`,
    values,
  );
}

/** `narrowing(c, bind)` answers a further condition on the `courses` row with the alias `c`. */
export async function searchCourses(db, asked, narrowing) {
  const query = { ...asked, typed: asked.q && (await readTyped(db, asked.q)) };
  const [lastRun, ...lastKey] = query.cursor;
  const runAt = lastRun === 1 ? 1 : 0;
  const rows = await rowsOfRun(db, query, narrowing, runAt, lastKey);
  const following = rows.length > PAGE_SIZE ? [] : await rowsOfRun(db, query, narrowing, runAt + 1, []);
  return pageOf([...rows, ...following]);
}

/** A course that a golfer shared is no sign that the directory has been imported. */
export const hasOnlySamples = async (db) =>
  !(await db.run('select from courses where listed and not sample and not from_golfer limit 1'));

/** Steps from one country to the next on the index, so the number of courses does not matter. */
export const listCountries = (db) =>
  db.all(
    `with recursive found (country) as (
       select min(country) from courses where listed
       union all
       select (select min(country) from courses where listed and country > found.country) from found
       where country is not null
     )
     select country from found where country is not null`,
  );
