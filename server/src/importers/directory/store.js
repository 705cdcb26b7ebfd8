import { idFrom } from '../../db/idFrom.js';
import { saveTeeSets, UNNAMED_TEE } from '../../features/courses/teeSets.js';
import { inBatches, mapPaced, repeatPaced } from '../../longWork/pacing.js';
import { DETAILS } from './Directory.js';

const READ_A_STEP = 250;
const SAVED_A_STEP = 50;
const SAVED_BETWEEN_REPORTS = 2500;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const COLUMNS = DETAILS.map(columnOf);

/** The unrated tee that a directory's pars make has an id that follows from its course, so it can be told from others. */
export const directoryTeeId = (courseId) => idFrom(courseId);

function courseOf({ id, version, credits, sources, tees, fromGolfer, isHidden, isLookedAfter, ...details }) {
  const [tee] = tees;
  const isDirectoryTee = tees.length === 1 && tee.id === directoryTeeId(id) && !tee.isEdited;
  return {
    id,
    version,
    credits,
    sources,
    fromGolfer,
    isHidden,
    isLookedAfter,
    details: Object.fromEntries(Object.entries(details).filter(([, value]) => value !== null)),
    hasOwnScorecard: tees.length > 0 && !isDirectoryTee,
    scorecard: isDirectoryTee
      ? tee.pars.map((par, at) => ({ number: at + 1, par, strokeIndex: tee.indexes?.[at] ?? null }))
      : undefined,
  };
}

/** Listed courses, and imported ones that the editor has hidden, which must not come back as new. */
export async function loadCourses(db) {
  const courses = [];
  await repeatPaced(async () => {
    const rows = await db.all(
      `select id, xmin::text as version, credits, ${COLUMNS}, from_golfer, not listed as is_hidden,
         bookable or from_golfer or club_id is not null or not listed as is_looked_after,
         (select coalesce(json_agg(json_build_object('key', key, 'facts', facts)), '[]')
          from course_sources where course_id = c.id) as sources,
         (select coalesce(json_agg(json_build_object('id', id, 'pars', pars, 'indexes', stroke_indexes,
            'isEdited', source <> 'directory' or confirmations > 0)), '[]')
          from tee_sets where course_id = c.id and owner_id is null) as tees
       from courses c
       where (listed or exists (select from course_sources where course_id = c.id)) and not sample and id > $1
       order by id limit ${READ_A_STEP}`,
      [courses.at(-1)?.id ?? FIRST_ID],
    );
    courses.push(...rows.map(courseOf));
    return rows.length === READ_A_STEP;
  });
  return courses;
}

const rowsOf = (courses) =>
  JSON.stringify(
    courses.map(({ id, credits, details }) => ({
      id,
      credits,
      ...Object.fromEntries(DETAILS.map((field, at) => [COLUMNS[at], details[field]])),
    })),
  );

/** An import takes a while, and a course that someone has changed meanwhile waits for the next. */
async function withoutOvertaken(tx, changes) {
  const rows = await tx.all('select id, xmin::text as version from courses where id = any ($1) for no key update', [
    changes.filter(({ course }) => course.version).map(({ course }) => course.id),
  ]);
  const versions = new Map(rows.map(({ id, version }) => [id, version]));
  return changes.filter(({ course }) => versions.get(course.id) === course.version);
}

async function saveBatch(tx, planned) {
  const changes = await withoutOvertaken(tx, planned);
  const changed = (part) => changes.filter((change) => change[part]).map(({ course }) => course);
  await tx.run(
    `insert into courses (id, credits, ${COLUMNS})
     select id, credits, ${COLUMNS} from jsonb_populate_recordset(null::courses, $1)
     on conflict (id) do update set (credits, ${COLUMNS}) = (excluded.credits, ${COLUMNS.map((column) => `excluded.${column}`)})`,
    [rowsOf(changed('details'))],
  );
  await saveTeeSets(
    tx,
    changed('scorecard').map(({ id, scorecard }) => ({
      id: directoryTeeId(id),
      courseId: id,
      name: UNNAMED_TEE,
      source: 'directory',
      holes: scorecard,
    })),
  );
  const sources = changes.flatMap(({ course }) =>
    course.sources.filter(({ isChanged }) => isChanged).map(({ key, facts }) => ({ key, course_id: course.id, facts })),
  );
  await tx.run(
    `insert into course_sources select * from jsonb_populate_recordset(null::course_sources, $1)
     on conflict (key) do update set course_id = excluded.course_id, facts = excluded.facts`,
    [JSON.stringify(sources)],
  );
}

/**
 * Saves `[{ course, details, scorecard }]`, where the flags say which parts changed. A course is saved whole within a batch,
 * and a running server answers its requests between batches.
 */
export async function saveCourses(db, changes, progress) {
  await mapPaced(inBatches(changes, SAVED_A_STEP), (batch, at) => {
    const saved = at * SAVED_A_STEP;
    if (saved > 0 && saved % SAVED_BETWEEN_REPORTS === 0) progress?.(`Saved ${saved} of ${changes.length} courses`);
    return db.transaction((tx) => saveBatch(tx, batch));
  });
  if (changes.length > READ_A_STEP) {
    await mapPaced(['courses', 'tee_sets', 'course_words'], (table) => db.script(`analyze ${table}`));
  }
}
