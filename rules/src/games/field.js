import { sum } from '../common/arithmetic.js';
import { counted, formatToPar, withMinus } from '../common/format.js';
import { hasStopped, holeOn, joinsAfter, scoreOn } from '../round/cardProgress.js';
import { clashesAmong, idsOf, openHolesOf, sideTotals } from './sides.js';
import { PAID_PLACES, POT_BY_PLACE } from './stakes.js';

// What games that rank a field share: each side plays the course, whatever the others do.

export const TO_PAR_COLUMN = {
  heading: 'To par',
  text: ({ toPar }) => (toPar === null ? null : formatToPar(toPar)),
  spoken: ({ toPar }) => `${formatToPar(toPar)} to par`,
};

export const POINTS_WORDING = {
  name: 'Points',
  heading: 'Pts',
  figure: withMinus,
  short: (points) => withMinus(counted(points, 'pt')),
  long: (points) => counted(points, 'point'),
};

const hasLeft = (side) => side.every((player) => player.retired);

/** The holes that each side will never play, having joined late or stopped short of the others. */
function holesMissed({ sides, order }, totals) {
  const mostHoles = Math.max(...totals.filter((_, i) => !hasLeft(sides[i])).map(({ thru }) => thru));
  const cameTooLateFor = (number) => (player) => joinsAfter(order, player, number) && !scoreOn(player, number);
  return sides.map((side, i) => {
    const notPlayed = () => order.filter((number) => !scoreOn(totals[i], number)).slice(0, mostHoles - totals[i].thru);
    const numbers = side.every(hasStopped) ? notPlayed() : order.filter((number) => side.every(cameTooLateFor(number)));
    return hasLeft(side) ? [] : numbers.map((number) => holeOn(side[0], number));
  });
}

/** A golfer alone is ranked on the holes that they have, so no blank holds the board up. Sides are ranked on net. */
export function fieldResult(contest) {
  const { game, hasSides, sides, players, order, options } = contest;
  const totals = sides.map((side) => (hasSides ? sideTotals(contest, side) : side[0]));
  const missed = holesMissed(contest, totals);

  const rows = sides.map((side, i) => {
    const returned = missed[i].length === 0 ? totals[i] : game.field.withHolesMissed(totals[i], missed[i], options);
    const ranked = returned ?? totals[i];
    const [toPar, netToPar] = [hasSides, true].map((net) => game.field.toPar(ranked, { net, options }));
    const points = game.points ? ranked.points : null;
    const status = hasLeft(side) ? 'withdrawn' : returned ? 'playing' : 'no_return';
    const score = game.field.score?.(toPar) ?? points ?? toPar;
    return { playerIds: idsOf(side), status, thru: totals[i].thru, score, toPar, netToPar, points };
  });
  const asCardSide = ({ thru, net, netToPar, points }, i) => ({ side: sides[i][0].side, thru, net, netToPar, points });
  return {
    rows,
    disputedHoles: clashesAmong(players, order),
    ...(hasSides && { openHoles: openHolesOf(contest), onCard: { sides: totals.map(asCardSide) } }),
  };
}

/**
 * A game in which each ball earns `points`, and the most win. It is ranked against the points that are `level` for a
 * hole, which is fair mid-round and ends with the most points first.
 */
export function pointsGame({ points, field, options: ownOptions, ...game }) {
  const pointsColumn = {
    heading: points.heading,
    text: (row) => points.figure(row.points),
    spoken: (row) => points.long(row.points),
  };
  return {
    points,
    field: {
      toPar: ({ thru, points: won, ballsCounted = 1 }) =>
        won === null ? null : points.level * ballsCounted * thru - won,
      withHolesMissed: (totals, missed, options) => ({
        ...totals,
        thru: totals.thru + missed.length,
        points: totals.points + missed.length * (totals.ballsCounted ?? 1) * points.forPickUp(options),
      }),
      countback: ({ holes }, count) => sum(holes.slice(-count).map((hole) => points.level - hole.points)),
      ...field,
    },
    // Where level is nothing, a score to par would only repeat the points.
    columns: points.level === 0 ? [pointsColumn] : [pointsColumn, TO_PAR_COLUMN],
    scoreText: (row) => points.short(row.points ?? 0),
    options: { ...ownOptions, paidPlaces: PAID_PLACES },
    stakes: () => POT_BY_PLACE,
    result: fieldResult,
    ...game,
  };
}
