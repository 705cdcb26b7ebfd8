import { divideRounded, toTenths } from '../common/arithmetic.js';
import {
  adjustCard,
  countingPositions,
  indexFrom,
  ROUNDS_IN_RECORD,
  scoreDifferential,
  scoringRecord,
} from './handicap.js';
import { differentialFromNine, nineAsCard, nineDifferential } from './nines.js';
import { oldestFirst, pastScoreGap } from './pastScores.js';
import { courseHandicap } from './strokes.js';

export const HOLES_FOR_AN_ESTIMATE = 54;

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

/** A total counts as typed, and a nine's card is capped off the nine-hole course handicap. */
function adjusted(score, index) {
  if (!score.strokes) return { adjustedGross: score.gross };
  const handicap = index === null ? null : courseHandicap(index, score, 9);
  const { caps, adjustedGross } = adjustCard(score, handicap);
  return { courseHandicap: handicap, caps, adjustedGross };
}

/** A score with its differential, which a submitted card brings with it. A nine has none until there is an index. */
function worked(score, index, startingIndex = null) {
  const { roundId, courseName, playedAt, gross, adjustedGross, differential } = score;
  if (differential !== undefined)
    return { roundId, courseName, playedAt, holes: 18, gross, adjustedGross, differential };
  const steps = { indexBefore: index, ...score, ...adjusted(score, index) };
  if (score.holes === 18) return { differential: scoreDifferential(gross, score), ...steps };
  const expectedFrom = index ?? startingIndex;
  return {
    nineDifferential: nineDifferential(steps.adjustedGross, score),
    expectedFrom,
    differential: expectedFrom === null ? null : differentialFromNine(steps.adjustedGross, score, expectedFrom),
    ...steps,
  };
}

/** The position of the score that makes up 54 holes, and the index that those scores give with each nine doubled. */
function opening(played) {
  let holes = 0;
  const position = played.findIndex((score) => (holes += score.holes ?? 18) >= HOLES_FOR_AN_ESTIMATE);
  if (position < 0) return { position: Infinity, index: null };
  const scores = played.slice(0, position + 1).map((score) => worked(score, null));
  return { position, index: whsAverage(scores.map((score) => score.differential ?? 2 * score.nineDifferential)) };
}

const reduced = (score) => (toTenths(score.differential) + toTenths(score.reduction)) / 10;

/**
 * What the World Handicap System would make of scores given oldest first: the `index`, the `reasons` that set it apart
 * from a plain average, and the `scores` with their working. The index is null under 54 holes.
 */
export function whsEstimate(played) {
  const start = opening(played);
  const [scores, held] = [[], []];
  let [index, average] = [null, null];

  for (const given of played) {
    const score = Object.assign(worked(given, index, start.index), { reduction: 0, counts: false, indexAfter: null });
    scores.push(score);
    if (scores.length <= start.position) continue;

    const recent = scores.slice(-ROUNDS_IN_RECORD);
    const reduction = index === null ? 0 : exceptionalReduction(index, score.differential);
    if (reduction !== 0) for (const each of recent) each.reduction += reduction;
    average = whsAverage(recent.map(reduced));

    // The low index is the lowest held at any time in the year before this round, once the record is full.
    const now = Number(score.playedAt);
    while (held.length > 1 && now - held[1].from >= YEAR_MS) held.shift();
    const lowIndex = held.reduce((lowest, past) => Math.min(lowest, past.index), Infinity);
    index = held.length > 0 ? limitedRise(average, lowIndex) : average;
    if (recent.length === ROUNDS_IN_RECORD) held.push({ from: now, index });
    score.indexAfter = index;
  }
  if (index === null) return { index, reasons: [], scores };

  const recent = scores.slice(-ROUNDS_IN_RECORD);
  for (const position of countingPositions(recent.map(reduced))) recent[position].counts = true;
  const reasons = [
    shortRecordAdjustment(recent.length) !== 0 && 'short_record',
    recent.some((score) => score.reduction !== 0) && 'exceptional_score',
    index !== average && 'limited_rise',
  ];
  return { index, reasons: reasons.filter(Boolean), scores };
}

/** The estimate from a golfer's finished lines and past scores. A caller who has their `scoringRecord` passes it on. */
export function whsRecordOf(lines, pastScores, record = scoringRecord(lines.filter((line) => line.submitted))) {
  const nines = lines.filter((line) => line.nine).map(nineAsCard);
  const totals = pastScores.filter((score) => !pastScoreGap(score)).map((score) => ({ scoreId: score.id, ...score }));
  return whsEstimate(oldestFirst(record.rounds, nines, totals));
}
