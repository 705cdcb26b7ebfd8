import { formatHandicap } from '@golf-community/rules/common/format';
import { ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import dayjs from 'dayjs';
import { useState } from 'react';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { Panel, Segments, Text } from '../Common';
import TrendChart from './TrendChart';

const TREND_RANGES = [
  { value: 'last20', label: 'Last 20' },
  { value: 3, label: '3 mo' },
  { value: 12, label: '1 yr' },
  { value: 'all', label: 'All' },
];

const MOST_DOTS = 30;

/** `range` is 'last20', 'all' or a number of months. */
function trendWithin(trend, range) {
  if (range === 'all') return trend;
  if (range === 'last20') return trend.slice(-ROUNDS_IN_RECORD);
  const from = dayjs().subtract(range, 'month');
  return trend.filter((point) => from.isBefore(point.playedAt));
}

/** Whole strokes either side, so that one point or a flat line sits mid-chart and a tenth never looks like a cliff. */
function indexAxis(points) {
  const indexes = points.map((point) => point.index);
  return [Math.ceil(Math.min(...indexes) - 1.5), Math.floor(Math.max(...indexes) + 1.5)];
}

const described = ({ index, playedAt }) => `${formatHandicap(index)} on ${formatDate(playedAt)}`;

export default function IndexTrend({ name, trend }) {
  const [range, setRange] = useState('last20');
  const points = trendWithin(trend, range);
  const ends = [...new Set([points[0], points.at(-1)])].filter(Boolean);
  const summary = ends.map(described).join(' to ') || 'No rounds in this time';

  return (
    <Panel>
      <Text variant="eyebrow" tone="third">
        {name}
      </Text>
      <Segments label="Range" options={TREND_RANGES} value={range} onChange={setRange} />
      <TrendChart
        testID="index-trend"
        data={points.map(({ playedAt, index }) => ({ playedAt: new Date(playedAt), index }))}
        xKey="playedAt"
        yKey="index"
        yDomain={indexAxis(points)}
        showDots={points.length <= MOST_DOTS}
        formatYLabel={(index) => formatHandicap(index, Number.isInteger(index) ? 0 : 1)}
        accessibilityLabel={`Index trend, ${summary}`}
      />
      <Text variant="small" tone="third" centred>
        {summary}
      </Text>
    </Panel>
  );
}
