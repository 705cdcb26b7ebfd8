import { POINTS_AVERAGED } from '@golf-community/rules/handicap/trends';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { changeIn, FIGURES, figureText } from '../../../helpers/Handicap/figures.helper';
import styles, { trendSeries } from '../../../styles/Handicap/handicap.styles';
import { Panel, Row, Section, Segments, Text } from '../../Common';
import TrendChart from '../TrendChart';

const LINES = [
  { value: 'score', label: 'Score', step: 2, needs: 'a total for 9 or 18 holes' },
  { value: 'putts', label: 'Putts', step: 1, needs: 'putts recorded' },
  { value: 'greens', label: 'Greens', step: 10, needs: 'putts or greens recorded' },
  { value: 'fairways', label: 'Fairways', step: 10, needs: 'fairways recorded' },
];

/** Some room either side, so that a steady run does not look like a cliff. */
function axisFor(points, step, highest) {
  const steps = points.map((point) => point.value / step);
  const [low, high] = [Math.ceil(Math.min(...steps) - 1), Math.floor(Math.max(...steps) + 1)];
  return [Math.max(0, low * step), Math.min(highest, high * step)];
}

function keyText(points, roundsInPoint, isShare) {
  const dot = roundsInPoint === 1 ? 'a round' : `${roundsInPoint} rounds`;
  const isScaled = !isShare && points.some((point) => point.holes % 18 !== 0);
  return `Each dot is ${dot}${isScaled ? ', scaled to 18 holes' : ''}. The line averages the last ${POINTS_AVERAGED} dots.`;
}

function TrendLine({ line: { value: name, step }, points, roundsInPoint }) {
  const { label, unit } = FIGURES[name];
  const [start, latest] = [points[POINTS_AVERAGED - 1], points.at(-1)];
  const change = start && changeIn(name, latest.average, start.average);
  const described = ({ average, playedAt }) => `${figureText(name, average)} on ${formatDate(playedAt)}`;

  return (
    <>
      <Row wrap spread accessible>
        <Text variant="title" figures>
          {figureText(name, latest.average)}
          <Text variant="small" tone="third">
            {' lately'}
          </Text>
        </Text>
        {change ? (
          <Text variant="tag" tone={change.tone}>
            {`${change.text} since ${formatDate(start.playedAt)}`}
          </Text>
        ) : null}
      </Row>
      {/* Rounds are spaced evenly, so that a winter off does not squeeze a season into a corner. */}
      <TrendChart
        testID="progress-trend"
        data={points.map((point, at) => ({ ...point, at }))}
        xKey="at"
        dayAt={(at) => points[at].playedAt}
        series={trendSeries}
        legend={false}
        yDomain={axisFor(points, step, unit ? 100 : Infinity)}
        formatYLabel={(value) => `${Number(value.toFixed(1))}${unit}`}
        accessibilityLabel={`${label} trend, ${described(points[0])} to ${described(latest)}`}
      />
      <Text variant="caption" tone="third">
        {keyText(points, roundsInPoint, Boolean(unit))}
      </Text>
    </>
  );
}

export default function Trends({ trends }) {
  const [name, setName] = useState('score');
  const [isRecent, setRecent] = useState(false);
  const { figures, roundsInPoint } = (!isRecent && trends.all) || trends.last20;
  const line = LINES.find(({ value }) => value === name);
  const otherRange = { label: isRecent ? 'Show all rounds' : 'Show last 20', onPress: () => setRecent(!isRecent) };

  return (
    <Section title="Trends" action={trends.all && otherRange}>
      <Panel>
        <Segments label="Trend" options={LINES} value={name} onChange={setName} />
        {figures[name].length > 1 ? (
          <TrendLine line={line} points={figures[name]} roundsInPoint={roundsInPoint} />
        ) : (
          <View style={styles.noTrend}>
            <Text variant="small" tone="third" centred>
              {`This line starts once two rounds have ${line.needs}.`}
            </Text>
          </View>
        )}
      </Panel>
    </Section>
  );
}
