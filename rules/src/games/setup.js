import { divideRounded } from '../common/arithmetic.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { ALLOWED_PARTS, courseHandicapParts } from '../handicap/strokes.js';
import { GAMES, playOf, usualPlay } from './games.js';
import { idsOf, playersOn, SIDES, withIds } from './sides.js';

// A game's set-up is `{ id, game, play, allowance, options, sides }`, where each side is a list of player ids.

function mainGame({ id, mode, game, play = usualPlay(mode), allowance, options, players }) {
  const sides = play ? SIDES.map((side) => playersOn(side, players)) : players.map((player) => [player]);
  return { id, game, play, allowance, options, sides: sides.filter((side) => side.length > 0).map(idsOf) };
}

function withUsualOptions(setup) {
  const offered = Object.entries({ ...playOf(setup).options, ...GAMES[setup.game].options });
  const usual = Object.fromEntries(offered.map(([name, option]) => [name, option.usual]));
  return { ...setup, options: { ...usual, ...setup.options } };
}

/** The set-up of each game in a Round. The main one comes first, and goes by the round's own id. */
export const gamesOf = (round) => [mainGame(round), ...(round.sideGames ?? [])].map(withUsualOptions);

/** Why these sides cannot play this game, or null. */
export const gameProblem = (setup) => GAMES[setup.game].problem?.(setup) ?? playOf(setup).problem?.(setup) ?? null;

/** Those whom others may be measured from. A late joiner is not, since that would change holes already played. */
export function startersAmong(lines) {
  const starters = lines.filter((line) => line.joinHole === null);
  return starters.length > 0 ? starters : lines;
}

/**
 * The `playingHandicap` of each of a game's lines, whose tees are as played. Off the lowest, a higher par adds its
 * difference before the gaps are taken. The rest is for showing the working: the handicap as `allowed`, the `lowest`
 * line if there is one, and the `unrounded` strokes.
 */
export function strokesIn(setup, lines) {
  const allowed = new Map();
  const handicapOf = (line) => courseHandicapParts(indexPlayedOff(line), line.tee, line.tee.holes.length);
  for (const side of setup.sides.map((ids) => withIds(ids, lines))) {
    const figures = playOf(setup).allowed(side.map(handicapOf), setup);
    side.forEach((line, i) => allowed.set(line, figures[i]));
  }
  const mark = (line) => allowed.get(line) + line.tee.par * ALLOWED_PARTS;
  const lower = (a, b) => (mark(b) < mark(a) ? b : a);
  const lowest = GAMES[setup.game].offLowest ? startersAmong(lines).reduce(lower) : null;

  return lines.map((line) => {
    const exact = lowest ? mark(line) - mark(lowest) : allowed.get(line);
    return {
      playingHandicap: divideRounded(exact, ALLOWED_PARTS),
      allowed: allowed.get(line) / ALLOWED_PARTS,
      lowest,
      unrounded: exact / ALLOWED_PARTS,
    };
  });
}
