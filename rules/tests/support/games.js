import { callsOffered } from '../../src/games/calls.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { OWNER, play, roundOf } from './rounds.js';

export const scratch = (count) => Array(count).fill({});

/** A group round whose main game this is, among a number of scratch golfers or a list of players. */
export const gameOf = (game, players, setup) =>
  roundOf(Array.isArray(players) ? players : scratch(players), { mode: 'group', game, ...setup });

export const resultOf = (round, at = 0) => buildCard(round).games[at];

/** In the order of the sides. */
export function scoresIn(round) {
  const { sides, rows } = resultOf(round);
  return sides.map(([id]) => rows.find((row) => row.playerIds.includes(id)).score);
}

export const balancesIn = (round) => Object.values(buildCard(round).balances);

let callCount = 0;

/** Makes a call in the main game, unless `given` names another. */
export const callOn = (round, number, call, { authorId = OWNER, ...given } = {}) =>
  applyAction(round, { type: 'call', gameId: round.id, number, call, writeId: `c${callCount++}`, ...given }, authorId);

export const offersOn = (round, number) => callsOffered(buildCard(round), number, { nameOf: (id) => id });

/** Plays a singles from each hole's result for the first player: 1 won, −1 lost and 0 halved. */
export const playHoleResults = (round, results) =>
  play(
    round,
    results.map((won) => 4 - won),
    results.map(() => 4),
  );
