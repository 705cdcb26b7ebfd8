import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/common/arithmetic.js';
import { formatHandicap, formatToPar, parseHandicap } from '../../src/common/format.js';
import { teeAsPlayed } from '../../src/courses/tees.js';
import { courseHandicap, strokesReceived } from '../../src/handicap/strokes.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { firstLine, handicapsIn, OWNER, PARS, play, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const dots = (line) => line.tee.holes.map((hole) => hole.received);

test('index 20.0 over nine holes gets 10 strokes, so 43 is net 33', () => {
  const nine = teeOf({ pars: PARS.slice(0, 9), courseRating: 36 });
  const line = firstLine(play(roundOf([{ index: 20, tee: nine }]), [5, 5, 4, 6, 5, 5, 4, 5, 4]));
  assert.deepEqual([line.playingHandicap, line.gross, line.net], [10, 43, 33]);
});

test('the back nine of an eighteen takes half its rating and ranks its own stroke indexes', () => {
  const line = firstLine(roundOf([{ index: 6, tee: teeOf({ courseRating: 73.1 }) }], { layout: 'back' }));
  assert.deepEqual([line.tee.holes[0].number, line.playingHandicap], [10, 4]);
  assert.deepEqual(dots(line), [1, 1, 1, 1, 0, 0, 0, 0, 0]);
});

test('a nine played twice doubles the rating, with odd stroke indexes first and even second', () => {
  const tee = teeAsPlayed(teeOf({ pars: PARS.slice(0, 9), courseRating: 35.3 }), 'twice');
  assert.deepEqual([tee.courseRating, tee.slope, tee.par], [70.6, 113, 72]);
  assert.deepEqual([tee.holes[1].strokeIndex, tee.holes[10].strokeIndex], [3, 4]);
});

test('off 25 there are two strokes on stroke indexes 1–7, so a 6 on a par 4 is 2 points', () => {
  const line = firstLine(scoreHole(roundOf([{ index: 25 }], { game: 'stableford' }), 5, [6]));
  assert.deepEqual(dots(line), [...Array(7).fill(2), ...Array(11).fill(1)]);
  assert.equal(line.points, 2);
});

test('a plus-two gives strokes back on stroke indexes 17 and 18, where a par is 1 point', () => {
  const line = firstLine(scoreHole(roundOf([{ index: parseHandicap('+2.1') }], { game: 'stableford' }), 18, [4]));
  assert.deepEqual(dots(line), [...Array(16).fill(0), -1, -1]);
  assert.deepEqual([formatHandicap(line.index), line.points], ['+2.1', 1]);
});

test('a typed handicap reads with a comma, never as −0, and not at all with a minus', () => {
  assert.deepEqual(['12,4', '+0.0', ' ', '-2', '1.25'].map(parseHandicap), [12.4, 0, null, NaN, NaN]);
});

test('each tee has its own par and stroke index', () => {
  const indexes = (first) => [first, ...PARS.map((_, i) => i + 1).filter((index) => index !== first)];
  const white = teeOf({ strokeIndexes: indexes(3) });
  const red = teeOf({ id: 'red', pars: [5, ...PARS.slice(1)], strokeIndexes: indexes(11), courseRating: 73 });
  const round = roundOf(
    [white, red].map((tee) => ({ index: 10, tee })),
    { game: 'stableford' },
  );
  const { players } = buildCard(scoreHole(round, 1, [5, 5]));
  assert.deepEqual(
    players.map((line) => [line.points, dots(line)[0]]),
    [
      [2, 1],
      [2, 0],
    ],
  );
});

test('three birdies and a bogey is 70, −2, off any handicap', () => {
  const strokes = PARS.map((par, i) => par + ([-1, -1, -1, 1][i] ?? 0));
  for (const index of [-3, 0, 28]) {
    const line = firstLine(play(roundOf([{ index }]), strokes));
    assert.deepEqual([line.gross, formatToPar(line.toPar)], [70, '−2']);
  }
});

test('a pick-up scores no points and leaves no gross total', () => {
  const line = firstLine(play(roundOf([{ index: 18 }], { game: 'stableford' }), [null, 5]));
  assert.deepEqual([line.thru, line.points, line.gross, line.toPar], [2, 2, null, null]);
});

test('mixed tees give course handicaps 13, +3, 26, 28 and four-ball Stableford strokes 11, +2, 22, 24', () => {
  const white = teeOf({ courseRating: 71.2, slope: 128 });
  const yellow = teeOf({ id: 'yellow', courseRating: 69.5, slope: 122 });
  const red = teeOf({ id: 'red', courseRating: 72.6, slope: 125, pars: [5, ...PARS.slice(1)] });
  const players = [
    [12.4, white],
    [-1.6, white],
    [24, red],
    [28, yellow],
  ].map(([index, tee]) => ({ index, tee }));
  const round = roundOf(players, { mode: 'fourball', game: 'stableford', allowance: undefined });
  assert.deepEqual(
    buildCard(round).players.map((line) => line.courseHandicap),
    [13, -3, 26, 28],
  );
  assert.deepEqual(handicapsIn(round), [11, -2, 22, 24]);
});

test('index 8.4 on 66.1/113, par 72 is exactly 2.5 and plays off 3', () => {
  assert.equal(courseHandicap(8.4, { courseRating: 66.1, slope: 113, par: 72 }), 3);
});

test('a typed handicap outranks an index; an unrated tee takes it as it is; with neither there are no strokes', () => {
  const unrated = teeOf({ courseRating: null, slope: null });
  const players = [
    { index: 20, declaredIndex: 9.5, tee: unrated },
    { declaredIndex: 20 },
    { tee: teeOf({ courseRating: 75 }) },
  ];
  assert.deepEqual(handicapsIn(roundOf(players)), [10, 20, 0]);
});

test('a card with no stroke indexes is scored gross, and a net game asks for them', () => {
  const players = [{ index: 10, tee: teeOf({ strokeIndexes: [] }) }];
  const line = firstLine(play(roundOf(players), [5]));
  assert.deepEqual([line.gross, line.toPar, line.netToPar, line.points], [5, 1, null, null]);
  assert.throws(() => roundOf(players, { game: 'stableford' }), /Add the stroke indexes/);
});

test('correcting a par mid-round rescores the round', () => {
  const round = scoreHole(roundOf([{}]), 6, [5]);
  const tee = teeOf({ pars: PARS.map((par, i) => (i === 5 ? 5 : par)) });
  assert.deepEqual(
    [round, applyAction(round, { type: 'changeTee', tee }, OWNER)].map((r) => firstLine(r).toPar),
    [1, 0],
  );
});

test('the strokes on the holes always add up to the handicap', () => {
  const property = fc.property(fc.integer({ min: -12, max: 80 }), fc.constantFrom(9, 18), (handicap, holeCount) => {
    const strokes = Array.from({ length: holeCount }, (_, i) => strokesReceived(handicap, i + 1, holeCount));
    assert.equal(sum(strokes), handicap);
  });
  fc.assert(property, { seed: 1 });
});
