import match from './game/match.js';
import parBogey from './game/parBogey.js';
import skins from './game/skins.js';
import stableford from './game/stableford.js';
import stroke from './game/stroke.js';
import betterBall from './play/betterBall.js';

// The two registries, in the order offered. docs/developing/games.md says what an entry holds.

/** How hole scores become a result. */
export const GAMES = {
  stroke,
  stableford,
  match,
  skins,
  parBogey,
};

/** How a side makes its score on a hole. */
export const PLAYS = {
  betterBall,
};

const MODES = ['individual', 'fourball', 'group', 'tournament'];

function gamesIn(mode) {
  const isUsual = (game) => Number(GAMES[game].usualIn === mode);
  return Object.keys(GAMES)
    .filter((game) => GAMES[game].modes?.includes(mode) ?? true)
    .sort((a, b) => isUsual(b) - isUsual(a));
}

/** The main games that each mode offers, its default first. */
export const GAMES_BY_MODE = Object.fromEntries(MODES.map((mode) => [mode, gamesIn(mode)]));

/** What the form for a new tournament starts on. */
export const SUGGESTED_FORMAT = 'stableford';

/** Null where each golfer plays alone. */
export const usualPlay = (mode) => (mode === 'fourball' ? 'betterBall' : null);

/** A golfer alone is a side of one, whose better ball is their own. */
export const playOf = ({ play }) => PLAYS[play] ?? betterBall;

/** What a line's `points` count. A card has a column for Stableford points unless its game has points of its own. */
export const pointsOnCard = (game) => GAMES[game].points ?? stableford.points;

export function defaultAllowance(mode, game, playerCount, { play = usualPlay(mode), options = {} } = {}) {
  const format = { play, playerCount, options, offLowest: GAMES[game].offLowest };
  return PLAYS[play]?.allowance?.(format) ?? GAMES[game].allowance(format);
}
