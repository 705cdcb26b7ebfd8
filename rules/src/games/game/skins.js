import { counted, dotted } from '../../common/format.js';
import { scoreOn } from '../../round/cardProgress.js';
import { holePointsGame } from '../holePoints.js';
import {
  againstPar,
  awaitedOn,
  clashesAmong,
  countedOf,
  idsOf,
  isBegun,
  netOn,
  openHolesOf,
  waitFor,
} from '../sides.js';
import { hasStake, PER_POINT, POT_BY_SCORE } from '../stakes.js';

const PER_SKIN = { ...PER_POINT, label: 'Stake a skin', rule: 'Everyone else pays it for each skin.' };

/** Counts skins from the sole winner of each hole in order, with null for a tie, which may carry over. */
export function skinsFrom(holeWinners, carries = true) {
  const won = {};
  let nextHoleWorth = 1;
  const worth = holeWinners.map((winner) => {
    const atStake = nextHoleWorth;
    if (winner !== null) won[winner] = (won[winner] ?? 0) + atStake;
    nextHoleWorth = winner === null && carries ? atStake + 1 : 1;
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
  const { sides, players, order, options } = contest;
  const waitingAt = order.findIndex((number) => awaitedOn(contest, number).length > 0);
  const hasScores = (number) => isBegun(contest, number);
  const played = (waitingAt < 0 ? order : order.slice(0, waitingAt)).filter(hasScores);
  const winners = played.map((number) => idsOf(soleLowest(contest, number)));
  const firstIds = winners.map(([id]) => id ?? null);
  const { won, worth, nextHoleWorth } = skinsFrom(firstIds, options.carry);
  const next = order[waitingAt];
  const isUnderWay = waitingAt >= 0 && order.slice(waitingAt).some(hasScores);
  const behind = isUnderWay ? awaitedOn(contest, next) : [];
  const holesOnCard = played.map((number, i) => ({ number, winnerId: firstIds[i], worth: worth[i] }));
  const thruOf = (side) => Math.max(...side.map((player) => player.thru));
  const pointsOn = (i) => sides.map(([player]) => (player.id === firstIds[i] ? worth[i] : 0));
  return {
    rows: sides.map((side) => ({ playerIds: idsOf(side), thru: thruOf(side), score: won[side[0].id] ?? 0 })),
    holes: played.map((number, i) => ({ number, winnerIds: winners[i], worth: worth[i], points: pointsOn(i) })),
    nextHoleWorth: options.carry ? nextHoleWorth : null,
    waitingFor: waitFor(behind, next),
    openHoles: openHolesOf(contest),
    disputedHoles: clashesAmong(players, played),
    onCard: { skins: { won, holes: holesOnCard, nextHoleWorth } },
  };
}

/** A figure of a player's or a team's balls as played, since an event's maximum score would make a pick-up a score. */
function countedOn(line, number, figureOf) {
  const { lines = [line], ballsCounted = 1 } = line;
  const figures = lines.flatMap((player) => scoreOn(player, number) ?? []).map((ball) => figureOf(ball) ?? Infinity);
  return countedOf({ ballsCounted: () => ballsCounted }, lines, figures);
}

/** Each hole goes to its lowest score so far, against the par of its own tee, since a field has no one playing order. */
function wonInField({ holes, rows, options: { gross, carry } }) {
  const strokesOf = (ball) => (gross ? ball.strokes : ball.net);
  const begun = holes.flatMap(({ number }) => {
    const toParOf = ({ line }) => countedOn(line, number, (ball) => againstPar(ball, { net: !gross }));
    const played = rows.filter(({ line }) => scoreOn(line, number)).map((row) => ({ row, toPar: toParOf(row) }));
    const lowest = Math.min(...played.map(({ toPar }) => toPar));
    const best = played.filter(({ toPar }) => lowest < Infinity && toPar === lowest);
    return played.length === 0 ? [] : { number, ...(best.length === 1 && best[0]) };
  });
  const { worth } = skinsFrom(
    begun.map(({ row }) => row?.entryId ?? null),
    carry,
  );
  return begun.flatMap(({ number, row }, at) =>
    row
      ? {
          number,
          entryId: row.entryId,
          name: row.name,
          strokes: countedOn(row.line, number, strokesOf),
          worth: worth[at],
        }
      : [],
  );
}

export default holePointsGame({
  name: 'Skins',
  rule: 'Win a hole outright to take its skin. Ties carry over.',
  unit: 'skin',
  heading: 'Skins',
  players: [2],
  isUsual: () => true,
  options: {
    gross: { kind: 'switch', label: 'Use gross scores', usual: false },
    carry: { kind: 'switch', label: 'A tied hole carries over', usual: true },
    pot: { kind: 'switch', label: 'Share a pot by skins won', usual: false, when: hasStake },
  },
  isGross: ({ gross }) => gross,
  stakes: ({ pot }) => (pot ? POT_BY_SCORE : PER_SKIN),
  result,
  acrossField: {
    usual: { carry: false },
    name: ({ gross }) => (gross ? 'Gross skins' : 'Net skins'),
    rule: 'A hole’s lowest score in the field takes a skin, unless it is tied.',
    winners: wonInField,
    text: ({ strokes, worth }, { options }) =>
      dotted([`${options.gross ? 'Gross' : 'Net'} ${strokes}`, worth > 1 && counted(worth, 'skin')]),
  },
});
