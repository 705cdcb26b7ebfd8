import { sum } from '../common/arithmetic.js';
import { totalOf } from '../courses/scorecard.js';
import { hasReached, hasStopped, joinsAfter, scoreOn } from '../round/cardProgress.js';

// What any game may ask of a side, which is a list of lines. A golfer alone is a side of one.

export const SIDES = ['A', 'B'];

/** A group round can have more than two sides. */
export const SIDE_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export const MOST_ON_A_SIDE = 4;

export const playersOn = (side, players) => players.filter((player) => player.side === side);

export const sidesAmong = (players) =>
  SIDE_LETTERS.map((side) => playersOn(side, players)).filter((side) => side.length > 0);

export const largestOf = (sides) => Math.max(0, ...sides.map((side) => side.length));

export const idsOf = (players) => players.map((player) => player.id);

export const withIds = (ids, players) => players.filter((player) => ids.includes(player.id));

/** Those whom others may be measured from. A late joiner is not, since that would change holes already played. */
export function startersAmong(lines) {
  const starters = lines.filter((line) => line.joinHole === null);
  return starters.length > 0 ? starters : lines;
}

/** A line is never removed, so this is how someone who never came, or was added by mistake, stands on a card. */
export const isAbsent = (player) => player.retired && !player.thru;

/** A side without any partner who left before scoring. */
export function teamOf(side) {
  const team = side.filter((player) => !isAbsent(player));
  return team.length > 0 ? team : side;
}

/** Someone who takes a leaver's place does not make a side larger. */
export const sizeOf = (side) => startersAmong(teamOf(side)).length;

export const hasJoined = (side, number, order) =>
  side.some((player) => !joinsAfter(order, player, number) || scoreOn(player, number));

export const isBegun = ({ players }, number) => players.some((player) => scoreOn(player, number));

const isScoredByAll = ({ sides }, number) => sides.every((side) => side.every((player) => scoreOn(player, number)));

const isExcused = (player, number, order) => hasStopped(player) || joinsAfter(order, player, number);

export const owesScore = (player, number, order) => !scoreOn(player, number) && !isExcused(player, number, order);

/** True once a partner has gone by a hole, so that the side's other balls stand for it. */
export const isPast = (player, number, order) => isExcused(player, number, order) || hasReached(order, player, number);

export const waitFor = (players, number) => (players.length > 0 ? { number, playerIds: idsOf(players) } : null);

export const clashesAmong = (players, numbers) => {
  const clashing = players.filter((player) => player.holes.some((hole) => hole.clash));
  return numbers.filter((number) => clashing.some((player) => scoreOn(player, number)?.clash));
};

const asCounted = (score) => (score.capped ? { ...score, ...score.capped, pickedUp: false } : score);

/** A side's scores that were holed out: too few when it picked up, and null while it has yet to finish the hole. */
export function ballsIn({ order, ballsCounted }, side, number) {
  const scores = side.map((player) => scoreOn(player, number)).filter(Boolean);
  if (scores.length === 0) return null;
  const holed = scores.map(asCounted).filter((score) => !score.pickedUp);
  if (holed.length >= ballsCounted(side)) return holed;
  const needsBlank = scores.length < ballsCounted(side) && side.some((player) => owesScore(player, number, order));
  return !needsBlank && side.every((player) => isPast(player, number, order)) ? holed : null;
}

/** Those whose score a hole still needs. A partner who has gone on without one is not waited for, if the side has enough. */
export function awaitedOn(contest, number) {
  if (isScoredByAll(contest, number)) return [];
  const isNeeded = (player, side) => !isPast(player, number, contest.order) || !ballsIn(contest, side, number);
  return contest.sides.flatMap((side) =>
    side.filter((player) => owesScore(player, number, contest.order) && isNeeded(player, side)),
  );
}

/** Adds the lowest of a side's figures, as many as its play counts. Infinity loses to any score and halves with itself. */
export function countedOf({ ballsCounted }, side, figures, forMissingBall = Infinity) {
  const count = ballsCounted(side);
  if (count === 1 && figures.length > 0) return Math.min(...figures) + 0;
  const lowest = [...figures].sort((a, b) => a - b).slice(0, count);
  const missing = count - lowest.length;
  return sum(lowest) + (missing > 0 ? missing * forMissingBall : 0);
}

export function netOn(contest, side, number) {
  const nets = side.map((player) => scoreOn(player, number)?.net ?? Infinity);
  return countedOf(contest, side, nets);
}

/** Each figure chooses its own balls. Too few leave the side points, but no strokes. */
export function sideScore(contest, side, number) {
  const balls = ballsIn(contest, side, number);
  if (!balls) return null;
  function best(field, parOf = () => 0) {
    if (balls.length < contest.ballsCounted(side) || balls.some((ball) => ball[field] === null)) return null;
    const figures = balls.map((ball) => ball[field] - parOf(ball));
    return countedOf(contest, side, figures);
  }
  const forPickUp = contest.points.forPickUp(contest.options);
  const pointsLost = balls.map((ball) => -(ball.points ?? forPickUp));
  return {
    number,
    strokes: best('strokes'),
    toPar: best('strokes', (ball) => ball.par),
    net: best('net'),
    netToPar: best('net', (ball) => ball.par),
    points: 0 - countedOf(contest, side, pointsLost, -forPickUp),
  };
}

/** A side's holes added up under the names of a line's totals, so that a board ranks either. */
export function sideTotals(contest, side) {
  const holes = side[0].tee.holes.flatMap(({ number }) => sideScore(contest, side, number) ?? []);
  const [gross, toPar, net, netToPar, points] = ['strokes', 'toPar', 'net', 'netToPar', 'points'].map((field) =>
    totalOf(holes, field),
  );
  const ofSide = { ballsCounted: contest.ballsCounted(side), lines: startersAmong(teamOf(side)) };
  return { thru: holes.length, gross, toPar, net, netToPar, points, holes, ...ofSide };
}

/** Holes that a side has gone on from with no ball, each as `{ number, playerIds }` of those who owe a score. */
export function openHolesOf(contest) {
  const { sides, order } = contest;
  const furthest = sides.map((side) => order.findLastIndex((number) => side.some((player) => scoreOn(player, number))));
  const unfinished = order.filter((number) => !isScoredByAll(contest, number));
  return unfinished.flatMap((number) => {
    const position = order.indexOf(number);
    const blank = sides.filter((side, i) => position < furthest[i] && !ballsIn(contest, side, number)).flat();
    const owing = blank.filter((player) => owesScore(player, number, order));
    return waitFor(owing, number) ?? [];
  });
}

/** True once the last hole has been played and no score is still to come. A round that is ended early never is. */
export function isPlayedOut(contest) {
  const { players, order } = contest;
  const isOver = isBegun(contest, order.at(-1)) && players.every((player) => isPast(player, order.at(-1), order));
  return isOver && openHolesOf(contest).length === 0;
}

/** A hole of a line or of a side's totals against its own par, or null where it has no strokes. */
export function againstPar(score, { net }) {
  if (score.par === undefined) return net ? score.netToPar : score.toPar;
  const strokes = net ? score.net : score.strokes;
  return strokes === null ? null : strokes - score.par;
}
