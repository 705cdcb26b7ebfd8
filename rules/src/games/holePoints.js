import { sum } from '../common/arithmetic.js';
import { counted, withMinus } from '../common/format.js';
import { isDueOn } from '../round/cardProgress.js';
import { awaitedOn, clashesAmong, hasJoined, idsOf, isBegun, netOn, openHolesOf, waitFor } from './sides.js';
import { PER_POINT } from './stakes.js';

// What the games share in which each hole hands points to the sides, from their scores or by a call.

/** A game within a group, played off its lowest handicap, in which the most points win. */
export const holePointsGame = ({ unit = 'point', heading = 'Pts', ...game }) => ({
  modes: game.alone ? ['group'] : ['fourball', 'group'],
  offLowest: true,
  stakes: () => PER_POINT,
  columns: [{ heading, text: (row) => withMinus(String(row.score)), spoken: (row) => counted(row.score, unit) }],
  scoreText: (row) => withMinus(counted(row.score, unit)),
  ...game,
});

/** A result's hole, from each side's `points`. Those with the most win it, unless all are level. */
function pointsHole({ sides }, number, points) {
  const most = Math.max(...points);
  const winners = points.every((won) => won === most) ? [] : sides.filter((_, i) => points[i] === most);
  return { number, winnerIds: idsOf(winners.flat()), worth: most, points };
}

export const pointsRows = ({ sides }, holes) =>
  sides.map((side, i) => ({
    playerIds: idsOf(side),
    thru: Math.max(holes.length, Math.min(...side.map((player) => player.thru))),
    score: sum(holes.map((hole) => hole.points[i])),
  }));

/** The result of `pointsOn(contest, number)` on each hole that every side has played. */
export const scoredResult = (pointsOn) => (contest) => {
  const { sides, players, order } = contest;
  const isOn = (number) => isBegun(contest, number) && sides.every((side) => hasJoined(side, number, order));
  const begun = order.filter(isOn);
  const waits = begun.map((number) => waitFor(awaitedOn(contest, number), number));
  const played = begun.filter((_, i) => !waits[i]);
  const holes = played.map((number) => pointsHole(contest, number, pointsOn(contest, number)));
  return {
    rows: pointsRows(contest, holes),
    holes,
    waitingFor: waits.find(Boolean) ?? null,
    openHoles: openHolesOf(contest).filter(({ number }) => begun.includes(number)),
    disputedHoles: clashesAmong(players, played),
  };
};

/** The same for points that one player earns whatever the others score, so that no hole waits. */
export const awardedResult = (pointsOn) => (contest) => {
  const all = contest.order.map((number) => pointsHole(contest, number, pointsOn(contest, number)));
  const holes = all.filter((hole) => hole.worth > 0);
  return { rows: pointsRows(contest, holes), holes };
};

/** A three-ball in which the nets earn a table's points, lowest first, and those level share their places'. */
export const splitPointsGame = ({ table, ...game }) =>
  holePointsGame({
    alone: true,
    players: [3, 3],
    result: scoredResult((contest, number) => {
      const nets = contest.sides.map((side) => netOn(contest, side, number));
      return nets.map((net) => {
        const ahead = nets.filter((other) => other < net).length;
        const level = nets.filter((other) => other === net).length;
        return sum(table.slice(ahead, ahead + level)) / level;
      });
    }),
    ...game,
  });

/** A choice of each player who is on the hole, for a call of this kind. */
export const playerChoices = (kind, { here, order, number, nameOf }) =>
  here
    .filter((player) => isDueOn({ order }, player, number))
    .map(({ id }) => ({ label: nameOf(id), call: { [kind]: id } }));
