import { game } from '@golf-community/rules/schemas/game';
import { fairway, fairwaySide, girFollows, layout, mode, side, visibility } from '@golf-community/rules/schemas/round';
import { z } from 'zod';
import { instant } from '../../http/shapes.js';
import { nineRatings } from '../courses/shapes.js';
import { callWrite, gameFacts, gamesOnCard } from './gameShapes.js';

const maybeId = z.string().nullable();
const figure = z.number().nullable();
const status = z.enum(['in_progress', 'completed', 'submitted']);

const teeHole = z.object({ number: z.int(), par: z.int(), strokeIndex: figure, yards: figure, metres: figure });

export const teeCopy = z.object({
  id: z.string(),
  name: z.string(),
  gender: z.string().nullable(),
  courseRating: figure,
  slope: figure,
  ...nineRatings,
  ratingAdded: z.enum(['before_play', 'in_play']).optional().describe("When a tournament's organiser gave the rating"),
  holes: z.array(teeHole),
});

const score = z.object({
  number: z.int(),
  strokes: figure,
  pickedUp: z.boolean(),
  putts: figure,
  fairway: fairway.nullable(),
  fairwaySide,
  gir: z.boolean().nullable(),
  girFollows,
  penalties: figure,
});

const write = score.extend({
  writeId: z.string(),
  playerId: z.string(),
  cleared: z.boolean(),
  replaces: z.array(z.string()).nullable(),
  authorId: maybeId,
  correction: z.boolean(),
  held: z.boolean(),
});

const line = z.object({
  id: z.string(),
  userId: maybeId,
  guestName: z.string().nullable(),
  entryId: maybeId,
  team: z.string().nullable().describe("Its entry's, in a tournament that has teams"),
  formerIds: z.array(z.string()).optional().describe('Lines merged into this one. Their ids still lead to it'),
  name: z.string(),
  tee: teeCopy,
  index: figure,
  declaredIndex: figure,
  side: side.nullable(),
  card: z.int(),
  joinHole: figure,
  retired: z.boolean(),
  finished: z.boolean(),
  submitted: z.boolean(),
  shown: z
    .boolean()
    .nullable()
    .describe("Whether it is shown to its player's friends; null if they never had the choice"),
  nineCounts: z
    .boolean()
    .nullish()
    .describe("Whether a whole nine on it counts for its player's WHS estimate; null until they say"),
  sealed: z.boolean().describe("Finished and over a day old, so that a change needs its player's agreement"),
  blockedIds: z.array(z.string()).describe('Holds the caller, if a block stops them from changing this line'),
  strokesOnly: z
    .literal(true)
    .optional()
    .describe('The name, account, handicap and stats are withheld from the caller'),
});

const facts = z.object({
  id: z.string(),
  ownerId: maybeId,
  courseId: maybeId,
  courseName: z.string(),
  teeSetId: maybeId,
  mode,
  game,
  allowance: z.int(),
  allowanceFollows: z.boolean().describe('Nobody chose the allowance, so it is the usual one for those who start'),
  ...gameFacts,
  startedAt: instant,
  layout,
  startHole: z.int(),
  visibility,
  tournamentId: maybeId,
  organiserId: maybeId,
  secondOrganiserId: maybeId,
  eventFinished: z.boolean(),
  disqualifiedIds: z.array(z.string()).describe('The players on a tournament card who may no longer mark it'),
  markers: z
    .array(z.object({ id: z.string(), card: z.int(), playerId: maybeId.describe('Who they say they are') }))
    .describe('The visitors and accounts that hold a scoring pass, for each card'),
  authors: z.record(z.string(), z.string()).describe('The name of each author of a score or a call, by id'),
});

const scoredHole = score.extend({
  par: z.int(),
  net: figure,
  points: figure,
  writeIds: z.array(z.string()),
  clash: z.array(z.object({ strokes: figure, authorId: maybeId })).nullable(),
  rivals: z
    .array(score.omit({ number: true }).extend({ authorId: maybeId }))
    .nullable()
    .describe('Each side of a clash, with its stats'),
  corrected: z.boolean(),
  capped: z
    .object({ strokes: z.int(), net: z.int() })
    .optional()
    .describe('What counts, where the game limits a score'),
});

export const cardPlayer = line.extend({
  tee: teeCopy.extend({
    par: z.int(),
    ownPar: z.int().optional().describe("With one ball a side, where `par` and `holes` are those of the round's tee"),
    holes: z.array(teeHole.extend({ rank: figure, received: figure })),
  }),
  sharedPlay: gameFacts.play.optional().describe('Set where partners share shots, so that the scores are not personal'),
  courseHandicap: z.int().nullable(),
  playingHandicap: z.int().nullable(),
  parDifference: z.int().describe('Added to the playing handicap in net totals, on a tee of higher par'),
  thru: z.int(),
  gross: figure,
  toPar: figure,
  net: figure,
  netToPar: figure,
  points: figure,
  holes: z.array(scoredHole),
  held: z.array(write),
});

export const card = facts.extend({
  status,
  order: z.array(z.int()).describe('Hole numbers in the order played'),
  players: z.array(cardPlayer),
  ...gamesOnCard,
});

export const round = facts.extend({
  players: z.array(line),
  writes: z.array(write),
  calls: z.array(callWrite),
  card: card.optional().describe('Given when a line is strokes only, as the result cannot then be worked out'),
});

export const historyItem = facts
  .pick({
    id: true,
    courseId: true,
    courseName: true,
    mode: true,
    game: true,
    play: true,
    startedAt: true,
    tournamentId: true,
  })
  .extend({
    status,
    playerCount: z.int(),
    etag: z.string().describe('The ETag that the round has now, to tell whether a kept copy is behind'),
    result: z
      .object({ teeName: z.string(), thru: z.int(), gross: figure, toPar: figure, net: figure, points: figure })
      .nullable(),
  });

export const newIndex = z.object({ handicapIndex: figure });
export const submitted = newIndex.extend({ adjustedGross: z.int(), differential: z.number() });
