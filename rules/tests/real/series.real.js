import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOf, rankBoard } from '../../src/games/ranking.js';
import { placePoints } from '../../src/series/merit.js';
import { gameFiguresOfKind } from '../support/publishedFigures.js';
import { boardOf, closedRound, closedSession, TEAMS } from '../support/series.js';

/** The board's rows in the order given, from each player's figure in each round. */
function rowsFrom(scoring, byPlayer, resultOf, options) {
  const names = byPlayer.map((_, at) => String(at));
  const rounds = Array.from({ length: Math.max(...byPlayer.map(({ length }) => length)) }, (_, round) =>
    closedRound(Object.fromEntries(byPlayer.flatMap((own, at) => (round in own ? [[at, resultOf(own[round])]] : [])))),
  );
  const { rows, cut } = boardOf(scoring, names, rounds, options);
  return { cut, rows: names.map((name) => rows.find((row) => row.name === name)) };
}

test('the Masters has its published cut, positions and totals', () => {
  for (const { input, expected } of gameFiguresOfKind('roundTotals')) {
    const byPlayer = input.players.map((player) => player.roundsToPar);
    const { rows, cut } = rowsFrom('total', byPlayer, (toPar) => ({ toPar }), { cut: input.cut });
    assert.deepEqual(cut, { line: expected.cutToPar, madeBy: expected.madeCut });
    const standings = rows.map(({ position, total }, at) => [input.players[at].name, { position, toPar: total }]);
    assert.deepEqual(Object.fromEntries(standings), expected.standings);
  }
});

test('a cup has its published score after each round', () => {
  for (const { input, expected } of gameFiguresOfKind('cup')) {
    const sessions = input.rounds.map((round) => closedSession(round));
    const scoreAfter = (_, at) =>
      boardOf('cup', [], sessions.slice(0, at + 1), { teams: TEAMS }).teams.map((team) => team.points);
    assert.deepEqual(sessions.map(scoreAfter), expected.afterEachRound);
  }
});

test('published seasons have the same totals and positions', () => {
  for (const { input, expected } of gameFiguresOfKind('season')) {
    const { placesByEvent, pointsByEvent, ...options } = input;
    const { rows } = placesByEvent
      ? rowsFrom('merit', placesByEvent, (place) => ({ position: String(place) }), options)
      : rowsFrom('merit', pointsByEvent, (points) => ({ points }), { ...options, award: 'points' });
    assert.deepEqual(
      rows.map((row) => row.total),
      expected.totals,
    );
    if (expected.positions)
      assert.deepEqual(
        rows.map((row) => placeOf(row.position)),
        expected.positions,
      );
  }
});

test("level players share their places' points as a tour shares them", () => {
  for (const { input, expected } of gameFiguresOfKind('placePoints')) {
    const places = rankBoard(input.scores.map((toPar) => ({ toPar, thru: 72 }))).map((row) => placeOf(row.position));
    const pointsFor = (place) =>
      Math.round(placePoints(input, place, places.filter((other) => other === place).length));
    assert.deepEqual(places, expected.positions);
    const isPublished = (_, at) => expected.pointsRounded[at] !== null;
    assert.deepEqual(places.map(pointsFor).filter(isPublished), expected.pointsRounded.filter(isPublished));
  }
});

test('a published eclectic has the same best holes and total', () => {
  for (const { input, expected } of gameFiguresOfKind('eclectic')) {
    const holesOf = (strokes) => ({
      holes: strokes.map((score, at) => ({ number: at + 1, score, toPar: score - input.pars[at] })),
    });
    const numbers = input.pars.map((_, at) => at + 1);
    const rounds = input.rounds.map((strokes) => ({ ...closedRound({ Ann: holesOf(strokes) }), numbers }));
    const [{ holes, strokes, total }] = boardOf('eclectic', ['Ann'], rounds).rows;
    assert.deepEqual({ best: holes.map((hole) => hole.score), total: strokes, toPar: total }, expected);
  }
});
