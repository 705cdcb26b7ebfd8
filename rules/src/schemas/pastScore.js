import { z } from 'zod';
import { SCORE_RANGES } from '../round/holeScore.js';
import { checkRatingPair, slope } from './course.js';
import { calendarDate, id, requiredText, wholeNumber } from './fields.js';
import { FIRST_DAY } from './round.js';

const RATINGS = { 9: [20, 45], 18: [45, 90] };
const [, MOST_ON_A_HOLE] = SCORE_RANGES.strokes;
const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

const hasBegunSomewhere = (date) => Date.parse(date) <= Date.now() + EARLIEST_ZONE_MS;

/** Nobody beats the rating by a stroke a hole, so fewer is a nine's total given for eighteen. */
export const fewestStrokes = ({ holes, courseRating }) => Math.max(2 * holes, (courseRating ?? 0) - holes);

function checkFigures(score, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const { holes, gross, par, courseRating } = score;
  const [lowest, highest] = RATINGS[holes];

  if (!score.courseId && !score.courseName) refuse('courseName', 'Choose the course, or type its name.');
  if (par != null && (par < 3 * holes || par > 5 * holes)) refuse('par', `Par ${par} does not fit ${holes} holes.`);
  checkRatingPair(score, context);
  if (courseRating !== null && (courseRating < lowest || courseRating > highest)) {
    return refuse('courseRating', `A rating for ${holes} holes is from ${lowest} to ${highest}.`);
  }
  if (gross !== null && (gross < fewestStrokes(score) || gross > MOST_ON_A_HOLE * holes)) {
    refuse('gross', `A total of ${gross} does not fit ${holes} holes.`);
  }
}

const gross = z.int('Enter your total, as a whole number.');

const facts = z.object({
  date: calendarDate.refine(
    (date) => date >= FIRST_DAY && hasBegunSomewhere(date),
    'Choose the day that you played, and check its year.',
  ),
  courseId: id.nullish(),
  courseName: requiredText("the course's name", 200).nullish(),
  teeName: requiredText("the tee's name", 60).nullish(),
  holes: z.literal([9, 18], 'A total is for 9 or 18 holes.'),
  par: wholeNumber('Par', 27, 90).nullish(),
  courseRating: z
    .number('Enter the course rating, like 71.9.')
    .multipleOf(0.05, 'Give the course rating to one decimal, like 71.9.')
    .nullable()
    .describe('Of the holes played. With null for this and the slope, the score counts for Progress alone'),
  slope: slope.nullable(),
  forHandicap: z.boolean().optional().describe('False keeps it out of the WHS estimate'),
});

export const newTotalSchema = facts.extend({ id: id.optional(), gross }).superRefine(checkFigures);

export const pastScoreChangeSchema = facts
  .extend({
    gross: gross.nullable().describe('Null only for a score that has holes and no total'),
    alsoAlike: z.boolean().optional().describe('Gives this course, tee and rating to the scores counted in `alike`'),
  })
  .superRefine(checkFigures);
