import { StyleSheet } from 'react-native';
import { colors, fonts, radius, space } from '../../theme';

export const CHART_HEIGHT = 180;

export const chartTheme = {
  background: colors.panel,
  plotBackground: colors.panel,
  grid: colors.hairline,
  axis: colors.rule,
  text: colors.ink,
  mutedText: colors.third,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

export const trendSeries = [
  { yKey: 'value', color: colors.sky, strokeOpacity: 0, dot: { radius: 3, fill: colors.sky, strokeWidth: 0 } },
  { yKey: 'average', color: colors.accent, strokeWidth: 3, curve: 'monotone', dot: false },
];

export default StyleSheet.create({
  hero: { padding: space.xl },
  heroFacts: { marginTop: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.layerHigh },
  step: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.layerHigh },
  doneStep: { backgroundColor: colors.sky },
  chart: { height: CHART_HEIGHT, justifyContent: 'center' },
  noTrend: { paddingVertical: space.lg },
  differential: {
    minWidth: 60,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  countingDifferential: { backgroundColor: colors.charcoal },
  holeLine: { paddingHorizontal: space.sm, paddingVertical: 6 },
  headLine: { backgroundColor: colors.well, paddingVertical: space.sm },
  cutLine: { backgroundColor: colors.warningTint },
  barLabel: { width: 76 },
  barFigure: { width: 84, textAlign: 'right' },
  track: { flex: 1, gap: 2 },
  bar: { height: 14, borderRadius: 4, backgroundColor: colors.charcoal },
  earlierBar: { height: 5, backgroundColor: colors.sky },
  lesserBar: { backgroundColor: colors.sky },
  rightAligned: { alignItems: 'flex-end' },
});
