import { totalOf } from '../courses/scorecard.js';
import { playingOrder, teeAsPlayed } from '../courses/tees.js';
import { settleCalls } from '../games/calls.js';
import { GAMES, playOf, pointsOnCard } from '../games/games.js';
import { playGame } from '../games/results.js';
import { settleUp } from '../games/settlement.js';
import { gamesOf, mainGame, strokesIn } from '../games/setup.js';
import { idsOf, startersAmong, withIds } from '../games/sides.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { courseHandicap, strokesReceived } from '../handicap/strokes.js';
import { hasStopped, scoreOn } from './cardProgress.js';
import { girOf, isBlank } from './holeScore.js';
import { settleHole, writesByHole } from './scoreLog.js';

// Node takes many times as long to add a field after a spread, so a Card's parts name theirs or use `Object.assign`.

/** A Round holds facts and logs of score writes and calls. Its Card is everything worked out from them. */
export function buildCard(round) {
  const { writes, calls, ...facts } = round;
  const inPlay = linesByGame(round);
  const [{ players }] = inPlay;
  const order = playingOrder(players[0].tee.holes, round.startHole);
  const played = inPlay.map(({ setup, players: lines }) =>
    playGame(setup, lines, order, settleCalls(setup, calls), round.currency),
  );
  const games = played.map((game) => game.result);
  const owed = settleUp(idsOf(players), games, round);
  return Object.assign(facts, { status: roundStatus(round), order, players, games }, played[0].onCard, owed);
}

/** Each game's `setup`, with its `players` as lines that have its strokes. */
export function linesByGame(round) {
  const lines = settledLines(round);
  const [main, ...sideGames] = gamesOf(round);
  const onTheSide = sideGames.map((setup) => ({ setup, players: briefLines(setup, lines) }));
  return [{ setup: main, players: withStrokes(main, lines) }, ...onTheSide];
}

/** A Card's `players` alone, with no game worked out. */
export const cardLines = (round) => withStrokes(mainGame(round), settledLines(round));

/** A Card's players as they stand in one of its games. */
export function linesInGame(card, setup) {
  const withScores = (line) => ({ ...line, scores: line.tee.holes.map(({ number }) => scoreOn(line, number)) });
  return briefLines(setup, card.players.map(withScores));
}

export function roundStatus({ players, ownerId }) {
  if (!players.every(hasStopped)) return 'in_progress';
  return players.some((player) => player.submitted && player.userId === ownerId) ? 'submitted' : 'completed';
}

/** Each player's tee and gross scores, which every game reads. */
function settledLines(round) {
  const { players, layout, writes } = round;
  const { oneBall, sharesShots } = playOf(round);
  const sides = new Map(players.map(({ id, side }) => [id, side]));
  const writesOn = writesByHole(writes, oneBall && ((playerId) => sides.get(playerId)));
  const lines = players.map((player) => settledLine(player, layout, writesOn));
  if (!sharesShots) return lines;

  // One ball is played from one tee, so the round's own gives everyone's pars and stroke indexes.
  const { par, holes } = (lines.find(({ tee }) => tee.id === round.teeSetId) ?? lines[0]).tee;
  const teeFor = ({ tee }) => (oneBall ? { ...tee, ownPar: tee.par, par, holes } : tee);
  return lines.map((line) => ({ ...line, tee: teeFor(line), sharedPlay: round.play }));
}

function settledLine(player, layout, writesOn) {
  const tee = teeAsPlayed(player.tee, layout);
  const settled = tee.holes.map((hole) => settleHole(writesOn(player.id, hole.number), player.userId));
  return {
    ...player,
    tee,
    courseHandicap: courseHandicap(indexPlayedOff(player), tee, tee.holes.length),
    scores: settled.map((hole) => hole.score),
    held: [].concat(...settled.map((hole) => hole.held)).filter((write) => write.playerId === player.id),
  };
}

/** The lines with the main game's strokes and the nets and points that follow from them. */
function withStrokes(setup, lines) {
  const strokes = strokesIn(setup, lines);
  const lowestPar = Math.min(...startersAmong(lines).map(({ tee }) => tee.par));

  return lines.map(({ scores, tee, ...line }, i) => {
    const { playingHandicap } = strokes[i];
    const holes = tee.holes.map((hole) => {
      const { number, par, strokeIndex, rank, yards, metres } = hole;
      return { number, par, strokeIndex, rank, yards, metres, received: received(playingHandicap, hole, tee) };
    });
    Object.assign(line, { playingHandicap, parDifference: tee.par - lowestPar, tee: { ...tee, holes } });
    const scored = scores.map((score, at) => score && scoredHole(score, holes[at], setup)).filter(Boolean);
    return Object.assign(line, lineTotals(line, setup, scored));
  });
}

/** Only what a game reads of its players' lines, as copying whole lines for each side game would be most of a save. */
function briefLines(setup, everyone) {
  const lines = withIds(setup.sides.flat(), everyone);
  return strokesIn(setup, lines).map(({ playingHandicap }, i) => {
    const { id, side, card, joinHole, retired, finished, scores, tee } = lines[i];
    const holes = tee.holes.map((hole) => ({
      number: hole.number,
      par: hole.par,
      received: received(playingHandicap, hole, tee),
    }));
    const player = { id, side, card, joinHole, retired, finished, playingHandicap, parDifference: 0, tee: { holes } };
    const scored = scores.map((score, at) => score && ballInGame(score, holes[at], setup)).filter(Boolean);
    return Object.assign(player, lineTotals(player, setup, scored));
  });
}

/** Null when the card has no stroke indexes to say where the strokes fall. */
function received(handicap, { rank }, tee) {
  if (rank === null) return handicap === 0 ? 0 : null;
  return strokesReceived(handicap, rank, tee.holes.length);
}

/** A Card's player as they would stand with this score on a hole, so that a total can follow a tap before it is saved. */
export function withScore(player, setup, hole, score) {
  const others = player.holes.filter(({ number }) => number !== hole.number);
  const added = isBlank(score) ? [] : [scoredHole({ ...score, number: hole.number }, hole, setup)];
  return { ...player, ...lineTotals(player, setup, [...others, ...added]) };
}

function lineTotals(player, { game }, holes) {
  const { offLowest } = GAMES[game];
  const total = (field) => totalOf(holes, field);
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
  const { forBall, forPickUp, isGross } = pointsOnCard(game);
  if (ball.pickedUp) return forPickUp(options);
  return ball.net === null && !isGross ? null : forBall(ball, options);
}

/** The line keeps the real score, which a handicap needs, and a game with a limit counts this one. */
function cappedBall(strokes, hole, { game, options }) {
  const counted = Math.min(strokes ?? Infinity, GAMES[game].cap(hole, options));
  return { strokes: counted, net: counted - hole.received };
}

function ballInGame({ number, strokes, pickedUp, putts, clash }, hole, setup) {
  const net = pickedUp || hole.received === null ? null : strokes - hole.received;
  const ball = { number, par: hole.par, strokes, pickedUp, putts, clash, net, points: null };
  ball.points = pointsFor(ball, setup);
  if (GAMES[setup.game].cap) ball.capped = cappedBall(strokes, hole, setup);
  return ball;
}

function scoredHole(score, hole, setup) {
  const { number, par, strokes, pickedUp, putts, clash, net, points, capped } = ballInGame(score, hole, setup);
  const { penalties, girFollows, writeIds, rivals, corrected } = score;
  const scored = {
    number,
    par,
    strokes,
    pickedUp,
    net,
    points,
    putts,
    fairway: par === 3 ? 'na' : score.fairway,
    fairwaySide: par === 3 ? null : score.fairwaySide,
    gir: girOf(score, par),
    girFollows,
    penalties,
    writeIds,
    clash,
    rivals,
    corrected,
  };
  if (capped) scored.capped = capped;
  return scored;
}
