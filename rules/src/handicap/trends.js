import { sum } from '../common/arithmetic.js';
import { PERIODS, summary } from './progress.js';

/** A figure from fewer holes than about a nine's would swing the line by chance. */
const FEWEST_HOLES = { score: 9, putts: 9, greens: 9, fairways: 5 };
export const TREND_FIGURES = Object.keys(FEWEST_HOLES);

const MOST_POINTS = 50;
export const POINTS_AVERAGED = 5;

/** Runs of consecutive rounds, counted back from the latest, so that only the oldest can be short. */
function inRuns(lines, size) {
  const runs = [];
  for (let end = lines.length; end > 0; end -= size) runs.unshift(lines.slice(Math.max(0, end - size), end));
  return runs;
}

const withAverages = (points) =>
  points.map((point, at) => {
    const latest = points.slice(Math.max(0, at + 1 - POINTS_AVERAGED), at + 1);
    const average = sum(latest.map(({ value, holes }) => value * holes)) / sum(latest.map(({ holes }) => holes));
    return { ...point, average };
  });

function trendOver(lines) {
  const roundsInPoint = Math.max(1, Math.ceil(lines.length / MOST_POINTS));
  const runs = inRuns(lines, roundsInPoint).map((run) => ({ playedAt: run.at(-1).playedAt, ...summary(run) }));
  const pointsOf = (name) =>
    runs.flatMap(({ playedAt, figures }) =>
      figures[name].holes < FEWEST_HOLES[name] ? [] : { playedAt, ...figures[name] },
    );
  return {
    roundsInPoint,
    figures: Object.fromEntries(TREND_FIGURES.map((name) => [name, withAverages(pointsOf(name))])),
  };
}

/**
 * Each figure as points `{ playedAt, value, holes, average }`, from finished lines that are oldest first. `all` is null
 * until it would differ from `last20`.
 */
export const trendsOf = (lines) => ({
  last20: trendOver(lines.slice(-PERIODS.last20)),
  all: lines.length > PERIODS.last20 ? trendOver(lines) : null,
});
