import { GAMES, GAMES_BY_MODE, PLAY_FOR_SIDES, playOf, PLAYS } from './games.js';
import { wholeOptions } from './options.js';
import { gameProblem } from './setup.js';
import { largestOf, MOST_ON_A_SIDE } from './sides.js';

// What set-up offers, so that no screen needs to know a format.

const ALONE = { name: 'Each alone', rule: 'Everyone plays their own ball, for themselves.' };

function usualSideSize({ game, play }, playerCount) {
  if (!play) return 1;
  if (GAMES[game].twoSides) return Math.ceil(playerCount / 2);
  const most = PLAYS[play].mostOnSide ?? (playerCount === 3 ? 3 : 2);
  return playerCount === 4 ? 2 : Math.ceil(playerCount / Math.ceil(playerCount / most));
}

/** Sides to start from, which keep the players in their order. */
export function usualSides(format, playerIds) {
  const size = usualSideSize(format, playerIds.length);
  return playerIds.flatMap((_, i) => (i % size === 0 ? [playerIds.slice(i, i + size)] : []));
}

/** A side game reads the balls that the round plays, so it cannot share shots, or stop sharing them, by itself. */
export function fitsRound({ game, play }, roundPlay) {
  if (play === roundPlay) return true;
  return !playOf({ play }).sharesShots && (!playOf({ play: roundPlay }).oneBall || Boolean(GAMES[game].readsNoScores));
}

/** The ways in which this many can play a game, the usual one first. With a `roundPlay`, as a side game. */
export function playsFor(game, playerCount, { roundPlay } = {}) {
  const { twoSides, everyBall, players: [fewest = 1, most = Infinity] = [] } = GAMES[game];
  const playerIds = Array.from({ length: playerCount }, (_, i) => i);

  function suits(play) {
    const sides = usualSides({ game, play }, playerIds);
    const size = largestOf(sides);
    if (roundPlay !== undefined && !fitsRound({ game, play }, roundPlay)) return false;
    if (size > MOST_ON_A_SIDE || (fewest > 1 && sides.length < 2) || gameProblem({ game, play, sides })) return false;
    if (!play) return !twoSides;
    return play === PLAY_FOR_SIDES ? size > 1 || twoSides : size > 1 && !everyBall;
  }
  const plays = playerCount < fewest || playerCount > most ? [] : [null, ...Object.keys(PLAYS)].filter(suits);
  return plays.map((play) => ({ play, name: (PLAYS[play] ?? ALONE).name, rule: (PLAYS[play] ?? ALONE).rule }));
}

/** The games that suit this many players, the `usual` few first. With a `roundPlay`, as side games. */
export function gamesFor(playerCount, { mode = 'group', roundPlay } = {}) {
  const onTheSide = roundPlay !== undefined;
  return GAMES_BY_MODE[mode]
    .filter((game) => playsFor(game, playerCount, { roundPlay }).length > 0)
    .map((game) => {
      const { name, rule, isUsual } = GAMES[game];
      return { game, name, rule, usual: isUsual?.({ playerCount, onTheSide }) ?? false };
    })
    .sort((a, b) => b.usual - a.usual);
}

/** The smallest mode that holds a main game. */
export function modeFor({ game, play, sides }) {
  if (play) return sides.length === 2 && largestOf(sides) <= 2 ? 'fourball' : 'group';
  return sides.length <= 4 && GAMES_BY_MODE.individual.includes(game) ? 'individual' : 'group';
}

/** Null where a play says nothing: for golfers alone, and in a game that has its own use for every ball. */
export function playName(setup) {
  const [play, size] = [playOf(setup), largestOf(setup.sides)];
  if (size < 2 || (GAMES[setup.game].everyBall && !play.sharesShots)) return null;
  return play.nameFor?.(size, wholeOptions(setup)) ?? play.name;
}

export function formatName(setup) {
  const { name, singlesName } = GAMES[setup.game];
  const play = playName(setup);
  return play ? `${name} · ${play}` : (singlesName ?? name);
}
