import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../handicap/roundFiles.js';
import { checkRatingPair, courseRating, MAX_TEE_SETS, slope } from './course.js';
import { id } from './fields.js';

export const nameInFile = z.string().max(MAX_NAME_LENGTH);

export const typedRatingSchema = z.object({ courseRating, slope });

const teeAnswer = typedRatingSchema
  .partial()
  .extend({
    name: nameInFile.optional().describe("The file's name for the tee, or empty where it gives none. Without it, any"),
    teeSetId: id.optional(),
  })
  .superRefine((answer, context) => checkRatingPair(answer, context));

export const courseAnswersSchema = z.array(
  z.object({
    name: nameInFile,
    courseId: id.nullable().describe('Null keeps the rounds under the name typed'),
    tees: z.array(teeAnswer).max(MAX_TEE_SETS).optional(),
  }),
);
