import { SIDES } from '@golf-community/rules/games/sides';
import { game, play } from '@golf-community/rules/schemas/round';
import { entryStatus } from '@golf-community/rules/schemas/tournament';
import { z } from 'zod';

export const side = z.enum(SIDES);

const figure = z.number().nullable();
const playerIds = z.array(z.string());
const byPlayer = z.record(z.string(), z.number());
const awaitedScores = z.object({ number: z.int(), playerIds });
const matchState = z.object({ leader: side.nullable(), up: z.int(), thru: z.int(), result: z.string().nullable() });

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
});

const result = z.object({
  id: z.string().describe("The main game has the round's id"),
  game,
  play: play.nullable().describe('Null where each golfer plays alone'),
  allowance: z.int(),
  options: z.record(z.string(), z.unknown()),
  sides: z.array(playerIds),
  strokes: byPlayer.describe("Each player's playing handicap in this game"),
  rows: z.array(row).describe('Best first. A watcher gets none that would show a withheld handicap'),
  holes: z.array(z.object({ number: z.int(), winnerIds: playerIds, worth: z.number() })),
  bets: z.array(bet),
  nextHoleWorth: figure.describe('Where a tied hole carries over'),
  ...doubts,
  balances: byPlayer.describe('What each player has won or lost so far. Empty for a watcher'),
});

/** A Card's `games`, and the fields in which it also tells of the main one. */
export const gamesOnCard = {
  games: z.array(result).describe('The main game first'),
  match: matchState.optional(),
  matchHoles: z.array(z.object({ number: z.int(), winner: side.nullable() })).optional(),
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
