import { holeNoteSchema, holeNumber } from '@golf-community/rules/schemas/course';
import { z } from 'zod';
import { done, idParams } from '../../http/shapes.js';
import { findGuide, saveHoleNote } from './guide.js';
import { guide } from './shapes.js';

export default async function guideRoutes(app) {
  const { db } = app;

  app.get(
    '/courses/:id/guide',
    {
      config: { guest: true, pass: 'watch' },
      schema: { summary: "A course's hole-by-hole guide", params: idParams, response: { 200: guide } },
    },
    ({ userId, params }) => findGuide(db, params.id, userId),
  );

  app.put(
    '/courses/:id/holes/:number/note',
    {
      schema: {
        summary: 'Keep a private note on a hole, or clear it with empty text',
        params: idParams.extend({ number: z.coerce.number().pipe(holeNumber) }),
        body: holeNoteSchema,
        response: { 200: done },
      },
    },
    async ({ userId, params, body }) => {
      await db.transaction((tx) => saveHoleNote(tx, userId, params.id, params.number, body.text));
      return {};
    },
  );
}
