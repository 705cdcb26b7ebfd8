import { hasReached, hasStopped, scoreOn } from '../round/cardProgress.js';
import {
  ballsIn,
  clashesAmong,
  countedOf,
  idsOf,
  isPast,
  netOn,
  openHolesOf,
  owesScore,
  SIDES,
  waitFor,
} from './sides.js';

/**
 * Plays out a match from the winner of each decided hole: `A`, `B` or null for a half. Holes after the match is won
 * change nothing.
 */
export function matchFrom(holeWinners, holeCount) {
  let lead = 0;
  let thru = 0;
  for (const winner of holeWinners) {
    if (Math.abs(lead) > holeCount - thru) break;
    lead += { A: 1, B: -1 }[winner] ?? 0;
    thru += 1;
  }
  const up = Math.abs(lead);
  return { leader: up === 0 ? null : SIDES[lead > 0 ? 0 : 1], up, thru, result: matchResult(up, holeCount - thru) };
}

function matchResult(up, holesLeft) {
  if (holesLeft > 0) return up > holesLeft ? `${up}&${holesLeft}` : null;
  return up === 0 ? 'Halved' : `${up} up`;
}

/** A match that its players end early stands as it is. */
const endedMatch = (match) => ({
  ...match,
  result: match.result ?? (match.thru > 0 ? matchResult(match.up, 0) : null),
});

export const isDormie = ({ up, thru }, holeCount) => up > 0 && up === holeCount - thru;

export const holesUpText = (up) => (up === 0 ? 'All square' : `${Math.abs(up)} ${up > 0 ? 'up' : 'down'}`);

export const matchStanding = (match, holeCount) =>
  match.result ?? `${holesUpText(match.up)}${isDormie(match, holeCount) ? ', dormie' : ''}`;

const winnerOf = (a, b) => (a === b ? null : SIDES[a < b ? 0 : 1]);

/** Null while a side has yet to play the hole. One that has stopped with no score there has given the hole up. */
function matchHole(contest, number) {
  const { sides, order } = contest;
  const balls = sides.map((side) => ballsIn(contest, side, number));
  const isOut = (side, i) => balls[i] === null && side.some((player) => owesScore(player, number, order));
  if (!balls.some(Boolean) || sides.some(isOut)) return null;
  return { number, winner: winnerOf(...sides.map((side) => netOn(contest, side, number))) };
}

/** Those whose ball could still change a hole: their side is not winning it, and has not gone on without them. */
function stillToPlay({ sides, order }, { number, winner }) {
  const next = order[order.indexOf(number) + 1];
  return sides
    .filter((side, i) => SIDES[i] !== winner && !(next && side.some((player) => hasReached(order, player, next))))
    .flat()
    .filter((player) => !isPast(player, number, order));
}

/** Whether the way that its clashes are settled could change who wins a hole. */
function turnsOnClash(contest, number) {
  function possibleNets(player) {
    const score = scoreOn(player, number);
    const { received } = player.tee.holes.find((hole) => hole.number === number);
    return (score?.clash ?? [score]).map((value) => (value?.strokes ?? Infinity) - received);
  }
  const [a, b] = contest.sides.map((side) => {
    const netsBy = (pick) => side.map((player) => pick(...possibleNets(player)));
    return { best: countedOf(contest, side, netsBy(Math.min)), worst: countedOf(contest, side, netsBy(Math.max)) };
  });
  return winnerOf(a.best, b.worst) !== winnerOf(a.worst, b.best);
}

/**
 * One match between a contest's two sides over these holes, as a result's `bet`, `holes` and what it waits for. One ball
 * a side moves the standing, but the hole that ends the match waits for every ball that could change it.
 */
export function playMatch(contest, name, numbers = contest.order) {
  const players = contest.sides.flat();
  const sides = contest.sides.map(idsOf);
  const played = numbers.flatMap((number) => matchHole(contest, number) ?? []);
  const winners = played.map((hole) => hole.winner);
  const { result, thru } = matchFrom(winners, numbers.length);
  const decider = result && played[thru - 1];
  const waitingFor = decider && waitFor(stillToPlay(contest, decider), decider.number);
  const match = matchFrom(waitingFor ? winners.slice(0, thru - 1) : winners, numbers.length);
  const inMatch = match.result ? numbers.slice(0, numbers.indexOf(decider.number) + 1) : numbers;
  const asResult = ({ number, winner }) => ({ number, winnerIds: sides[SIDES.indexOf(winner)] ?? [], worth: 1 });
  return {
    bet: { name, sides, numbers, ...(players.every(hasStopped) ? endedMatch(match) : match) },
    holes: played.slice(0, match.thru).map(asResult),
    waitingFor,
    openHoles: openHolesOf(contest).filter((hole) => inMatch.includes(hole.number)),
    disputedHoles: clashesAmong(players, inMatch).filter((number) => turnsOnClash(contest, number)),
  };
}
