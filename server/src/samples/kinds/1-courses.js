import { inBothUnits } from '@golf-community/rules/courses/lengths';
import { saveHoleShapes } from '../../features/courses/guide.js';
import { saveTeeSets } from '../../features/courses/teeSets.js';
import { drawHole } from '../courses/drawHole.js';
import gannetPoint from '../courses/gannetPoint.js';
import juniperBench from '../courses/juniperBench.js';
import lotusTerrace from '../courses/lotusTerrace.js';
import wattlebirdCreek from '../courses/wattlebirdCreek.js';

export const SAMPLE_COURSES = { gannetPoint, lotusTerrace, juniperBench, wattlebirdCreek };

const teeSetsOf = ({ id, unit, tees, holes }) =>
  tees.map(({ share, ...tee }, position) => ({
    ...tee,
    id: id.replace('-0000-', `-000${position + 1}-`),
    courseId: id,
    position,
    holes: holes.map(([par, strokeIndex, length], at) => ({
      number: at + 1,
      par,
      strokeIndex,
      [unit]: Math.round(length * share),
    })),
  }));

function shapesOf(course) {
  let start = course;
  return course.holes.map(([par, , length, bend, sand, water], at) => {
    const { metres } = inBothUnits(length, course.unit);
    const teeSetbacks = [...new Set(course.tees.map(({ share }) => metres * (1 - share)))];
    const hole = { bearing: course.bearings[at], metres, par, bend, sand: sand.split(' '), water, teeSetbacks };
    const shapes = drawHole(start, at + 1, hole);
    start = shapes.line.at(-1);
    return { number: at + 1, shapes };
  });
}

async function addCourse(tx, course) {
  const { id, name, address, town, region, country, lat, lng, timeZone, phone, email, website } = course;
  const added = await tx.run(
    `insert into courses (id, name, address, town, region, country, lat, lng, time_zone, phone, email, website,
       bookable, access, year_built, description, sample)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, true)
     on conflict (id) do nothing`,
    [
      id,
      name,
      address,
      town,
      region,
      country,
      lat,
      lng,
      timeZone,
      phone,
      email,
      website,
      course.bookable,
      course.access,
      course.yearBuilt,
      course.description,
    ],
  );
  if (!added) return;
  await saveTeeSets(tx, teeSetsOf(course));
  await saveHoleShapes(tx, id, shapesOf(course));
  await tx.run('update holes set guide_notes = ($2::text[])[number] where course_id = $1', [
    id,
    course.holes.map((hole) => hole.at(-1)),
  ]);
}

export async function add(tx) {
  for (const course of Object.values(SAMPLE_COURSES)) await addCourse(tx, course);
}

export async function remove(tx) {
  await tx.run('delete from courses where sample');
}
