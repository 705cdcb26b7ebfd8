import { divideRounded, sum } from '../common/arithmetic.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { ALLOWED_PARTS, courseHandicapParts } from '../handicap/strokes.js';
import { defaultAllowance, GAMES, playOf, usualPlay } from './games.js';
import { wholeOptions } from './options.js';
import { idsOf, largestOf, playersOn, sidesAmong, startersAmong, withIds } from './sides.js';

// A game's set-up is `{ id, game, play, allowance, options, stake, sides }`, where each side is a list of player ids.
// One that is `acrossField` is a tournament's: it takes everyone in the flight, and is decided with the other flights.

export function mainGame(round) {
  const { id, mode, game, allowance, stake, players } = round;
  const play = round.play ?? usualPlay(mode, game);
  const sides = play ? sidesAmong(players) : players.map((player) => [player]);
  const options = wholeOptions({ game, play, options: round.options });
  return { id, game, play, allowance, options, stake, sides: sides.map(idsOf) };
}

/** A side with one ball is whoever plays that ball now, and a tournament's draw can take a player off the card. */
function sidesOnCard({ play, sides, acrossField }, players) {
  if (acrossField) return players.map(({ id }) => [id]);
  const isInGame = (id) => sides.flat().includes(id);
  const onCard = playOf({ play }).oneBall
    ? sidesAmong(players).map((side) => (idsOf(side).some(isInGame) ? idsOf(side) : []))
    : sides.map((ids) => idsOf(withIds(ids, players)));
  return onCard.filter((ids) => ids.length > 0);
}

/** The set-up of each game that a Round's players can play. The main one comes first, and goes by the round's own id. */
export function gamesOf(round) {
  const sideGames = round.sideGames.map((setup) => ({
    ...setup,
    options: wholeOptions(setup),
    sides: sidesOnCard(setup, round.players),
  }));
  return [mainGame(round), ...sideGames.filter((setup) => setup.acrossField || !sideCountProblem(setup))];
}

/** A Card's games, less those that are decided across a tournament's field. */
export const ownGames = ({ games }) => games.filter(({ acrossField }) => !acrossField);

/** The rows to score, each a list of lines: one, unless a side plays one ball. */
export const ballsOn = (round, players = round.players) =>
  playOf(round).oneBall ? sidesAmong(players) : players.map((player) => [player]);

export const onSameBall = (round, player) => (playOf(round).oneBall ? playersOn(player.side, round.players) : [player]);

/** Why this many sides cannot play a game, or null. Their sizes may change in play, as partners come and go. */
export function sideCountProblem({ game, sides }) {
  const { name, twoSides, alone, players: [fewest, most] = [] } = GAMES[game];
  if (twoSides && sides.length < 2) return 'A match needs a player on each side.';
  if (twoSides && sides.length > 2) return `${name} is played between two sides.`;
  if (alone && (sides.length < fewest || sides.length > most)) {
    return `${name} is for ${fewest}${most === fewest ? '' : most ? ` to ${most}` : ' or more'} players.`;
  }
  return sides.length === 0 ? 'Choose who plays.' : null;
}

/** Why these sides cannot start this game, or null. */
export function gameProblem(setup) {
  const [game, play] = [GAMES[setup.game], playOf(setup)];
  const format = { sizes: setup.sides.map((ids) => ids.length), options: wholeOptions(setup) };
  if (game.alone && (setup.play || largestOf(setup.sides) > 1)) return `${game.name} has no fixed sides.`;
  if (game.everyBall && play.oneBall) return `${game.name} needs a ball for each player.`;
  if (game.pairs && format.sizes.join() !== '2,2') return `${game.name} is played between two pairs.`;
  return sideCountProblem(setup) ?? play.problem?.(format) ?? null;
}

export const usualAllowance = (setup) =>
  defaultAllowance('group', setup.game, setup.sides.flat().length, {
    play: setup.play,
    options: wholeOptions(setup),
    sideSize: largestOf(setup.sides),
  });

export const givesStrokes = (setup) => !GAMES[setup.game].isGross?.(wholeOptions(setup));

/** Plain stroke play is decided on gross, though it gives strokes for the net beside it. */
export function isPlayedNet(setup) {
  const { grossAndNet, cap } = GAMES[setup.game];
  const isOnGross = grossAndNet && !cap && !setup.play && !setup.options?.netPot;
  return givesStrokes(setup) && setup.allowance !== 0 && !isOnGross;
}

const ownPar = ({ tee }) => tee.ownPar ?? tee.par;

const handicapOf = (line) =>
  courseHandicapParts(indexPlayedOff(line), { ...line.tee, par: ownPar(line) }, line.tee.holes.length);

/** Those who started make a ball's handicap, so it stays as it was when one of them leaves. */
function oneBallAllowed(play, side, setup) {
  const team = [...startersAmong(side)].sort((a, b) => a.retired - b.retired).slice(0, play.mostOnSide);
  const lowestFirst = team.map(handicapOf).sort((a, b) => a - b);
  const parGap = sum(team.map((line) => ownPar(line) - line.tee.par));
  return Math.round(play.allowed(lowestFirst, setup) + (parGap * ALLOWED_PARTS) / team.length);
}

/**
 * The `playingHandicap` of each of a game's lines, whose tees are as played. Off the lowest, a higher par adds its
 * difference before the gaps are taken. The rest is for showing the working: the handicap as `allowed`, the `lowest`
 * line if there is one, and the `unrounded` strokes.
 */
export function strokesIn(setup, lines) {
  if (!givesStrokes(setup)) return lines.map(() => ({ playingHandicap: 0, allowed: 0, lowest: null, unrounded: 0 }));
  const play = playOf(setup);
  const allowed = new Map();
  for (const side of setup.sides.map((ids) => withIds(ids, lines))) {
    const shared = play.oneBall ? oneBallAllowed(play, side, setup) : null;
    for (const line of side) allowed.set(line, shared ?? handicapOf(line) * setup.allowance);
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
