import { counted } from '../../common/format.js';
import { scoreOn } from '../../round/cardProgress.js';
import { clashesAmong, idsOf, netOn, openHolesOf, owesScore, waitFor } from '../sides.js';

const scoreText = (row) => counted(row.score, 'skin');

/** Counts skins from the sole winner of each hole in order, with null for a tie, which carries over. */
export function skinsFrom(holeWinners) {
  const won = {};
  let nextHoleWorth = 1;
  const worth = holeWinners.map((winner) => {
    const atStake = nextHoleWorth;
    if (winner !== null) won[winner] = (won[winner] ?? 0) + atStake;
    nextHoleWorth = winner === null ? atStake + 1 : 1;
    return atStake;
  });
  return { won, worth, nextHoleWorth };
}

function soleLowest(contest, number) {
  const nets = contest.sides.map((side) => netOn(contest, side, number));
  const lowest = Math.min(...nets);
  const isSole = lowest < Infinity && nets.indexOf(lowest) === nets.lastIndexOf(lowest);
  return isSole ? contest.sides[nets.indexOf(lowest)] : [];
}

/** Skins stop at the first hole that someone has still to score, as its carry-over decides what the next is worth. */
function result(contest) {
  const { sides, players, order } = contest;
  const waitingAt = order.findIndex((number) => players.some((player) => owesScore(player, number, order)));
  const isBegun = (number) => players.some((player) => scoreOn(player, number));
  const played = (waitingAt < 0 ? order : order.slice(0, waitingAt)).filter(isBegun);
  const winners = played.map((number) => idsOf(soleLowest(contest, number)));
  const firstIds = winners.map(([id]) => id ?? null);
  const { won, worth, nextHoleWorth } = skinsFrom(firstIds);
  const next = order[waitingAt];
  const isUnderWay = waitingAt >= 0 && order.slice(waitingAt).some(isBegun);
  const behind = isUnderWay ? players.filter((player) => owesScore(player, next, order)) : [];
  const holesOnCard = played.map((number, i) => ({ number, winnerId: firstIds[i], worth: worth[i] }));
  return {
    rows: sides.map((side) => ({ playerIds: idsOf(side), thru: side[0].thru, score: won[side[0].id] ?? 0 })),
    holes: played.map((number, i) => ({ number, winnerIds: winners[i], worth: worth[i] })),
    nextHoleWorth,
    waitingFor: waitFor(behind, next),
    openHoles: openHolesOf(contest),
    disputedHoles: clashesAmong(players, played),
    onCard: { skins: { won, holes: holesOnCard, nextHoleWorth } },
  };
}

export default {
  name: 'Skins',
  rule: 'Win a hole outright to take its skin. Ties carry over.',
  modes: ['group'],
  allowance: () => 100,
  offLowest: true,
  columns: [{ heading: 'Skins', text: (row) => String(row.score), spoken: scoreText }],
  scoreText,
  result,
};
