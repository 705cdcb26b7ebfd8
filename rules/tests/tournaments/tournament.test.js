import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mayBeSamePlayer } from '../../src/common/names.js';
import { holeInPlay } from '../../src/round/cardProgress.js';
import { drawFlights } from '../../src/tournaments/draw.js';
import { prizeList } from '../../src/tournaments/prizes.js';
import { divisionOf, divisionsOf } from '../../src/tournaments/tournament.js';
import { boardRow, PARS, teeOf } from '../support/rounds.js';

const parsBut = (over) => PARS.map((par, i) => par + (over[i + 1] ?? 0));
const places = (rows, view) => prizeList(rows, view).map(({ name, place, decidedBy }) => [name, place, decidedBy]);

function draw(count, options) {
  const entries = Array.from({ length: count }, (_, i) => ({ index: i === 0 ? null : count - i }));
  return drawFlights(entries, teeOf().holes, {
    size: 4,
    order: 'listed',
    start: 'interval',
    intervalMinutes: 8,
    ...options,
  });
}

test('ten players go out as two threes and then a four, eight minutes apart', () => {
  assert.deepEqual(
    draw(10).map((flight) => [flight.entries.length, flight.minutesAfter]),
    [
      [3, 0],
      [3, 8],
      [4, 16],
    ],
  );
});

test('a shotgun start fills every hole, then doubles up on the par 5s', () => {
  const starts = draw(84, { start: 'shotgun' }).map((flight) => [flight.startHole, flight.minutesAfter]);
  assert.deepEqual(starts.slice(16), [
    [17, 0],
    [18, 0],
    [4, 8],
    [8, 8],
    [13, 8],
  ]);
});

test('a draw by handicap sends the lowest out first, and those without one last', () => {
  assert.deepEqual(
    draw(4, { order: 'handicap' })[0].entries.map((entry) => entry.index),
    [1, 2, 3, null],
  );
});

test('a handicap on the limit is in the lower division', () => {
  assert.deepEqual(
    [-2, 9, 9.1, 18.1].map((index) => divisionOf(index, [9, 18])),
    ['A', 'A', 'B', 'C'],
  );
  assert.deepEqual(
    divisionsOf([9, 18]).map(({ band }) => band),
    ['up to 9.0', '9.1 to 18.0', '18.1 and over'],
  );
});

test('countback goes through the last nine, six, three and one, and names the step that decided', () => {
  const rows = [1, 10, 13, 16, 18].map((hole) => boardRow(`Bogey on ${hole}`, parsBut({ [hole]: 1 })));
  assert.deepEqual(places(rows), [
    ['Bogey on 1', 1, 'last9'],
    ['Bogey on 10', 2, 'last6'],
    ['Bogey on 13', 3, 'last3'],
    ['Bogey on 16', 4, 'last1'],
    ['Bogey on 18', 5, 'last1'],
  ]);
});

test('net countback keeps half a stroke of an odd handicap', () => {
  const rows = [boardRow('Off 2', parsBut({ 1: 1, 10: 1 }), 2), boardRow('Off 3', parsBut({ 1: 1, 2: 1, 18: 1 }), 3)];
  assert.deepEqual(places(rows, { net: true }), [
    ['Off 3', 1, 'last9'],
    ['Off 2', 2, 'last9'],
  ]);
});

test('a card with a hole to play takes no prize', () => {
  const rows = [boardRow('Thru 17', parsBut({ 1: -1 }).slice(0, 17)), boardRow('In', PARS)];
  assert.deepEqual(places(rows), [['In', 1, null]]);
});

test('a listed name may be a player’s if it is theirs shortened, in any order, and not for a surname alone', () => {
  const alike = ['Robert Léa', 'LEA, robert', 'R. Lea', 'Rob Lea', 'Robert L', 'Robert', 'Robert J Lea'];
  const others = ['Ann Lea', 'Robert Roy', 'R. L.', 'L. Lea', 'Lea Leach', '.'];
  assert.deepEqual(
    [...alike, ...others].filter((listed) => mayBeSamePlayer(listed, 'Robert Lea')),
    alike,
  );
});

test('a player moved to a flight that started elsewhere opens on the hole that it is playing, as does its marker', () => {
  const line = (userId, ...numbers) => ({
    userId,
    joinHole: null,
    thru: numbers.length,
    holes: numbers.map((number) => ({ number })),
  });
  const card = { tournamentId: 'event', order: [5, 6, 7, 8, 9, 1, 2, 3, 4] };
  const players = [line('ann', 5, 6), line('moved', 1, 2)];
  for (const userId of ['ann', 'moved', 'marker']) assert.equal(holeInPlay(card, players, userId), 7);
});
