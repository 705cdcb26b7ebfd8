import { layout } from '@golf-community/rules/schemas/round';
import { entryStatus, format } from '@golf-community/rules/schemas/tournament';
import { COUNTBACK_STEPS } from '@golf-community/rules/tournaments/countback';
import { z } from 'zod';
import { instant } from '../../http/shapes.js';
import { teeCopy } from '../rounds/shapes.js';

const maybeText = z.string().nullable();
const figure = z.number().nullable();
const named = z.object({ entryId: z.string(), name: z.string() });
const holeValue = z.object({ strokes: figure.describe('Null when picked up or cleared'), cleared: z.boolean() });

const countback = z.array(z.int()).optional().describe('Of a whole card once finished: each step, lower being better');

const summary = z.object({
  id: z.string(),
  name: z.string(),
  courseId: maybeText,
  courseName: z.string(),
  date: z.iso.date(),
  format,
  organiserId: maybeText,
  status: z.enum(['open', 'live', 'finished']),
});

export const listedTournament = summary.extend({ entryCount: z.int() });

export const entry = z.object({
  id: z.string(),
  userId: maybeText,
  name: z.string(),
  status: entryStatus,
  teeSetId: maybeText.describe("Null for the tournament's own"),
  declaredIndex: figure,
  index: figure.describe('The handicap played off'),
  playerId: maybeText,
  roundId: maybeText,
  started: z.boolean(),
  linked: z.boolean().describe('A listed name that an account has taken'),
});

export const tournament = summary.extend({
  timeZone: z.string(),
  tees: z.array(teeCopy),
  teeSetId: z.string(),
  layout,
  allowance: z.int(),
  divisionLimits: z.array(z.number()),
  joinCode: z.string(),
  entries: z.array(entry),
  flights: z.array(
    z.object({
      id: z.string().describe("Its round's id"),
      startHole: z.int(),
      time: z.string(),
      entryIds: z.array(z.string()),
    }),
  ),
});

export const joined = z.object({ tournamentId: z.string(), entryId: z.string() });

export const listedPlayer = z.object({
  line: z.int(),
  name: z.string(),
  declaredIndex: figure,
  problem: maybeText,
  repeated: z.boolean(),
});

export const leaderboard = tournament
  .pick({ name: true, courseName: true, format: true, status: true, divisionLimits: true })
  .extend({
    holeCount: z.int(),
    rows: z.array(
      named.extend({
        position: maybeText,
        userId: maybeText,
        roundId: maybeText,
        division: maybeText,
        playingHandicap: z.int(),
        status: entryStatus,
        thru: z.int(),
        toPar: figure,
        netToPar: figure,
        gross: figure,
        points: figure,
        countback,
        netCountback: countback,
      }),
    ),
  });

const prizeList = z.array(
  named.extend({
    place: z.int(),
    decidedBy: z.enum(Object.keys(COUNTBACK_STEPS)).nullable(),
    shared: z.boolean(),
    toPar: z.int(),
    points: figure,
  }),
);

export const prizes = z.object({
  prizes: prizeList,
  lists: z.array(z.object({ net: z.boolean(), division: maybeText, prizes: prizeList })),
});

const authoredValue = holeValue.extend({ author: maybeText });
const authoredValues = z.array(authoredValue);

export const review = z.object({
  unfinished: z.array(named.extend({ thru: z.int() })),
  disputes: z.array(
    named.extend({
      roundId: z.string(),
      playerId: z.string(),
      number: z.int(),
      counted: authoredValues.describe('More than one is a clash'),
      held: authoredValues,
    }),
  ),
  lowered: z
    .array(named.extend({ number: z.int(), strokes: z.int(), marked: authoredValue }))
    .describe("Holes on which a player's own score replaced a higher one from someone else"),
});

const correctedValue = z.union([holeValue, z.object({ index: figure, tee: z.string() })]);

export const correction = z.object({
  id: z.string(),
  name: z.string(),
  number: z.int().nullable().describe('The hole, or null for a handicap or tee'),
  from: correctedValue,
  to: correctedValue,
  author: maybeText,
  createdAt: instant,
});
