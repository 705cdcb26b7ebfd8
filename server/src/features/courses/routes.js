import { courseChangesSchema, ownCourseSchema } from '@golf-community/rules/schemas/course';
import { wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import directoryRoutes from './directoryRoutes.js';
import guideRoutes from './guideRoutes.js';
import { changeOwnCourse, createOwnCourse, listOwnCourses, removeOwnCourse } from './ownCourses.js';
import { course, courseSummary } from './shapes.js';
import { findCourse } from './store.js';
import teeRoutes from './teeRoutes.js';

export default async function courseRoutes(app) {
  const { db } = app;
  app.register(directoryRoutes).register(guideRoutes).register(teeRoutes);

  app.get(
    '/courses/:id',
    {
      config: { guest: true, pass: 'watch' },
      schema: { summary: 'A course with its tees and card', params: idParams, response: { 200: course } },
    },
    async ({ userId, params }) => found(await findCourse(db, params.id, userId), 'course'),
  );

  app.post(
    '/courses',
    {
      schema: {
        summary: 'Add a course, for yourself or for everyone',
        body: ownCourseSchema,
        response: { 200: course },
      },
    },
    ({ userId, body }) => db.transaction((tx) => createOwnCourse(tx, userId, body)),
  );

  app.patch(
    '/courses/:id',
    {
      schema: {
        summary: 'Rename, move or share a course of your own',
        params: idParams,
        body: courseChangesSchema,
        response: { 200: course },
      },
    },
    ({ userId, params, body }) => db.transaction((tx) => changeOwnCourse(tx, userId, params.id, body)),
  );

  app.delete(
    '/courses/:id',
    { schema: { summary: 'Remove a course of your own', params: idParams, response: { 200: done } } },
    async ({ userId, params }) => {
      await db.transaction((tx) => removeOwnCourse(tx, userId, params.id));
      return {};
    },
  );

  app.get(
    '/me/courses',
    { schema: { summary: 'The courses that you added', response: { 200: listOf(courseSummary) } } },
    async ({ userId }) => wholeList(await listOwnCourses(db, userId)),
  );
}
