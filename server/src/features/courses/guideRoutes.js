import { SPOTS } from '@golf-community/rules/geometry/marks';
import { holeNoteSchema, holeNumber, markSchema } from '@golf-community/rules/schemas/course';
import { z } from 'zod';
import { done, idParams } from '../../http/shapes.js';
import { findGuide, markHole, saveHoleNote } from './guide.js';
import { guide, holePlaces } from './shapes.js';

export const holeParams = idParams.extend({ number: z.coerce.number().pipe(holeNumber) });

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
        params: holeParams,
        body: holeNoteSchema,
        response: { 200: done },
      },
    },
    async ({ userId, params, body }) => {
      await db.transaction((tx) => saveHoleNote(tx, userId, params.id, params.number, body.text));
      return {};
    },
  );

  for (const spot of SPOTS) {
    const url = `/courses/:id/holes/:number/${spot}`;
    const schema = { params: holeParams, response: { 200: holePlaces } };
    const save = ({ userId, params: { id, number } }, mark) =>
      db.transaction((tx) => markHole(tx, userId, id, { number, spot, mark }));

    app.put(
      url,
      { schema: { ...schema, summary: `Mark a hole's ${spot} for everyone, from where you stand`, body: markSchema } },
      (request) => save(request, request.body),
    );
    app.delete(url, { schema: { ...schema, summary: `Take back your mark of a hole's ${spot}` } }, (request) =>
      save(request, null),
    );
  }
}
