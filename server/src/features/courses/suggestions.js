import { searchCourses } from './search.js';
import { courseColumns } from './store.js';

const IN_A_SECTION = 5;

/** The listed courses with the `id`s that a statement gives, each at its lowest `rank`. */
const ranked = (db, candidates, values) =>
  db.all(
    `select ${courseColumns('c')}
     from courses c join (select id, min(rank) as rank from (${candidates}) found (id, rank) group by id) best using (id)
     where c.listed order by rank, c.sort_name limit ${3 * IN_A_SECTION}`,
    values,
  );

const MINE = `select home_course_id, '-infinity'::numeric from users where id = $1
  union all (select r.course_id, -extract(epoch from r.started_at) from round_players line join rounds r on r.id = line.round_id
             where line.user_id = $1 order by r.started_at desc limit 50)
  union all select id, -extract(epoch from created_at) from courses where shared_by = $1`;

// Only rounds that this golfer could open, so that it tells them nothing new of where a friend has been.
const OF_FRIENDS = `select r.course_id, -extract(epoch from r.started_at)
  from (select recent.* from friends f,
          lateral (select player_id, started_at from board_scores where user_id = f.friend_id
                   order by started_at desc limit 5) recent
        where f.user_id = $1 order by started_at desc limit 30) latest
    join round_players line on line.id = latest.player_id join rounds r on r.id = line.round_id
  where line.shown and can_see_round(line.round_id, $1)`;

// Those that golfers rate best or have given a card, then any in the phone's own time zone.
const IN_COUNTRY = `(select id, -avg_rating from courses where listed and searchable and country = $1 and -coalesce(avg_rating, 0) < 0
    order by -coalesce(avg_rating, 0), -review_count limit 10)
  union all (select c.id, 1 from (select course_id from course_changes where subject in ('course', 'tee')
                                  order by id desc limit 200) recent
               join courses c on c.id = recent.course_id where country = $1 group by c.id order by c.id limit 10)
  union all (select id, 2 + (website is null)::int from courses where listed and searchable and country = $1 and time_zone = $2
             order by id limit 30)
  union all (select id, 4 + (website is null)::int from courses where listed and searchable and country = $1 order by id limit 30)`;

async function countryOf(db, userId, timeZone) {
  const { country } = await db.one(
    `select coalesce((select country from users where id = $1),
       (select mode() within group (order by country)
        from (select country from courses where listed and time_zone = $2 order by id limit 30) there)) as country`,
    [userId, timeZone],
  );
  return country;
}

/** What the Courses tab opens on. With no position to go by, "around" is a golfer's first course, else their country. */
export async function suggestCourses(db, userId, timeZone) {
  const shown = new Set();
  function section(courses) {
    const fresh = courses.filter(({ id }) => !shown.has(id)).slice(0, IN_A_SECTION);
    for (const { id } of fresh) shown.add(id);
    return fresh;
  }

  const mine = section(userId ? await ranked(db, MINE, [userId]) : []);
  const friends = section(userId ? await ranked(db, OF_FRIENDS, [userId]) : []);
  const base = mine.find(({ lat, sample }) => lat !== null && !sample);
  if (base) {
    const { items } = await searchCourses(db, { lat: base.lat, lng: base.lng, cursor: [] });
    const around = section(items).map(({ distanceKm, ...course }) => course);
    return { mine, friends, around, aroundCourse: base.name, country: base.country };
  }
  const country = await countryOf(db, userId, timeZone);
  const around = section(country ? await ranked(db, IN_COUNTRY, [country, timeZone]) : []);
  return { mine, friends, around, aroundCourse: null, country };
}
