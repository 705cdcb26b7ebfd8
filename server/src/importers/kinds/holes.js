import { isDeepStrictEqual } from 'node:util';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import { saveHoleShapes } from '../../features/courses/guide.js';
import { invalid } from '../../http/refusals.js';
import { addCredit, OPENSTREETMAP_CREDIT } from '../credits.js';
import { gatherHoles } from '../holes/gatherHoles.js';
import { readFeatures } from '../holes/readFeatures.js';
import { namedCourse, onlyFile } from '../namedCourse.js';
import { readJson } from '../readJson.js';

const FARTHEST_METRES = 5000;

export function read(bytes) {
  const { features, leftOut: shapeless } = readFeatures(readJson(bytes));
  const { holes, leftOut } = gatherHoles(features);
  return { holes, leftOut: [...shapeless, ...leftOut] };
}

function describe({ number, shapes: { line, green, ...groups } }) {
  const metres = line.slice(1).reduce((sum, to, at) => sum + metresBetween(line[at], to), 0);
  const counts = Object.entries(groups).map(([kind, outlines]) => `${kind} ${outlines.length}`);
  return `Hole ${number}: ${Math.round(metres)} metres, ${green ? 'green' : 'no green'}, ${counts.join(', ')}`;
}

export async function plan(db, files, { course: wanted, credit = OPENSTREETMAP_CREDIT }) {
  const { holes, leftOut } = onlyFile(files);
  const course = await namedCourse(db, wanted);
  if (course.lat !== null && metresBetween(course, holes[0].shapes.line[0]) > FARTHEST_METRES) {
    throw invalid(`These holes are more than ${FARTHEST_METRES / 1000} km from ${course.name}. Check --course.`);
  }

  const kept = await db.all('select number, shapes from holes where course_id = $1 and shapes is not null', [
    course.id,
  ]);
  const added = holes.filter(({ number }) => !kept.some((hole) => hole.number === number)).length;
  const unchanged = holes.filter((hole) => kept.some((keptHole) => isDeepStrictEqual(keptHole, hole))).length;
  const understood = [`Course: ${course.name}`, ...holes.map(describe)];
  const write = () =>
    db.transaction(async (tx) => {
      await saveHoleShapes(tx, course.id, holes);
      await addCredit(tx, course.id, credit);
    });
  return { reports: [{ understood, added, updated: holes.length - added - unchanged, unchanged, leftOut }], write };
}
