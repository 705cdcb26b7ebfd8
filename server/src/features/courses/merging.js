import { id } from '@golf-community/rules/schemas/fields';

const BROKEN_CONSTRAINT = /^23/;

/** Every column that holds a course's id. The catalogue is asked, so that no new table can be forgotten. */
const listReferences = (db) =>
  db.all(
    `select conrelid::regclass::text as table, quote_ident(attname) as column
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'courses'::regclass order by 1, 2`,
  );

/** As SQL: whether the course `c` has anything that did not come with its listing. */
async function isUsed(db) {
  const uses = (await listReferences(db))
    .filter(({ table }) => !['course_sources', 'merged_courses'].includes(table))
    .map(({ table, column }) => {
      const isNotListings = table === 'tee_sets' ? `and source <> 'directory'` : '';
      return `exists (select from ${table} where ${column} = c.id ${isNotListings})`;
    });
  return `(${uses.join(' or ')})`;
}

export async function findUsedCourses(db, ids) {
  const used = await db.all(`select id from courses c where id = any ($1) and ${await isUsed(db)}`, [ids]);
  return new Set(used.map((course) => course.id));
}

export const removeUnusedCourses = (db, ids) =>
  db.transaction(async (tx) => {
    // Waits for a review or round that is being saved, so that the check below sees it.
    await tx.run('select from courses where id = any ($1) for update', [ids]);
    await tx.run(`delete from courses c where id = any ($1) and not ${await isUsed(tx)}`, [ids]);
  });

async function moveCourse(tx, duplicateId, keptId) {
  await tx.run('select from courses where id = $1 for update', [duplicateId]);
  await tx.run(`delete from tee_sets where course_id = $1 and source = 'directory'`, [duplicateId]);
  for (const { table, column } of await listReferences(tx)) {
    await tx.run(`update ${table} set ${column} = $2 where ${column} = $1`, [duplicateId, keptId]);
  }
  await tx.run('insert into merged_courses (id, course_id) values ($1, $2)', [duplicateId, keptId]);
  await tx.run('delete from courses where id = $1', [duplicateId]);
  return true;
}

/** Moves all that a duplicate has. Answers false and moves nothing if any would be lost, as one golfer's second review. */
export const mergeCourses = (db, duplicateId, keptId) =>
  db
    .transaction((tx) => moveCourse(tx, duplicateId, keptId))
    .catch((error) => {
      if (!BROKEN_CONSTRAINT.test(error.code)) throw error;
      return false;
    });

/** Where a request names a course, as `[holder, field]`. */
function courseNamedIn(request) {
  const { url, params, body } = request;
  if (url.startsWith('/courses/') && params.id) return [params, 'id'];
  if (body?.courseId) return [body, 'courseId'];
  return body?.homeCourseId ? [body, 'homeCourseId'] : [];
}

/** A request about a duplicate that has gone is about the course that took its place. */
export function followMergedCourses(app) {
  app.addHook('preHandler', (request, reply, done) => {
    const [holder, field] = courseNamedIn(request);
    if (!holder || !id.safeParse(holder[field]).success) return done();
    app.db.one('select course_id from merged_courses where id = $1', [holder[field]]).then((merged) => {
      if (merged) holder[field] = merged.courseId;
      done();
    }, done);
  });
}
