import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seriesFormSchema } from '../../src/schemas/series.js';
import { placePoints } from '../../src/series/merit.js';
import { USUAL_OPTIONS } from '../../src/series/series.js';
import { boardOf, closedRound, closedSession, TEAMS } from '../support/series.js';

test('a cut also takes anyone within the margin of the lead', () => {
  const round = closedRound({ Ann: { toPar: -3 }, Bob: { toPar: 2 }, Cat: { toPar: 3 } });
  const { rows } = boardOf('total', ['Ann', 'Bob', 'Cat'], [round], { cut: { afterRound: 1, top: 1, within: 5 } });
  assert.deepEqual(
    rows.map((row) => row.position),
    ['1', '2', 'CUT'],
  );
});

test('the best of 9-hole and 18-hole Stableford rounds is given against par, as it is ranked', () => {
  const nine = closedRound({ Ann: { points: 20, toPar: -2 }, Bob: { points: 15, toPar: 3 } }, 'stableford');
  const eighteen = closedRound({ Ann: { points: 30, toPar: 6 }, Bob: { points: 37, toPar: -1 } }, 'stableford');
  function standings(best) {
    const rounds = [{ ...nine, summary: { ...nine.summary, holeCount: 9 } }, eighteen];
    const { unit, rows } = boardOf('total', ['Ann', 'Bob'], rounds, { best });
    return [unit, ...rows.map(({ name, total }) => `${name} ${total}`)];
  }
  assert.deepEqual(standings(1), ['toPar', 'Ann -2', 'Bob -1']);
  assert.deepEqual(standings(null), ['points', 'Bob 52', 'Ann 50']);
});

test('a cup takes more than half of the planned points, or half for its holder, and is otherwise shared', () => {
  const cup = (session, options) => boardOf('cup', [], [closedSession(session)], { teams: TEAMS, ...options });
  assert.deepEqual(cup({ a: 4 }).winners, []);
  assert.deepEqual(
    cup({ a: 14, b: 3 }, { plannedPoints: 28 }).teams.map((team) => team.needs),
    [0.5, 11.5],
  );
  assert.deepEqual(cup({ a: 14, halved: 1 }, { plannedPoints: 28 }).winners, ['Blue']);
  assert.deepEqual(cup({ a: 14, b: 14 }, { plannedPoints: 28, holder: 1 }).winners, ['Red']);
  assert.deepEqual(cup({ a: 14, b: 14 }, { finished: true }).winners, []);
  assert.deepEqual(cup({ a: 3, b: 1 }, { plannedPoints: 28, finished: true }).winners, ['Blue']);
  const doubled = boardOf('cup', [], [closedSession({ a: 1, halved: 1 }, 2)], { teams: TEAMS });
  assert.deepEqual(
    doubled.teams.map((team) => team.points),
    [3, 1],
  );
});

test('level players share places that run past the table, or each take the higher', () => {
  assert.equal(placePoints({ table: [10, 6], ties: 'share' }, 2, 3), 2);
  assert.equal(placePoints({ table: [10, 6], ties: 'higher' }, 2, 3), 6);
});

test('a season level at the top shares the position, and most wins takes the title', () => {
  const rounds = [
    closedRound({ Ann: { position: '2' }, Bob: { position: '1' } }),
    closedRound({ Ann: { position: '2' } }),
  ];
  const { rows, winners } = boardOf('merit', ['Ann', 'Bob'], rounds, { table: [10, 5], finished: true });
  assert.deepEqual([rows.map((row) => row.position), winners], [['T1', 'T1'], ['Bob']]);
});

test('a season of points counts a Quota day against each player’s target', () => {
  const cards = {
    Ann: { points: 32, toPar: -3, position: '1' },
    Bob: { points: 34, toPar: 7, position: '2' },
    Cat: { points: 2, toPar: 7, thru: 1, position: null },
  };
  const { rows } = boardOf('merit', Object.keys(cards), [closedRound(cards, 'quota')], { award: 'points' });
  assert.deepEqual(
    rows.map(({ name, total }) => `${name} ${total}`),
    ['Ann 39', 'Bob 29', 'Cat 0'],
  );
});

test('a typed points table is read with any separators, and a bad one is refused at its field', () => {
  const read = (table) =>
    seriesFormSchema.safeParse({ name: 'League', scoring: 'merit', options: { ...USUAL_OPTIONS, table } });
  assert.deepEqual(read(' 10, 7.5;5  1,').data.options.table, [10, 7.5, 5, 1]);
  for (const table of ['', 'ten', '1 2']) assert.deepEqual(read(table).error.issues[0].path, ['options', 'table']);
});
