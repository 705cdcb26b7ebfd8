import { sum } from '../common/arithmetic.js';
import { playingOrder, teeAsPlayed } from '../courses/tees.js';
import { isOffLowest } from '../games/games.js';
import { betterBallStandings, groupStandings, matchStandings, skinsStandings } from '../games/standings.js';
import {
  courseHandicap,
  playingHandicap,
  stablefordPoints,
  strokesOffLowest,
  strokesReceived,
} from '../handicap/strokes.js';
import { hasStopped } from './cardProgress.js';
import { girOf, isBlank } from './holeScore.js';
import { settleHole, writesByHole } from './scoreLog.js';

/** A Round holds facts and a log of score writes. Its Card is everything worked out from them. */
export function buildCard(round) {
  const { writes, ...facts } = round;
  const writesOn = writesByHole(writes);
  const players = withHandicaps(round).map((player) => scoreLine(player, round.game, writesOn));
  const order = playingOrder(players[0].tee.holes, round.startHole);
  return { ...facts, status: roundStatus(round), order, players, ...standings(round, players, order) };
}

export function roundStatus({ players, ownerId }) {
  if (!players.every(hasStopped)) return 'in_progress';
  return players.some((player) => player.submitted && player.userId === ownerId) ? 'submitted' : 'completed';
}

function standings({ mode, game }, players, order) {
  if (game === 'match') return matchStandings(players, order);
  if (game === 'skins') return skinsStandings(players, order);
  if (mode === 'group') return groupStandings(players, order);
  return mode === 'fourball' ? betterBallStandings(players, order) : {};
}

function withHandicaps({ players, layout, game, allowance }) {
  const entrants = players.map((player) => ({
    index: player.index ?? player.declaredIndex,
    tee: teeAsPlayed(player.tee, layout),
    joinedLate: player.joinHole !== null,
  }));
  const holeCount = entrants[0].tee.holes.length;
  const lowestPar = Math.min(...entrants.filter((entrant) => !entrant.joinedLate).map(({ tee }) => tee.par));
  const handicaps = isOffLowest(game)
    ? strokesOffLowest(entrants, allowance, holeCount)
    : entrants.map(({ index, tee }) => playingHandicap(index, tee, allowance, holeCount));

  return entrants.map(({ index, tee }, i) => ({
    ...players[i],
    courseHandicap: courseHandicap(index, tee, holeCount),
    playingHandicap: handicaps[i],
    parDifference: tee.par - lowestPar,
    tee: { ...tee, holes: tee.holes.map((hole) => ({ ...hole, received: received(handicaps[i], hole, holeCount) })) },
  }));
}

/** Null when the card has no stroke indexes to say where the strokes fall. */
function received(handicap, { rank }, holeCount) {
  if (rank === null) return handicap === 0 ? 0 : null;
  return strokesReceived(handicap, rank, holeCount);
}

/** What `buildCard(round)` gives when only this hole has new writes since `card`, without working the rest out again. */
export function withHoleRescored(card, round, number) {
  const writesOn = writesByHole(round.writes.filter((write) => write.number === number));
  const replacing = (all, fresh) =>
    [...all.filter((entry) => entry.number !== number), ...fresh].sort((a, b) => a.number - b.number);
  const players = card.players.map((player) => {
    const { score, held } = settleHole(writesOn(player.id, number), player.userId);
    const hole = player.tee.holes.find((played) => played.number === number);
    const holes = replacing(player.holes, score ? [scoredHole(score, hole)] : []);
    return { ...player, ...lineTotals(player, card.game, holes), held: replacing(player.held, held) };
  });
  return { ...card, players, ...standings(round, players, card.order) };
}

function scoreLine(player, game, writesOn) {
  const settled = player.tee.holes.map((hole) => settleHole(writesOn(player.id, hole.number), player.userId));
  const holes = settled.flatMap(({ score }, i) => (score ? [scoredHole(score, player.tee.holes[i])] : []));
  return { ...player, ...lineTotals(player, game, holes), held: settled.flatMap((hole) => hole.held) };
}

/** A Card's player as they would stand with this score on a hole, so that a total can follow a tap before it is saved. */
export function withScore(player, game, hole, score) {
  const others = player.holes.filter(({ number }) => number !== hole.number);
  const added = isBlank(score) ? [] : [scoredHole({ ...score, number: hole.number }, hole)];
  return { ...player, ...lineTotals(player, game, [...others, ...added]) };
}

function lineTotals(player, game, holes) {
  const total = (field) => (holes.some((hole) => hole[field] === null) ? null : sum(holes.map((hole) => hole[field])));
  const againstPar = (strokes) => (strokes === null ? null : strokes - total('par'));
  const gross = total('strokes');
  const isComplete = holes.length === player.tee.holes.length;
  const hasNetTotal = isComplete && gross !== null && !isOffLowest(game);

  return {
    thru: holes.length,
    gross,
    toPar: againstPar(gross),
    net: hasNetTotal ? gross - player.playingHandicap - player.parDifference : null,
    netToPar: againstPar(hasNetTotal ? gross - player.playingHandicap : total('net')),
    points: isOffLowest(game) ? null : total('points'),
    holes,
  };
}

function scoredHole(score, { par, received }) {
  const net = score.pickedUp || received === null ? null : score.strokes - received;
  const awaitsStrokeIndexes = received === null && !score.pickedUp;
  const points = awaitsStrokeIndexes ? null : stablefordPoints(net === null ? null : net - par);
  return { ...score, par, fairway: par === 3 ? 'na' : score.fairway, gir: girOf(score, par), net, points };
}
