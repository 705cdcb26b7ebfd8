import { z } from 'zod';
import { GAMES, GAMES_BY_MODE } from '../games/games.js';
import { MOST_ON_A_SIDE, SIDES } from '../games/sides.js';
import { hasRepeats, PLAYERS_ON_A_CARD } from '../round/roundSetup.js';
import { PAPER_SIZES, PAPERS } from '../tournaments/papers.js';
import { GAMES_ACROSS_FIELD } from '../tournaments/sideGames.js';
import {
  ENTRY_STATUSES,
  FIELD_IS_FULL,
  JOIN_CODE_LENGTH,
  MAX_DIVISIONS,
  MAX_ENTRIES,
} from '../tournaments/tournament.js';
import { holeNumber } from './course.js';
import { calendarDate, clockTime, id, requiredText, wholeNumber } from './fields.js';
import { allowance, gameOptions, play } from './game.js';
import { typedHandicap } from './guest.js';
import { declaredIndex, layout, playerName } from './round.js';

export const MAX_LIST_CHARACTERS = 60_000;
export const MAX_LIST_FILE_BYTES = 500_000;

const CODE_LENGTH = `A join code has ${JOIN_CODE_LENGTH} letters and numbers.`;
const chosenId = (thing) => z.string(`Choose ${thing}.`).min(1, `Choose ${thing}.`).pipe(id);

const FORMATS = GAMES_BY_MODE.tournament;

export const format = z.enum(FORMATS, `Choose a format: ${FORMATS.map((game) => GAMES[game].name).join(', ')}.`);
export const entryStatus = z.enum(Object.keys(ENTRY_STATUSES));

export const teamLabel = requiredText("the team's name", 60);
const teamSize = wholeNumber('The size of a team', 1, MOST_ON_A_SIDE);

const divisionLimits = z
  .array(declaredIndex)
  .max(MAX_DIVISIONS - 1, `A tournament takes up to ${MAX_DIVISIONS} divisions.`)
  .refine(
    (limits) => limits.every((limit, i) => i === 0 || limit > limits[i - 1]),
    'Each division must end at a higher handicap than the one before.',
  );

const sideGames = z
  .array(z.object({ game: z.enum(GAMES_ACROSS_FIELD), options: gameOptions.optional() }))
  .max(GAMES_ACROSS_FIELD.length)
  .refine((games) => !hasRepeats(games.map(({ game }) => game)), 'Give each side game once.')
  .describe('Played across the whole field');

const details = z.object({
  name: requiredText("the tournament's name", 80),
  teeSetId: chosenId('a tee'),
  date: calendarDate,
  format,
  play: play.nullish().describe('Null where each golfer plays alone, or a match is singles'),
  options: gameOptions.optional(),
  teamSize: teamSize.nullish().describe('The players on a side. Without it, the size of the largest team'),
  allowance: allowance.nullish().describe("Without it, the format's usual one"),
  divisionLimits: divisionLimits.optional(),
  sideGames: sideGames.optional(),
});

export const newTournamentSchema = details.extend({
  id: id.optional(),
  courseId: chosenId('a course'),
  layout: layout.optional(),
  playersFrom: id.nullish().describe('A tournament that the caller ran, whose players are entered in this one'),
  seriesId: id.optional().describe("Makes it that series' next round"),
  memberIds: z
    .array(id)
    .max(MAX_ENTRIES, FIELD_IS_FULL)
    .optional()
    .describe('Without it, every member who is still in'),
  timeZone: z.string().max(64).optional().describe("The organiser's, for tee times at a course that has none"),
});

export const tournamentChangesSchema = details.partial();

export const joinSchema = z.object({
  joinCode: z
    .string(CODE_LENGTH)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .toUpperCase()
    .length(JOIN_CODE_LENGTH, CODE_LENGTH),
  declaredIndex: declaredIndex.nullish().describe('Played off by a golfer who has no index'),
});

export const newEntriesSchema = z.object({
  players: z
    .array(
      z
        .object({
          id: id.optional(),
          name: playerName.optional(),
          userId: id.nullish().describe('The organiser, a friend of theirs, or a member of a group that they own'),
          declaredIndex: declaredIndex.nullish(),
          team: teamLabel.nullish(),
        })
        .refine((player) => player.name || player.userId, "Enter the player's name."),
    )
    .min(1, 'Add at least one player.')
    .max(MAX_ENTRIES, FIELD_IS_FULL),
});

export const entryChangesSchema = z
  .object({
    name: playerName,
    status: entryStatus,
    teeSetId: id,
    declaredIndex: declaredIndex.nullable(),
    team: teamLabel.nullable(),
  })
  .partial();

export const teamSchema = z.object({
  name: teamLabel,
  was: teamLabel.nullish().describe('The name until now of the team to change'),
  entryIds: z.array(id).max(MAX_ENTRIES).describe('All of its players. With none, it is broken up'),
});

export const teamDrawSchema = z.object({
  everyone: z.boolean().default(false).describe('Otherwise only the players who have no team'),
  size: teamSize.optional().describe("Without it, the tournament's. Match play draws two teams"),
});

export const walkoverSchema = z.object({ winner: z.enum(SIDES).nullable().describe('Null halves the match') });

export const awardSchema = z.object({
  entryId: id.nullable().describe('Null where nobody won it'),
  distance: z.number().min(0).max(1000).nullish().describe('In metres'),
});

export const paperSchema = z.object({
  kind: z.enum(Object.keys(PAPERS)),
  size: z.enum(PAPER_SIZES).default(PAPER_SIZES[0]),
  unit: z.enum(['yards', 'metres']).default('yards'),
  codes: z.boolean().default(true).describe('Gives each scorecard the QR code of a new scoring pass'),
});

export const playerListSchema = z
  .object({
    text: z.string().max(MAX_LIST_CHARACTERS, 'That list is too long to read.').optional(),
    file: z
      .string()
      .max(Math.ceil(MAX_LIST_FILE_BYTES / 3) * 4, `Keep the file to ${MAX_LIST_FILE_BYTES / 1000} kB.`)
      .optional()
      .describe('A CSV or XLSX file, in base 64'),
  })
  .refine(({ text, file }) => text?.trim() || file !== undefined, 'Paste a list or choose a file.');

export const drawSchema = z.object({
  start: z.enum(['interval', 'shotgun']),
  time: clockTime.describe("The first tee time, in the course's time zone"),
  intervalMinutes: wholeNumber('The interval', 1, 30).default(10),
  size: wholeNumber('The size of a flight', 1, PLAYERS_ON_A_CARD).default(PLAYERS_ON_A_CARD),
  order: z.enum(['listed', 'random', 'handicap', 'standing']).default('listed'),
});

export const flightStartSchema = z.object({ time: clockTime, startHole: holeNumber });

export const joinFormSchema = joinSchema.extend({ declaredIndex: typedHandicap });
export const entryFormSchema = z.object({ name: playerName, teeSetId: id, declaredIndex: typedHandicap });
export const tournamentFormSchema = newTournamentSchema.extend({
  divisionLimits: z.array(typedHandicap).pipe(divisionLimits),
});
