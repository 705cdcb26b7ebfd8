import { BrokenRule } from '../common/brokenRule.js';
import { holdTo, LIMITS } from '../common/limits.js';
import { GAMES, PLAY_FOR_SIDES, playOf } from './games.js';
import { fitsRound } from './offers.js';
import { amountsIn, optionsProblem, wholeOptions } from './options.js';
import { gameProblem, usualAllowance } from './setup.js';
import { idsOf, largestOf, MOST_ON_A_SIDE, sidesAmong, withIds } from './sides.js';
import { amountProblem } from './stakes.js';

// What players agree to. Everything left unsaid is filled in and stored then, so that a bet stays as it was made.

export const MAX_SIDE_GAMES = LIMITS.sideGames.most;

function refuse(problem) {
  if (problem) throw new BrokenRule('invalid', problem);
}

/** A set-up with all its options, or a BrokenRule. */
export function agreedTerms(setup, currency = null) {
  const agreed = { ...setup, options: wholeOptions(setup), stake: setup.stake || null };
  refuse(optionsProblem(agreed));
  for (const amount of amountsIn(agreed)) refuse(amountProblem(amount, currency));
  return agreed;
}

function sidesFor({ players }, { game, play }) {
  const playing = players.filter((player) => !player.retired);
  const sides = GAMES[game].twoSides || play ? sidesAmong(playing) : [];
  return (sides.length > 0 ? sides : playing.map((player) => [player])).map(idsOf);
}

function playFor(round, game, sides) {
  if (GAMES[game].alone || !(GAMES[game].twoSides || largestOf(sides) > 1)) return null;
  return playOf(round).sharesShots ? round.play : PLAY_FOR_SIDES;
}

function playersProblem(round, setup) {
  const ids = setup.sides.flat();
  if (withIds(ids, round.players).length < ids.length) return 'Choose players who are in this round, once each.';
  if (largestOf(setup.sides) > MOST_ON_A_SIDE) return `A side takes up to ${MOST_ON_A_SIDE} players.`;
  const { name, oneBall } = playOf(round);
  const sameSides = `${name} has one score a side, so its side games are between the same sides.`;
  if (!fitsRound(setup, round.play)) return oneBall ? sameSides : `${playOf(setup).name} must be the round’s own play.`;
  const ballsIn = (playerIds) => sidesAmong(withIds(playerIds, round.players)).length;
  const isBallEach = setup.sides.every((side) => ballsIn(side) === 1) && ballsIn(ids) === setup.sides.length;
  return playOf(setup).oneBall && !isBallEach ? sameSides : null;
}

/** The Round with a side game added, or put in place of the one with its id. */
export function withSideGame(round, terms) {
  const { id, game, options, stake } = terms;
  const sides = terms.sides ?? sidesFor(round, terms);
  const play = terms.play ?? playFor(round, game, sides);
  const agreed = agreedTerms({ id, game, play, options, stake, sides }, round.currency);
  refuse(playersProblem(round, agreed) ?? gameProblem(agreed));

  const setup = { ...agreed, allowance: terms.allowance ?? usualAllowance(agreed) };
  const isNew = !round.sideGames.some((other) => other.id === id);
  if (isNew) holdTo(LIMITS.sideGames, round.sideGames.length + 1);
  const sideGames = round.sideGames.map((other) => (other.id === id ? setup : other));
  return { ...round, sideGames: isNew ? [...sideGames, setup] : sideGames };
}
