import { sharing, teeSetSchema } from '@golf-community/rules/schemas/course';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { idParams } from '../../http/shapes.js';
import { removeOwnTee, saveGolfersTee } from './ownTees.js';
import { course } from './shapes.js';
import { answerProposal, confirmTee } from './sharedTees.js';

const TEE = '/courses/:id/tees/:teeSetId';
const teeParams = idParams.extend({ teeSetId: id });
const seenTee = teeSetSchema.safeExtend({ lengthUnit: z.enum(['yards', 'metres']).optional() });

const answersCourse = (schema) => ({ schema: { params: teeParams, response: { 200: course }, ...schema } });

export default async function teeRoutes(app) {
  const change = (work) => (request) =>
    app.db.transaction((tx) => work(tx, { userId: request.userId, courseId: request.params.id }, request));

  app.put(
    TEE,
    answersCourse({
      summary: 'Add or change a tee, for yourself or for everyone',
      description: 'A shared tee with the name and gender of a listed one fills its blanks, and proposes the rest.',
      body: teeSetSchema.safeExtend(sharing),
    }),
    change((tx, by, { params, body }) => saveGolfersTee(tx, by, { ...body, id: params.teeSetId })),
  );

  app.delete(
    TEE,
    answersCourse({ summary: 'Remove a tee of your own' }),
    change((tx, by, { params }) => removeOwnTee(tx, by, params.teeSetId)),
  );

  app.post(
    `${TEE}/confirm`,
    answersCourse({
      summary: 'Confirm that a tee matches the card',
      body: z.object({ seen: seenTee.optional().describe('Confirms only the figures that still match it') }).nullish(),
    }),
    change((tx, by, { params, body }) => confirmTee(tx, by, params.teeSetId, body?.seen)),
  );

  app.put(
    `${TEE}/proposals/:proposalId`,
    answersCourse({
      summary: "Say whether another golfer's correction is right",
      params: teeParams.extend({ proposalId: id }),
      body: z.object({ agrees: z.boolean('Say whether you agree.') }),
    }),
    change((tx, by, { params, body }) => answerProposal(tx, by, params.teeSetId, params.proposalId, body.agrees)),
  );
}
