import { z } from 'zod';
import { GAMES_BY_MODE } from '../games/games.js';
import { SIDE_LETTERS } from '../games/sides.js';
import { MAX_INDEX } from '../handicap/handicap.js';
import { FAIRWAY_SIDES, SCORE_RANGES, scoreProblem } from '../round/holeScore.js';
import { MAX_CARDS, PLAYERS_ON_A_CARD } from '../round/roundSetup.js';
import { holeNumber, teeSetSchema } from './course.js';
import { id, requiredText, wholeNumber } from './fields.js';
import { allowance, game, gamesOfNewRound } from './game.js';

const MAX_PLAYERS = MAX_CARDS * PLAYERS_ON_A_CARD;
const HANDICAP_RANGE = 'A handicap runs from +10.0 to 54.0, to one decimal.';

/** An earlier date on a round is a mistyped year. */
export const FIRST_DAY = '1950-01-01';
const FIRST_INSTANT = Date.parse(`${FIRST_DAY}T00:00:00+14:00`);

export const declaredIndex = z
  .number(HANDICAP_RANGE)
  .min(-10, HANDICAP_RANGE)
  .max(MAX_INDEX, HANDICAP_RANGE)
  .multipleOf(0.1, HANDICAP_RANGE);

export const mode = z.enum(Object.keys(GAMES_BY_MODE));
export const side = z.enum(SIDE_LETTERS, 'A side is a capital letter.');
export const layout = z.enum(['all', 'front', 'back', 'twice']);
export const visibility = z.enum(['circle', 'private']);
export const fairway = z.enum(['hit', 'miss', 'na']);
export const fairwaySide = z
  .enum(FAIRWAY_SIDES, 'A fairway is missed left or right.')
  .nullish()
  .describe('Where `fairway` is a miss');
export const girFollows = z
  .boolean()
  .nullish()
  .describe('True where `gir` is worked out from the strokes, putts and par');
export const cardNumber = wholeNumber('The card number', 1, MAX_CARDS);
export const playerName = requiredText("the player's name", 60);

export const roundPlayerSchema = z
  .object({
    id: id.optional(),
    userId: id.nullish(),
    guestName: playerName.nullish(),
    entryId: id.nullish(),
    formerUserId: id.nullish().describe("The account that a guest's name was copied from, in case it has been deleted"),
    name: playerName.optional().describe("The phone's copy, used if the player is no longer a friend"),
    teeSetId: id.nullish(),
    tee: teeSetSchema.optional().describe("The phone's copy of the tee; without it, today's"),
    index: z
      .number()
      .min(-99.9)
      .max(MAX_INDEX)
      .nullish()
      .describe("The phone's copy of the index; without it, today's"),
    declaredIndex: declaredIndex.nullish().describe('Played off in this round, in place of any index'),
    side: side.nullish(),
    card: cardNumber.optional(),
    joinHole: holeNumber.nullish().describe('The first hole of a player who joins mid-round'),
  })
  .refine((player) => player.userId || player.guestName || player.entryId, 'Choose a friend, or name a guest.');

export const playerChangesSchema = z
  .object({
    guestName: playerName,
    tee: teeSetSchema.safeExtend({ id }),
    declaredIndex: declaredIndex.nullable(),
    side,
    card: cardNumber,
    retired: z.boolean(),
  })
  .partial();

export const newRoundSchema = z.object({
  id: id.optional(),
  courseId: id.nullish(),
  courseName: requiredText("the course's name", 200).optional().describe('Used if the course is no longer listed'),
  teeSetId: id.nullish(),
  mode,
  game: game.optional(),
  allowance: allowance.optional(),
  ...gamesOfNewRound,
  startedAt: z.iso
    .datetime({ offset: true, error: 'Give the start as an ISO 8601 instant.' })
    .refine((instant) => Date.parse(instant) >= FIRST_INSTANT, `A round cannot start before ${FIRST_DAY}.`)
    .optional(),
  layout: layout.optional(),
  startHole: holeNumber.optional(),
  visibility: visibility.optional(),
  tournamentId: id.nullish(),
  players: z
    .array(roundPlayerSchema)
    .min(1, 'Add at least one player.')
    .max(MAX_PLAYERS, `A round takes up to ${MAX_PLAYERS} players.`),
});

const holeScoreSchema = z.object({
  playerId: id,
  strokes: wholeNumber('Strokes', ...SCORE_RANGES.strokes).nullish(),
  pickedUp: z.boolean().nullish(),
  cleared: z.boolean().nullish(),
  putts: wholeNumber('Putts', ...SCORE_RANGES.putts).nullish(),
  fairway: fairway.nullish(),
  fairwaySide,
  gir: z.boolean().nullish(),
  girFollows,
  penalties: wholeNumber('Penalties', ...SCORE_RANGES.penalties).nullish(),
  par: wholeNumber('Par', 3, 5).optional().describe("The hole's par when the score was entered; without it, today's"),
  writeId: id.optional(),
  replaces: z.array(id).max(100).nullish(),
  correction: z
    .boolean()
    .optional()
    .describe('From the organiser, as organiser and not as a marker: it locks the hole'),
});

export const holeScoresSchema = z.object({ scores: z.array(holeScoreSchema).min(1).max(MAX_PLAYERS) });

/** Hole entry's form: each changed score by its player's id, with their hole's par. Its buttons keep the ranges. */
export const holeEntrySchema = z.object({
  scores: z.record(
    z.string(),
    z.custom().superRefine((score, context) => {
      const problem = scoreProblem(score, score.par);
      if (problem) context.addIssue({ code: 'custom', message: problem.message });
    }),
  ),
});
