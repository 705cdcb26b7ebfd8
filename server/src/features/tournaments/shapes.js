import { SIDES } from '@golf-community/rules/games/sides';
import { id } from '@golf-community/rules/schemas/fields';
import { game, gameOptions, play } from '@golf-community/rules/schemas/game';
import { layout } from '@golf-community/rules/schemas/round';
import { entryStatus, format } from '@golf-community/rules/schemas/tournament';
import { COUNTBACK_STEPS } from '@golf-community/rules/tournaments/countback';
import { z } from 'zod';
import { idParams, instant } from '../../http/shapes.js';
import { teeCopy } from '../rounds/shapes.js';

export const flightParams = idParams.extend({ flightId: id });

const maybeText = z.string().nullable();
const figure = z.number().nullable();
const named = z.object({ entryId: z.string(), name: z.string() });
const members = z
  .array(named.extend({ userId: maybeText }))
  .optional()
  .describe("A team's players. Its `entryId` is the first one's");
const holeValue = z.object({ strokes: figure.describe('Null when picked up or cleared'), cleared: z.boolean() });

const countback = z.array(z.int()).optional().describe('Of a whole card once finished: each step, lower being better');

const sideGame = z.object({ id: z.string().describe("Also its id on each flight's card"), game, options: gameOptions });

const wonHole = z.object({
  number: z.int(),
  entryId: maybeText.describe('Null while nobody holds it'),
  name: maybeText,
  awarded: z.boolean().describe('The organiser decided it'),
  distance: figure.optional().describe('In metres'),
  strokes: z.int().optional(),
  worth: z.int().optional(),
});

const sideGames = z
  .array(sideGame.extend({ holes: z.array(wonHole), problem: maybeText.describe('Why it has no result') }))
  .optional()
  .describe('Where the tournament has any, as they stand');

const summary = z.object({
  id: z.string(),
  name: z.string(),
  courseId: maybeText,
  courseName: z.string(),
  date: z.iso.date(),
  format,
  play: play.nullable(),
  options: gameOptions.describe('Those that the organiser set'),
  teamSize: z.int().describe('The players on a side'),
  organiserId: maybeText,
  secondOrganiserId: maybeText,
  seriesId: maybeText,
  status: z.enum(['open', 'live', 'finished']),
});

export const listedTournament = summary.extend({ entryCount: z.int() });

export const entry = z.object({
  id: z.string(),
  userId: maybeText,
  name: z.string(),
  team: maybeText,
  memberId: maybeText.describe("In the tournament's series. Null for a guest"),
  status: entryStatus,
  teeSetId: maybeText.describe("Null for the tournament's own"),
  declaredIndex: figure,
  index: figure.describe('The handicap played off'),
  playerId: maybeText,
  roundId: maybeText,
  started: z.boolean(),
  linked: z.boolean().describe('A listed name that an account has taken'),
  wasUnlinked: z.boolean().describe('The organiser once took it back from an account'),
});

export const tournament = summary.extend({
  timeZone: z.string(),
  tees: z.array(teeCopy),
  teeSetId: z.string(),
  layout,
  allowance: z.int(),
  allowanceFollows: z.boolean().describe("Nobody chose it, so it is the format's usual one"),
  teamSizeFollows: z.boolean(),
  divisionLimits: z.array(z.number()),
  sideGames: z.array(sideGame),
  joinCode: maybeText.describe('Null for someone who sees the tournament only by a pass'),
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
  team: maybeText.optional().describe('Where the tournament has teams'),
  problem: maybeText,
  repeated: z.boolean(),
  userId: maybeText.optional().describe("Of a group's member, where the caller may enter their account"),
  corrects: z
    .object({ id: z.string(), index: figure })
    .optional()
    .describe('The player of that name, who has another handicap'),
});

export const match = z.object({
  flightId: z.string(),
  sides: z.array(
    z.object({
      team: maybeText,
      name: z.string().describe('Its players'),
      entryIds: z.array(z.string()),
      points: z.number().describe('1, 0.5 or 0 once the match is over'),
      projected: z.number().describe('Its points if the match ended as it stands'),
    }),
  ),
  status: z.enum(['waiting', 'live', 'finished']),
  leader: z.enum(SIDES).nullable(),
  up: z.int(),
  thru: z.int(),
  result: maybeText,
  walkover: z.boolean(),
  awarded: z.boolean().describe('The organiser decided it'),
  provisional: z.boolean(),
});

export const leaderboard = tournament
  .pick({
    name: true,
    courseName: true,
    format: true,
    play: true,
    options: true,
    teamSize: true,
    status: true,
    divisionLimits: true,
  })
  .extend({
    holeCount: z.int(),
    rows: z.array(
      named.extend({
        position: maybeText,
        userId: maybeText,
        members,
        roundId: maybeText,
        division: maybeText,
        playingHandicap: z.int().nullable().describe('Null for a team, unless it has a flight and plays one ball'),
        status: entryStatus,
        thru: z.int().describe("Holes played, or in match play the team's matches begun"),
        toPar: figure,
        netToPar: figure,
        gross: figure,
        points: figure,
        projected: z.number().optional(),
        earlier: z.object({ toPar: figure, netToPar: figure }).nullish().describe('Before its latest three holes'),
        moved: z.int().optional().describe('In play, the places gained over those holes'),
        countback,
        netCountback: countback,
      }),
    ),
    matches: z.array(match).optional().describe('In match play, in starting order'),
    sideGames,
  });

const prizeList = z.array(
  named.extend({
    place: z.int(),
    decidedBy: z.enum(Object.keys(COUNTBACK_STEPS)).nullable(),
    shared: z.boolean(),
    members,
    toPar: z.int().nullable().describe('Null in match play'),
    points: figure,
  }),
);

export const prizes = z.object({
  prizes: prizeList,
  lists: z.array(z.object({ net: z.boolean(), division: maybeText, prizes: prizeList })),
  sideGames,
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
