import { PERIODS } from '@golf-community/rules/handicap/progress';
import { TREND_FIGURES } from '@golf-community/rules/handicap/trends';
import { SCORE_NAMES } from '@golf-community/rules/round/stats';
import { z } from 'zod';
import { instant } from '../../http/shapes.js';

const figure = z.number().nullable();
const played = z.object({
  roundId: z.string().nullable(),
  scoreId: z.string().nullish().describe('In place of `roundId`, for a score with no full card'),
  courseName: z.string(),
  playedAt: instant,
});
const trend = z.array(z.object({ playedAt: instant, index: z.number() })).describe('By date played, oldest first');

export const recordRound = played.omit({ scoreId: true }).extend({
  roundId: z.string(),
  teeName: z.string(),
  courseRating: z.number(),
  slope: z.int(),
  par: z.int(),
  gross: figure.describe('Null after a pick-up'),
  adjustedGross: z.int(),
  differential: z.number(),
  counts: z.boolean(),
  indexBefore: figure,
  courseHandicap: figure.describe('From the index before this round; it sets the caps'),
  indexAfter: figure,
});

export const pastScore = z.object({
  id: z.string(),
  date: z.iso.date(),
  courseId: z.string().nullable(),
  courseName: z.string(),
  teeName: z.string().nullable(),
  holes: z.int(),
  gross: figure.describe('Null where a hole was not holed out'),
  par: figure,
  courseRating: figure,
  slope: figure,
  forHandicap: z.boolean(),
});

export const wholePastScore = pastScore.extend({
  holeScores: z.array(z.looseObject({ number: z.int(), strokes: figure, putts: figure.optional() })).nullable(),
  alike: z.int().describe("The caller's other unrated scores at this course, over as many holes"),
});

export const whsScore = played.extend({
  date: z.iso.date(),
  holes: z.int(),
  gross: figure,
  adjustedGross: z.int(),
  differential: figure.describe('Over 18 holes. Null for a nine until 54 holes are in'),
  counts: z.boolean(),
});

export const handicap = z.object({
  index: figure,
  lowIndex: figure,
  rounds: z.array(recordRound),
  otherRounds: z
    .array(
      recordRound.pick({ courseName: true, playedAt: true, gross: true }).extend({ date: z.iso.date().optional() }),
    )
    .describe('Finished rounds that are older or not submitted, so that a phone can spot a repeat with no signal'),
  trend,
  whsEstimate: z
    .object({ index: z.number(), reasons: z.array(z.enum(['short_record', 'exceptional_score', 'limited_rise'])) })
    .nullable(),
  whs: z.object({ index: figure, scores: z.array(whsScore), trend }).describe('The estimate, with totals and nines'),
  history: z.array(
    z.object({ id: z.string(), userId: z.string(), index: figure, computedAt: instant, roundIds: z.array(z.string()) }),
  ),
});

export const working = recordRound.extend({
  inLast20: z.boolean(),
  holes: z.array(
    z.object({
      number: z.int(),
      par: z.int(),
      strokeIndex: z.int(),
      received: figure,
      strokes: figure,
      cap: z.int(),
      counted: z.int(),
    }),
  ),
});

export const whsWorking = whsScore.extend({
  ...pastScore.pick({ teeName: true, par: true, courseRating: true, slope: true }).shape,
  ...working.pick({ indexBefore: true, courseHandicap: true, inLast20: true }).shape,
  nineDifferential: figure,
  expectedFrom: figure.describe('The index that gave the expected nine'),
  reduction: z.int().describe('Added to the differential after an exceptional score'),
  cappedHoles: working.shape.holes.nullable(),
});

export const achievement = played.extend({ key: z.string(), title: z.string(), detail: z.string() });

const resting = z.object({ value: figure, holes: z.int().describe('How many holes the value rests on') });

const summary = z.object({
  rounds: z.int(),
  figures: z.record(z.string(), resting),
  fairwaySides: z.object({ left: z.int(), right: z.int() }).describe('Missed fairways that were given a side'),
  spread: z.record(z.enum(SCORE_NAMES), z.object({ count: z.int(), percent: figure })),
});

const trendLines = z.object({
  roundsInPoint: z.int().describe('More than one in a long record'),
  figures: z.record(z.enum(TREND_FIGURES), z.array(resting.extend({ playedAt: instant, average: z.number() }))),
});

export const progress = z.object({
  periods: z.record(z.enum(Object.keys(PERIODS)), z.object({ now: summary, before: summary.nullable() })),
  leaks: z.array(resting.extend({ kind: z.string() })).describe('Strokes lost a round, over the last 20'),
  trends: z.object({ last20: trendLines, all: trendLines.nullable().describe('Null up to 20 rounds') }),
  bests: z.array(played.extend({ kind: z.string(), value: z.int() })),
  achievements: z.array(achievement),
});

export const peers = z.object({
  range: z.object({ from: z.int(), to: z.int() }).nullable().describe('Their handicaps. Null until the caller has one'),
  golfers: z.int().nullable().describe('Null, as are the figures, with fewer than ten'),
  figures: z.record(z.string(), figure).nullable(),
});
