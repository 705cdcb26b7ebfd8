import { z } from 'zod';
import { plain } from '../common/names.js';
import { MAX_MEMBERS, MAX_ROUNDS, ROSTER_IS_FULL, SCORINGS, TEAM_COLOURS } from '../series/series.js';
import { id, requiredText, wholeNumber } from './fields.js';
import { typedHandicap } from './guest.js';
import { declaredIndex, playerName } from './round.js';
import { newEntriesSchema, teamLabel } from './tournament.js';

const MOST_CUP_POINTS = 999;
const TABLE_FIGURES = 'Give the points for each place as numbers from 0 to 10,000, such as 25, 18, 15.';

export const scoring = z.enum(Object.keys(SCORINGS), 'Choose a championship, a cup, a season or an eclectic.');
export const cupTeam = z.object({ name: teamLabel, colour: z.enum(TEAM_COLOURS, 'Choose a colour.') });

const table = z
  .array(z.number(TABLE_FIGURES).min(0, TABLE_FIGURES).max(10_000, TABLE_FIGURES))
  .min(1, TABLE_FIGURES)
  .max(MAX_MEMBERS, `Give points for up to ${MAX_MEMBERS} places.`)
  .refine(
    (points) => points.every((each, at) => at === 0 || each <= points[at - 1]),
    'No place can earn more than the one above it.',
  );

const differIn = (field) => [
  ([a, b]) => !b || plain(a[field]) !== plain(b[field]),
  { path: [1, field], message: `Give each team its own ${field}.` },
];

export const seriesOptions = z.object({
  net: z.boolean().describe('Stroke play and eclectics count net scores'),
  best: wholeNumber('The number of rounds that count', 1, MAX_ROUNDS).nullable(),
  cut: z
    .object({
      afterRound: wholeNumber('The round before the cut', 1, MAX_ROUNDS),
      top: wholeNumber('The number who make the cut', 1, MAX_MEMBERS),
      within: wholeNumber('The margin behind the leader', 0, 99).nullish(),
    })
    .nullable(),
  fixedIndexes: z
    .boolean()
    .describe("A championship keeps each account's index as it was when they were first entered"),
  award: z.enum(['place', 'points']).describe("A season gives points by place, or each card's own points"),
  table,
  ties: z.enum(['share', 'higher']),
  teams: z
    .array(cupTeam)
    .max(2, 'A cup has two teams.')
    .refine(...differIn('name'))
    .refine(...differIn('colour')),
  holder: wholeNumber('The holder', 0, 1).nullable().describe('Which of the teams keeps the cup on a tie'),
  plannedPoints: wholeNumber('The number of points to play for', 1, MOST_CUP_POINTS).nullable(),
  nassau: z.boolean().describe("A cup's 18-hole matches also have a point on each nine"),
});

const details = z.object({
  name: requiredText('a name', 80),
  options: seriesOptions.partial().optional(),
  groupId: id.nullish().describe("One of the caller's groups, whose members can then follow it"),
});

export const newSeriesSchema = details.extend({
  id: id.optional(),
  scoring,
  rosterFrom: id.nullish().describe("Another of the caller's series, whose players are copied"),
});

export const seriesChangesSchema = details
  .extend({ secondOrganiserId: id.nullable().describe('A friend or a member'), finished: z.boolean() })
  .partial();

export const newMembersSchema = z.object({
  players: z
    .array(newEntriesSchema.shape.players.element)
    .min(1, 'Add at least one player.')
    .max(MAX_MEMBERS, ROSTER_IS_FULL),
});

export const memberChangesSchema = z
  .object({
    name: playerName,
    declaredIndex: declaredIndex.nullable(),
    team: teamLabel.nullable(),
    userId: id.describe('Gives a typed name to the caller or one of their friends'),
  })
  .partial();

const WEIGHTS = 'A weight is from 0 to 10, in halves.';
export const roundWeightSchema = z.object({
  weight: z
    .number(WEIGHTS)
    .min(0, WEIGHTS)
    .max(10, WEIGHTS)
    .multipleOf(0.5, WEIGHTS)
    .describe('0 leaves the round out'),
});

const typedTable = z
  .string()
  .transform((text) =>
    text
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(Number),
  )
  .superRefine((points, context) => {
    const { error } = table.safeParse(points);
    if (error) context.addIssue(error.issues[0].message);
  });

export const seriesFormSchema = newSeriesSchema.extend({
  secondOrganiserId: seriesChangesSchema.shape.secondOrganiserId,
  options: seriesOptions.extend({ table: typedTable }),
});
export const memberFormSchema = z.object({
  name: playerName,
  declaredIndex: typedHandicap,
  team: teamLabel.nullable(),
});
