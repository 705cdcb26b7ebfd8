import { sum } from '../common/arithmetic.js';
import { holeStats, holesToAverage, SCORE_NAMES } from '../round/stats.js';

// Everything here takes finished lines (`lineResult`s, each with `roundId`, `courseName` and `playedAt`), oldest first.
// A past score is among them with a `scoreId`, no pars, and perhaps no holes.

export const PERIODS = { last5: 5, last20: 20, all: Infinity };

export const holesOf = ({ numbers, pars, strokes, putts, fairways, fairwaySides, girs, penalties }) =>
  numbers.map((number, i) => ({
    number,
    par: pars[i],
    strokes: strokes[i],
    putts: putts[i],
    fairway: fairways[i],
    fairwaySide: fairwaySides?.[i] ?? null,
    gir: girs[i],
    penalties: penalties[i],
  }));

/** Eighteen holes, each holed out. */
const isFullRound = (line) => line.thru === 18 && line.gross !== null;

const isFullNine = (line) => line.thru === 9 && line.gross !== null;

const FULL_LENGTH_PAR = 66;

/** A total means little on a par-3 course. Where the par is unknown, the rating stands in for it. */
const isFullLength = (line) => (line.par ?? line.courseRating) >= (FULL_LENGTH_PAR * line.thru) / 18;

export const isFullLengthRound = (line) => isFullRound(line) && isFullLength(line);

export const whereAndWhen = ({ roundId, scoreId, courseName, playedAt }) => ({
  roundId,
  ...(scoreId && { scoreId }),
  courseName,
  playedAt,
});

const scaled = ({ total, holes }, scale) => ({ value: holes > 0 ? (scale * total) / holes : null, holes });

/** Each figure is `{ value, holes }`, with the number of holes that it rests on. */
export function summary(lines) {
  const stats = holeStats(holesToAverage(lines.map(holesOf)));
  const complete = lines.filter((line) => isFullRound(line) || isFullNine(line));
  const holed = sum(Object.values(stats.spread));
  const share = (name) => scaled({ total: stats.spread[name], holes: holed }, 100);
  return {
    rounds: lines.length,
    figures: {
      score: scaled(
        { total: sum(complete.map((line) => line.gross)), holes: sum(complete.map((line) => line.thru)) },
        18,
      ),
      putts: scaled(stats.putts, 18),
      fairways: scaled(stats.fairways, 100),
      greens: scaled(stats.greens, 100),
      scrambling: scaled(stats.scrambling, 100),
      penalties: scaled(stats.penalties, 18),
      par3: scaled(stats.strokesByPar[3], 1),
      par4: scaled(stats.strokesByPar[4], 1),
      par5: scaled(stats.strokesByPar[5], 1),
    },
    fairwaySides: stats.fairwaySides,
    spread: Object.fromEntries(
      SCORE_NAMES.map((name) => [name, { count: stats.spread[name], percent: share(name).value }]),
    ),
  };
}

/** The last so many rounds, and as many before them (null when there are none). */
export function periodProgress(lines, size) {
  const earlier = lines.slice(-2 * size, -size);
  return { now: summary(lines.slice(-size)), before: earlier.length > 0 ? summary(earlier) : null };
}

const wholeTotal = (values) => (values.length === 0 || values.includes(null) ? null : sum(values));
const countOf = (values, isWanted) => values.filter(isWanted).length || null;

function bestNine(line) {
  if (line.scoreId) return isFullNine(line) && isFullLength(line) ? line.gross : null;
  const { strokes, pars } = line;
  const fullLength = [0, 9].filter((from) => sum(pars.slice(from, from + 9)) >= FULL_LENGTH_PAR / 2);
  const nines = fullLength.map((from) => wholeTotal(strokes.slice(from, from + 9)));
  const totals = nines.filter((total) => total !== null);
  return totals.length > 0 ? Math.min(...totals) : null;
}

const [LOWEST, HIGHEST] = [1, -1];

const BESTS = {
  gross: [LOWEST, (line) => (isFullLengthRound(line) ? line.gross : null)],
  toPar: [LOWEST, (line) => (isFullRound(line) ? line.toPar : null)],
  nine: [LOWEST, bestNine],
  putts: [LOWEST, (line) => (isFullRound(line) && line.putts.length === 18 ? wholeTotal(line.putts) : null)],
  fairways: [HIGHEST, (line) => countOf(line.fairways, (fairway) => fairway === 'hit')],
  greens: [HIGHEST, (line) => countOf(line.girs, Boolean)],
  birdies: [HIGHEST, (line) => countOf(line.strokes, (strokes, i) => strokes !== null && strokes < line.pars[i])],
};

/** Each as `{ kind, value }` with the round that first set it. */
export const personalBests = (lines) =>
  Object.entries(BESTS).flatMap(([kind, [direction, figureOf]]) => {
    let best = null;
    for (const line of lines) {
      const value = figureOf(line);
      if (value !== null && (!best || direction * value < direction * best.value)) best = { value, line };
    }
    return best ? [{ kind, value: best.value, ...whereAndWhen(best.line) }] : [];
  });

const HOLES_TO_JUDGE = 18;

/**
 * Where strokes go, most first, each as strokes a round: putts beyond two on a green, penalties, and what doubles or
 * worse cost beyond a bogey. A kind recorded on too few holes to judge is left out.
 */
export function strokeLeaks(lines) {
  const holes = holesToAverage(lines.map(holesOf));
  const leaks = {
    threePutts: ({ putts }) => (putts === null ? null : Math.max(0, putts - 2)),
    penalties: ({ penalties }) => penalties,
    bigNumbers: ({ strokes, par }) => (strokes === null || par === null ? null : Math.max(0, strokes - par - 1)),
  };
  return Object.entries(leaks)
    .map(([kind, lostOn]) => {
      const lost = holes.map(lostOn).filter((strokes) => strokes !== null);
      return { kind, ...scaled({ total: sum(lost), holes: lost.length }, 18) };
    })
    .filter((leak) => leak.holes >= HOLES_TO_JUDGE && leak.value > 0)
    .sort((a, b) => b.value - a.value);
}
