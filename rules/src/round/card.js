import { sum } from '../common/arithmetic.js';
import { playingOrder, teeAsPlayed } from '../courses/tees.js';
import { GAMES, pointsOnCard } from '../games/games.js';
import { playGame } from '../games/results.js';
import { gamesOf, startersAmong, strokesIn } from '../games/setup.js';
import { withIds } from '../games/sides.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { courseHandicap, strokesReceived } from '../handicap/strokes.js';
import { hasStopped } from './cardProgress.js';
import { girOf, isBlank } from './holeScore.js';
import { settleHole, writesByHole } from './scoreLog.js';

/** A Round holds facts and a log of score writes. Its Card is everything worked out from them. */
export function buildCard(round) {
  const { writes, ...facts } = round;
  const writesOn = writesByHole(writes);
  const lines = round.players.map((player) => settledLine(player, round.layout, writesOn));
  const order = playingOrder(lines[0].tee.holes, round.startHole);
  const games = gamesOf(round).map((setup) => {
    const players = withStrokes(setup, withIds(setup.sides.flat(), lines));
    return { players, ...playGame(setup, players, order) };
  });
  const [{ players, onCard }] = games;
  return { ...facts, status: roundStatus(round), order, players, games: games.map((game) => game.result), ...onCard };
}

export function roundStatus({ players, ownerId }) {
  if (!players.every(hasStopped)) return 'in_progress';
  return players.some((player) => player.submitted && player.userId === ownerId) ? 'submitted' : 'completed';
}

/** A player's tee and gross scores, which every game reads. */
function settledLine(player, layout, writesOn) {
  const tee = teeAsPlayed(player.tee, layout);
  const settled = tee.holes.map((hole) => settleHole(writesOn(player.id, hole.number), player.userId));
  return {
    ...player,
    tee,
    courseHandicap: courseHandicap(indexPlayedOff(player), tee, tee.holes.length),
    scores: settled.map((hole) => hole.score),
    held: settled.flatMap((hole) => hole.held),
  };
}

/** The lines of one game's players, with its strokes and the nets and points that follow from them. */
function withStrokes(setup, lines) {
  const strokes = strokesIn(setup, lines);
  const lowestPar = Math.min(...startersAmong(lines).map(({ tee }) => tee.par));

  return lines.map(({ scores, tee, ...line }, i) => {
    const { playingHandicap } = strokes[i];
    const holes = tee.holes.map((hole) => ({ ...hole, received: received(playingHandicap, hole, tee.holes.length) }));
    const player = { ...line, playingHandicap, parDifference: tee.par - lowestPar, tee: { ...tee, holes } };
    const scored = scores.flatMap((score, at) => (score ? scoredHole(score, holes[at], setup) : []));
    return { ...player, ...lineTotals(player, setup, scored) };
  });
}

/** Null when the card has no stroke indexes to say where the strokes fall. */
function received(handicap, { rank }, holeCount) {
  if (rank === null) return handicap === 0 ? 0 : null;
  return strokesReceived(handicap, rank, holeCount);
}

/** A Card's player as they would stand with this score on a hole, so that a total can follow a tap before it is saved. */
export function withScore(player, setup, hole, score) {
  const others = player.holes.filter(({ number }) => number !== hole.number);
  const added = isBlank(score) ? [] : [scoredHole({ ...score, number: hole.number }, hole, setup)];
  return { ...player, ...lineTotals(player, setup, [...others, ...added]) };
}

function lineTotals(player, { game }, holes) {
  const { offLowest } = GAMES[game];
  const total = (field) => (holes.some((hole) => hole[field] === null) ? null : sum(holes.map((hole) => hole[field])));
  const againstPar = (strokes) => (strokes === null ? null : strokes - total('par'));
  const gross = total('strokes');
  const isComplete = holes.length === player.tee.holes.length;
  const hasNetTotal = isComplete && gross !== null && !offLowest;

  return {
    thru: holes.length,
    gross,
    toPar: againstPar(gross),
    net: hasNetTotal ? gross - player.playingHandicap - player.parDifference : null,
    netToPar: againstPar(hasNetTotal ? gross - player.playingHandicap : total('net')),
    points: offLowest ? null : total('points'),
    holes,
  };
}

/** Null until there are stroke indexes to give a net score. */
function pointsFor(ball, { game, options }) {
  const { forBall, forPickUp } = pointsOnCard(game);
  if (ball.pickedUp) return forPickUp(options);
  return ball.net === null ? null : forBall(ball, options);
}

function scoredHole(score, { par, received }, setup) {
  const { strokes, pickedUp } = score;
  const net = pickedUp || received === null ? null : strokes - received;
  const points = pointsFor({ strokes, pickedUp, net, par }, setup);
  return { ...score, par, fairway: par === 3 ? 'na' : score.fairway, gir: girOf(score, par), net, points };
}
