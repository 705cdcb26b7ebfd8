import { layout } from '@golf-community/rules/schemas/round';
import { cupTeam, scoring, seriesOptions } from '@golf-community/rules/schemas/series';
import { entryStatus } from '@golf-community/rules/schemas/tournament';
import { z } from 'zod';
import { entry, listedTournament, match } from '../tournaments/shapes.js';

const maybeText = z.string().nullable();
const figure = z.number().nullable();

const summary = z.object({ id: z.string(), name: z.string(), scoring, finished: z.boolean() });
const round = listedTournament.omit({ entryCount: true }).extend({ teeSetId: z.string(), weight: z.number() });

export const listedSeries = summary.extend({ memberCount: z.int(), roundCount: z.int(), isOrganiser: z.boolean() });

export const series = summary.extend({
  options: seriesOptions,
  organiserId: maybeText,
  secondOrganiserId: maybeText,
  secondOrganiserName: maybeText,
  groupId: maybeText,
  members: z
    .array(
      entry
        .pick({ id: true, userId: true, name: true, declaredIndex: true, team: true })
        .extend({ hasLeft: z.boolean() }),
    )
    .describe("Only an organiser is given others' accounts and handicaps"),
  rounds: z.array(
    round.extend({
      layout,
      allowance: figure.describe("Null for the format's usual one"),
      counts: z.boolean(),
      opens: z.boolean().describe('The caller can see this tournament'),
    }),
  ),
});

const cell = z.object({
  figure: figure.describe('To par or points. In an eclectic, the holes that this round bettered'),
  counted: z.boolean(),
  thru: z.int().optional().describe('While the card is in play'),
  status: entryStatus.optional().describe('Why there is no figure'),
  position: maybeText.optional().describe("In a season's event"),
});

const row = z.object({
  memberId: z.string(),
  name: z.string(),
  position: maybeText.describe('"1", "T2" or "CUT"'),
  status: entryStatus,
  total: figure,
  thru: z.int().describe('Holes played or filled, or else events or matches played'),
  rounds: z.array(cell.nullable()).describe("In the order of the board's rounds, and ending at a missed cut"),
  toPar: figure.optional().describe('What a championship is ranked on'),
  missedCut: z.boolean().optional().describe('Also of someone who had no total when it was made'),
  decidedBy: maybeText.optional().describe('The step of countback that settled a tie'),
  strokes: figure.optional(),
  holes: z.array(z.object({ number: z.int(), score: figure, toPar: figure })).optional(),
  team: maybeText.optional(),
  record: z.object({ won: z.int(), halved: z.int(), lost: z.int() }).optional(),
});

const cupSide = match.shape.sides.element.extend({ memberIds: z.array(z.string()) });
const nines = z
  .array(match.pick({ status: true, leader: true, up: true, thru: true, result: true }).extend({ name: z.string() }))
  .describe("Those that have a point of their own, which the sides' points include");

export const standings = series.pick({ name: true, scoring: true, options: true, finished: true }).extend({
  unit: z.enum(['toPar', 'points']).describe("Of each row's total"),
  rounds: z
    .array(round.omit({ organiserId: true, secondOrganiserId: true, seriesId: true }).extend({ holeCount: z.int() }))
    .describe('Those that count'),
  rows: z.array(row),
  winners: z.array(z.string()).describe('Their names, once it is decided'),
  cut: z.object({ line: figure, madeBy: z.int() }).nullish(),
  teams: z
    .array(cupTeam.extend({ points: z.number(), projected: z.number(), needs: z.number(), holds: z.boolean() }))
    .optional(),
  plannedPoints: z.number().optional(),
  leftToPlay: z.number().optional().describe('Points in matches that have not started'),
  matches: z
    .array(match.extend({ roundId: z.string(), sides: z.array(cupSide), nines }))
    .optional()
    .describe('Side A is the first team'),
});
