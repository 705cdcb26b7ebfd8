import { divideRounded, toTenths } from '../common/arithmetic.js';
import { indexFrom, ROUNDS_IN_RECORD } from './handicap.js';

const SHORT_RECORD_ADJUSTMENT = { 3: -2, 4: -1, 6: -1 };
const [SOFT_CAP_TENTHS, HARD_CAP_TENTHS] = [30, 50];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const shortRecordAdjustment = (scores) => SHORT_RECORD_ADJUSTMENT[scores] ?? 0;

export const whsAverage = (differentials) => indexFrom(differentials, shortRecordAdjustment(differentials.length));

export function exceptionalReduction(index, differential) {
  const tenthsUnder = toTenths(index) - toTenths(differential);
  if (tenthsUnder >= 100) return -2;
  return tenthsUnder >= 70 ? -1 : 0;
}

/** A rise above the low index is halved past 3.0 and stopped at 5.0. */
export function limitedRise(average, lowIndex) {
  const rise = toTenths(average) - toTenths(lowIndex);
  const softened = rise > SOFT_CAP_TENTHS ? divideRounded(rise + SOFT_CAP_TENTHS, 2) : rise;
  return (toTenths(lowIndex) + Math.min(softened, HARD_CAP_TENTHS)) / 10;
}

/**
 * What the World Handicap System would make of rounds `{ playedAt, differential }`, oldest first: the `index`, and the
 * `reasons` that set it apart from a plain average. Null with too few rounds.
 */
export function whsEstimate(rounds) {
  let scores = [];
  const held = [];
  let estimate = null;

  for (const { playedAt, differential } of rounds) {
    const reduction = estimate ? exceptionalReduction(estimate.index, differential) : 0;
    scores = [...scores, { differential, reduction: 0 }].slice(-ROUNDS_IN_RECORD);
    for (const score of scores) score.reduction += reduction;
    const average = whsAverage(scores.map((score) => score.differential + score.reduction));
    if (average === null) continue;

    // The low index is the lowest held at any time in the year before this round, once the record is full.
    while (held.length > 1 && playedAt - held[1].from >= YEAR_MS) held.shift();
    const index = held.length > 0 ? limitedRise(average, Math.min(...held.map((past) => past.index))) : average;
    if (scores.length === ROUNDS_IN_RECORD) held.push({ from: Number(playedAt), index });

    const reasons = [
      shortRecordAdjustment(scores.length) !== 0 && 'short_record',
      scores.some((score) => score.reduction !== 0) && 'exceptional_score',
      index !== average && 'limited_rise',
    ];
    estimate = { index, reasons: reasons.filter(Boolean) };
  }
  return estimate;
}
