import bingoBangoBongo from './game/bingoBangoBongo.js';
import dots from './game/dots.js';
import highLow from './game/highLow.js';
import longestDrive from './game/longestDrive.js';
import match from './game/match.js';
import maximumScore from './game/maximumScore.js';
import modifiedStableford from './game/modifiedStableford.js';
import nassau from './game/nassau.js';
import nearestPin from './game/nearestPin.js';
import ninePoint from './game/ninePoint.js';
import parBogey from './game/parBogey.js';
import quota from './game/quota.js';
import sixes from './game/sixes.js';
import skins from './game/skins.js';
import snake from './game/snake.js';
import splitSixes from './game/splitSixes.js';
import stableford from './game/stableford.js';
import stroke from './game/stroke.js';
import vegas from './game/vegas.js';
import wolf from './game/wolf.js';
import aggregate from './play/aggregate.js';
import betterBall from './play/betterBall.js';
import chapman from './play/chapman.js';
import foursomes from './play/foursomes.js';
import greensomes from './play/greensomes.js';
import scramble from './play/scramble.js';
import shamble from './play/shamble.js';

// The two registries, in the order offered. docs/developing/adding-a-game.md says what an entry holds.

/** How hole scores become a result. */
export const GAMES = {
  stroke,
  stableford,
  match,
  nassau,
  skins,
  wolf,
  ninePoint,
  splitSixes,
  sixes,
  vegas,
  highLow,
  parBogey,
  modifiedStableford,
  maximumScore,
  quota,
  nearestPin,
  longestDrive,
  dots,
  snake,
  bingoBangoBongo,
};

/** How a side makes its score on a hole. */
export const PLAYS = {
  betterBall,
  scramble,
  foursomes,
  greensomes,
  chapman,
  shamble,
  aggregate,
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

export const PLAY_FOR_SIDES = 'betterBall';

/** Null where each golfer may play alone. */
export const usualPlay = (mode, game) => (mode === 'fourball' || GAMES[game].twoSides ? PLAY_FOR_SIDES : null);

/** A golfer alone is a side of one, whose better ball is their own. */
export const playOf = ({ play }) => PLAYS[play] ?? betterBall;

/** What a line's `points` count. A card has a column for Stableford points unless its game has points of its own. */
export const pointsOnCard = (game) => GAMES[game].points ?? stableford.points;

export function defaultAllowance(mode, game, playerCount, { play, options = {}, sideSize = 2 } = {}) {
  const format = { game: GAMES[game], play: play ?? usualPlay(mode, game), playerCount, sideSize, options };
  return PLAYS[format.play]?.allowance(format) ?? GAMES[game].allowance?.(format) ?? 100;
}
