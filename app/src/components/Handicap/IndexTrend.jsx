import { formatHandicap } from '@golf-community/rules/common/format';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { TREND_RANGES } from '../../constants/handicap.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { indexAxis, trendWithin } from '../../helpers/Handicap/trend.helper';
import styles, { CHART_HEIGHT, chartTheme } from '../../styles/Handicap/handicap.styles';
import { Card, Segments, Text } from '../Common';

const MOST_DOTS = 30;

const described = ({ index, playedAt }) => `${formatHandicap(index)} on ${formatDate(playedAt)}`;

export default function IndexTrend({ trend }) {
  const [range, setRange] = useState('last20');
  const [width, setWidth] = useState(0);
  const points = trendWithin(trend, range);
  const ends = [...new Set([points[0], points.at(-1)])].filter(Boolean);
  const summary = ends.map(described).join(' to ') || 'No rounds in this time';
  const isLong = dayjs(ends.at(-1)?.playedAt).diff(ends[0]?.playedAt, 'month') > 9;

  return (
    <Card>
      <Segments label="Range" options={TREND_RANGES} value={range} onChange={setRange} />
      <View
        testID="index-trend"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && points.length > 0 && (
          <LineChart
            data={points.map(({ playedAt, index }) => ({ playedAt: new Date(playedAt), index }))}
            xKey="playedAt"
            yKey="index"
            width={width}
            height={CHART_HEIGHT}
            theme={chartTheme}
            yDomain={indexAxis(points)}
            showDots={points.length <= MOST_DOTS}
            showHorizontalGridLines
            labelStrategy="skip"
            formatXLabel={(day) => dayjs(day).format(isLong ? 'MMM YYYY' : 'D MMM')}
            formatYLabel={(index) => formatHandicap(index, Number.isInteger(index) ? 0 : 1)}
            accessibilityLabel={`Index trend, ${summary}`}
          />
        )}
      </View>
      <Text variant="small" tone="third" centred>
        {summary}
      </Text>
    </Card>
  );
}
