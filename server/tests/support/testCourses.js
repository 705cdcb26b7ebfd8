import { saveTeeSets } from '../../src/features/courses/teeSets.js';

const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];

/** A par-72 tee rated 72.0/113, on which each hole's stroke index is its number. */
export const plainTee = (changes) => ({
  name: 'White',
  courseRating: 72,
  slope: 113,
  holes: PARS.map((par, at) => ({ number: at + 1, par, strokeIndex: at + 1, yards: 90 * par + at })),
  ...changes,
});

/** Lists a course in the directory, as an editor would, and answers its id. */
export async function listCourse(db, { name = 'Sample Links', country = 'GB', teeSets = [plainTee()], ...more } = {}) {
  const { id } = await db.one(
    `insert into courses (name, country, town, region, lat, lng, time_zone, bookable)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning id`,
    [
      name,
      country,
      more.town,
      more.region,
      more.lat,
      more.lng,
      more.timeZone ?? 'Europe/London',
      more.bookable ?? false,
    ],
  );
  await saveTeeSets(
    db,
    teeSets.map((tee, position) => ({ ...tee, courseId: id, position })),
  );
  return id;
}
