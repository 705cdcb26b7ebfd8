import { SIDES } from '@golf-community/rules/games/sides';
import { call, game, play } from '@golf-community/rules/schemas/game';
import { side } from '@golf-community/rules/schemas/round';
import { entryStatus } from '@golf-community/rules/schemas/tournament';
import { z } from 'zod';

const eitherSide = z.enum(SIDES).nullable();
const figure = z.number().nullable();
const playerIds = z.array(z.string());
const byPlayer = z.record(z.string(), z.number());
const authorId = z.string().nullable();
const stake = z.number().nullable().describe('In the currency, or in points. Null for a watcher');
const payment = z.object({ fromId: z.string(), toId: z.string(), amount: z.number() });
const awaitedScores = z.object({
  number: z.int(),
  playerIds,
  call: z.string().optional().describe('What is missing, in words, where it is a call and not a score'),
});
const matchState = z.object({ leader: eitherSide, up: z.int(), thru: z.int(), result: z.string().nullable() });

const doubts = {
  waitingFor: awaitedScores.nullable().describe("The scores that the next skin, or a match's result, waits for"),
  openHoles: z.array(awaitedScores).describe('Blanks that play has moved past, and that the game needs'),
  disputedHoles: z.array(z.int()).describe('Holes on which a clash could change the game'),
  provisional: z.boolean().describe('True while the game has an open or a disputed hole'),
};

const row = z.object({
  playerIds,
  position: z.string().nullable().describe('"1", "T2", or null when unranked'),
  score: figure.describe("In the game's own terms: strokes to par, points, holes up or skins"),
  status: entryStatus,
  thru: z.int(),
  toPar: figure.describe('What a field is ranked on. In stroke play it is gross for a golfer and net for a side'),
  netToPar: figure,
  points: figure,
});

const bet = matchState.extend({
  name: z.string(),
  sides: z.array(playerIds).describe('Side A, then side B'),
  numbers: z.array(z.int()).describe('The holes that it is played over'),
  stake,
  settled: z.boolean().describe('Its stake is due. A match that was ended early has a result, but is not settled'),
  pressOf: z.string().nullish().describe('The name of the bet that it presses'),
});

export const callWrite = z.object({
  writeId: z.string(),
  gameId: z.string(),
  number: z.int(),
  call,
  cleared: z.boolean(),
  replaces: z.array(z.string()).nullable(),
  authorId,
  correction: z.boolean(),
  held: z.boolean(),
});

const settledCall = z.object({
  number: z.int(),
  topic: z.string().describe('Calls on one topic of a hole replace one another'),
  call: call.nullable(),
  writeIds: z.array(z.string()),
  clash: z.array(z.object({ call, authorId })).nullable(),
  held: z.array(callWrite.pick({ writeId: true, call: true, cleared: true, authorId: true })),
});

const setup = z.object({
  id: z.string().describe("The main game has the round's id"),
  game,
  play: play.nullable().describe('Null where each golfer plays alone'),
  allowance: z.int(),
  options: z.record(z.string(), z.unknown()),
  stake,
  sides: z.array(playerIds),
  acrossField: z.literal(true).optional().describe("A tournament's, whose leaderboard has its result"),
});

const result = setup.extend({
  strokes: byPlayer.describe("Each player's playing handicap in this game"),
  rows: z.array(row).describe('Best first. A watcher gets none that would show a withheld handicap'),
  holes: z.array(
    z.object({
      number: z.int(),
      winnerIds: playerIds,
      worth: z.number(),
      points: z.array(z.number()).optional().describe('What each of `sides` won on it'),
      conceded: z.literal(true).optional(),
    }),
  ),
  calls: z.array(settledCall),
  bets: z.array(bet),
  nextHoleWorth: figure.describe('Where a tied hole carries over'),
  ...doubts,
  balances: byPlayer.describe('What each player has won or lost so far. Empty for a watcher'),
});

/** What a Round and its Card say of the games agreed. */
export const gameFacts = {
  ...setup.pick({ play: true, options: true, stake: true }).shape,
  currency: z.string().nullable().describe('Null where stakes are in points'),
  sideGames: z.array(setup),
  payments: z.array(payment.extend({ id: z.string() })).describe('Those marked as made. Empty for a watcher'),
};

/** A Card's `games`, and the fields in which it also tells of the main one. */
export const gamesOnCard = {
  games: z.array(result).describe('The main game first'),
  balances: byPlayer.describe('Over all the games, before any payment. Empty for a watcher'),
  settlement: z.array(payment).describe('The fewest payments that clear what is still owed. Empty for a watcher'),
  match: matchState.optional(),
  matchHoles: z.array(z.object({ number: z.int(), winner: eitherSide })).optional(),
  sides: z.array(z.object({ side, thru: z.int(), net: figure, netToPar: figure, points: z.int() })).optional(),
  // eslint-disable-next-line golf/no-format-names -- a field of the API
  skins: z
    .object({
      won: z.record(z.string(), z.int()),
      holes: z.array(z.object({ number: z.int(), winnerId: z.string().nullable(), worth: z.int() })),
      nextHoleWorth: z.int(),
    })
    .optional(),
  ...doubts,
};
