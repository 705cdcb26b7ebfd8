import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  adjustCard,
  countingPositions,
  indexFrom,
  scoreDifferential,
  scoringRecord,
} from '../../src/handicap/handicap.js';
import { PARS } from '../support/rounds.js';

const cardWith = (changed, facts) => ({
  pars: PARS,
  ranks: PARS.map((_, i) => i + 1),
  strokes: Object.assign([...PARS], changed),
  par: 72,
  courseRating: 72,
  slope: 113,
  ...facts,
});

test('acceptance check 7: differentials 18.2, 20.5 and 22.0 give 18.2, and two of them give no index', () => {
  assert.equal(indexFrom([18.2, 20.5, 22]), 18.2);
  assert.equal(indexFrom([18.2, 20.5]), null);
});

test('more differentials count as the record grows, from one of three to eight of twenty', () => {
  const counted = Array.from({ length: 22 }, (_, rounds) => countingPositions(Array(rounds).fill(10)).length);
  assert.deepEqual(counted, [0, 0, 0, 1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6, 6, 7, 8, 8]);
});

test('halves go up: 10.1 and 10.2 average 10.2, and −1.5 and −1.6 average −1.5', () => {
  assert.equal(indexFrom([10.1, 10.2, 30, 30, 30, 30]), 10.2);
  assert.equal(indexFrom([-1.5, -1.6, 30, 30, 30, 30]), -1.5);
  assert.equal(scoreDifferential(112, { courseRating: 60.7, slope: 114 }), 50.9);
});

test('the index stops at 54.0, forgets the 21st round back, and prefers the newer of equals', () => {
  assert.equal(indexFrom([60, 70, 80]), 54);
  assert.equal(indexFrom([0, ...Array(20).fill(10)]), 10);
  assert.deepEqual(countingPositions([10, 10, 12]), [1]);
});

test('a 10 on a par 4 counts 9 with no index, and a pick-up with one stroke counts 7', () => {
  assert.equal(adjustCard(cardWith({ 0: 10 }), null).adjustedGross, 72 + 5);
  assert.equal(adjustCard(cardWith({ 0: null }), 18).adjustedGross, 72 + 3);
  assert.equal(adjustCard(cardWith({ 0: 15 }), 72).adjustedGross, 72 + 5);
});

test('each card is capped with the index that the cards played before it give', () => {
  const cards = [4, 2, 3, 1].map((playedAt) => cardWith({ 0: 10 }, { playedAt, roundId: `r${playedAt}` }));
  const { index, rounds } = scoringRecord(cards);
  assert.deepEqual(
    rounds.map((round) => round.adjustedGross),
    [77, 77, 77, 75],
  );
  assert.equal(index, 3);
});
