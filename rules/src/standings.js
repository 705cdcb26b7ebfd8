import { sum } from './arithmetic.js';
import { scoreOn } from './cardProgress.js';
import { matchFrom, SIDES, skinsFrom } from './games.js';

/** True once nothing more is expected from a player on a hole, so that one blank never stalls a game. */
function isPast(player, number, order) {
  const position = order.indexOf(number);
  return (
    player.finished ||
    player.retired ||
    position < order.indexOf(player.joinHole) ||
    player.holes.some((hole) => order.indexOf(hole.number) >= position)
  );
}

/** A side's scores that were holed out: none when it picked up, and null while it has yet to finish the hole. */
function ballsIn(side, number, order) {
  const scores = side.map((player) => scoreOn(player, number)).filter(Boolean);
  const holed = scores.filter((score) => !score.pickedUp);
  const gaveUp = scores.length > 0 && side.every((player) => isPast(player, number, order));
  return holed.length > 0 || gaveUp ? holed : null;
}

/** Infinity when there is no ball, which loses to any score and halves with another pick-up. */
const lowestNet = (scores) => Math.min(...scores.map((score) => score.net));

const playersOn = (side, players) => players.filter((player) => player.side === side);

export function matchStandings(players, order) {
  const decided = order.flatMap((number) => {
    const balls = SIDES.map((side) => ballsIn(playersOn(side, players), number, order));
    if (balls.includes(null)) return [];
    const [a, b] = balls.map(lowestNet);
    return [{ number, winner: a === b ? null : SIDES[a < b ? 0 : 1] }];
  });
  const winners = decided.map((hole) => hole.winner);
  const match = matchFrom(winners, order.length);
  return { match, matchHoles: decided.slice(0, match.thru) };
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
  return { sides };
}

/** Skins stop at the first hole that someone has still to play, as its carry-over decides what the next is worth. */
export function skinsStandings(players, order) {
  const waitingAt = order.findIndex((number) => players.some((player) => !isPast(player, number, order)));
  const played = (waitingAt < 0 ? order : order.slice(0, waitingAt)).filter((number) =>
    players.some((player) => scoreOn(player, number)),
  );
  const winnerIds = played.map((number) => {
    const nets = players.map((player) => scoreOn(player, number)?.net ?? Infinity);
    const lowest = Math.min(...nets);
    const isSole = lowest < Infinity && nets.indexOf(lowest) === nets.lastIndexOf(lowest);
    return isSole ? players[nets.indexOf(lowest)].id : null;
  });
  const { won, worth, nextHoleWorth } = skinsFrom(winnerIds);
  const holes = played.map((number, i) => ({ number, winnerId: winnerIds[i], worth: worth[i] }));
  return { skins: { won, holes, nextHoleWorth } };
}
