import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teeAsPlayed } from '../../src/courses/tees.js';
import { indexTrend, nextRoundOutlook } from '../../src/handicap/handicap.js';
import { whsEstimate } from '../../src/handicap/whsEstimate.js';
import { teeOf } from '../support/rounds.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const times = (count, differential) => Array(count).fill(differential);
const everyNthDay = (days, differentials) =>
  differentials.map((differential, i) => ({ differential, playedAt: i * days * DAY_MS }));

function outlook(differentials, facts) {
  const { target, worst } = nextRoundOutlook(differentials, teeAsPlayed(teeOf(facts)));
  return { target, worst };
}

function estimateOf(played) {
  const { index, reasons } = whsEstimate(played);
  return { index, reasons };
}

test('off 18.2 from three rounds, a 90 lowers the index and no score raises it', () => {
  assert.deepEqual(outlook([18.2, 20.5, 22]), { target: 90, worst: 18.2 });
  assert.equal(outlook([18.2, 20.5, 22], { courseRating: 70.1, slope: 135 }).target, 91);
});

test('when a counting round is about to drop out, it takes a better score to go lower and a bad day costs', () => {
  assert.deepEqual(outlook([6, ...times(7, 10), ...times(12, 18)]), { target: 77, worst: 11 });
});

test('at the maximum, a score must get under 54.0 to show', () => {
  assert.deepEqual(outlook([60, 61, 62]), { target: 125, worst: 54 });
});

test('WHS would give 16.2 where the app’s index is 18.2, and takes its two off before the maximum', () => {
  assert.deepEqual(estimateOf(everyNthDay(1, [18.2, 20.5, 22])), { index: 16.2, reasons: ['short_record'] });
  assert.equal(estimateOf(everyNthDay(1, [55, 60, 60])).index, 53);
  assert.equal(estimateOf(everyNthDay(1, [18.2, 20.5])).index, null);
});

test('a score 7.0 under the index takes one off the last 20, and wears off as they drop out', () => {
  const after = (later) => estimateOf(everyNthDay(1, [...times(20, 20), 13, ...times(later, 20)]));
  assert.deepEqual(after(0), { index: 18.1, reasons: ['exceptional_score'] });
  assert.deepEqual(after(20), { index: 20, reasons: [] });
});

test("a slump stops 5.0 above the year's low, until that low is a year old", () => {
  const slump = [...times(20, 10), ...times(20, 17.5)];
  assert.deepEqual(estimateOf(everyNthDay(1, slump)), { index: 15, reasons: ['limited_rise'] });
  assert.deepEqual(estimateOf(everyNthDay(200, slump)), { index: 17.5, reasons: [] });
});

test('a long trend keeps its first point and its last 150, and thins the rest', () => {
  const trend = indexTrend(
    Array.from({ length: 1000 }, (_, day) => ({ playedAt: day, indexAfter: day < 2 ? null : 10 })),
  );
  assert.deepEqual([trend[0].playedAt, trend.at(-150).playedAt, trend.length], [2, 850, 292]);
});
