import assert from 'node:assert/strict';
import { test } from 'node:test';
import { achievementsFrom } from '../../src/handicap/achievements.js';
import { periodProgress, personalBests, strokeLeaks } from '../../src/handicap/progress.js';
import { lineResult } from '../../src/handicap/submission.js';
import { trendsOf } from '../../src/handicap/trends.js';
import { firstLine, PARS, play, roundOf, teeOf } from '../support/rounds.js';

const BOGEYS = PARS.map((par) => par + 1);

/** Finished lines, played on days 0, 1, 2… */
const linesOf = (cards, tee = teeOf()) =>
  cards.map((strokes, day) => ({
    ...lineResult(firstLine(play(roundOf([{ tee }]), strokes))),
    roundId: `day${day}`,
    playedAt: day,
    submitted: true,
  }));

test('the last five rounds stand against the five before, and all rounds against nothing', () => {
  const lines = linesOf([PARS, ...Array(5).fill(BOGEYS), ...Array(5).fill(PARS)]);
  const { now, before } = periodProgress(lines, 5);
  assert.deepEqual(
    [now.figures.score, before.figures.score],
    [
      { value: 72, holes: 90 },
      { value: 90, holes: 90 },
    ],
  );
  assert.deepEqual(
    [before.figures.par3, before.spread.bogey],
    [
      { value: 4, holes: 20 },
      { count: 90, percent: 100 },
    ],
  );
  assert.equal(periodProgress(lines, Infinity).before, null);
});

test('a nine is half a round in the scoring average, a pick-up stays out of it, and unrecorded putts out of the putting', () => {
  const twoPutts = PARS.slice(0, 9).map((strokes) => ({ strokes, putts: 2 }));
  const { figures } = periodProgress(linesOf([BOGEYS, twoPutts, [null, ...PARS.slice(1)]]), 5).now;
  assert.deepEqual(figures.score, { value: 84, holes: 27 });
  assert.deepEqual(figures.putts, { value: 36, holes: 9 });
  assert.deepEqual(figures.fairways, { value: null, holes: 0 });
});

test('a personal best belongs to the round that first set it, and needs every hole', () => {
  const bests = personalBests(linesOf([BOGEYS, BOGEYS, [null, ...PARS.slice(1)]]));
  assert.deepEqual(
    bests.map(({ kind, value, roundId }) => [kind, value, roundId]),
    [
      ['gross', 90, 'day0'],
      ['toPar', 18, 'day0'],
      ['nine', 36, 'day2'],
    ],
  );
});

test('a day on a par-3 course is not the lowest round or nine', () => {
  const [full] = linesOf([BOGEYS]);
  const short = { ...full, pars: Array(18).fill(3), strokes: Array(18).fill(4), par: 54, gross: 72 };
  const bests = Object.fromEntries(personalBests([full, short]).map(({ kind, value }) => [kind, value]));
  assert.deepEqual([bests.gross, bests.nine], [90, 45]);
});

test('the biggest leak comes first, and one seen on a single hole is not judged', () => {
  const card = BOGEYS.map((strokes, i) => ({ strokes, putts: i < 3 ? 3 : 2 }));
  assert.deepEqual(strokeLeaks(linesOf([[card[0], ...BOGEYS.slice(1)]])), []);
  const leaks = strokeLeaks(linesOf([[{ strokes: 7, putts: 3, penalties: 1 }, ...card.slice(1)]]));
  assert.deepEqual(leaks, [
    { kind: 'threePutts', value: 3, holes: 18 },
    { kind: 'bigNumbers', value: 2, holes: 18 },
    { kind: 'penalties', value: 1, holes: 18 },
  ]);
});

test('penalties are averaged over the clean holes too, but not over rounds kept without stats', () => {
  const penaltiesIn = (...cards) => periodProgress(linesOf(cards), 5).now.figures.penalties;
  const oneInTheWater = BOGEYS.with(3, { strokes: 7, penalties: 1 });
  const withPutts = BOGEYS.map((strokes) => ({ strokes, putts: 2 }));
  assert.deepEqual(penaltiesIn(oneInTheWater), { value: 1, holes: 18 });
  assert.deepEqual(penaltiesIn(oneInTheWater, withPutts, BOGEYS), { value: 0.5, holes: 36 });
  assert.deepEqual(penaltiesIn(withPutts), { value: null, holes: 0 });
});

test('a 90 does not break 90, an ace on a par 3 is an eagle too, and a first index is not a new low', () => {
  const earned = (cards) => achievementsFrom(linesOf(cards)).map(({ key, detail }) => `${key}: ${detail}`);
  assert.deepEqual(earned([BOGEYS, BOGEYS, BOGEYS]), ['broke-100: Round in 90']);
  assert.deepEqual(earned([BOGEYS, BOGEYS, BOGEYS, BOGEYS.with(2, 1)]), [
    'broke-90: Round in 87',
    'first-eagle: A 1 on hole 3, par 3',
    'first-ace: A 1 on hole 3, par 3',
    'low-index-day3: Down to 15.0',
    'broke-100: Round in 90',
  ]);
});

test('a 72 round a par-3 course breaks nothing', () => {
  const parThrees = teeOf({ pars: Array(18).fill(3), courseRating: 54 });
  assert.deepEqual(achievementsFrom(linesOf([Array(18).fill(4)], parThrees)), []);
});

test('a trend has a point for each round with enough of the figure, and averages the last five', () => {
  const putted = (holes) => PARS.map((strokes, at) => ({ strokes, putts: at < holes ? 2 : null }));
  const { last20, all } = trendsOf(
    linesOf([BOGEYS, PARS, [null, ...PARS.slice(1)], PARS, putted(2), putted(18), PARS]),
  );
  const averages = last20.figures.score.map(({ playedAt, average }) => `${playedAt}: ${average}`);
  assert.deepEqual(averages, ['0: 90', '1: 81', '3: 78', '4: 76.5', '5: 75.6', '6: 72']);
  assert.deepEqual(last20.figures.putts, [{ playedAt: 5, value: 36, holes: 18, average: 36 }]);
  assert.deepEqual([last20.figures.fairways, all], [[], null]);
});

test('a long record is drawn in at most fifty points, ending on the latest round', () => {
  const [poor, good] = linesOf([BOGEYS, PARS]);
  const lines = Array.from({ length: 1001 }, (_, day) => ({ ...(day < 500 ? poor : good), playedAt: day }));
  const { last20, all } = trendsOf(lines);
  const { score } = all.figures;
  assert.deepEqual([all.roundsInPoint, score.length, last20.figures.score.length], [21, 48, 20]);
  assert.deepEqual([score[0].value, score.at(-1).value, score.at(-1).playedAt], [90, 72, 1000]);
});
