import { pageOf, PAGE_SIZE } from '../../http/paging.js';
import { courseColumns } from './store.js';

// The SQL pieces below take the alias of a `courses` row and placeholders such as '$1', never values.

/** Listed courses whose name or place matches what was typed. */
export const matchesText = (c, text) => `(${c}.listed and ${c}.search @@ (select course_query(${text})))`;

/** Sorts nearest first, on the index. Courses with no coordinates come last. */
export const nearness = (c, lat, lng) => `(${c}.point <-> globe_point(${lat}, ${lng}))`;

const EARTH_DIAMETER_KM = 12742;

/** The great-circle distance to a tenth of a kilometre, or null when either place is unknown. */
export const distanceKm = (c, lat, lng) =>
  `case when ${c}.lat is not null and ${lat}::float8 is not null
     then round((${EARTH_DIAMETER_KM} * asin(least(1, ${nearness(c, lat, lng)} / 2)))::numeric, 1) end`;

/** Collects a statement's values while its text is built: `bind(value)` answers that value's placeholder. */
export function placeholders() {
  const values = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}

/** Each filter adds its own clause, since a plan shared with "or is null" would use no index. */
export const directoryFilter = (c, { q, country }, bind) =>
  [q ? matchesText(c, bind(q)) : `${c}.listed`, country && `${c}.country = ${bind(country)}`]
    .filter(Boolean)
    .join(' and ');

/** Each order's sort key before the id. All ascend, so that one row comparison continues a page. */
const SORT_KEYS = {
  name: () => ['c.sort_name'],
  rating: () => ['-coalesce(c.avg_rating, 0)', '-c.review_count', 'c.sort_name'],
  distance: ({ lat, lng }, bind) => [nearness('c', bind(lat), bind(lng))],
  match({ q }, bind) {
    const typed = bind(q);
    const words = `(select sort_words(${typed}))`;
    const closeness = `case when c.sort_name = ${words} then 0
      when starts_with(c.sort_name, ${words}) then 1
      when c.search @@ (select plainto_tsquery('simple', search_words(${typed}))) then 2
      else 3 end`;
    // Comparing letters is slow, so it is kept for queries long enough to match few courses.
    const likeness = q.length < 7 ? 'length(c.sort_name)' : `(c.sort_name <-> ${words})::float8`;
    return [closeness, likeness, 'c.sort_name'];
  },
};

function orderFor({ sort, q, lat }) {
  const possible = [lat !== undefined && 'distance', q && 'match', 'name', 'rating'].filter(Boolean);
  return possible.includes(sort) ? sort : sort ? 'name' : possible[0];
}

/** `narrowing(c, bind)` answers a further condition on the `courses` row with the alias `c`. */
export async function searchCourses(db, query, narrowing = () => 'true') {
  const { values, bind } = placeholders();
  const sortKey = SORT_KEYS[orderFor(query)](query, bind);
  const fullKey = [...sortKey, 'c.id'];
  const after = query.cursor.length ? `and (${fullKey}) > (${fullKey.map((_, at) => bind(query.cursor[at]))})` : '';
  // "With ties" lets the nearest-first index stop early, which it cannot when the id joins its order.
  const rows = await db.all(
    `select ${courseColumns('c')}, ${distanceKm('c', bind(query.lat), bind(query.lng))} as distance_km,
       jsonb_build_array(${fullKey}) as page_key
     from courses c where id = any (array(
       select id from courses c where ${directoryFilter('c', query, bind)} and ${narrowing('c', bind)} ${after}
       order by ${sortKey} fetch first ${PAGE_SIZE + 1} rows with ties
     ))
     order by ${fullKey} limit ${PAGE_SIZE + 1}`,
    values,
  );
  return pageOf(rows);
}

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
