import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import styles, { CHART_HEIGHT, chartTheme } from '../../styles/Handicap/handicap.styles';

/** A line chart as wide as its panel, of `data` that each have a `playedAt`. `dayAt` gives the day of an x value. */
export default function TrendChart({ testID, data, dayAt = (day) => day, ...chart }) {
  const [width, setWidth] = useState(0);
  const isLong = dayjs(data.at(-1)?.playedAt).diff(data[0]?.playedAt, 'month') > 9;
  return (
    <View testID={testID} style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && data.length > 0 && (
        <LineChart
          data={data}
          width={width}
          height={CHART_HEIGHT}
          theme={chartTheme}
          showHorizontalGridLines
          labelStrategy="skip"
          formatXLabel={(x) => dayjs(dayAt(x)).format(isLong ? 'MMM YYYY' : 'D MMM')}
          {...chart}
        />
      )}
    </View>
  );
}
