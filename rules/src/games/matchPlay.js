import { hasReached, hasStopped, holeOn, scoreOn } from '../round/cardProgress.js';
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

export const sideIndexOf = (sides, playerId) => sides.findIndex((ids) => ids.includes(playerId));

const opponentsOf = ({ sides }, playerId) => SIDES[1 - sideIndexOf(sides.map(idsOf), playerId)];

/** Null while a side has yet to play the hole. One that has stopped with no score there has given the hole up. */
function matchHole(contest, number) {
  const { sides, order } = contest;
  const [call] = contest.callsOn(number, 'concede');
  if (call) return { number, winner: opponentsOf(contest, call.concede), conceded: true };
  const balls = sides.map((side) => ballsIn(contest, side, number));
  const isOut = (side, i) => balls[i] === null && side.some((player) => owesScore(player, number, order));
  if (!balls.some(Boolean) || sides.some(isOut)) return null;
  return { number, winner: winnerOf(...sides.map((side) => netOn(contest, side, number))) };
}

/** Those whose ball could still change a hole: their side is not winning it, and has not gone on without them. */
function stillToPlay({ sides, order }, { number, winner, conceded }) {
  if (conceded) return [];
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
    const { received } = holeOn(player, number);
    return (score?.clash ?? [score]).map((value) => (value?.strokes ?? Infinity) - received);
  }
  const [a, b] = contest.sides.map((side) => {
    const netsBy = (pick) => side.map((player) => pick(...possibleNets(player)));
    return { best: countedOf(contest, side, netsBy(Math.min)), worst: countedOf(contest, side, netsBy(Math.max)) };
  });
  return winnerOf(a.best, b.worst) !== winnerOf(a.worst, b.best);
}

/** Who won each of these holes, and which are in doubt. Several bets over the same holes can share it. */
export function decidedHoles(contest, numbers = contest.order) {
  const holes = numbers.map((number) => matchHole(contest, number)).filter(Boolean);
  for (const hole of holes) {
    hole.shown = { number: hole.number, winnerIds: idsOf(contest.sides[SIDES.indexOf(hole.winner)] ?? []), worth: 1 };
    if (hole.conceded) hole.shown.conceded = true;
  }
  const needsScores = (number) => !holes.some((hole) => hole.number === number && hole.conceded);
  return {
    holes,
    openHoles: openHolesOf(contest).filter(({ number }) => needsScores(number)),
    disputedHoles: clashesAmong(contest.players, numbers).filter((n) => needsScores(n) && turnsOnClash(contest, n)),
  };
}

function concededMatch(match, winner) {
  return { ...match, leader: winner, up: match.leader === winner ? match.up : 1, result: 'by concession' };
}

/**
 * One match between a contest's two sides over these holes, as a result's `bet`, `holes` and what it waits for. One ball
 * a side moves the standing, but the hole that ends the match waits for every ball that could change it.
 */
export function playMatch(contest, terms, decided = decidedHoles(contest, terms.numbers)) {
  const { name, numbers = contest.order, stake = contest.stake } = terms;
  const givenUpOn = numbers.find((number) => contest.callsOn(number, 'concedeMatch').length > 0);
  const contested = givenUpOn ? numbers.slice(0, numbers.indexOf(givenUpOn)) : numbers;
  const played = decided.holes.filter(({ number }) => contested.includes(number));
  const winners = played.map((hole) => hole.winner);
  const { result, thru } = matchFrom(winners, numbers.length);
  const decider = result && played[thru - 1];
  const waitingFor = decider && !givenUpOn ? waitFor(stillToPlay(contest, decider), decider.number) : null;
  const match = matchFrom(waitingFor ? winners.slice(0, thru - 1) : winners, numbers.length);
  const inMatch = match.result ? numbers.slice(0, numbers.indexOf(decider.number) + 1) : contested;

  const [givenUp] = match.result ? [] : contest.callsOn(givenUpOn, 'concedeMatch');
  const standing = givenUp ? concededMatch(match, opponentsOf(contest, givenUp.concedeMatch)) : match;
  const agreed = { name, sides: contest.sides.map(idsOf), numbers, stake, settled: standing.result !== null };
  return {
    bet: Object.assign(agreed, contest.players.every(hasStopped) ? endedMatch(standing) : standing),
    holes: played.slice(0, match.thru).map((hole) => hole.shown),
    waitingFor,
    openHoles: decided.openHoles.filter((hole) => inMatch.includes(hole.number)),
    disputedHoles: decided.disputedHoles.filter((number) => inMatch.includes(number)),
  };
}

/** What could still change any of several matches. */
export function doubtsOf(matches) {
  const ofAll = (field) => [...new Set(matches.flatMap((match) => match[field] ?? []))];
  return {
    waitingFor: ofAll('waitingFor')[0] ?? null,
    openHoles: ofAll('openHoles'),
    disputedHoles: ofAll('disputedHoles'),
  };
}

export const sideText = (playerIds, { nameOf }) => playerIds.map((id) => nameOf(id)).join(' & ');

/** A side's call is made in the name of whichever partner is being scored here, if one is. */
export function sideChoice(kind, playerIds, hole) {
  const caller = hole.here.find(({ id }) => playerIds.includes(id));
  const chosen = hole.made.some((call) => playerIds.includes(call[kind]));
  return caller ? { label: sideText(playerIds, hole), call: { [kind]: caller.id }, chosen } : [];
}

/** The call by which a player gives something up for their side. It binds its own game only. */
export const concession = (kind, what) => ({
  meaning: (call, { sides }) => sideIndexOf(sides, call[kind]),
  text: (who) => `${who} conceded ${what}`,
  offer(hole) {
    const { result, number, made } = hole;
    const isCounted = made.length > 0 || [...result.holes, ...result.openHoles].some((each) => each.number === number);
    const bet = result.bets.find(({ numbers, settled }) => numbers.includes(number) && (isCounted || !settled));
    const choices = bet?.sides.flatMap((playerIds) => sideChoice(kind, playerIds, hole)) ?? [];
    return { prompt: `Who concedes ${what}?`, asked: false, choices };
  },
});

export const CONCEDE = concession('concede', 'the hole');
