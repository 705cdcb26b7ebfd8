import { randomUUID } from 'node:crypto';
import { newTotalSchema, pastScoreChangeSchema } from '@golf-community/rules/schemas/pastScore';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { conflict, found, invalid, missing } from '../../http/refusals.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { findCourse } from '../courses/store.js';
import {
  addPastScores,
  deletePastScores,
  findPastScore,
  listPastScores,
  rateAlike,
  updatePastScore,
} from './pastScores.js';
import { lockRecord, refreshWhsEstimate } from './record.js';
import { pastScore, wholePastScore } from './shapes.js';

/** A course that has gone meanwhile leaves the score under the name that was sent. */
async function withCourse(tx, score, userId) {
  const course = score.courseId && (await findCourse(tx, score.courseId, userId));
  if (!course && !score.courseName) throw missing('course');
  return { ...score, courseId: course?.id ?? null, courseName: course?.name ?? score.courseName };
}

export default async function scoreRoutes(app) {
  const { db } = app;

  const changingRecord = (change) => (request) =>
    db.transaction(async (tx) => {
      await lockRecord(tx, request.userId);
      const answer = await change(tx, request);
      await refreshWhsEstimate(tx, request.userId);
      return answer;
    });

  app.get(
    '/me/scores',
    {
      schema: {
        summary: "The caller's scores that have no full card, newest first",
        querystring: z.object({ cursor }),
        response: { 200: listOf(pastScore) },
      },
    },
    ({ userId, query }) => listPastScores(db, userId, query.cursor),
  );

  app.post(
    '/me/scores',
    { schema: { summary: 'Add a past round as a total', body: newTotalSchema, response: { 200: wholePastScore } } },
    changingRecord(async (tx, { userId, body: { id = randomUUID(), ...total } }) => {
      await addPastScores(tx, userId, [await withCourse(tx, { ...total, id }, userId)]);
      const score = await findPastScore(tx, userId, id);
      if (!score) throw conflict('id_taken', 'That id belongs to another score.');
      return score;
    }),
  );

  app.get(
    '/me/scores/:id',
    { schema: { summary: 'A score, with any holes it has', params: idParams, response: { 200: wholePastScore } } },
    async ({ userId, params }) => found(await findPastScore(db, userId, params.id), 'score'),
  );

  app.put(
    '/me/scores/:id',
    {
      schema: {
        summary: 'Correct a score, or give it a course and rating',
        params: idParams,
        body: pastScoreChangeSchema,
        response: { 200: wholePastScore },
      },
    },
    changingRecord(async (tx, { userId, params: { id }, body }) => {
      const { holeScores, holes } = found(await findPastScore(tx, userId, id), 'score');
      if (body.gross === null && !holeScores) throw invalid('Enter your total.');
      if (holeScores && body.holes !== holes) throw invalid(`This score has the strokes of a ${holes}-hole round.`);
      const score = await withCourse(tx, { ...body, id }, userId);
      if (body.alsoAlike) await rateAlike(tx, score);
      await updatePastScore(tx, score);
      return findPastScore(tx, userId, id);
    }),
  );

  app.delete(
    '/me/scores/:id',
    { schema: { summary: 'Delete a score', params: idParams, response: { 200: done } } },
    changingRecord(async (tx, { userId, params }) => {
      found(await deletePastScores(tx, userId, [params.id]), 'score');
      return {};
    }),
  );
}
