import { sum } from '../common/arithmetic.js';
import { hasReached, hasStopped, joinsAfter, scoreOn } from '../round/cardProgress.js';
import { rankBoard } from '../tournaments/leaderboard.js';
import { endedMatch, matchFrom, SIDES, skinsFrom } from './games.js';

const isExcused = (player, number, order) => hasStopped(player) || joinsAfter(order, player, number);

const owesScore = (player, number, order) => !scoreOn(player, number) && !isExcused(player, number, order);

/** True once a partner has gone by a hole, so that the side's other ball stands for it. */
const isPast = (player, number, order) => isExcused(player, number, order) || hasReached(order, player, number);

const waitFor = (players, number) => (players.length > 0 ? { number, playerIds: players.map(({ id }) => id) } : null);

/** A side's scores that were holed out: none when it picked up, and null while it has yet to finish the hole. */
function ballsIn(side, number, order) {
  const scores = side.map((player) => scoreOn(player, number)).filter(Boolean);
  const holed = scores.filter((score) => !score.pickedUp);
  const gaveUp = scores.length > 0 && side.every((player) => isPast(player, number, order));
  return holed.length > 0 || gaveUp ? holed : null;
}

/** Infinity when there is no ball, which loses to any score and halves with another pick-up. */
const lowestNet = (scores) => Math.min(...scores.map((score) => score.net));

const winnerOf = (a, b) => (a === b ? null : SIDES[a < b ? 0 : 1]);

export const playersOn = (side, players) => players.filter((player) => player.side === side);

/** Holes that a side has gone on from with no ball, each as `{ number, playerIds }` of those who owe a score. */
function openHolesOf(sides, order) {
  const furthest = sides.map((side) => order.findLastIndex((number) => side.some((player) => scoreOn(player, number))));
  return order.flatMap((number, position) => {
    const blank = sides.filter((side, i) => position < furthest[i] && !ballsIn(side, number, order)).flat();
    const owing = blank.filter((player) => owesScore(player, number, order));
    return waitFor(owing, number) ?? [];
  });
}

const clashesAmong = (players, numbers) =>
  numbers.filter((number) => players.some((player) => scoreOn(player, number)?.clash));

/** What could still change a game's standing on the holes already played. */
const doubts = (openHoles, disputedHoles) => ({
  openHoles,
  disputedHoles,
  provisional: openHoles.length + disputedHoles.length > 0,
});

/** Null while a side has yet to play the hole. One that has stopped with no score there has given the hole up. */
function matchHole(sides, number, order) {
  const balls = sides.map((side) => ballsIn(side, number, order));
  const isOut = (side, i) => balls[i] === null && side.some((player) => owesScore(player, number, order));
  if (!balls.some(Boolean) || sides.some(isOut)) return null;
  const [a, b] = balls.map((holed) => lowestNet(holed ?? []));
  return { number, winner: winnerOf(a, b) };
}

/** Those whose ball could still change a hole: their side is not winning it, and has not gone on without them. */
function stillToPlay(sides, { number, winner }, order) {
  const next = order[order.indexOf(number) + 1];
  return sides
    .filter((side) => !next || !side.some((player) => hasReached(order, player, next)))
    .flat()
    .filter((player) => player.side !== winner && !isPast(player, number, order));
}

/** Whether the way that its clashes are settled could change who wins a hole. */
function turnsOnClash(sides, number) {
  function possibleNets(player) {
    const score = scoreOn(player, number);
    const { received } = player.tee.holes.find((hole) => hole.number === number);
    return (score?.clash ?? [score]).map((value) => (value?.strokes ?? Infinity) - received);
  }
  const [a, b] = sides.map((side) => {
    const nets = side.map(possibleNets);
    return { best: Math.min(...nets.flat()), worst: Math.min(...nets.map((each) => Math.max(...each))) };
  });
  return winnerOf(a.best, b.worst) !== winnerOf(a.worst, b.best);
}

/** One ball a side moves the standing, but the hole that ends the match waits for every ball that could change it. */
export function matchStandings(players, order) {
  const sides = SIDES.map((side) => playersOn(side, players));
  const played = order.flatMap((number) => matchHole(sides, number, order) ?? []);
  const winners = played.map((hole) => hole.winner);
  const { result, thru } = matchFrom(winners, order.length);
  const decider = result && played[thru - 1];
  const waitingFor = decider && waitFor(stillToPlay(sides, decider, order), decider.number);
  const match = matchFrom(waitingFor ? winners.slice(0, thru - 1) : winners, order.length);
  const matchHoles = played.slice(0, match.thru);
  const inMatch = match.result ? order.slice(0, order.indexOf(decider.number) + 1) : order;
  const open = openHolesOf(sides, order).filter((hole) => inMatch.includes(hole.number));
  const disputed = clashesAmong(players, inMatch).filter((number) => turnsOnClash(sides, number));
  return {
    match: players.every(hasStopped) ? endedMatch(match) : match,
    matchHoles,
    waitingFor,
    ...doubts(open, disputed),
  };
}

/** Each side's better ball, added up. A hole that the whole side picked up leaves it points but no total. */
export function betterBallStandings(players, order) {
  const sides = SIDES.filter((side) => playersOn(side, players).length > 0).map((side) => {
    const holes = order.map((number) => ballsIn(playersOn(side, players), number, order)).filter(Boolean);
    const hasTotal = holes.every((balls) => balls.length > 0 && balls.every((ball) => ball.net !== null));
    const bestToPar = (balls) => Math.min(...balls.map((ball) => ball.net - ball.par));
    return {
      side,
      thru: holes.length,
      net: hasTotal ? sum(holes.map(lowestNet)) : null,
      netToPar: hasTotal ? sum(holes.map(bestToPar)) : null,
      points: sum(holes.map((balls) => Math.max(0, ...balls.map((ball) => ball.points)))),
    };
  });
  const partners = SIDES.map((side) => playersOn(side, players));
  return { sides, ...doubts(openHolesOf(partners, order), clashesAmong(players, order)) };
}

/** A board ranks each line on the holes that it has, so no blank holds it up. */
export const groupStandings = (players, order) => doubts([], clashesAmong(players, order));

/** Skins stop at the first hole that someone has still to score, as its carry-over decides what the next is worth. */
export function skinsStandings(players, order) {
  const waitingAt = order.findIndex((number) => players.some((player) => owesScore(player, number, order)));
  const isBegun = (number) => players.some((player) => scoreOn(player, number));
  const played = (waitingAt < 0 ? order : order.slice(0, waitingAt)).filter(isBegun);
  const winnerIds = played.map((number) => {
    const nets = players.map((player) => scoreOn(player, number)?.net ?? Infinity);
    const lowest = Math.min(...nets);
    const isSole = lowest < Infinity && nets.indexOf(lowest) === nets.lastIndexOf(lowest);
    return isSole ? players[nets.indexOf(lowest)].id : null;
  });
  const { won, worth, nextHoleWorth } = skinsFrom(winnerIds);
  const holes = played.map((number, i) => ({ number, winnerId: winnerIds[i], worth: worth[i] }));
  const next = order[waitingAt];
  const isUnderWay = waitingAt >= 0 && order.slice(waitingAt).some(isBegun);
  const behind = isUnderWay ? players.filter((player) => owesScore(player, next, order)) : [];
  const eachAlone = players.map((player) => [player]);
  return {
    skins: { won, holes, nextHoleWorth },
    waitingFor: waitFor(behind, next),
    ...doubts(openHolesOf(eachAlone, order), clashesAmong(players, played)),
  };
}

/**
 * Ranks a Card's lines or sides, as rows `{ name, players, thru, toPar }`. A hole that a row will never play, having
 * joined late or stopped short of the others, scores no points in Stableford and leaves no return in stroke play.
 */
export function rankInRound({ game, order }, rows) {
  const hasLeft = (row) => row.players.every((player) => player.retired);
  const mostHoles = Math.max(...rows.filter((row) => !hasLeft(row)).map((row) => row.thru));
  const cameTooLateFor = (number) => (player) => joinsAfter(order, player, number) && !scoreOn(player, number);
  const holesMissed = ({ players, thru }) =>
    players.every(hasStopped)
      ? mostHoles - thru
      : order.filter((number) => players.every(cameTooLateFor(number))).length;

  function overTheSameHoles(row) {
    if (hasLeft(row)) return { ...row, status: 'withdrawn' };
    const missed = holesMissed(row);
    if (missed === 0) return row;
    return game === 'stableford' ? { ...row, toPar: row.toPar + 2 * missed } : { ...row, status: 'no_return' };
  }
  return rankBoard(rows.map(overTheSameHoles));
}
