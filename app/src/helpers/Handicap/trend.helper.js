import { ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import dayjs from 'dayjs';

/** `range` is 'last20', 'all' or a number of months. */
export function trendWithin(trend, range) {
  if (range === 'all') return trend;
  if (range === 'last20') return trend.slice(-ROUNDS_IN_RECORD);
  const from = dayjs().subtract(range, 'month');
  return trend.filter((point) => from.isBefore(point.playedAt));
}

/** Whole strokes either side, so that one point or a flat line sits mid-chart and a tenth never looks like a cliff. */
export function indexAxis(points) {
  const indexes = points.map((point) => point.index);
  return [Math.ceil(Math.min(...indexes) - 1.5), Math.floor(Math.max(...indexes) + 1.5)];
}
