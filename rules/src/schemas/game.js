import { LIMITS } from '../common/limits.js';
import { z } from 'zod';
import { CALL_KINDS } from '../games/calls.js';
import { GAMES, PLAYS } from '../games/games.js';
import { MOST_ON_A_SIDE } from '../games/sides.js';
import { MAX_STAKE } from '../games/stakes.js';
import { MAX_CARDS, PLAYERS_ON_A_CARD } from '../round/roundSetup.js';
import { id, wholeNumber } from './fields.js';

export const allowance = wholeNumber('The allowance', 0, 100);
export const game = z.enum(Object.keys(GAMES));
export const play = z.enum(Object.keys(PLAYS));

const CURRENCY = 'Give the currency as its three-letter code, such as GBP.';
const currency = z
  .string(CURRENCY)
  .regex(/^[A-Z]{3}$/, CURRENCY)
  .nullish()
  .describe('Of every stake in the round. Null for points');

function amount(what, most) {
  const message = `${what} is a number from 0 to ${most}.`;
  return z.number(message).min(0, message).max(most, message);
}

const optionName = z.string().max(30);
const optionValue = z.union([
  z.boolean(),
  z.number(),
  optionName,
  z.array(z.int()).max(18),
  z.record(optionName, z.int()),
]);

export const gameOptions = z.record(optionName, optionValue.nullable());

const terms = {
  play: play.nullish().describe('Null where each golfer plays alone'),
  options: gameOptions.optional(),
  stake: amount('The stake', MAX_STAKE).nullish().describe('In the currency, such as 2.5, or in whole points'),
};

const sideGame = z.object({
  game,
  ...terms,
  allowance: allowance.nullish(),
  sides: z
    .array(z.array(id).min(1, 'Put a player on each side.').max(MOST_ON_A_SIDE))
    .max(MAX_CARDS * PLAYERS_ON_A_CARD)
    .optional()
    .describe("Without it, a game between two sides takes the round's, and any other takes each player alone"),
});

/** What a new round says of its games. */
export const gamesOfNewRound = {
  ...terms,
  currency,
  sideGames: z
    .array(sideGame.extend({ id: id.optional() }))
    .max(LIMITS.sideGames.most, LIMITS.sideGames.message)
    .optional(),
};

export const gameChangeSchema = sideGame.extend({ currency });

const DETAILS = { player: id.nullish(), switch: z.boolean().nullish(), number: z.number().min(0).max(1000).nullish() };

const callFields = Object.entries(CALL_KINDS).flatMap(([kind, { details = {} }]) => [
  [kind, id.optional()],
  ...Object.entries(details).map(([name, type]) => [name, DETAILS[type]]),
]);

export const call = z.object(Object.fromEntries(callFields)).describe("One kind of call, naming a player's id");

export const callWriteSchema = z.object({
  call,
  cleared: z.boolean().nullish().describe('Takes this call back'),
  writeId: id.optional(),
  replaces: z.array(id).max(100).nullish(),
});

export const paymentSchema = z.object({
  fromId: id,
  toId: id,
  amount: amount('The amount', 10_000 * MAX_STAKE).positive('A payment is of more than 0.'),
  currency: currency.describe('Of the amount, or null for points. One that is not the round’s is refused'),
  seen: z.array(id).max(200).optional().describe('The payments that the phone showed. One like any other is that one'),
});
